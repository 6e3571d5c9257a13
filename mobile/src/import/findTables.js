import { groupBy, maxBy, partition } from "es-toolkit";
import { getCellText, isFilled, trimCells } from "./cells";
import { isKnownHeader, rankHeader } from "./headerNames";
import { isAmount } from "./parseAmountCell";
import { isWrittenDate } from "./parseDateCell";
import { createSkippedRow } from "./skippedRows";

function isHeaderRow({ cells }) {
  if (cells.some(isWrittenDate)) return false;
  const texts = cells.filter(isFilled).map(getCellText);
  return (
    texts.some((text) => rankHeader(text, "date") >= 0) &&
    texts.filter(isKnownHeader).length >= 2 + texts.filter(isAmount).length
  );
}

/** Returns the text of a row that has nothing else, such as a title or "Unit 2B", or null. */
function getHeading({ cells }) {
  const filledCells = cells.filter(isFilled);
  const [cell] = filledCells;
  return filledCells.length === 1 && !isWrittenDate(cell) && !isAmount(cell) ? String(cell) : null;
}

function isDataRow({ cells }) {
  return cells.some(isWrittenDate) && cells.some((cell) => !isWrittenDate(cell) && isAmount(cell));
}

/** Returns a Map from each row at which a table starts to its headers, or to null if it has none. */
function findTableStarts(rows) {
  const headerRows = rows.filter(isHeaderRow);
  if (headerRows.length === 0) {
    const dataIndex = rows.findIndex(isDataRow);
    if (dataIndex === -1) return new Map();
    const previousCells = rows[dataIndex - 1]?.cells.filter(isFilled) ?? [];
    const hasUnknownHeaders = previousCells.length >= 2 && !previousCells.some(isAmount);
    if (!hasUnknownHeaders) return new Map([[rows[dataIndex], null]]);
    headerRows.push(rows[dataIndex - 1]);
  }
  return new Map(headerRows.map((row) => [row, row.cells.map(getCellText)]));
}

/**
 * An unquoted delimiter, as in $1,240.00, shifts the cells after it and would be read as $1. Such
 * a row is longer than the header. Some banks end every row with a delimiter, which is harmless.
 */
function partitionShiftedRows({ headers, rows }) {
  const rowsByLength = Object.values(groupBy(rows, (row) => row.cells.length));
  const usualLength = maxBy(rowsByLength, (group) => group.length)?.[0].cells.length;
  const headerLength = headers?.length ?? usualLength;
  return partition(
    rows,
    ({ cells }) =>
      cells.length > headerLength &&
      (cells.length > usualLength || trimCells(cells).length > headerLength),
  );
}

/**
 * Splits a sheet at every header row. Each table row also gets its `sheetName` and the nearest
 * `heading` above it. Its `section` is the nearest heading in an unnamed first column, where
 * accounting reports put the name of the account.
 *
 * @param {import("./cells").Sheet} sheet
 * @returns {{tables: {headers: string[] | null, rows: object[]}[], skippedRows: object[]}}
 */
export function findTables(sheet) {
  const tableStarts = findTableStarts(sheet.rows);
  const tables = [];
  const skippedRows = [];
  let heading = null;
  let section = null;

  for (const sheetRow of sheet.rows) {
    const headers = tableStarts.get(sheetRow);
    if (tableStarts.has(sheetRow)) tables.push({ headers, rows: [] });
    if (headers) continue;

    const ownHeading = getHeading(sheetRow);
    heading = ownHeading ?? heading;
    if (ownHeading && tables.at(-1)?.headers?.[0] === "" && isFilled(sheetRow.cells[0])) {
      section = ownHeading;
    }
    const row = { sheetName: sheet.name, heading, section, ...sheetRow };
    if (ownHeading) skippedRows.push(createSkippedRow(row, "heading"));
    else if (tables.length === 0) skippedRows.push(createSkippedRow(row, "outsideTable"));
    else tables.at(-1).rows.push(row);
  }

  for (const table of tables) {
    const [shiftedRows, alignedRows] = partitionShiftedRows(table);
    for (const row of shiftedRows) skippedRows.push(createSkippedRow(row, "extraCells"));
    table.rows = alignedRows;
  }
  return { tables, skippedRows };
}
