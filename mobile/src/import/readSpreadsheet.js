import { groupBy, sumBy } from "es-toolkit";
import { foldText } from "../domain/text";
import { isFilled, trimCells } from "./cells";
import { assertDataRowCount, assertFileSize } from "./fileLimits";
import { findTables } from "./findTables";
import { ImportFileError } from "./ImportFileError";
import { readDelimitedText } from "./readDelimitedText";
import { readWorkbook } from "./readWorkbook";
import { isUnreadableRow } from "./skippedRows";
import { suggestFields } from "./suggestFields";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const SAMPLE_VALUE_COUNT = 50;

function isZipArchive(bytes) {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function sampleColumnValues(rows, columnIndex) {
  const values = new Set();
  for (const row of rows) {
    const cell = row.cells[columnIndex] ?? "";
    if (isFilled(cell)) values.add(cell);
    if (values.size === SAMPLE_VALUE_COUNT) break;
  }
  return [...values];
}

function getHeaderSignature({ headers }) {
  return JSON.stringify(trimCells(headers ?? []).map(foldText));
}

/** Joins tables that have the same headers, so that the landlord maps their columns once. */
function createLayout(tables) {
  const headers = tables[0].headers ?? [];
  const rows = tables.flatMap((table) => table.rows);
  const columnCount = rows.reduce((count, row) => Math.max(count, trimCells(row.cells).length), 0);
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: headers[index] ?? "",
    values: sampleColumnValues(rows, index),
  }));
  return { columns, rows, ...suggestFields(columns, rows) };
}

/**
 * Reads a CSV, TSV or .xlsx file, whichever its content is, into layouts: groups of rows that
 * share their columns.
 *
 * @param {Uint8Array} bytes
 * @throws {ImportFileError}
 */
export async function readSpreadsheet(bytes, fileName) {
  assertFileSize(bytes.length);
  const sheets = isZipArchive(bytes) ? await readWorkbook(bytes) : [readDelimitedText(bytes)];
  if (sheets.every((sheet) => sheet.rows.length === 0)) throw new ImportFileError("empty");

  const splitSheets = sheets.map(findTables);
  const tables = splitSheets.flatMap((sheet) => sheet.tables);
  if (tables.length === 0) throw new ImportFileError("noTable");
  assertDataRowCount(sumBy(tables, (table) => table.rows.length));

  const filledTables = tables.filter((table) => table.rows.length > 0);
  const skippedRows = splitSheets.flatMap((sheet) => sheet.skippedRows);
  if (filledTables.length === 0 && !skippedRows.some(isUnreadableRow)) {
    throw new ImportFileError("empty");
  }
  return {
    fileName,
    byteCount: bytes.length,
    sheetNames: sheets.map((sheet) => sheet.name),
    layouts: Object.values(groupBy(filledTables, getHeaderSignature)).map(createLayout),
    skippedRows,
  };
}
