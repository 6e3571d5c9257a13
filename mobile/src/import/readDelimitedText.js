import { maxBy } from "es-toolkit";
import Papa from "papaparse";
import { unescapeCsvText } from "../domain/csvFormat";
import { isFilled, normalizeCellText, normalizeLineBreaks, trimCells } from "./cells";
import { assertColumnCount, assertReadRowCount } from "./fileLimits";
import { isKnownHeader } from "./headerNames";
import { ImportFileError } from "./ImportFileError";
import { isWrittenDate } from "./parseDateCell";

const DELIMITERS = [",", ";", "\t", "|"];
const DELIMITER_SAMPLE_LENGTH = 5000;
const EXCEL_SEPARATOR_LINE = /^"?sep=.*\n/i;

function decodeUtf8(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportFileError("notUtf8", {}, { cause });
  }
}

// Papa's own detection counts fields per line, which title rows and decimal commas mislead.
function detectDelimiter(text) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  return maxBy(DELIMITERS, (delimiter) => {
    const rows = Papa.parse(sample, { delimiter, newline: "\n" }).data;
    const cells = rows.filter((row) => row.length > 1).flat();
    return cells.filter((cell) => isWrittenDate(cell.trim()) || isKnownHeader(cell)).length;
  });
}

// Papa treats a quote as literal text unless it is the first character of its field. The bound on
// escaped quotes keeps the regular expression from overflowing its stack.
function removeSpacesBeforeQuotes(text, delimiter) {
  return text.replace(new RegExp(`(^|[\n${delimiter}]) *((?:"[^"]*"){1,5000})`, "g"), "$1$2");
}

/** @returns {import("./cells").Sheet} */
export function readDelimitedText(bytes) {
  const text = normalizeLineBreaks(decodeUtf8(bytes)).replace(EXCEL_SEPARATOR_LINE, "");
  const delimiter = detectDelimiter(text);
  const rows = [];
  let rowNumber = 0;

  Papa.parse(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: "\n",
    step: ({ data, errors }) => {
      rowNumber += 1;
      // After an unbalanced quote, the following rows would be read as part of one cell.
      if (errors.length > 0) throw new ImportFileError("unbalancedQuote", { rowNumber });
      assertColumnCount(trimCells(data).length);
      const cells = data.map((cell) => normalizeCellText(unescapeCsvText(cell)));
      if (cells.some(isFilled)) rows.push({ rowNumber, cells });
      assertReadRowCount(rows.length);
    },
  });
  return { name: null, rows };
}
