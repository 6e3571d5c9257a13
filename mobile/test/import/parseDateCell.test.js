import * as fc from "fast-check";
import { parseDateCell } from "../../src/import/parseDateCell";

test.each([
  "2026-04-09",
  "2026/4/9",
  "2026.04.09",
  "20260409",
  "Apr 9 2026",
  "April 9th, 2026",
  "9 April 2026",
  "9th of April 2026",
  "09-Apr-26",
  "9APR2026",
  "Thursday, April 9, 2026",
  "Apr. 9 '26",
  "2026-04-09 18:30:00",
  "2026-04-09T23:30:00-07:00",
  "Apr 9, 2026 at 6:30 PM",
  "２０２６-０４-０９",
  "46121",
  46121.75,
])("reads %j as 9 April 2026 in either order", (cell) => {
  expect(parseDateCell(cell)).toEqual({ monthFirst: "2026-04-09", dayFirst: "2026-04-09" });
});

test("gives both readings of a date that exists in both orders", () => {
  expect(parseDateCell("03/04/26")).toEqual({ monthFirst: "2026-03-04", dayFirst: "2026-04-03" });
});

test("gives no reading for an impossible order", () => {
  expect(parseDateCell("23.11.2026")).toEqual({ monthFirst: null, dayFirst: "2026-11-23" });
});

test("reads a late two-digit year in the last century", () => {
  expect(parseDateCell("12/31/98").monthFirst).toBe("1998-12-31");
});

test("completes a date that has no year with defaultYear", () => {
  expect(parseDateCell("Jan 14", "2025").monthFirst).toBe("2025-01-14");
});

test.each([
  "",
  "TBD",
  "2026-02-30",
  "13/13/2026",
  "March 2026",
  "Jan 14",
  "1/14/206",
  "1/14/20266",
  85.5,
])("rejects %j", (cell) => {
  expect(parseDateCell(cell)).toBeNull();
});

test("returns only existing calendar dates for any cell", () => {
  const dateLikeText = fc.stringMatching(/^(\d{1,4}|jan|sept|x)([-/., ](\d{1,4}|feb)){0,3}$/);
  const cells = fc.oneof(fc.string({ unit: "binary" }), dateLikeText, fc.double(), fc.nat(99_999));

  fc.assert(
    fc.property(cells, (cell) => {
      for (const date of Object.values(parseDateCell(cell) ?? {}).filter(Boolean)) {
        expect(new Date(date).toISOString().slice(0, 10)).toBe(date);
      }
    }),
    { seed: 1, numRuns: 5000 },
  );
});
