import { findUnfinishedRun, listImportRuns } from "../../src/import/importJournal";
import { undoImport } from "../../src/import/undoImport";
import { createSignedInStore, relaunchApp } from "../support/createSignedInStore";
import { addAttachment, addRecord, addReminder, addUnit } from "../support/sampleRows";
import { createRepairLog } from "./createRepairLog";
import { importFile, readSample } from "./importHarness";

const PERSONAL_LOG = readSample("personal-log.csv");
const LARGE_LOG = [createRepairLog(600)];
const NO_UNIT_LOG = ["Date,Work,Cost", "1/14/26,Air filter,18.99"];

let phone;

beforeEach(async () => {
  phone = await createSignedInStore();
});

const listRows = (collection) => [...phone.store.getState()[collection].values()];
const listNames = (collection) => listRows(collection).map((row) => row.name ?? row.title);
const findRecord = (title) => listRows("records").find((record) => record.title === title);
const createUnitChoices = (name) => ({ answers: { unit: { source: "name", name } } });

function importFirstBatch() {
  const abortController = new AbortController();
  const { signal } = abortController;
  return importFile(phone, LARGE_LOG, { signal, onProgress: () => abortController.abort() });
}

describe("duplicates", () => {
  test("imports two identical rows once when the file is imported twice", async () => {
    await importFile(phone, PERSONAL_LOG);
    await importFile(phone, PERSONAL_LOG);

    expect(listNames("records").filter((title) => title === "Air filter")).toHaveLength(2);
    expect(listRows("records")).toHaveLength(5);
  });

  test("adds nothing after a record is edited and its unit renamed", async () => {
    await importFile(phone, PERSONAL_LOG);
    const { id, unitId } = findRecord("Water heater");
    await phone.store.getState().saveRow("records", { id, title: "Boiler", costCents: 1 });
    await phone.store.getState().saveRow("units", { id: unitId, name: "Upstairs" });

    await importFile(phone, PERSONAL_LOG, { fileName: "copy.csv" });

    expect(listRows("records")).toHaveLength(5);
  });

  test("adds nothing on a second phone", async () => {
    await importFile(phone, PERSONAL_LOG);
    await phone.store.getState().syncNow();
    phone = await createSignedInStore({ server: phone.server });

    await importFile(phone, PERSONAL_LOG);

    expect(listRows("records")).toHaveLength(5);
  });

  test("adds only the new rows of a file that has grown", async () => {
    const choices = createUnitChoices("2B");
    await importFile(phone, NO_UNIT_LOG, { choices });

    await importFile(phone, [...NO_UNIT_LOG, "1/15/26,Door,40"], { choices });

    expect(listNames("records")).toEqual(["Air filter", "Door"]);
  });

  test("imports the same row from the files of two units", async () => {
    await importFile(phone, NO_UNIT_LOG, { fileName: "1A.csv", choices: createUnitChoices("1A") });
    await importFile(phone, NO_UNIT_LOG, { fileName: "2B.csv", choices: createUnitChoices("2B") });

    expect(listRows("records")).toHaveLength(2);
  });
});

describe("batches", () => {
  test("reports progress after each batch", async () => {
    const onProgress = jest.fn();

    await importFile(phone, LARGE_LOG, { onProgress });

    expect(onProgress.mock.calls).toEqual([[250], [500], [600]]);
  });

  test("leaves a cancelled import unfinished with its written batches", async () => {
    const run = await importFirstBatch();

    expect(listRows("records")).toHaveLength(250);
    expect(findUnfinishedRun(phone.store.getState().localValues, run)).toEqual(run);
  });

  test.each([1, 2, 5, 100, 263, 264, 500])(
    "resumes without duplicates after termination at storage write %i",
    async (keyCount) => {
      phone.device.network.setOnline(false);
      phone.device.cacheStorage.failWritesAfter(keyCount);
      await expect(importFile(phone, LARGE_LOG)).rejects.toThrow();
      phone.device.cacheStorage.setWritesFailing(false);
      phone = await relaunchApp(phone);

      await importFile(phone, LARGE_LOG);

      const rowCounts = ["records", "units", "contractors"].map((name) => listRows(name).length);
      expect(rowCounts).toEqual([600, 8, 3]);
    },
  );
});

describe("undo", () => {
  test("removes the imported rows and the journal", async () => {
    const run = await importFile(phone, PERSONAL_LOG);
    await phone.store.getState().syncNow();

    await undoImport(phone.store, run.id);

    expect(["records", "units", "contractors"].flatMap(listRows)).toEqual([]);
    expect(phone.store.getState().localValues).toEqual({});
  });

  test("allows the file to be imported again", async () => {
    await undoImport(phone.store, (await importFile(phone, PERSONAL_LOG)).id);

    await importFile(phone, PERSONAL_LOG);

    expect(listRows("records")).toHaveLength(5);
  });

  test("covers both parts of a resumed import", async () => {
    await importFirstBatch();
    const run = await importFile(phone, LARGE_LOG);

    await undoImport(phone.store, run.id);

    expect(listRows("records")).toEqual([]);
  });

  test.each([
    ["edited", ({ id }) => phone.store.getState().saveRow("records", { id, status: "open" })],
    ["given an attachment", (record) => addAttachment(phone, record)],
  ])("keeps a record that was %s, with its unit and contractor", async (_, changeRecord) => {
    const run = await importFile(phone, PERSONAL_LOG);
    await changeRecord(findRecord("Water heater"));

    await undoImport(phone.store, run.id);

    expect(["records", "units", "contractors"].flatMap(listNames)).toEqual([
      "Water heater",
      "2B",
      "Alder Plumbing",
    ]);
  });

  test.each([
    ["record", addRecord],
    ["reminder", addReminder],
  ])("keeps a unit that a new %s refers to", async (_, addChild) => {
    const run = await importFile(phone, PERSONAL_LOG);
    await addChild(phone.store, listRows("units")[0]);

    await undoImport(phone.store, run.id);

    expect(listNames("units")).toEqual(["2B"]);
  });

  test("keeps a unit that existed before the import", async () => {
    await addUnit(phone.store, { name: "1A" });

    await undoImport(phone.store, (await importFile(phone, PERSONAL_LOG)).id);

    expect(listNames("units")).toEqual(["1A"]);
  });

  test("is offered for the five latest imports", async () => {
    for (const fileName of "abcdef") {
      phone.device.clock.advance(1000);
      await importFile(phone, NO_UNIT_LOG, { fileName, choices: createUnitChoices(fileName) });
    }

    const runs = listImportRuns(phone.store.getState().localValues);

    expect(runs.map((run) => run.fileName).join("")).toBe("fedcb");
  });
});
