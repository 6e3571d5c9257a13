import {
  addCalendarDays,
  addCalendarMonths,
  createCalendarDate,
  getYear,
  getYearRange,
} from "./calendarDate";

const TAX_YEAR_STARTS = { GB: "04-06", AU: "07-01" };
const LAST_TAX_SEASON_MONTH = 4;

function getMonth(calendarDate) {
  return Number(calendarDate.slice(5, 7));
}

/** Returns the `monthCount` months that end on the day before `nextStart`. */
function getRangeBefore(nextStart, monthCount) {
  return { start: addCalendarMonths(nextStart, -monthCount), end: addCalendarDays(nextStart, -1) };
}

function getQuarterStart(today) {
  const month = getMonth(today);
  return createCalendarDate(getYear(today), month - ((month - 1) % 3), 1);
}

function getTaxYearStart(today, monthAndDay) {
  const start = `${getYear(today)}-${monthAndDay}`;
  return start <= today ? start : addCalendarMonths(start, -12);
}

/** Returns the `{start, end}` range of each preset, by preset name. */
export function getPresetRanges(today, regionCode) {
  const taxYearStart = TAX_YEAR_STARTS[regionCode];
  return {
    thisYear: getYearRange(getYear(today)),
    lastYear: getYearRange(getYear(today) - 1),
    lastQuarter: getRangeBefore(getQuarterStart(today), 3),
    ...(taxYearStart && { lastTaxYear: getRangeBefore(getTaxYearStart(today, taxYearStart), 12) }),
  };
}

/**
 * Returns last year from January to April, when tax returns are prepared, if any of `records` is in
 * it, and otherwise this year.
 */
export function getDefaultExportYear(today, records) {
  const lastYear = getYear(today) - 1;
  const isTaxSeason = getMonth(today) <= LAST_TAX_SEASON_MONTH;
  const hasLastYearRecords = records.some((record) => getYear(record.date) === lastYear);
  return isTaxSeason && hasLastYearRecords ? lastYear : getYear(today);
}
