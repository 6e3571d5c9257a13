import { getDefaultExportYear, getPresetRanges } from "../../src/domain/exportPresets";

test("offers this year, last year and last quarter where the tax year is the calendar year", () => {
  expect(getPresetRanges("2027-01-09", "US")).toEqual({
    thisYear: { start: "2027-01-01", end: "2027-12-31" },
    lastYear: { start: "2026-01-01", end: "2026-12-31" },
    lastQuarter: { start: "2026-10-01", end: "2026-12-31" },
  });
});

test.each([
  ["2027-03-31", "2026-10-01", "2026-12-31"],
  ["2027-04-01", "2027-01-01", "2027-03-31"],
  ["2027-12-31", "2027-07-01", "2027-09-30"],
])("on %s the last quarter is %s to %s", (today, start, end) => {
  expect(getPresetRanges(today, null).lastQuarter).toEqual({ start, end });
});

test.each([
  ["GB", "2027-04-05", "2025-04-06", "2026-04-05"],
  ["GB", "2027-04-06", "2026-04-06", "2027-04-05"],
  ["AU", "2027-06-30", "2025-07-01", "2026-06-30"],
  ["AU", "2027-07-01", "2026-07-01", "2027-06-30"],
])("in %s on %s the last complete tax year is %s to %s", (regionCode, today, start, end) => {
  expect(getPresetRanges(today, regionCode).lastTaxYear).toEqual({ start, end });
});

test.each([
  ["2027-01-01", 2026],
  ["2027-04-30", 2026],
  ["2027-05-01", 2027],
])("on %s the default year is %d", (today, expectedYear) => {
  expect(getDefaultExportYear(today, [{ date: "2026-06-01" }])).toBe(expectedYear);
});
