import { MAX_COST_CENTS } from "./limits";

const CURRENCY_MARK = "(?:[A-Z]{0,3}[$£¥\u20a0-\u20c0]|[A-Z]{3}|[Kk]r\\.?|Fr\\.|Rs\\.?|zł|Kč|Ft|R)";
const OUTER_CURRENCY_MARK = new RegExp(`^${CURRENCY_MARK}|${CURRENCY_MARK}$`, "g");
const FRACTION = /([.,])(\d{0,2})$/;
// Groups of two digits before the last group are the Indian numbering system.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '’])(?:\d{2,3}\1)*\d{3}$/;
const LONG_FRACTION = /^[\d., '’]*[.,]\d{3,}$/;

function isValidInteger(integerText, decimalSeparator) {
  if (/^\d*$/.test(integerText)) return true;
  const groupSeparator = GROUPED_INTEGER.exec(integerText)?.[1];
  return groupSeparator !== undefined && groupSeparator !== decimalSeparator;
}

/**
 * Parses a non-negative amount without floating-point arithmetic. Either separator may mark one or
 * two decimals; `decimalSeparator` only decides a lone separator before three digits, as in "1.250".
 *
 * @param {string} text
 * @param {"." | ","} decimalSeparator
 * @returns {{cents: number} | {error: "invalid" | "negative" | "tooManyDecimals" | "tooLarge"}}
 */
export function parseAmount(text, decimalSeparator) {
  const trimmedText = text.replace(/\s+/g, " ").trim();
  if (trimmedText === "") return { cents: 0 };
  if (/^[^\d]*[-−(][^\d]*\d/.test(trimmedText)) return { error: "negative" };

  const numberText = trimmedText.replace(OUTER_CURRENCY_MARK, "").trim();
  if (!/\d/.test(numberText)) return { error: "invalid" };

  const fraction = FRACTION.exec(numberText);
  const integerText = fraction ? numberText.slice(0, fraction.index) : numberText;
  const hasLoneLocaleSeparator = !fraction && integerText.split(decimalSeparator).length === 2;
  if (hasLoneLocaleSeparator || !isValidInteger(integerText, fraction?.[1])) {
    return { error: LONG_FRACTION.test(numberText) ? "tooManyDecimals" : "invalid" };
  }

  const cents = Number(integerText.replace(/\D/g, "") + (fraction?.[2] ?? "").padEnd(2, "0"));
  return cents > MAX_COST_CENTS ? { error: "tooLarge" } : { cents };
}
