import { mapValues, range } from "es-toolkit";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { readWorkbook } from "../../src/import/readWorkbook";
import { splitWorksheets } from "../../src/import/splitWorksheets";
import { createWorkbook } from "./importHarness";

const CHUNKING_THRESHOLD = 64 * 1024;
const LONG_SHEET_NAME = "Bob's $& > 2026";
const longRows = range(1000).map((index) => (index % 7 === 3 ? [] : range(index, index + 10)));

function createLongWorkbook() {
  return createWorkbook({ First: [["a"]], [LONG_SHEET_NAME]: longRows, Last: longRows });
}

test("leaves no worksheet long enough to be parsed in chunks", async () => {
  const xmls = mapValues(unzipSync(await createLongWorkbook()), (part) => strFromU8(part));
  const getMaxLength = (parts) => Math.max(...Object.values(parts).map((xml) => xml.length));

  expect(getMaxLength(xmls)).toBeGreaterThan(3 * CHUNKING_THRESHOLD);
  expect(getMaxLength(splitWorksheets(xmls))).toBeLessThan(CHUNKING_THRESHOLD);
});

test("keeps the names, order and row numbers of split worksheets", async () => {
  const rows = longRows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.length > 0);

  expect(await readWorkbook(await createLongWorkbook())).toEqual([
    { name: "First", rows: [{ rowNumber: 1, cells: ["a"] }] },
    { name: LONG_SHEET_NAME, rows },
    { name: "Last", rows },
  ]);
});

test.each([
  ["no r attribute", (xml) => xml.replace(/<row r="\d+"/g, "<row")],
  ["other attributes", (xml) => xml.replace(/<row (r="\d+")/g, '<row spans="1:10" $1 ht="15"')],
  ["a namespace prefix", (xml) => xml.replace(/<(\/?)(row|c|v)\b/g, "<$1x:$2")],
])("keeps the numbers of split rows that have %s", async (_, rewriteXml) => {
  const workbook = await createLongWorkbook();
  const parts = mapValues(unzipSync(workbook), (part) => strToU8(rewriteXml(strFromU8(part))));

  expect(await readWorkbook(zipSync(parts))).toEqual(await readWorkbook(workbook));
});
