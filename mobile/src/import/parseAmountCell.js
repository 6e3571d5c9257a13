import { MAX_COST_CENTS } from "../domain/limits";
import { parseAmount } from "../domain/parseAmount";

const MAX_AMOUNT_TEXT_LENGTH = 40;
// Excel's accounting format shows zero as a dash.
const ACCOUNTING_ZERO = /^[$€£]? ?- ?[$€£]?$/;
// In "40,-" the dash stands for zero cents and is not a minus sign.
const ZERO_CENTS_DASH = /(\d)[.,]--?(?!\d)/;
const NEGATIVE_FORMS = [/^(\D*)\((.+)\)(\D*)$/, /^(\D*)-(.+)$/, /^(.+)-(\D*)$/];
const CREDIT_OR_DEBIT_SUFFIX = /(\d) ?(cr|dr)$/i;
// An unrounded formula result or an exponent. Three decimals could be a thousands group.
const FLOAT = /^\d+[.,]\d{4,}$|^\d+([.,]\d+)?e[+-]?\d+$/i;

function roundToCents(value) {
  // 1.005 * 100 is 100.49999999999999, and Excel rounds at 15 significant digits first.
  const cents = Math.round(Number((value * 100).toPrecision(15)));
  return cents <= MAX_COST_CENTS ? { cents } : { error: "tooLarge" };
}

function parseUnsignedAmount(text, decimalSeparator) {
  if (FLOAT.test(text)) return roundToCents(Number(text.replace(",", ".")));
  const amount = parseAmount(text, decimalSeparator);
  return text === "" || amount.error === "negative" ? { error: "invalid" } : amount;
}

function negateAmount(amount) {
  return amount.error ? amount : { cents: 0 - amount.cents };
}

/**
 * Parses a signed amount. An empty cell is zero.
 *
 * @param {import("./cells").Cell} cell
 * @param {"." | ","} decimalSeparator
 * @returns {{cents: number} | {error: "invalid" | "tooManyDecimals" | "tooLarge"}}
 */
export function parseAmountCell(cell, decimalSeparator) {
  if (typeof cell === "number") {
    return cell < 0 ? negateAmount(roundToCents(-cell)) : roundToCents(cell);
  }
  const text = cell
    .normalize("NFKC")
    .replace(/\s+/g, " ")
    .replace(/[−–—]/g, "-")
    .replace(ZERO_CENTS_DASH, "$1")
    .replace(CREDIT_OR_DEBIT_SUFFIX, "$1");
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) return { error: "invalid" };
  if (text === "" || ACCOUNTING_ZERO.test(text)) return { cents: 0 };

  const negativeForm = NEGATIVE_FORMS.find((form) => form.test(text));
  if (!negativeForm) return parseUnsignedAmount(text, decimalSeparator);
  const unsignedText = negativeForm.exec(text).slice(1).join("").trim();
  return negateAmount(parseUnsignedAmount(unsignedText, decimalSeparator));
}

export function isAmount(cell) {
  return /\d/.test(cell) && parseAmountCell(cell, ".").error !== "invalid";
}

/** Bank statements mark money received with "CR". */
export function hasCreditSuffix(cell) {
  return typeof cell === "string" && CREDIT_OR_DEBIT_SUFFIX.exec(cell)?.[2].toLowerCase() === "cr";
}

/** Returns the decimal separator on which all `cells` with one or two decimals agree, or null. */
export function detectDecimalSeparator(cells) {
  const separators = new Set();
  for (const cell of cells) {
    const match = typeof cell === "string" && /([.,])\d{1,2}\D*$/.exec(cell);
    if (match) separators.add(match[1]);
  }
  return separators.size === 1 ? [...separators][0] : null;
}
