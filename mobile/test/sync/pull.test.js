import { createSignedInStore, relaunchApp } from "../support/createSignedInStore";
import { createInMemoryServer } from "../support/inMemoryServer";
import { addRecords } from "../support/sampleRows";
import {
  createPhoneWithRecord,
  createTwoPhones,
  disconnectPhones,
  getStoreRow,
  syncPhones,
} from "../support/syncControl";

test("downloads every page to a new phone", async () => {
  const server = createInMemoryServer({ pageSize: 4 });
  const { phone, store, unit } = await createPhoneWithRecord({ server });
  await addRecords(store, unit, 10);
  await syncPhones(phone);

  const { records, syncStatus } = (await createSignedInStore({ server })).store.getState();

  expect(records.size).toBe(11);
  expect(syncStatus).toMatchObject({ isFirstDownload: false, downloadedRowCount: 12 });
});

test("shows a record whose unit arrives on a later page", async () => {
  const server = createInMemoryServer({ pageSize: 1 });
  const { phone, store, unit, record } = await createPhoneWithRecord({ server });
  await store.getState().saveRow("units", { id: unit.id, name: "Renamed" });
  await syncPhones(phone);

  const newPhone = await createSignedInStore({ server });

  expect(getStoreRow(newPhone, "records", record)).toBeDefined();
});

test("reports a first download until its last page arrives, also after a restart", async () => {
  const { server } = await createPhoneWithRecord({ server: createInMemoryServer({ pageSize: 1 }) });
  server.setInterceptor((request, respond) => (request.params.since ? null : respond()));

  const { store } = await relaunchApp(await createSignedInStore({ server }));

  expect(store.getState().syncStatus).toMatchObject({ isFirstDownload: true, lastSyncedAt: null });
});

test("resumes from the stored cursor after a restart", async () => {
  const { phone } = await createPhoneWithRecord();

  const relaunchedPhone = await relaunchApp(phone);
  await syncPhones(relaunchedPhone);

  expect(relaunchedPhone.store.getState().syncStatus.downloadedRowCount).toBe(0);
});

test("pulls a page again when storage accepted only part of it", async () => {
  const { phone, otherPhone, store, unit } = await createTwoPhones();
  disconnectPhones(otherPhone);
  await addRecords(store, unit, 5);
  otherPhone.device.cacheStorage.failWritesAfter(2);
  await syncPhones(phone, otherPhone);
  otherPhone.device.cacheStorage.setWritesFailing(false);

  const relaunchedPhone = await relaunchApp(otherPhone);
  await syncPhones(relaunchedPhone);

  expect(relaunchedPhone.store.getState().records.size).toBe(6);
});

test("writes nothing to storage for an empty pull", async () => {
  const { phone, device } = await createPhoneWithRecord();
  const multiSet = jest.spyOn(device.cacheStorage, "multiSet");

  await syncPhones(phone);

  expect(multiSet).not.toHaveBeenCalled();
});
