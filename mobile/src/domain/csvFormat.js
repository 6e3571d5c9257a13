// The CSV file that Export writes and Import reads back. Its headers and keywords are part of the
// file format, so they are the same in every locale and do not come from the locale files.

/**
 * Headers by column key, in file order.
 *
 * `date` is YYYY-MM-DD. `cost` has two decimals, the locale's decimal separator and no grouping,
 * and is negative for a refund. `isRefund` and `taxDeductible` are "Yes" or "No". `category`,
 * `expenseType` and `status` equal the stored value once converted to lower case.
 */
export const RECORD_CSV_HEADERS = {
  number: "No.",
  date: "Date",
  unitName: "Unit",
  unitAddress: "Address",
  title: "Title",
  category: "Category",
  expenseType: "Expense type",
  cost: "Cost",
  currency: "Currency",
  isRefund: "Refund",
  taxDeductible: "Tax deductible",
  status: "Status",
  contractorName: "Contractor",
  notes: "Notes",
  receiptCount: "Receipts",
  photoCount: "Photos",
};

// Excel evaluates a cell with a leading operator as a formula, and converts "007" or "1-2" to a
// number or a date. Leading apostrophes match too, which makes the escape reversible.
const NON_LITERAL_CELL = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r]|0\d+$|\d{12,}$|\d+(?:[-/:.,eE]\d+)+$)/;

/** Prefixes an apostrophe to `text` when a spreadsheet would not show it literally. */
export function escapeCsvText(text) {
  return NON_LITERAL_CELL.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeCsvText`. */
export function unescapeCsvText(cell) {
  return cell.startsWith("'") && NON_LITERAL_CELL.test(cell) ? cell.slice(1) : cell;
}

export function formatCsvBoolean(value) {
  return value ? "Yes" : "No";
}
