import {
  createOrphans,
  failLoading,
  failRendering,
  rejectRowWrites,
  stallFirstDownload,
} from "../support/failureStates";
import { LARGE_TEXT, test } from "./support/test";

async function captureTabs({ phone, capture }, stateName) {
  for (const tab of ["Reminders", "Spending", "Units"]) {
    await phone.tapTab(tab);
    await capture(`sync/${stateName}-${tab.toLowerCase()}`);
  }
}

test.beforeEach(({ phone }) => phone.setClock("2026-12-14T10:00"));

test("first download", async ({ phone, capture }) => {
  await stallFirstDownload(phone);
  await captureTabs({ phone, capture }, "first-download");
  await phone.tapButton("Search");
  await capture("sync/first-download-search");
  await phone.tapButton("Back");
  await phone.setOnline(false);
  await phone.tapButton("Contractors");
  await capture("sync/first-download-offline-contractors");
});

test("offline", async ({ phone, capture }) => {
  await phone.signIn();
  await phone.setOnline(false);
  await phone.callControl("loadSampleData");
  await captureTabs({ phone, capture }, "offline");
  await phone.tapButton(/Unit 2B/);
  await capture("sync/offline-unit-detail", { height: 900 });
  await phone.tapButton("Back");
  await phone.tapButton("Settings");
  await phone.tapButton(/waiting to sync/);
  await capture("sync/offline-status");
});

test("rows that the server refused", async ({ phone, capture }) => {
  await phone.signIn();
  await phone.loadSampleData();
  await rejectRowWrites(phone);
  for (const [collection, name, fields] of [
    ["units", "Unit 2B", { problemNotes: "Drafty" }],
    ["contractors", "Alder Plumbing", { notes: "Ask for Sam" }],
    ["reminders", "Air filter", { notifyHour: 7 }],
    ["records", "Furnace rattles", { costCents: 19000 }],
  ]) {
    const { id } = (await phone.getAppState(collection)).find(
      (row) => (row.name ?? row.title) === name,
    );
    await phone.saveRow(collection, { id, ...fields });
    await phone.callAction("syncNow");
  }
  await captureTabs({ phone, capture }, "failed");
  await phone.tapButton(/couldn't sync/);
  await capture("sync/failed-status");
  await phone.tapButton("Back");
  await phone.tapButton("Contractors");
  await capture("sync/failed-contractors");
  await phone.tapButton("Back");
  await phone.tapButton(/Unit 2B/);
  await capture("sync/failed-unit-detail", { height: 900 });
  await phone.tapButton(/Furnace rattles/);
  await capture("sync/failed-record-detail");
});

test("a unit that was deleted on another phone", async ({ phone, openPhone, capture }) => {
  await createOrphans(phone, await openPhone());
  await phone.tapButton(/couldn't sync/);
  await capture("sync/orphans");
  await capture("sync/orphans-large-text", LARGE_TEXT);
  await phone.tapButton("Discard: Leaking faucet");
  await capture("sync/discard-dialog");
  await phone.tapButton("Cancel");
  await phone.tapButton("Move: Leaking faucet");
  await capture("sync/move-to-unit");
  await phone.tapButton("Back");
  await phone.tapButton(/^Move: Photo/);
  await capture("sync/move-to-record");
});

test("a render error and unreadable storage", async ({ phone, capture }) => {
  await phone.signIn();
  await phone.saveRow("units", { name: "Unit 2B" });
  await phone.waitForSync();
  await failRendering(phone);
  await capture("sync/render-error");
  await failLoading(phone);
  await capture("sync/load-error");
});
