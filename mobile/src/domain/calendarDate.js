// A calendar date is a "YYYY-MM-DD" string with no time zone. A month key is "YYYY-MM".
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isExists } from "date-fns/isExists";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { memoize } from "es-toolkit";

const DATE_STYLES = {
  full: { year: "numeric", month: "short", day: "numeric" },
  monthDay: { month: "short", day: "numeric" },
  monthYear: { year: "numeric", month: "long" },
  month: { month: "short" },
};

// A cached formatter keeps its time zone, so UTC keeps it correct after the phone changes zone.
const getDateFormats = memoize((languageTag) =>
  memoize(
    (style) => new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: "UTC" }),
  ),
);

/** Returns the calendar date of `instant` (a Date or epoch milliseconds) in the local time zone. */
export function toCalendarDate(instant) {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns the start of `calendarDate` in the local time zone. */
export function toLocalDate(calendarDate) {
  return parseISO(calendarDate);
}

/** Returns the calendar date for a 1-based `month`, or null when that day does not exist. */
export function createCalendarDate(year, month, day) {
  if (!isExists(year, month - 1, day)) return null;
  return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

export function getYear(calendarDate) {
  return Number(calendarDate.slice(0, 4));
}

export function getMonthKey(calendarDate) {
  return calendarDate.slice(0, 7);
}

export function getYearRange(year) {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

export function getMonthRange(monthKey) {
  const start = `${monthKey}-01`;
  return { start, end: addCalendarDays(addCalendarMonths(start, 1), -1) };
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(toLocalDate(calendarDate), dayCount));
}

/** Adds calendar months, clamped to the last day of the resulting month. */
export function addCalendarMonths(calendarDate, monthCount) {
  return toCalendarDate(addMonths(toLocalDate(calendarDate), monthCount));
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

/** Returns the 12 month keys that end with the month of `calendarDate`, oldest first. */
export function listTrailingMonthKeys(calendarDate) {
  return Array.from({ length: 12 }, (_, index) =>
    getMonthKey(addCalendarMonths(calendarDate, index - 11)),
  );
}

/** @param {"full" | "monthDay" | "monthYear" | "month"} style */
export function formatCalendarDate(calendarDate, languageTag, style = "full") {
  return getDateFormats(languageTag)(style).format(new Date(`${calendarDate}T12:00:00Z`));
}
