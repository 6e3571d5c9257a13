import { cleanup, screen, waitFor } from "@testing-library/react-native";
import { sumBy } from "es-toolkit";
import * as fc from "fast-check";
import Papa from "papaparse";
import { MAX_COST_CENTS } from "../../src/domain/limits";
import { EXPENSE_TYPES, STATUSES } from "../../src/domain/recordOptions";
import { createSignedInStore } from "../support/createSignedInStore";
import { pressControl, pressTab, renderApp } from "../support/renderApp";
import { addRecord, addUnit } from "../support/sampleRows";

const UNIT_NAMES = ["Unit 1A", "Unit 2B", "Cottage"];
const TIMEOUT_MS = 300_000;

const recordArbitrary = fc.record({
  unitName: fc.constantFrom(...UNIT_NAMES),
  date: fc.constantFrom("2026-12-31", "2027-01-01", "2027-06-15", "2027-12-31", "2028-01-01"),
  costCents: fc.oneof(fc.nat(50_000), fc.nat(MAX_COST_CENTS)),
  isRefund: fc.boolean(),
  taxDeductible: fc.boolean(),
  expenseType: fc.constantFrom(...EXPENSE_TYPES),
  status: fc.constantFrom(...STATUSES),
});
const isThisYear = (record) => record.date.startsWith("2027");

/** Returns the first amount after `label` in `text`. */
function readCents(text, label) {
  const amountText = /-?\$?[\d,]+\.\d\d/.exec(text.slice(text.indexOf(label)))[0];
  return Number(amountText.replace(/[$,.]/g, ""));
}

function readScreenCents(label) {
  return readCents(
    screen
      .getAllByText(/./)
      .map((text) => text.props.children)
      .join(" "),
    label,
  );
}

async function exportFile(device, format) {
  const fileCount = device.shareSheet.sharedFiles.length;
  await pressControl(format, "radio");
  await pressControl(`Export ${format}`);
  await waitFor(() => expect(device.shareSheet.sharedFiles).toHaveLength(fileCount + 1));
  return device.shareSheet.sharedFiles[fileCount];
}

/** Saves `records` in a new account and reads this year's total from each place that shows it. */
async function readYearTotals(records) {
  const { store, device } = await createSignedInStore();
  const units = {};
  for (const name of UNIT_NAMES) units[name] = await addUnit(store, { name });
  for (const { unitName, ...fields } of records) await addRecord(store, units[unitName], fields);
  await renderApp({ device });

  const totals = { units: readScreenCents("Spent in 2027"), unitDetail: 0 };
  for (const name of UNIT_NAMES) {
    await pressControl(name);
    totals.unitDetail += readScreenCents("This year");
    await pressControl("Back");
  }
  await pressTab("Spending");
  totals.spending = readScreenCents("Total for the year");

  await pressControl("Export");
  await pressControl("This year", "radio");
  await exportFile(device, "PDF");
  totals.report = readCents(device.printer.printJobs[0].html, ">Total<");
  const csvText = Buffer.from((await exportFile(device, "CSV")).bytes).toString();
  const csvRows = Papa.parse(csvText, { header: true, skipEmptyLines: true }).data;
  totals.csv = sumBy(csvRows, (row) => Math.round(row.Cost * 100));

  cleanup();
  return totals;
}

function repeatTotal(cents) {
  return { units: cents, unitDetail: cents, spending: cents, report: cents, csv: cents };
}

test("a refund is subtracted on every screen and in every export", async () => {
  const totals = await readYearTotals([
    { unitName: "Cottage", costCents: 21240 },
    { unitName: "Cottage", costCents: 1815, isRefund: true },
  ]);

  expect(totals).toEqual(repeatTotal(19425));
});

test(
  "every screen and export shows the same total for any records",
  async () => {
    const recordsArbitrary = fc
      .array(recordArbitrary, { maxLength: 20, size: "max" })
      .filter((records) => records.some(isThisYear));
    const property = fc.asyncProperty(recordsArbitrary, async (records) => {
      const expectedCents = sumBy(
        records.filter(isThisYear),
        (record) => (record.isRefund ? -1 : 1) * record.costCents,
      );

      expect(await readYearTotals(records)).toEqual(repeatTotal(expectedCents));
    });

    await fc.assert(property, { seed: 1, numRuns: 10, endOnFailure: true });
  },
  TIMEOUT_MS,
);
