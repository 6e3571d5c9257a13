import { omit, pick } from "es-toolkit";
import { ROW_DEFAULTS } from "../../src/domain/rowDefaults";
import { createRecordsCsv } from "../../src/export/csvFiles";
import { createLedger } from "../../src/export/ledger";
import { indexById, planFile } from "./importHarness";

const units = indexById([
  { id: "flat", name: "007", address: "14 Alder Street" },
  { id: "cottage", name: "Café; cottage", address: null },
]);
const contractors = indexById([{ id: "contractor", name: "@Home, Inc." }]);
const records = [
  {
    title: "=1+1",
    costCents: 125000,
    contractorId: "contractor",
    notes: '- 6" pipe, "PVC"\n\n修理',
  },
  { title: '<img src=x> & "Bob\'s" 🚰', costCents: 1815, isRefund: true, expenseType: "supplies" },
  { title: "Leaking faucet", category: "other", status: "open", taxDeductible: false },
  { title: "Total", costCents: 500 },
  { title: "Return vent insurance", costCents: 1, category: "hvac", expenseType: "maintenance" },
  { title: "Mortgage", unitId: "cottage", costCents: 1_000_000_000, expenseType: "improvement" },
].map((fields, index) => ({
  ...ROW_DEFAULTS.records,
  id: `record-${index}`,
  unitId: "flat",
  date: `2026-03-0${index + 1}`,
  ...fields,
}));

const LOCALES = [
  { languageTag: "en-US", regionCode: "US", decimalSeparator: "." },
  { languageTag: "de-DE", regionCode: "DE", decimalSeparator: "," },
  { languageTag: "de-CH", regionCode: "CH", decimalSeparator: "." },
];

function exportCsv(exportedRecords, locale = LOCALES[0]) {
  const ledger = createLedger({
    records: exportedRecords,
    units,
    contractors,
    attachmentsByRecord: new Map(),
  });
  return [createRecordsCsv(ledger, { ...locale, currency: "USD" })];
}

function createExpectedItem(record) {
  const contractor = contractors.get(record.contractorId);
  return {
    record: omit(record, ["id", "unitId", "contractorId", "reminderId", "importKey"]),
    unit: { fields: pick(units.get(record.unitId), ["name", "address"]) },
    contractor: contractor ? { name: contractor.name } : null,
  };
}

describe.each(LOCALES)("a CSV exported in $languageTag", (exportLocale) => {
  test.each(LOCALES)("is imported unchanged in $languageTag", async (locale) => {
    expect(await planFile(exportCsv(records, exportLocale), { locale })).toMatchObject({
      items: records.map(createExpectedItem),
      questions: [],
      warnings: [],
    });
  });
});

test("imports an export that has only a refund", async () => {
  expect(await planFile(exportCsv([records[1]]))).toMatchObject({
    totalCents: -1815,
    questions: [],
  });
});

test("adds nothing to the account that exported the file", async () => {
  const existing = { units, contractors, records: indexById(records) };

  expect((await planFile(exportCsv(records), { existing })).records).toEqual([]);
});
