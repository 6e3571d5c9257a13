import { getMonthKey, getYear, getYearRange, listTrailingMonthKeys } from "./calendarDate";
import { filterByDateRange, sumCents, sumCentsBy } from "./totals";

/** Returns this year's total and the open-record count of `records`. */
export function summarizeUnit(records, today) {
  return {
    yearCents: sumCents(filterByDateRange(records, getYearRange(getYear(today)))),
    openCount: records.filter((record) => record.status === "open").length,
  };
}

/** Returns {monthKey, totalCents} for each of the 12 months that end with that of `endDate`. */
export function listTrailingMonthlyTotals(records, endDate) {
  const totals = sumCentsBy(records, (record) => getMonthKey(record.date));
  return listTrailingMonthKeys(endDate).map((monthKey) => ({
    monthKey,
    totalCents: totals.get(monthKey) ?? 0,
  }));
}
