// read-excel-file parses a worksheet over 64 KB in chunks, and keeps the remainder after each one.
// Hermes copies substrings, so that takes quadratic memory: gigabytes for 20,000 rows.
import { sortBy, uniq } from "es-toolkit";

const SEGMENT_LENGTH = 50_000;
const WORKBOOK_PATH = "xl/workbook.xml";
const RELATIONSHIPS_PATH = "xl/_rels/workbook.xml.rels";
const ANY_TAG = /<(?:"[^"<]*"|'[^'<]*'|[^"'<>])*>/g;
const ROW_TAG = /<(?:\w+:)?row[\s>]/g;
// The lookahead captures the row's number, from its own `r` attribute or else its first cell's.
const NUMBERED_ROW_TAG =
  /(<(?:\w+:)?row)\b(?=[^<>]*?(?:>\s*<(?:\w+:)?c\s[^<>]*?)?\br=["'][A-Z]*(\d+))[^<>/]*/g;
const SHEET_DATA_END_TAG = /<\/(?:\w+:)?sheetData>/;
const RELATIONSHIP_REFERENCE = /:id=["'](.*?)["']/;
// A spreadsheet program allows no brackets in a sheet name.
const SEGMENT_NAME = /^(?:\[\+(\d+)\])?(.*)$/s;

/**
 * Returns a worksheet of `rowsXml`, renumbered from 1, and the number of rows before them. Cells
 * keep their addresses, since read-excel-file positions a row by its `r` attribute alone.
 */
function createSegment(rowsXml) {
  let rowOffset;
  const renumberedXml = rowsXml.replace(NUMBERED_ROW_TAG, (_, tagStart, rowNumber) => {
    rowOffset ??= rowNumber - 1;
    return `${tagStart} r="${rowNumber - rowOffset}"`;
  });
  const xml = `<worksheet><sheetData>${renumberedXml}</sheetData></worksheet>`;
  return { xml, rowOffset: rowOffset ?? 0 };
}

/** Returns the offset of the first row that is too far from `segmentOffset`, or undefined. */
function findNextSegment(xml, segmentOffset) {
  ROW_TAG.lastIndex = segmentOffset + SEGMENT_LENGTH;
  return ROW_TAG.exec(xml)?.index;
}

/** Returns `xml` with only its first rows, and the other rows as segments. */
function splitRows(xml) {
  const offsets = [];
  for (let offset = findNextSegment(xml, 0); offset; offset = findNextSegment(xml, offset)) {
    offsets.push(offset);
  }
  if (offsets.length === 0) return { firstXml: xml, segments: [] };

  const endOffset = SHEET_DATA_END_TAG.exec(xml).index;
  // A form control's anchor, which follows the data, also has a `row` element.
  const bounds = [...offsets.filter((offset) => offset < endOffset), endOffset];
  return {
    firstXml: xml.slice(0, bounds[0]) + xml.slice(endOffset),
    segments: bounds.slice(1).map((bound, index) => createSegment(xml.slice(bounds[index], bound))),
  };
}

function insertSiblings(xml, tag, siblingTags) {
  const emptyElements = siblingTags.map((siblingTag) => siblingTag.replace(/\/?>$/, "/>"));
  return xml.replace(tag, () => emptyElements.join("") + tag);
}

function addSegments(xmls, path, segments) {
  const fileName = path.split("/").pop();
  const partNames = segments.map((_, index) => `segment${index}-${fileName}`);
  partNames.forEach((name, index) => (xmls[path.replace(fileName, name)] = segments[index].xml));

  const relationship = xmls[RELATIONSHIPS_PATH].match(ANY_TAG).find((tag) =>
    tag.includes(`worksheets/${fileName}`),
  );
  const [idAttribute, id] = /\sId=["'](.*?)["']/.exec(relationship);
  const relationships = partNames.map((name) =>
    relationship.replace(fileName, name).replace(idAttribute, ` Id="${name}"`),
  );
  xmls[RELATIONSHIPS_PATH] = insertSiblings(xmls[RELATIONSHIPS_PATH], relationship, relationships);

  const sheet = xmls[WORKBOOK_PATH].match(ANY_TAG).find(
    (tag) => RELATIONSHIP_REFERENCE.exec(tag)?.[1] === id,
  );
  const sheets = partNames.map((name, index) =>
    sheet
      .replace(RELATIONSHIP_REFERENCE, `:id="${name}"`)
      .replace(/\sname=["']/, `$&[+${segments[index].rowOffset}]`),
  );
  xmls[WORKBOOK_PATH] = insertSiblings(xmls[WORKBOOK_PATH], sheet, sheets);
}

/** Moves the later rows of each long worksheet to added sheets named "[+rowOffset]name". */
export function splitWorksheets(xmlsByPath) {
  const xmls = { ...xmlsByPath };
  for (const path of Object.keys(xmls).filter((name) => name.includes("worksheets/"))) {
    const { firstXml, segments } = splitRows(xmls[path]);
    xmls[path] = firstXml;
    if (segments.length > 0) addSegments(xmls, path, segments);
  }
  return xmls;
}

/** Reverses `splitWorksheets` on the parsed sheets. */
export function joinSheets(sheets) {
  const segments = sheets.map((sheet) => {
    const [, rowOffset = 0, name] = SEGMENT_NAME.exec(sheet.name);
    return { name: name.trim(), rowOffset: Number(rowOffset), rows: sheet.rows };
  });
  const sortedSegments = sortBy(segments, ["rowOffset"]);
  return uniq(segments.map(({ name }) => name)).map((name) => ({
    name,
    rows: sortedSegments
      .filter((segment) => segment.name === name)
      .flatMap(({ rows, rowOffset }) =>
        rows.map((row) => ({ ...row, rowNumber: row.rowNumber + rowOffset })),
      ),
  }));
}
