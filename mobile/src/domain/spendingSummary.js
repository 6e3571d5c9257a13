import { getYear, getYearRange } from "./calendarDate";
import { compareLargestTotalFirst } from "./ordering";
import { filterByDateRange, sumCents, sumCentsBy } from "./totals";
import { listTrailingMonthlyTotals } from "./unitSummary";

/** Returns {key, totalCents} for each value of `fieldName`, largest total first. */
function rankTotals(records, fieldName) {
  return Array.from(
    sumCentsBy(records, (record) => record[fieldName]),
    ([key, totalCents]) => ({ key, totalCents }),
  ).sort(compareLargestTotalFirst);
}

/** `changeCents` compares with the previous year, and is null when that year has no records. */
export function summarizeYear(allRecords, year) {
  const range = getYearRange(year);
  const records = filterByDateRange(allRecords, range);
  const previousRecords = filterByDateRange(allRecords, getYearRange(year - 1));
  const totalCents = sumCents(records);

  return {
    records,
    totalCents,
    changeCents: previousRecords.length > 0 ? totalCents - sumCents(previousRecords) : null,
    unitTotals: rankTotals(records, "unitId"),
    categoryTotals: rankTotals(records, "category"),
    monthlyTotals: listTrailingMonthlyTotals(records, range.end),
  };
}

/** Returns the span of years that covers `today` and every record. */
export function getYearBounds(records, today) {
  let firstDate = today;
  let lastDate = today;
  for (const { date } of records) {
    if (date < firstDate) firstDate = date;
    if (date > lastDate) lastDate = date;
  }
  return { firstYear: getYear(firstDate), lastYear: getYear(lastDate) };
}
