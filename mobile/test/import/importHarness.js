import { readFileSync } from "node:fs";
import path from "node:path";
import writeExcelFile from "write-excel-file/universal";
import { DEFAULT_CHOICES } from "../../src/import/choices";
import { planImport, readLayouts } from "../../src/import/planImport";
import { readSpreadsheet } from "../../src/import/readSpreadsheet";
import { startImportRun, writeImport } from "../../src/import/writeImport";

const EN_US = { languageTag: "en-US", decimalSeparator: "." };
const EMPTY_ACCOUNT = {
  units: new Map(),
  contractors: new Map(),
  records: new Map(),
  currency: "USD",
};

export function readSample(fileName) {
  return readFileSync(path.join(__dirname, "fixtures", fileName));
}

/** @param {Record<string, unknown[][]>} rowsBySheetName */
export async function createWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: "dd/mm/yyyy",
  }));
  const blob = await writeExcelFile(sheets).toBlob();
  return new Uint8Array(await blob.arrayBuffer());
}

export function indexById(rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Plans the import of `content`: bytes, or the lines of a text file. */
export async function planFile(content, options = {}) {
  const { fileName = "repairs.csv", locale = EN_US } = options;
  const bytes = Array.isArray(content) ? Buffer.from(content.join("\n")) : content;
  const choices = { ...DEFAULT_CHOICES, ...options.choices };
  const existing = { ...EMPTY_ACCOUNT, ...options.existing };
  const spreadsheet = await readSpreadsheet(bytes, fileName);
  const layouts = readLayouts(spreadsheet, choices.fieldsByLayout, locale);
  const plan = planImport({ spreadsheet, layouts, choices, existing, locale });
  const records = plan.items.map(({ record, unit, contractor }) => ({
    ...record,
    unitName: unit.name,
    contractorName: contractor?.name ?? null,
  }));
  return { ...plan, spreadsheet, layouts, choices, records };
}

/** Plans `content` against the rows of `phone`, writes it and returns the run. */
export async function importFile({ store, device }, content, options = {}) {
  const { signal = new AbortController().signal, onProgress = () => {} } = options;
  const plan = await planFile(content, { ...options, existing: store.getState() });
  const run = await startImportRun({ store, device, ...plan });
  await writeImport({ store, device, run, items: plan.items, signal, onProgress });
  return run;
}
