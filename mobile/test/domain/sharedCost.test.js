import { sumBy } from "es-toolkit";
import * as fc from "fast-check";
import { MAX_COST_CENTS } from "../../src/domain/limits";
import { allocateShares, getDefaultSplitUnitIds } from "../../src/domain/sharedCost";

const listCents = (shares) => shares.map((share) => share.costCents);

describe("allocateShares", () => {
  test("gives the odd cent of 100.00 to the first of three units", () => {
    expect(listCents(allocateShares(10000, ["a", "b", "c"], {}))).toEqual([3334, 3333, 3333]);
  });

  test("divides what a fixed share leaves among the other units", () => {
    const shares = allocateShares(10000, ["a", "b", "c"], { b: 4999 });

    expect(listCents(shares)).toEqual([2501, 4999, 2500]);
  });

  test("gives no negative share when a fixed share exceeds the total", () => {
    expect(listCents(allocateShares(100, ["a", "b"], { a: 150 }))).toEqual([150, 0]);
  });

  test("adds up to any total", () => {
    const totals = fc.integer({ min: 0, max: MAX_COST_CENTS });
    const unitIdLists = fc.uniqueArray(fc.uuid(), { minLength: 2, maxLength: 12 });

    fc.assert(
      fc.property(totals, unitIdLists, (totalCents, unitIds) => {
        const shares = allocateShares(totalCents, unitIds, {});
        expect(sumBy(shares, (share) => share.costCents)).toBe(totalCents);
      }),
      { seed: 1 },
    );
  });
});

describe("getDefaultSplitUnitIds", () => {
  const units = [
    { id: "1A", address: "14 Alder Street" },
    { id: "2B", address: "14,  alder street." },
    { id: "cottage", address: null },
    { id: "loft", address: null },
  ];

  test("selects the units at the same address", () => {
    expect(getDefaultSplitUnitIds(units, "2B")).toEqual(["1A", "2B"]);
  });

  test.each(["cottage", null])("selects every unit when unitId=%s has no address", (unitId) => {
    expect(getDefaultSplitUnitIds(units, unitId)).toHaveLength(4);
  });
});
