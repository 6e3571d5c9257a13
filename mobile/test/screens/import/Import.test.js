import { readFileSync } from "node:fs";
import path from "node:path";
import { act, screen } from "@testing-library/react-native";
import { createRepairLog } from "../../import/createRepairLog";
import { createSignedInStore, relaunchApp } from "../../support/createSignedInStore";
import { enterText, pressControl, renderApp } from "../../support/renderApp";
import { addUnit } from "../../support/sampleRows";
import { listRows } from "../storeRows";

let phone;

beforeEach(async () => {
  phone = await createSignedInStore();
  phone.device.network.setOnline(false);
});

function readSample(fileName) {
  return new Uint8Array(readFileSync(path.join(__dirname, "../../import/fixtures", fileName)));
}

async function openImport() {
  await renderApp(phone);
  await pressControl("Settings");
  await pressControl("Import a spreadsheet");
}

async function chooseFile(fileName, content = readSample(fileName)) {
  phone.device.documentPicker.queueDocument(fileName, content);
  await pressControl("Choose a file");
}

async function reviewFile(fileName, content) {
  await openImport();
  await chooseFile(fileName, content);
  await screen.findByRole("heading", { name: "Review import" });
}

/** Lets the first batch of records through, and holds the second until the result is called. */
function holdSecondBatch() {
  const { saveRows } = phone.store.getState();
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  phone.store.setState({
    async saveRows(saves) {
      if (listRows(phone, "records").length > 0) await resumed;
      return saveRows(saves);
    },
  });
  return () => act(async () => resume());
}

