import { memoize } from "es-toolkit";
import { foldText } from "../domain/text";

export const MONTH_NAMES = [
  "january",
  "february",
  "march",
  "april",
  "may",
  "june",
  "july",
  "august",
  "september",
  "october",
  "november",
  "december",
];
const WORD = /[\p{L}\p{M}]+/gu;
// Some languages inflect a month's name when it follows a day.
const MONTH_STYLES = [
  { month: "long" },
  { month: "short" },
  { day: "numeric", month: "long", year: "numeric" },
  { day: "numeric", month: "short", year: "numeric" },
];

export function listWords(text) {
  return text.match(WORD) ?? [];
}

/** Returns, for each month, the folded words with which `languageTag` writes its dates. */
const getWordsByMonth = memoize((languageTag) => {
  const formats = MONTH_STYLES.map(
    (style) =>
      new Intl.DateTimeFormat(languageTag, { ...style, calendar: "gregory", timeZone: "UTC" }),
  );
  return MONTH_NAMES.map((_, monthIndex) =>
    formats.flatMap((format) => listWords(foldText(format.format(Date.UTC(2000, monthIndex, 15))))),
  );
});

/**
 * Replaces the month names of `languageTag` with English ones, and removes the words that all its
 * dates have, such as "de" in "20 de marzo de 2026".
 */
export function translateMonthNames(text, languageTag) {
  const wordsByMonth = getWordsByMonth(languageTag);
  const listMonths = (word) => MONTH_NAMES.filter((_, index) => wordsByMonth[index].includes(word));
  const foldedText = foldText(text);
  const hasMonthName = listWords(foldedText).some((word) => listMonths(word).length === 1);
  // In "26年3月4日" only the words identify the year.
  if (!hasMonthName && !/\d{4}/.test(text)) return foldedText;

  function translateWord(word) {
    const months = listMonths(word);
    if (months.length === MONTH_NAMES.length) return " ";
    return months.length === 1 ? months[0] : word;
  }

  return foldedText.replace(WORD, translateWord).trim();
}
