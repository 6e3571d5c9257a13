import Papa from "papaparse";
import { createWorkbook, planFile, readSample } from "./importHarness";

test("imports a personal log without its title, blank and total rows", async () => {
  expect(await planFile(readSample("personal-log.csv"))).toMatchObject({
    records: [
      { date: "2026-01-14", title: "Leaking faucet", unitName: "2B", costCents: 8550 },
      { date: "2026-03-02", costCents: 124000, notes: "40 gallon,\nsix-year warranty" },
      { date: "2026-04-09", title: "Air filter", unitName: "1A", category: "hvac" },
      { date: "2026-04-09", title: "Air filter", unitName: "1A", category: "hvac" },
      { date: "2026-05-01", costCents: 1899, isRefund: true },
    ],
    totalCents: 134449,
    units: [{ recordCount: 2 }, { recordCount: 3 }],
    contractors: [{ target: { name: "Alder Plumbing" }, recordCount: 2 }],
    skippedRows: [
      { rowNumber: 1, cause: "heading" },
      { rowNumber: 2, cause: "heading" },
      { rowNumber: 11, cause: "total" },
    ],
    questions: [],
  });
});

test("imports semicolons, decimal commas and accents", async () => {
  expect(await planFile(readSample("semicolon.csv"))).toMatchObject({
    records: [
      { date: "2026-02-09", title: "Küchenhahn", unitName: "Café flat", costCents: 3925 },
      { date: "2026-11-23", costCents: 120450 },
    ],
    totalCents: 124375,
    questions: [],
  });
});

test("imports negative expenses and leaves out rent and mortgage", async () => {
  expect(await planFile(readSample("negative-expenses.csv"))).toMatchObject({
    records: [
      { unitName: "1A", costCents: 16500, isRefund: false, category: "plumbing" },
      { unitName: "220 Birch Lane", costCents: 9000, isRefund: false, category: "electrical" },
    ],
    totalCents: 25500,
    skippedRows: [
      { rowNumber: 2, cause: "category", categoryName: "Rents" },
      { rowNumber: 4, cause: "category", categoryName: "Mortgage Payment" },
    ],
    questions: [],
  });
});

test("asks about an ambiguous file and reports its unreadable rows", async () => {
  expect(await planFile(readSample("ambiguous.csv"))).toMatchObject({
    records: [{ title: "Gutter", notes: "Warranty: 1 year" }],
    skippedRows: [
      { rowNumber: 3, cause: "invalidAmount", value: "TBD" },
      { rowNumber: 4, cause: "invalidDate", value: "2026-02-30" },
    ],
    questions: [{ type: "unit" }, { type: "dateOrder", value: "03/04/2026" }],
  });
});

const serializeCsv = (rows, options) => Buffer.from(Papa.unparse(rows, options));

describe.each(["personal-log.csv", "semicolon.csv", "negative-expenses.csv"])("%s", (fileName) => {
  test.each([
    ["tabs", (rows) => serializeCsv(rows, { delimiter: "\t" })],
    ["semicolons and quotes", (rows) => serializeCsv(rows, { delimiter: ";", quotes: true })],
    ["a space after each comma", (rows) => serializeCsv(rows, { delimiter: ", ", quotes: true })],
    ["carriage returns", (rows) => serializeCsv(rows, { newline: "\r" })],
    ["a sep= line", (rows) => Buffer.from(`sep=,\r\n${serializeCsv(rows)}`)],
    ["reversed columns", (rows) => serializeCsv(rows.map((row) => row.toReversed()))],
    ["a trailing delimiter", (rows) => serializeCsv(rows.map((row) => [...row, ""]))],
    ["export details on top", (rows) => serializeCsv([["Exported", "2027-01-09"], ...rows])],
    [".xlsx text cells", (rows) => createWorkbook({ Sheet1: rows })],
  ])("gives the same records when saved with %s", async (_, serialize) => {
    const bytes = readSample(fileName);
    const rows = Papa.parse(bytes.toString().trim()).data;

    const plan = await planFile(await serialize(rows));

    expect(plan.records).toEqual((await planFile(bytes)).records);
  });
});
