// An entry is a readable row, before the choices that can change its date, sign and unit.
import { isString, memoize, sumBy, uniq } from "es-toolkit";
import { getCellText, isFilled } from "./cells";
import { rankHeader } from "./headerNames";
import { mapRows } from "./mapRows";
import { translateMonthNames } from "./monthNames";
import { detectDecimalSeparator, hasCreditSuffix, parseAmountCell } from "./parseAmountCell";
import { hasUnknownMonthName, parseDateCell } from "./parseDateCell";
import { parseBoolean, parseDirection, parseExpenseType } from "./parseKeywordCell";
import { createRecordFields } from "./recordFields";
import { createSkippedRow } from "./skippedRows";
import { createSourceCategory, refineSourceCategory } from "./sourceCategories";

const TOTAL_WORD = /\b((sub)?totals?|sum|summe|gesamt|balance)\b/i;
// A dated row is a total only when its title says nothing else: "Total Plumbing" is a contractor.
const TOTAL_LABEL =
  /^((grand |sub[ -]?|month(ly)? |year(ly)? |annual |\d{4} )?totals?( for .*| \d{4})?:?|(opening|closing|beginning|ending) balance.*)$/i;
const LABEL_FIELDS = ["title", "contractor", "unit"];
const REFUND_WORD = /\b(refund|return|rebate|reimburse|revers)/i;
const SINGLE_YEAR = /^\D*((?:19|20)\d\d)\D*$/;
const CURRENCY_SYMBOL = /[$€£¥₹]|\b(USD|EUR|GBP|CAD|AUD|NZD|CHF|MXN)\b/;
const AMOUNT_CAUSES = {
  invalid: "invalidAmount",
  tooManyDecimals: "ambiguousAmount",
  tooLarge: "amountTooLarge",
};

/** Returns `{dateCell, dateReadings}`, or `{skippedRow}` when the row has no usable date. */
function readDate({ row, getCells }, languageTag) {
  const [dateCell = ""] = getCells("date");
  const defaultYear = SINGLE_YEAR.exec(row.sheetName ?? "")?.[1];
  const getEnglishText = () => translateMonthNames(getCellText(dateCell), languageTag);
  const dateReadings =
    parseDateCell(dateCell, defaultYear) ?? parseDateCell(getEnglishText(), defaultYear);
  if (dateReadings) return { dateCell, dateReadings };

  const labelCells = /\d/.test(dateCell) ? [dateCell] : row.cells;
  if (labelCells.some((cell) => TOTAL_WORD.test(cell))) {
    return { skippedRow: createSkippedRow(row, "total") };
  }
  if (!isFilled(dateCell)) return { skippedRow: createSkippedRow(row, "noDate") };
  const cause = hasUnknownMonthName(getEnglishText(), defaultYear) ? "unknownMonth" : "invalidDate";
  return { skippedRow: createSkippedRow(row, cause, getCellText(dateCell)) };
}

/** Returns `{cents}`, the sum of `cells`, or `{skippedRow}` when one of them is unreadable. */
function sumAmountCells(row, cells, decimalSeparator) {
  const amounts = cells.map((cell) => parseAmountCell(cell, decimalSeparator));
  const errorIndex = amounts.findIndex((amount) => amount.error);
  if (errorIndex === -1) return { cents: sumBy(amounts, (amount) => amount.cents) };
  const cause = AMOUNT_CAUSES[amounts[errorIndex].error];
  return { skippedRow: createSkippedRow(row, cause, getCellText(cells[errorIndex])) };
}

function readEntry(mappedRow, { languageTag, decimalSeparator, getSourceCategory }) {
  const { row, noteLines, getCells, getText } = mappedRow;
  const amountCells = getCells("amount");
  const creditCells = getCells("credit");
  const date = readDate(mappedRow, languageTag);
  const amount = sumAmountCells(row, amountCells, decimalSeparator);
  const credit = sumAmountCells(row, creditCells, decimalSeparator);
  const skippedRow = date.skippedRow ?? amount.skippedRow ?? credit.skippedRow;
  if (skippedRow) return { skippedRow };

  // A row that states its expense type, as those of our own CSV do, is a record whatever its title.
  const isStatedExpense = parseExpenseType(getText("expenseType")) !== null;
  if (!isStatedExpense && LABEL_FIELDS.some((field) => TOTAL_LABEL.test(getText(field)))) {
    return { skippedRow: createSkippedRow(row, "total") };
  }

  const { fields, hasShortenedNotes } = createRecordFields(getText, noteLines);
  const category = getSourceCategory(getText("category") || row.section);
  const refundFlag = parseBoolean(getText("isRefund"));
  const isCredit =
    refundFlag ||
    parseDirection(getText("direction")) === "in" ||
    amountCells.some(hasCreditSuffix);

  return {
    entry: {
      row,
      fields,
      hasShortenedNotes,
      dateCell: date.dateCell,
      dateReadings: date.dateReadings,
      hasAmount: amountCells.length + creditCells.length > 0,
      signedCents: isCredit ? 0 : amount.cents,
      creditCents: Math.abs(credit.cents) + (isCredit ? Math.abs(amount.cents) : 0),
      mentionsRefund: refundFlag ?? row.cells.some((cell) => REFUND_WORD.test(cell)),
      unitName: getText("unit"),
      propertyName: getText("property"),
      contractorName: getText("contractor"),
      sourceCategory: isStatedExpense ? category : refineSourceCategory(category, fields.title),
    },
  };
}

function listCurrencyMarks(layout, moneyCells) {
  const currencyColumn = layout.columns.find(({ header }) => rankHeader(header, "currency") >= 0);
  const symbols = moneyCells
    .filter(isString)
    .flatMap((cell) => CURRENCY_SYMBOL.exec(cell)?.[0] ?? []);
  return uniq([...symbols, ...(currencyColumn?.values.map(getCellText) ?? [])]);
}

/**
 * Reads each row of `layout`, with `fields[index]` as the meaning of each column.
 *
 * @returns {{entries: object[], skippedRows: object[], currencyMarks: string[]}}
 */
export function readEntries(layout, fields, locale) {
  const mappedRows = mapRows(layout, fields);
  const moneyCells = mappedRows.flatMap(({ getCells }) =>
    getCells("amount").concat(getCells("credit")),
  );
  const context = {
    languageTag: locale.languageTag,
    decimalSeparator: detectDecimalSeparator(moneyCells) ?? locale.decimalSeparator,
    getSourceCategory: memoize(createSourceCategory),
  };
  const results = mappedRows.map((mappedRow) => readEntry(mappedRow, context));
  return {
    entries: results.flatMap((result) => result.entry ?? []),
    skippedRows: results.flatMap((result) => result.skippedRow ?? []),
    currencyMarks: listCurrencyMarks(layout, moneyCells),
  };
}
