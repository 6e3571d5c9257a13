import { addCalendarDays, createCalendarDate } from "../domain/calendarDate";
import { listWords, MONTH_NAMES } from "./monthNames";

const MIN_YEAR = 1950;
const MAX_YEAR = 2099;
const TWO_DIGIT_YEAR_PIVOT = 70;
const MAX_DATE_TEXT_LENGTH = 60;

// Excel counts days from this date. Serials outside 1982 to 2064 are more likely to be amounts.
const SERIAL_EPOCH = "1899-12-30";
const SERIAL = /^[3-5]\d{4}(?=([.,]\d+)?$)/;

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const TIME_SUFFIX = /(t|,? (at )?)\d{1,2}:\d\d[\d:.]* ?([ap]m)? ?([a-z]{1,4})? ?([+-][\d:]+)?$/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th|er)( of)?\b/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const NUMERIC_DATE = /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})$/;
const DATE_CHARACTERS = /^[a-z\d][a-z\d ,./'’-]+$/;

function parseYear(yearText) {
  const year = Number(yearText);
  if (yearText.length !== 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function parseMonth(monthText) {
  if (monthText.length <= 2) return Number(monthText);
  return MONTH_NAMES.findIndex((name) => name.startsWith(monthText)) + 1;
}

function buildDate(yearText, monthText, dayText) {
  const year = parseYear(yearText);
  if (year < MIN_YEAR || year > MAX_YEAR) return null;
  return createCalendarDate(year, parseMonth(monthText), Number(dayText));
}

function createReadings(monthFirst, dayFirst = monthFirst) {
  return monthFirst || dayFirst ? { monthFirst, dayFirst } : null;
}

function splitDateParts(text) {
  const dateText = text
    .replace(WEEKDAY_PREFIX, "")
    .replace(TIME_SUFFIX, "")
    .replace(ORDINAL_SUFFIX, "$1")
    .replace(COMPACT_DATE, "$1-$2-$3");
  return DATE_CHARACTERS.test(dateText) ? dateText.match(/\d+|[a-z]+/g) : [];
}

function parseDateParts(first, second, third) {
  if (/^\d{4}$/.test(first)) return createReadings(buildDate(first, second, third));
  if (/^[a-z]/.test(first)) return createReadings(buildDate(third, first, second));
  if (/^[a-z]/.test(second)) return createReadings(buildDate(third, second, first));
  return createReadings(buildDate(third, first, second), buildDate(third, second, first));
}

/**
 * Returns the calendar date of a cell under each day and month order, or null when it is no date.
 * The readings are equal when the order does not matter, and one is null when that order is
 * impossible. A time and its zone are ignored, so the date is the one that was written.
 *
 * @param {import("./cells").Cell} cell
 * @param {string} [defaultYear] Completes a date that has only a day and a month.
 * @returns {{monthFirst: string | null, dayFirst: string | null} | null}
 */
export function parseDateCell(cell, defaultYear) {
  const rawText = String(cell);
  // Most dates are three numbers, which need none of the normalization below.
  const numericDate = NUMERIC_DATE.exec(rawText);
  if (numericDate) return parseDateParts(...numericDate.slice(1));
  if (rawText.length > MAX_DATE_TEXT_LENGTH) return null;
  const text = rawText.normalize("NFKC").toLowerCase().replace(/\s+/g, " ");

  const serial = SERIAL.exec(text);
  if (serial) return createReadings(addCalendarDays(SERIAL_EPOCH, Number(serial[0])));

  const parts = splitDateParts(text);
  if (parts.length === 2 && defaultYear) parts.push(defaultYear);
  return parts.length === 3 ? parseDateParts(...parts) : null;
}

/** Unlike `parseDateCell`, rejects a bare number, which is a date only in a date column. */
export function isWrittenDate(cell) {
  return !/^\d*([.,]\d*)?$/.test(cell) && parseDateCell(cell) !== null;
}

export function isMonthName(word) {
  return word.length > 2 && parseMonth(word) > 0;
}

/** Whether `text` would be a date if one of its words were the name of a month. */
export function hasUnknownMonthName(text, defaultYear) {
  const words = listWords(text);
  if (words.every((word) => word.length <= 2) || words.some(isMonthName)) return false;
  return parseDateCell(`january ${text.replace(/\D+/g, " ")}`, defaultYear) !== null;
}
