import { mapValues, pickBy } from "es-toolkit";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { isFilled, normalizeCellText, normalizeLineBreaks } from "./cells";
import { assertColumnCount, assertReadRowCount, assertUnpackedSize } from "./fileLimits";
import { ImportFileError } from "./ImportFileError";
import { joinSheets, splitWorksheets } from "./splitWorksheets";

const MAX_GRID_CELL_COUNT = 10_000_000;
const ERROR_CELL_TYPE = / t="e"(?=[^<>]*>)/g;
const FILLED_CELL_TAG = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>/g;

function unzipXmlParts(bytes) {
  let unpackedByteCount = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedByteCount += originalSize;
      assertUnpackedSize(unpackedByteCount);
      return true;
    },
  });
}

function toColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

// read-excel-file cannot stop early, and it allocates the whole rectangle up to the farthest cell.
function assertGridSize(worksheetXmls) {
  let filledRowCount = 0;
  let gridCellCount = 0;
  for (const xml of worksheetXmls) {
    const rowNumbers = new Set();
    const columnLetters = new Set();
    for (const match of xml.matchAll(FILLED_CELL_TAG)) {
      columnLetters.add(match[1]);
      rowNumbers.add(match[2]);
      assertReadRowCount(filledRowCount + rowNumbers.size);
    }
    filledRowCount += rowNumbers.size;
    const columnCount = Math.max(0, ...[...columnLetters].map(toColumnNumber));
    assertColumnCount(columnCount);
    gridCellCount += Math.max(0, ...rowNumbers) * columnCount;
  }
  if (gridCellCount > MAX_GRID_CELL_COUNT) throw new ImportFileError("gridTooLarge");
}

// read-excel-file reads an error such as #REF! as an empty cell, which would be a cost of zero.
function convertErrorCellsToText(worksheetXml) {
  return worksheetXml.replace(ERROR_CELL_TYPE, ' t="str"');
}

function repackWorkbook(bytes) {
  const parts = unzipXmlParts(bytes);
  const decodeParts = (pathPart) =>
    mapValues(
      pickBy(parts, (_, path) => path.includes(pathPart)),
      (part) => strFromU8(part),
    );
  const worksheetXmls = decodeParts("worksheets/");
  assertGridSize(Object.values(worksheetXmls));
  const xmls = splitWorksheets({
    ...decodeParts("workbook.xml"),
    ...mapValues(worksheetXmls, convertErrorCellsToText),
  });
  // read-excel-file inflates a large part in a Worker, which Hermes lacks, so none is compressed.
  return zipSync({ ...parts, ...mapValues(xmls, (xml) => strToU8(xml)) }, { level: 0 });
}

function toCell(value) {
  if (value === null) return "";
  if (typeof value === "number") return value;
  // A date cell has no time zone, and read-excel-file returns it as UTC.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? String(value);
  return normalizeCellText(normalizeLineBreaks(String(value)));
}

function toSheet({ sheet, data }) {
  const rows = data.map((values, index) => ({ rowNumber: index + 1, cells: values.map(toCell) }));
  return { name: normalizeCellText(sheet), rows: rows.filter((row) => row.cells.some(isFilled)) };
}

/** @returns {Promise<import("./cells").Sheet[]>} */
export async function readWorkbook(bytes) {
  try {
    const sheets = await readXlsxFile(repackWorkbook(bytes));
    return joinSheets(sheets.map(toSheet));
  } catch (cause) {
    if (cause instanceof ImportFileError) throw cause;
    throw new ImportFileError("unreadableWorkbook", {}, { cause });
  }
}
