import { range } from "es-toolkit";
import { runSimulation } from "./runSimulation";

test.each(range(1, 41))("seed %i violates no invariant", async (seed) => {
  expect(await runSimulation(seed)).toEqual([]);
});
