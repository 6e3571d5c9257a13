import { act, fireEvent, screen } from "@testing-library/react-native";
import { unzipSync } from "fflate";
import { createSignedInStore } from "../../support/createSignedInStore";
import { pressControl, pressTab, renderApp } from "../../support/renderApp";
import { addAttachment, addRecord, addUnit } from "../../support/sampleRows";

// Today is 15 January 2027.
async function createPhone(overrides) {
  const phone = await createSignedInStore({ overrides });
  const unit = await addUnit(phone.store);
  const cottage = await addUnit(phone.store, { name: "Cottage", archived: true });
  const record = await addRecord(phone.store, unit, { date: "2026-03-04", costCents: 8550 });
  await addRecord(phone.store, cottage, { date: "2026-11-20", costCents: 12000 });
  await addRecord(phone.store, unit, { date: "2027-01-10", costCents: 700 });
  return { ...phone, unit, record };
}

async function renderSyncedApp(phone) {
  await phone.store.getState().syncNow();
  await renderApp(phone);
}

async function openExport(phone) {
  await renderSyncedApp(phone);
  await pressTab("Spending");
  await pressControl("Export");
}

async function chooseStartDate({ device }, calendarDate) {
  await pressControl(/^From:/);
  await act(async () => device.datePicker.chooseDate(calendarDate));
}

async function findSharedFileNames({ device }) {
  await screen.findByRole("button", { name: "Share again" });
  return device.shareSheet.sharedFiles.map(({ fileName }) => fileName);
}

/** Starts a PDF export that stays in the printer until the returned function is called. */
async function startPausedExport({ device: { printer } }) {
  const { printToPdf } = printer;
  let resumePrinter;
  const resumption = new Promise((resolve) => (resumePrinter = resolve));
  printer.printToPdf = (printJob) => resumption.then(() => printToPdf(printJob));
  await pressControl("Export PDF");
  await screen.findByText("Laying out the pages…");
  return resumePrinter;
}

test("starts with last year in January", async () => {
  await openExport(await createPhone());

  expect(screen.getByRole("radio", { name: "Last year" })).toBeChecked();
});

test("starts with this year in January when last year has no records", async () => {
  const phone = await createSignedInStore();
  await addRecord(phone.store, await addUnit(phone.store), { date: "2027-01-10" });

  await openExport(phone);

  expect(screen.getByRole("radio", { name: "This year" })).toBeChecked();
});

test("starts with the appendix off", async () => {
  await openExport(await createPhone());

  expect(screen.getByRole("switch", { name: "Full-size receipts" })).not.toBeChecked();
});

test("opens from the Tax summary with its year and the appendix", async () => {
  await renderSyncedApp(await createPhone());
  await pressTab("Spending");
  await pressControl("Tax summary", "switch");

  await pressControl("Export for my accountant");

  expect(screen.getByRole("radio", { name: "This year" })).toBeChecked();
  expect(screen.getByRole("switch", { name: "Full-size receipts" })).toBeChecked();
});

test("opens from a unit with only that unit selected", async () => {
  await renderSyncedApp(await createPhone());
  await pressControl(/Unit 2B/);

  await pressControl("Export this unit");

  expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName("Unit 2B");
});

test("updates the count and total as the range changes", async () => {
  await openExport(await createPhone());

  await pressControl("Last quarter", "radio");

  expect(screen.getByText("1 record · 0 receipts")).toBeOnTheScreen();
  expect(screen.getByText("$120.00")).toBeOnTheScreen();
});

test("offers the last tax year in the UK", async () => {
  await openExport(await createPhone({ locale: { regionCode: "GB" } }));

  await pressControl("Last tax year", "radio");

  expect(screen.getByRole("button", { name: "From: Apr 6, 2025" })).toBeOnTheScreen();
});

test("exports an archived unit on its own", async () => {
  const phone = await createPhone();
  await openExport(phone);

  await pressControl("Cottage (archived)", "checkbox");
  await pressControl("Export PDF");

  expect(await findSharedFileNames(phone)).toEqual(["Maintenance report 2026 Cottage.pdf"]);
  expect(phone.device.printer.printJobs[0].html).not.toContain("Unit 2B");
});

test.each([
  ["has no records", "2026-12-01", "No records in this range"],
  ["starts after it ends", "2027-01-01", "Choose a From date that's on or before the To date."],
])("refuses a range that %s", async (_, startDate, expectedMessage) => {
  const phone = await createPhone();
  await openExport(phone);

  await chooseStartDate(phone, startDate);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Export PDF" })).toBeDisabled();
});

test("shares one PDF when Export is pressed twice", async () => {
  const phone = await createPhone();
  await openExport(phone);
  const button = screen.getByRole("button", { name: "Export PDF" });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await findSharedFileNames(phone)).toEqual(["Maintenance report 2026.pdf"]);
});

test.each([
  ["is cancelled", [["Cancel"]]],
  ["is left", [["Back"], ["Export"]]],
  ["no longer matches the form", [["Include notes", "switch"]]],
])("never shares an export that %s", async (_, controls) => {
  const phone = await createPhone();
  await openExport(phone);
  const resumePrinter = await startPausedExport(phone);

  for (const [name, role] of controls) await pressControl(name, role);
  await pressControl("Export PDF");
  resumePrinter();

  expect(await findSharedFileNames(phone)).toHaveLength(1);
});

test("names the record of an unreadable invoice before it shares anything", async () => {
  const phone = await createPhone();
  const uri = phone.device.files.putTemporaryFile("Invoice.pdf", "%PDF-1.7 truncated");
  await addAttachment(phone, phone.record, {
    uri,
    kind: "receipt",
    contentType: "application/pdf",
  });
  await openExport(phone);
  await pressControl("Full-size receipts", "switch");

  await pressControl("Export PDF");
  await pressControl("See which");

  expect(screen.getByText("Leaking faucet")).toBeOnTheScreen();
  expect(phone.device.shareSheet.sharedFiles).toEqual([]);
});

test("says so when the file cannot be written", async () => {
  const phone = await createPhone();
  await openExport(phone);
  phone.device.files.setWritesFailing(true);

  await pressControl("Export PDF");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Couldn't make the file/);
});

test("shares again without rebuilding the PDF", async () => {
  const phone = await createPhone();
  await openExport(phone);
  await pressControl("Export PDF");

  await pressControl("Share again");

  expect(phone.device.shareSheet.sharedFiles).toHaveLength(2);
  expect(phone.device.printer.printJobs).toHaveLength(1);
});

test("offers the ZIP when the PDF would be too large", async () => {
  const phone = await createPhone();
  phone.device.network.setOnline(false);
  const fields = { unitId: phone.unit.id, title: "Repair", date: "2026-03-04" };
  await phone.store.getState().saveRows(Array(2999).fill({ collection: "records", fields }));
  await openExport(phone);
  expect(
    screen.getByText("One PDF holds up to 3,000 records, and this has 3,001."),
  ).toBeOnTheScreen();

  await pressControl("Use ZIP instead");

  expect(screen.getByRole("button", { name: "Export ZIP" })).toBeEnabled();
});

test("exports all data from Settings", async () => {
  const phone = await createPhone();
  await renderSyncedApp(phone);
  await pressControl("Settings");
  await pressControl("Export all my data");

  await pressControl("Export ZIP");

  expect(await findSharedFileNames(phone)).toEqual(["Mendbook data 2027-01-15.zip"]);
  expect(Object.keys(unzipSync(phone.device.shareSheet.sharedFiles[0].bytes))).toEqual([
    "Records.csv",
    "Units.csv",
    "Contractors.csv",
    "Reminders.csv",
  ]);
});
