import { groupBy, memoize } from "es-toolkit";

const DATE_ORDERS = ["monthFirst", "dayFirst"];
const DAY_AND_MONTH = /(\d+)(\D)\D*(\d+)/;

function getLocaleDateOrder(languageTag) {
  const format = new Intl.DateTimeFormat(languageTag, { timeZone: "UTC" });
  const text = format.format(new Date("2000-11-25T12:00:00Z"));
  return text.indexOf("11") < text.indexOf("25") ? "monthFirst" : "dayFirst";
}

/** Returns the separator and the zero padding of a date, such as "/padded" for 03/04/2026. */
function getDateStyle(entry) {
  const [, first, separator, second] = DAY_AND_MONTH.exec(String(entry.dateCell).normalize("NFKC"));
  if (first.startsWith("0") || second.startsWith("0")) return `${separator}padded`;
  return first.length === 1 || second.length === 1 ? `${separator}unpadded` : separator;
}

/** Returns the only order in which every date of `entries` exists, or undefined. */
function findOnlyOrder(entries) {
  const orders = DATE_ORDERS.filter((order) => entries.every((entry) => entry.dateReadings[order]));
  return orders.length === 1 ? orders[0] : undefined;
}

/**
 * Returns `getDate(entry)`. A date such as 1/14/26 settles the day and month order of the dates in
 * its style; another style may have been pasted from another source. An unsettled date that exists
 * in both orders raises a question.
 */
export function resolveDates(entries, answer, languageTag) {
  const orderedEntries = entries.filter(
    ({ dateReadings }) => dateReadings.monthFirst !== dateReadings.dayFirst,
  );
  const entriesByStyle = groupBy(orderedEntries, getDateStyle);
  // The padding of 12/14/2026 does not show, so it shares a style with both kinds.
  const getStyleOrder = memoize((style) =>
    findOnlyOrder(
      Object.keys(entriesByStyle)
        .filter((other) => other.startsWith(style) || style.startsWith(other))
        .flatMap((other) => entriesByStyle[other]),
    ),
  );
  const isAmbiguous = ({ dateReadings: { monthFirst, dayFirst } }) =>
    monthFirst !== null && dayFirst !== null && monthFirst !== dayFirst;

  const example = orderedEntries.find(
    (entry) => isAmbiguous(entry) && !getStyleOrder(getDateStyle(entry)),
  );
  const question = example && {
    type: "dateOrder",
    rowNumber: example.row.rowNumber,
    value: String(example.dateCell),
    readings: example.dateReadings,
    // Every region that writes dates with dots puts the day first.
    defaultAnswer: getDateStyle(example).startsWith(".")
      ? "dayFirst"
      : (findOnlyOrder(orderedEntries) ?? getLocaleDateOrder(languageTag)),
  };

  function getDate(entry) {
    const { dateReadings } = entry;
    if (!isAmbiguous(entry)) return dateReadings.monthFirst ?? dateReadings.dayFirst;
    return dateReadings[getStyleOrder(getDateStyle(entry)) ?? answer ?? question.defaultAnswer];
  }

  return { question, getDate };
}
