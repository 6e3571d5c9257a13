import { memoize } from "es-toolkit";
import { formatCalendarDate, getYear } from "../../domain/calendarDate";
import { formatAmount, formatMoney } from "../../domain/money";
import { t } from "../../locales/i18n";

/** Formats the report's values. Dates and labels recur in most rows, so they are memoised. */
export function createReportFormatter({ range, user }, languageTag) {
  const dateStyle = getYear(range.start) === getYear(range.end) ? "monthDay" : "full";

  return {
    getLabel: memoize((key) => t(key)),
    formatAmount: (cents) => formatAmount(cents, languageTag),
    formatMoney: (cents) => formatMoney(cents, { languageTag, currency: user.currency }),
    formatFullDate: (date) => formatCalendarDate(date, languageTag),
    /** Omits the year when the whole range lies in one year. */
    formatReportDate: memoize((date) => formatCalendarDate(date, languageTag, dateStyle)),
  };
}
