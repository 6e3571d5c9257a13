import { isSubset, maxBy, sortBy } from "es-toolkit";
import { RECORD_CSV_HEADERS } from "../domain/csvFormat";
import { rankHeader } from "./headerNames";
import { isAmount } from "./parseAmountCell";
import { isWrittenDate, parseDateCell } from "./parseDateCell";
import { parseBoolean, parseDirection, parseExpenseType, parseStatus } from "./parseKeywordCell";

const isCost = (cell) => isAmount(cell) && !isWrittenDate(cell);
const hasValues = (values) => values.length > 0;
const isMajority = (values, predicate) => values.filter(predicate).length > values.length / 2;
const isParsedBy = (parse) => (value) => parse(value) !== null;

// Headers such as "Paid", "Type" and "Expense" have several meanings, so the values decide.
// Fields claim their columns in this order.
const VALUE_CHECKS = {
  date: (values) => values.some(isParsedBy(parseDateCell)),
  isRefund: (values) => values.every(isParsedBy(parseBoolean)),
  credit: (values) => !hasValues(values) || values.some(isCost),
  amount: (values) => values.some(isCost),
  direction: (values) => hasValues(values) && values.every(isParsedBy(parseDirection)),
  expenseType: (values) => values.every(isParsedBy(parseExpenseType)),
  taxDeductible: (values) => values.some(isParsedBy(parseBoolean)),
  status: (values) => values.some(isParsedBy(parseStatus)),
  unit: hasValues,
  property: hasValues,
  contractor: hasValues,
  category: hasValues,
  title: (values) => hasValues(values) && !isMajority(values, isCost),
};

/** Our own CSV has derived columns, which would otherwise change the notes in a round trip. */
function createInitialFields(headers) {
  const { number, currency, receiptCount, photoCount } = RECORD_CSV_HEADERS;
  const derivedHeaders = [number, currency, receiptCount, photoCount];
  const isOwnFormat = isSubset(headers, derivedHeaders);
  return headers.map((header) =>
    isOwnFormat && derivedHeaders.includes(header) ? "ignored" : "notes",
  );
}

/** Returns the columns whose header names `field`, best first. */
function findNamedColumns(columns, field) {
  const getRank = (column) => rankHeader(column.header, field);
  return sortBy(
    columns.filter((column) => getRank(column) >= 0),
    [getRank],
  );
}

// A whole number could be an invoice or unit number, so only decimals or a symbol suggest money.
function holdsMoney({ values }) {
  return isMajority(values, isCost) && values.some((value) => /[.,$€£]|^-/.test(value));
}

function countDistinctTexts({ values }) {
  return new Set(values.filter((value) => !isAmount(value) && value.length > 1)).size;
}

// A statement has a debit or a credit in each row. A "Deposit" beside a cost is something else.
function hasCostBesideCredit(rows, fields) {
  const hasNonZeroCell = (row, field) => /[1-9]/.test(row.cells[fields.indexOf(field)] ?? "");
  return rows.some((row) => hasNonZeroCell(row, "credit") && hasNonZeroCell(row, "amount"));
}

/**
 * Suggests a field for each column from its header, then from its values. The rest become notes.
 *
 * @param {{index: number, header: string, values: import("./cells").Cell[]}[]} columns
 * @param {import("./cells").Row[]} rows
 * @returns {{fields: string[], amountCandidates: object[], isInferred: boolean}}
 *   `amountCandidates` are the columns that could each be the whole cost, and `isInferred` tells
 *   that a column was chosen by its values alone.
 */
export function suggestFields(columns, rows) {
  const fields = createInitialFields(columns.map((column) => column.header));
  const listFreeColumns = () => columns.filter((column) => fields[column.index] === "notes");
  const findFreeColumns = (field, checkValues = () => true) =>
    findNamedColumns(listFreeColumns(), field).filter((column) => checkValues(column.values));
  const hasField = (field) =>
    fields.includes(field) || (field === "amount" && fields.includes("partialAmount"));

  function assignField(column, field) {
    if (column) fields[column.index] = field;
  }

  let amountCandidates = [];

  for (const [field, checkValues] of Object.entries(VALUE_CHECKS)) {
    const candidates = findFreeColumns(field, checkValues);
    assignField(candidates[0], field);
    if (field === "amount") amountCandidates = candidates;
  }
  assignField(findFreeColumns("subcategory")[0], "category");
  if (!hasField("amount")) {
    const partColumns = findFreeColumns("partialAmount", VALUE_CHECKS.amount);
    for (const column of partColumns) assignField(column, "partialAmount");
  }
  // A named column with no readable value keeps its field, so that each row reports the cause.
  for (const field of ["date", "amount"]) {
    if (!hasField(field)) {
      const [column] = findFreeColumns(field);
      if (column && rankHeader(column.header, field) === 0) assignField(column, field);
    }
  }

  if (hasCostBesideCredit(rows, fields)) fields[fields.indexOf("credit")] = "notes";

  const freeColumnCount = listFreeColumns().length;
  if (!hasField("date")) {
    const holdsDates = (column) => isMajority(column.values, isWrittenDate);
    assignField(listFreeColumns().find(holdsDates), "date");
  }
  if (!hasField("amount")) {
    amountCandidates = listFreeColumns().filter(holdsMoney);
    assignField(amountCandidates[0], "amount");
  }
  if (!["title", "contractor", "category"].some(hasField)) {
    assignField(maxBy(listFreeColumns().filter(countDistinctTexts), countDistinctTexts), "title");
  }
  return { fields, amountCandidates, isInferred: listFreeColumns().length < freeColumnCount };
}
