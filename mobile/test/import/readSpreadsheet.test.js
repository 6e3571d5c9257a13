import * as fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import Papa from "papaparse";
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, MAX_UNIT_NAME_LENGTH } from "../../src/domain/limits";
import { countCodePoints } from "../../src/domain/text";
import { ImportFileError } from "../../src/import/ImportFileError";
import { createRepairLog } from "./createRepairLog";
import { createWorkbook, planFile } from "./importHarness";

const HEADERS = ["Date", "Unit", "Description", "Cost"];
const MEGABYTE = 1024 * 1024;

/** Returns a workbook with one repair, after `editXml` has changed its worksheet. */
async function createEditedWorkbook(editXml) {
  const partName = "xl/worksheets/sheet1.xml";
  const parts = unzipSync(
    await createWorkbook({ Log: [HEADERS, ["2026-01-14", "2B", "Tap", 85]] }),
  );
  return zipSync({ ...parts, [partName]: strToU8(editXml(strFromU8(parts[partName]))) });
}

/** Resolves to null for a file that is refused with a cause. */
function planOrRefuse(bytes) {
  return planFile(bytes).catch((error) => {
    expect(error).toBeInstanceOf(ImportFileError);
    return null;
  });
}

test.each([
  ["an empty file", "empty", () => Buffer.alloc(0)],
  ["a header with no rows", "empty", () => ["My repairs", HEADERS.join()]],
  ["text with no table", "noTable", () => ["Name,Phone", "Sam,555-0100"]],
  ["Windows-1252 text", "notUtf8", () => Buffer.from("Date,Unit\n1/14/26,Café", "latin1")],
  ["UTF-16 text", "notUtf8", () => Buffer.from("\ufeffDate,Unit\n1/14/26,2B", "utf16le")],
  ["a ZIP that is no workbook", "unreadableWorkbook", () => zipSync({ "a.txt": strToU8("a") })],
  ["a file over 10 MB", "tooLarge", () => Buffer.alloc(10 * MEGABYTE + 1)],
  [
    "a workbook over 50 MB unpacked",
    "tooLargeUnpacked",
    () => zipSync({ "a.xml": new Uint8Array(50 * MEGABYTE + 1) }, { level: 1 }),
  ],
  ["20,001 rows", "tooManyRows", () => [createRepairLog(20_001)]],
  [
    "201 columns",
    "tooManyColumns",
    () => [`Date,Cost${",x".repeat(199)}`, `1/14/26${",5".repeat(200)}`],
  ],
  [
    "a workbook with a value in its last row",
    "gridTooLarge",
    () =>
      createEditedWorkbook((xml) =>
        xml.replace("</sheetData>", '<row r="1048576"><c r="Z1048576"><v>1</v></c></row>$&'),
      ),
  ],
])("refuses %s", async (_, expectedCode, createContent) => {
  await expect(planFile(await createContent())).rejects.toMatchObject({ code: expectedCode });
});

test("accepts 20,000 rows", async () => {
  expect((await planFile([createRepairLog(20_000)])).totalCents).toBe(20_000 * 1250);
});

test("names the row of a quote that would swallow the following rows", async () => {
  const lines = [HEADERS.join(), '1/14/26,2B,"Tap,85', "1/15/26,2B,Door,40"];

  await expect(planFile(lines)).rejects.toMatchObject({
    code: "unbalancedQuote",
    details: { rowNumber: 2 },
  });
});

test("keeps an inch mark inside an unquoted cell", async () => {
  const { records } = await planFile([
    HEADERS.join(),
    '1/14/26,2B,6" pipe,85',
    '1/15/26,2B,"Door",40',
  ]);

  expect(records).toMatchObject([{ title: '6" pipe' }, { title: "Door" }]);
});

test("reports a row whose unquoted thousands separator shifts its cells", async () => {
  const plan = await planFile([HEADERS.join(), "1/14/26,2B,Boiler,$1,240.00"]);

  expect(plan).toMatchObject({ records: [], skippedRows: [{ rowNumber: 2, cause: "extraCells" }] });
});

test("reads the date and number cells of a workbook without a question", async () => {
  const rows = [HEADERS, [new Date("2026-03-04T23:30:00Z"), 101, "Paint", 100 / 3]];

  expect(await planFile(await createWorkbook({ Sheet1: rows }))).toMatchObject({
    records: [{ date: "2026-03-04", unitName: "101", costCents: 3333 }],
    questions: [],
  });
});

test("reports an error cell of a workbook instead of reading zero", async () => {
  const bytes = await createEditedWorkbook((xml) =>
    xml.replace(/<c r="D2".*?<\/c>/, '<c r="D2" t="e"><v>#REF!</v></c>'),
  );

  expect((await planFile(bytes)).skippedRows).toEqual([
    { sheetName: "Log", rowNumber: 2, cause: "invalidAmount", value: "#REF!" },
  ]);
});

test("reads sheets whose columns are in different orders", async () => {
  const bytes = await createWorkbook({
    2025: [HEADERS, ["2025-01-14", "2B", "Tap", 85]],
    2026: [HEADERS.toReversed(), [40, "Door", "1A", "2026-01-14"]],
  });

  expect((await planFile(bytes)).records).toMatchObject([
    { title: "Tap", costCents: 8500 },
    { title: "Door", costCents: 4000 },
  ]);
});

test("plans or refuses any bytes", async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
      await expect(planOrRefuse(bytes)).resolves.toBeDefined();
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("plans or refuses a workbook with a damaged worksheet", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(900), fc.string({ maxLength: 4 }), async (index, text) => {
      const bytes = await createEditedWorkbook(
        (xml) => xml.slice(0, index) + text + xml.slice(index + 2),
      );
      await expect(planOrRefuse(bytes)).resolves.toBeDefined();
    }),
    { seed: 1, numRuns: 100 },
  );
});

describe("a table of arbitrary cells", () => {
  const headers = [...HEADERS, "Property", "Payee", "Category", "Other"];
  const anyText = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom("", "Total", "Rent", "__proto__", "constructor", "🚰|".repeat(2100)),
  );
  const cellArbitraries = headers.map((header) => {
    if (header === "Date") {
      return fc.oneof(anyText, fc.stringMatching(/^[01]?\d[/.][12]?\d[/.]26$/));
    }
    if (header === "Cost") return fc.stringMatching(/^-?\d{1,3}([.,]\d{1,3})?$/);
    return anyText;
  });
  const tables = fc.array(fc.tuple(...cellArbitraries), { minLength: 1 });

  function checkPlans(assertPlan) {
    return fc.assert(
      fc.asyncProperty(tables, async (rows) => {
        assertPlan(await planFile([Papa.unparse([headers, ...rows])]), rows);
      }),
      { seed: 1, numRuns: 200 },
    );
  }

  test("has every row either imported or reported", async () => {
    await checkPlans((plan, rows) => {
      expect(plan.records.length + plan.skippedRows.length).toBe(rows.length);
    });
  });

  test("gives only records within the server's limits", async () => {
    await checkPlans(({ records }) => {
      for (const { title, unitName, notes, importKey } of records) {
        expect([title, unitName]).not.toContain("");
        expect(countCodePoints(title)).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
        expect(countCodePoints(unitName)).toBeLessThanOrEqual(MAX_UNIT_NAME_LENGTH);
        expect(countCodePoints(notes ?? "")).toBeLessThanOrEqual(MAX_NOTES_LENGTH);
        expect(countCodePoints(importKey)).toBeLessThanOrEqual(200);
      }
    });
  });
});
