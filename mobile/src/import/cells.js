import { dropRightWhile } from "es-toolkit";
import { sanitizeText } from "../domain/text";

/**
 * @typedef {string | number} Cell Only a workbook has numbers. An empty cell is "".
 * @typedef {{rowNumber: number, cells: Cell[]}} Row Numbered as a spreadsheet program shows it.
 * @typedef {{name: string | null, rows: Row[]}} Sheet Has no blank rows. Text files have no name.
 */

// Such text has nothing to sanitize or normalize.
const PRINTABLE_ASCII = /^[ -~]*$/;

export function normalizeLineBreaks(text) {
  return text.replace(/\r\n?/g, "\n");
}

export function normalizeCellText(text) {
  return PRINTABLE_ASCII.test(text) ? text.trim() : sanitizeText(text).normalize("NFC");
}

export function isFilled(cell) {
  return cell !== "";
}

export function trimCells(cells) {
  return dropRightWhile(cells, (cell) => !isFilled(cell));
}

export function getCellText(cell) {
  // Excel shows 15 significant digits, which hides floating-point error such as 0.30000000000000004.
  return typeof cell === "number" ? String(Number(cell.toPrecision(15))) : cell;
}
