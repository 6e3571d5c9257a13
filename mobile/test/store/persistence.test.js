import { range } from "es-toolkit";
import {
  selectContractors,
  selectFailedItems,
  selectRecords,
  selectReminders,
  selectUnits,
} from "../../src/store/selectors";
import { createFakeDevice } from "../support/createFakeDevice";
import { createSignedInStore, relaunchApp, startStore } from "../support/createSignedInStore";
import { addRecord, addRecords, stagePhoto } from "../support/sampleRows";
import { createPhoneWithRecord, disconnectPhones } from "../support/syncControl";
import storageVersion1 from "./fixtures/storageVersion1.json";

const RAISED_ANDROID_DATABASE_BYTES = 512 * 1024 * 1024;

async function openFixture({ entries, files }) {
  const device = createFakeDevice();
  const pairs = Object.entries(entries).map(([key, value]) => [key, JSON.stringify(value)]);
  await device.cacheStorage.multiSet(pairs);
  for (const [path, base64] of Object.entries(files)) {
    await device.files.write(path, Buffer.from(base64, "base64"));
  }
  await device.secureStorage.writeSessionToken("token");
  return (await startStore(device)).getState();
}

test("opens the stored rows with no network", async () => {
  const { phone, store } = await createPhoneWithRecord();
  disconnectPhones(phone);

  const { status, records } = (await relaunchApp(phone)).store.getState();

  expect(status).toBe("signedIn");
  expect(records).toEqual(store.getState().records);
});

test("writes only the saved row", async () => {
  const { phone, store, device, unit } = await createPhoneWithRecord();
  disconnectPhones(phone);
  const multiSet = jest.spyOn(device.cacheStorage, "multiSet");

  const record = await addRecord(store, unit);

  const expectedKey = `mendbook/${store.getState().user.id}/records/${record.id}`;
  expect(multiSet.mock.calls).toEqual([[[[expectedKey, JSON.stringify(record)]]]]);
});

test("rejects a save and changes nothing when storage fails", async () => {
  const { store, device, unit } = await createPhoneWithRecord();
  const { records } = store.getState();
  device.cacheStorage.setWritesFailing(true);

  await expect(addRecord(store, unit)).rejects.toThrow("write failed");

  expect(store.getState().records).toBe(records);
});

test("rolls back the written part of a failed batch", async () => {
  const { store, device, unit } = await createPhoneWithRecord();
  const { entries } = device.cacheStorage;
  const expectedEntries = new Map(entries);
  jest.spyOn(device.cacheStorage, "multiSet").mockImplementationOnce(async ([firstPair]) => {
    entries.set(...firstPair);
    throw new Error("disk is full");
  });

  await expect(addRecords(store, unit, 2)).rejects.toThrow("disk is full");

  expect(entries).toEqual(expectedEntries);
});

test("restores 1,500 records with 3 attachments each under Android's storage limits", async () => {
  const { phone, store, device, unit, record } = await createPhoneWithRecord();
  disconnectPhones(phone);
  device.cacheStorage.applyAndroidLimits(RAISED_ANDROID_DATABASE_BYTES);
  const saves = [];
  for (const { id } of [record, ...(await addRecords(store, unit, 1499))]) {
    for (const staged of await Promise.all(range(3).map(() => stagePhoto(phone)))) {
      saves.push({ collection: "attachments", fields: { ...staged, recordId: id } });
    }
  }
  await store.getState().saveRows(saves);

  const { records, attachments } = (await relaunchApp(phone)).store.getState();

  expect([records.size, attachments.size]).toEqual([1500, 4500]);
});

test("reads storage at most 500 keys at a time", async () => {
  const { phone, store, device, unit } = await createPhoneWithRecord();
  disconnectPhones(phone);
  await addRecords(store, unit, 600);
  const multiGet = jest.spyOn(device.cacheStorage, "multiGet");

  await relaunchApp(phone);

  expect(Math.max(...multiGet.mock.calls.map(([keys]) => keys.length))).toBe(500);
});

test("restores the local values that were not removed", async () => {
  const phone = await createSignedInStore();
  const { setLocalValue } = phone.store.getState();
  await setLocalValue("draft/new", { title: "Leak" });
  await setLocalValue("lastUnitId", "1");
  await setLocalValue("lastUnitId", null);

  const { store } = await relaunchApp(phone);

  expect(store.getState().localValues).toEqual({ "draft/new": { title: "Leak" } });
});

test("loads again after a failed read", async () => {
  const { phone, device } = await createPhoneWithRecord();
  device.cacheStorage.setReadsFailing(true);
  const { store } = await relaunchApp(phone);
  expect(store.getState().status).toBe("loadFailed");

  device.cacheStorage.setReadsFailing(false);
  await store.getState().start();

  expect(store.getState().records.size).toBe(1);
});

test("refuses storage in an unknown format", async () => {
  const entries = { ...storageVersion1.entries, "mendbook/formatVersion": 2 };

  expect((await openFixture({ ...storageVersion1, entries })).status).toBe("loadFailed");
});

// Installed apps hold this format. Never regenerate the fixture; migrate it and add another.
describe("storage format 1", () => {
  test("opens the rows", async () => {
    const state = await openFixture(storageVersion1);

    expect(selectUnits(state)).toMatchObject([{ name: "Unit 2B" }]);
    expect(selectContractors(state)).toMatchObject([{ name: "Ortiz Plumbing" }]);
    expect(selectReminders(state)).toMatchObject([{ title: "Replace air filter" }]);
    expect(selectRecords(state)).toMatchObject([{ costCents: 8550, syncState: "pending" }]);
  });

  test("opens the settings and local values", async () => {
    expect(await openFixture(storageVersion1)).toMatchObject({
      appearance: "dark",
      user: { currency: "EUR" },
      localValues: { example: { title: "Broken blind" } },
    });
  });

  test("opens an orphan", async () => {
    expect(selectFailedItems(await openFixture(storageVersion1))).toMatchObject([
      { row: { title: "Stuck window" }, isOrphan: true },
    ]);
  });

  test("opens a queued receipt's file", async () => {
    const state = await openFixture(storageVersion1);
    const receipt = [...state.attachments.values()].find((row) => row.uploadState === "queued");

    expect(await state.loadAttachmentUri(receipt, "full")).toContain(receipt.localUri);
  });
});
