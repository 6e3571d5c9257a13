// Usage: npm run test:simulation -- [seedCount] [firstSeed]
import { runSimulation } from "./runSimulation";

async function runSeeds(seedCount = 2000, firstSeed = 1) {
  if (![seedCount, firstSeed].every((value) => Number.isInteger(value) && value > 0)) {
    throw new Error(`seedCount=${seedCount} and firstSeed=${firstSeed} must be positive integers`);
  }
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    const violations = await runSimulation(seed);
    if (violations.length === 0) continue;
    failureCount += 1;
    console.log(`seed=${seed}: ${violations.join("; ")}`);
  }
  console.log(`${seedCount - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount === 0 ? 0 : 1;
}

runSeeds(...process.argv.slice(2).map(Number));