describe("choosing a file", () => {
  test("stays on the first step when the picker is cancelled", async () => {
    await openImport();

    await pressControl("Choose a file");

    expect(screen.getByRole("button", { name: "Choose a file" })).toBeEnabled();
  });

  test("says how to save a file that is not UTF-8", async () => {
    await openImport();

    await chooseFile("repairs.csv", new Uint8Array([0x43, 0x61, 0x66, 0xe9]));

    expect(await screen.findByRole("alert")).toHaveTextContent(/save it as "CSV UTF-8" or .xlsx/);
  });

  test("refuses a file over 10 MB without reading it", async () => {
    const readBytes = jest.spyOn(phone.device.files, "readBytes");
    await openImport();

    await chooseFile("repairs.csv", new Uint8Array(10 * 1024 * 1024 + 1));

    expect(await screen.findByRole("alert")).toHaveTextContent(/over 10 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe("the review", () => {
  test("shows the total and writes nothing", async () => {
    await reviewFile("personal-log.csv");

    expect(screen.getByText("$1,344.49")).toBeOnTheScreen();
    expect(listRows(phone, "records")).toEqual([]);
  });

  test("shows each unreadable row with its number and cause", async () => {
    await reviewFile("ambiguous.csv");

    expect(screen.getByText("Row 3: The cost isn't a number")).toBeOnTheScreen();
    expect(screen.getByText("Row 4: The date is incomplete or doesn't exist")).toBeOnTheScreen();
  });

  test("does not import while a question is open", async () => {
    await reviewFile("ambiguous.csv");

    expect(screen.getByRole("button", { name: "Answer 2 questions first" })).toBeDisabled();
  });

  test("imports with the answers to its questions", async () => {
    await reviewFile("ambiguous.csv");

    await pressControl("New unit");
    await enterText("Unit name", "Garage");
    await pressControl("Use this name");
    await pressControl("Apr 3, 2026", "radio");
    await pressControl("Import 1 record");

    expect(listRows(phone, "records")).toMatchObject([{ date: "2026-04-03" }]);
    expect(listRows(phone, "units")).toMatchObject([{ name: "Garage" }]);
  });

  test("merges a spelling into an existing unit", async () => {
    const unit = await addUnit(phone.store, { name: "Unit 2B" });
    await reviewFile("repairs.csv", "Date,Unit,Work\n1/14/26,2B,Tap");

    await pressControl(/^Units/);
    await pressControl(/^2B/);
    await pressControl("Same as Unit 2B", "radio");
    await pressControl("Import 1 record");

    expect(listRows(phone, "records")).toMatchObject([{ unitId: unit.id }]);
  });

  test("adds a category to the total when it is turned on", async () => {
    await reviewFile("negative-expenses.csv");

    await pressControl(/^Categories/);
    await pressControl("Mortgage Payment", "switch");

    expect(screen.getByText("$2,055.00")).toBeOnTheScreen();
  });

  test("imports with a changed column mapping", async () => {
    await reviewFile("personal-log.csv");

    await pressControl(/^Columns/);
    await pressControl(/^Who/);
    await pressControl("Leave out", "radio");
    await pressControl("Import 5 records");

    expect(listRows(phone, "contractors")).toEqual([]);
  });

  test("imports the selected sheets of a workbook as units", async () => {
    await reviewFile("sheet-per-unit.xlsx");

    await pressControl("Sheet names: 1A, Garden Cottage", "radio");
    await pressControl(/^Sheets/);
    await pressControl("1A", "switch");
    await pressControl("Import 2 records");

    expect(listRows(phone, "units")).toMatchObject([{ name: "Garden Cottage" }]);
  });

  test("says that a file imported earlier has nothing new", async () => {
    await reviewFile("personal-log.csv");
    await pressControl("Import 5 records");
    screen.unmount();

    await reviewFile("personal-log.csv");

    expect(screen.getByRole("heading", { name: "Nothing new here" })).toBeOnTheScreen();
  });
});

describe("importing", () => {
  test("shows progress", async () => {
    holdSecondBatch();
    await reviewFile("repairs.csv", createRepairLog(600));

    await pressControl("Import 600 records");

    expect(await screen.findByText("250 of 600 added")).toBeOnTheScreen();
  });

  test("offers the remaining rows after it is cancelled", async () => {
    const resumeBatch = holdSecondBatch();
    await reviewFile("repairs.csv", createRepairLog(600));
    await pressControl("Import 600 records");

    await pressControl("Cancel");
    await resumeBatch();
    await pressControl("Review the rest");

    expect(screen.getByRole("button", { name: "Import 100 records" })).toBeEnabled();
  });

  test("keeps the answers of a failed import for the same file after a restart", async () => {
    const content = "Date,Unit,Work\n03/04/2026,2B,Tap";
    await reviewFile("repairs.csv", content);
    await pressControl("Apr 3, 2026", "radio");
    phone.device.cacheStorage.failWritesAfter(1);
    await pressControl("Import 1 record");
    await screen.findByRole("heading", { name: "Import stopped" });
    screen.unmount();
    phone.device.cacheStorage.setWritesFailing(false);
    phone = await relaunchApp(phone);

    await reviewFile("repairs.csv", content);

    expect(screen.getByRole("radio", { name: "Apr 3, 2026" })).toBeChecked();
  });

  test("can be undone after a confirmation with the counts", async () => {
    await reviewFile("personal-log.csv");
    await pressControl("Import 5 records");

    await pressControl("Undo import");
    await screen.findByText(/5 records, 2 units, 1 contractor/);
    await pressControl("Remove them");

    expect(listRows(phone, "records")).toEqual([]);
  });
});

describe("a review with an answered question", () => {
  beforeEach(async () => {
    await reviewFile("repairs.csv", "Date,Unit,Work,Cost\n03/04/2026,2B,Tap,85");
    await pressControl("Mar 4, 2026", "radio");
  });

  test.each(["Back", "Change file"])("asks before %s discards the answer", async (buttonName) => {
    await pressControl(buttonName);

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("keeps the answer when a change of file is declined", async () => {
    await pressControl("Change file");
    await pressControl("Keep editing");

    expect(screen.getByRole("radio", { name: "Mar 4, 2026" })).toBeChecked();
  });

  test("opens another file when the change is confirmed", async () => {
    phone.device.documentPicker.queueDocument("other.csv", readSample("personal-log.csv"));

    await pressControl("Change file");
    await pressControl("Discard");

    expect(await screen.findByText("other.csv")).toBeOnTheScreen();
  });
});

test("offers the day-first reading of a date first in the UK", async () => {
  phone = await createSignedInStore({ overrides: { locale: { languageTag: "en-GB" } } });

  await reviewFile("repairs.csv", "Date,Unit,Work,Cost\n03/04/2026,2B,Tap,85");

  expect(screen.getAllByRole("radio")[0]).toHaveTextContent("3 Apr 2026");
});
