import { truncateCodePoints } from "../domain/text";
import { getCellText, isFilled } from "./cells";

const MAX_VALUE_LENGTH = 80;
const EXPECTED_CAUSES = [
  "heading",
  "outsideTable",
  "total",
  "duplicate",
  "category",
  "sheet",
  "noUnit",
];

function summarizeCells(cells) {
  return cells.filter(isFilled).map(getCellText).join(" · ");
}

/**
 * @param {string} cause A key of `importing.cause` in the locale.
 * @param {string} [value] The text at fault. By default, the start of the row.
 */
export function createSkippedRow(row, cause, value = summarizeCells(row.cells)) {
  return {
    sheetName: row.sheetName,
    rowNumber: row.rowNumber,
    cause,
    value: truncateCodePoints(value, MAX_VALUE_LENGTH),
  };
}

/** Whether the row may be a repair, which the landlord would have to correct in the file. */
export function isUnreadableRow(skippedRow) {
  return !EXPECTED_CAUSES.includes(skippedRow.cause);
}
