import { memoize } from "es-toolkit";

// Amounts are hundredths in every currency, so changing the currency never hides stored digits.
const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };

// Constructing an Intl formatter costs far more than using one.
const getDecimalFormat = memoize((languageTag) => new Intl.NumberFormat(languageTag, TWO_DECIMALS));
const getCurrencyFormats = memoize((languageTag) =>
  memoize(
    (currency) =>
      new Intl.NumberFormat(languageTag, { style: "currency", currency, ...TWO_DECIMALS }),
  ),
);

/** Formats with the currency symbol: "$1,234.50". */
export function formatMoney(cents, { languageTag, currency }) {
  return getCurrencyFormats(languageTag)(currency).format(cents / 100);
}

/** Formats without a currency symbol: "1,234.50". */
export function formatAmount(cents, languageTag) {
  return getDecimalFormat(languageTag).format(cents / 100);
}

/** Formats with no symbol or grouping, for a text field or a file: "1234.50". */
export function formatPlainAmount(cents, decimalSeparator) {
  const digits = String(Math.abs(cents)).padStart(3, "0");
  return `${cents < 0 ? "-" : ""}${digits.slice(0, -2)}${decimalSeparator}${digits.slice(-2)}`;
}

export function getCurrencySymbol({ languageTag, currency }) {
  // Hermes has no dependable formatToParts.
  return formatMoney(0, { languageTag, currency }).replace(formatAmount(0, languageTag), "").trim();
}

/** Divides `totalCents` into `shareCount` shares whose sum is exact; earlier shares are larger. */
export function splitCents(totalCents, shareCount) {
  const baseCents = Math.floor(totalCents / shareCount);
  const remainder = totalCents % shareCount;
  return Array.from({ length: shareCount }, (_, index) => baseCents + (index < remainder ? 1 : 0));
}
