// An entry is a readable row, before the choices that can change its date, sign and unit.
import { groupBy, memoize, sumBy, uniq } from "es-toolkit";
import { getCellText, isFilled } from "./cells";
import { rankHeader } from "./headerNames";
import { detectDecimalSeparator, hasCreditSuffix, parseAmountCell } from "./parseAmountCell";
import { parseDateCell } from "./parseDateCell";
import { parseBoolean, parseDirection, parseExpenseType, parseStatus } from "./parseKeywordCell";
import { createRecordFields } from "./recordFields";
import { createSkippedRow } from "./skippedRows";
import { createSourceCategory, refineSourceCategory } from "./sourceCategories";

const TOTAL_WORD = /\b((sub)?totals?|sum|summe|gesamt|balance)\b/i;
// A dated row is a total only when its title says nothing else: "Total Plumbing" is a contractor.
const TOTAL_LABEL =
  /^((grand |sub[ -]?|month(ly)? |year(ly)? |annual |\d{4} )?totals?( for .*| \d{4})?:?|(opening|closing|beginning|ending) balance.*)$/i;
const REFUND_WORD = /\b(refund|return|rebate|reimburse|revers)/i;
const SINGLE_YEAR = /^\D*((?:19|20)\d\d)\D*$/;
const CURRENCY_SYMBOL = /[$€£¥₹]|\b(USD|EUR|GBP|CAD|AUD|NZD|CHF|MXN)\b/;
const KEYWORD_PARSERS = {
  status: parseStatus,
  expenseType: parseExpenseType,
  taxDeductible: parseBoolean,
  isRefund: parseBoolean,
  direction: parseDirection,
};
const AMOUNT_CAUSES = {
  invalid: "invalidAmount",
  tooManyDecimals: "ambiguousAmount",
  tooLarge: "amountTooLarge",
};

function createRowReader(layout, fields) {
  const columnsByField = groupBy(layout.columns, (column) => fields[column.index]);
  const noteLabels = layout.columns.map(({ header }) =>
    header === "" || rankHeader(header, "notes") >= 0 ? "" : `${header.replace(/:$/, "")}: `,
  );
  const getCells = (row, field) =>
    columnsByField[field]?.map(({ index }) => row.cells[index] ?? "").filter(isFilled) ?? [];
  // A word that a keyword column does not recognize is kept as a note too.
  const isNote = (cell, field) => field === "notes" || KEYWORD_PARSERS[field]?.(cell) === null;

  return {
    getCells,
    getCostCells: (row) => [...getCells(row, "amount"), ...getCells(row, "partialAmount")],
    getText: (row, field) =>
      getCells(row, field)
        .map(getCellText)
        .join(" · ")
        .replace(/[^\S ]\s*/g, " "),
    listNoteLines: (row) =>
      row.cells.flatMap((cell, index) =>
        isFilled(cell) && isNote(cell, fields[index]) ? noteLabels[index] + getCellText(cell) : [],
      ),
  };
}

/** Returns `{dateCell, dateReadings}`, or `{skippedRow}` for a total or a row with no usable date. */
function readDate(row, reader) {
  const [cell] = reader.getCells(row, "date");
  const dateReadings = parseDateCell(cell ?? "", SINGLE_YEAR.exec(row.sheetName ?? "")?.[1]);
  const isTotal = dateReadings
    ? ["title", "contractor", "unit"].some((field) => TOTAL_LABEL.test(reader.getText(row, field)))
    : row.cells.some((other) => TOTAL_WORD.test(other) && (other === cell || !/\d/.test(cell)));

  if (isTotal) return { skippedRow: createSkippedRow(row, "total") };
  if (dateReadings) return { dateCell: cell, dateReadings };
  if (cell === undefined) return { skippedRow: createSkippedRow(row, "noDate") };
  return { skippedRow: createSkippedRow(row, "invalidDate", getCellText(cell)) };
}

/** Returns `{cents}`, the sum of `cells`, or `{skippedRow}` when one of them is unreadable. */
function sumAmountCells(row, cells, decimalSeparator) {
  const amounts = cells.map((cell) => parseAmountCell(cell, decimalSeparator));
  const errorIndex = amounts.findIndex((amount) => amount.error);
  if (errorIndex === -1) return { cents: sumBy(amounts, (amount) => amount.cents) };
  const cause = AMOUNT_CAUSES[amounts[errorIndex].error];
  return { skippedRow: createSkippedRow(row, cause, getCellText(cells[errorIndex])) };
}

function readEntry(row, { reader, decimalSeparator, getSourceCategory }) {
  const amountCells = reader.getCostCells(row);
  const creditCells = reader.getCells(row, "credit");
  const date = readDate(row, reader);
  const amount = sumAmountCells(row, amountCells, decimalSeparator);
  const credit = sumAmountCells(row, creditCells, decimalSeparator);
  const skippedRow = date.skippedRow ?? amount.skippedRow ?? credit.skippedRow;
  if (skippedRow) return { skippedRow };

  const getText = (field) => reader.getText(row, field);
  const { fields, hasShortenedNotes } = createRecordFields(getText, reader.listNoteLines(row));
  const categoryName = getText("category");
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
      sourceCategory: refineSourceCategory(
        getSourceCategory(categoryName || row.section),
        fields.title,
      ),
    },
  };
}

function listCurrencyMarks(layout, moneyCells) {
  const currencyColumn = layout.columns.find(({ header }) => rankHeader(header, "currency") >= 0);
  const symbols = moneyCells.flatMap((cell) => CURRENCY_SYMBOL.exec(cell)?.[0] ?? []);
  return uniq([...symbols, ...(currencyColumn?.values.map(getCellText) ?? [])]);
}

/**
 * Reads each row of `layout`, with `fields[index]` as the meaning of each column.
 *
 * @returns {{entries: object[], skippedRows: object[], currencyMarks: string[]}}
 */
export function readEntries(layout, fields, locale) {
  const reader = createRowReader(layout, fields);
  const moneyCells = layout.rows.flatMap((row) => [
    ...reader.getCostCells(row),
    ...reader.getCells(row, "credit"),
  ]);
  const context = {
    reader,
    decimalSeparator: detectDecimalSeparator(moneyCells) ?? locale.decimalSeparator,
    getSourceCategory: memoize(createSourceCategory),
  };
  const results = layout.rows.map((row) => readEntry(row, context));
  return {
    entries: results.flatMap((result) => result.entry ?? []),
    skippedRows: results.flatMap((result) => result.skippedRow ?? []),
    currencyMarks: listCurrencyMarks(layout, moneyCells),
  };
}
