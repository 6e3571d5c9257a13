import { selectFailedItems, selectUnsentCount } from "../../src/store/selectors";
import { createErrorResponse } from "../support/inMemoryServer";
import { addAttachment, addRecord, addReminder, addUnit, editRecord } from "../support/sampleRows";
import {
  createPhoneWithRecord,
  createTwoPhones,
  disconnectPhones,
  getStoreRow,
  holdNextResponse,
  interceptRequests,
  listRequests,
  syncPhones,
} from "../support/syncControl";

/** One phone logs a repair with a photo offline while the other deletes the unit. */
async function createOrphanedRepair() {
  const context = await createTwoPhones();
  const { phone, otherPhone, store, unit } = context;
  disconnectPhones(phone);
  const orphan = await addRecord(store, unit);
  const photo = await addAttachment(phone, orphan);
  await otherPhone.store.getState().deleteRow("units", unit.id);
  await syncPhones(otherPhone, phone);
  return { ...context, orphan, photo };
}

test("hides a deleted unit's records, reminders and attachments while offline", async () => {
  const { phone, store, unit, record } = await createPhoneWithRecord();
  await addReminder(store, unit);
  await addAttachment(phone, record);
  await syncPhones(phone);
  disconnectPhones(phone);

  await store.getState().deleteRow("units", unit.id);

  const { units, records, reminders, attachments } = store.getState();
  expect([units, records, reminders, attachments].map(({ size }) => size)).toEqual([0, 0, 0, 0]);
});

test("erases the content and files of a unit that another phone deleted", async () => {
  const { phone, otherPhone, device, unit, record } = await createTwoPhones();
  await addAttachment(phone, record);
  await syncPhones(phone);

  await otherPhone.store.getState().deleteRow("units", unit.id);
  await syncPhones(otherPhone, phone);

  expect([...device.cacheStorage.entries.values()].join()).not.toContain(record.title);
  expect(device.files.documents.size).toBe(0);
});

test("sends one request for a unit and its synced rows", async () => {
  const { phone, store, server, unit } = await createPhoneWithRecord();

  await store.getState().deleteRow("units", unit.id);
  await syncPhones(phone);

  expect(listRequests(server, /^DELETE/)).toMatchObject([{ path: `/units/${unit.id}` }]);
});

test("leaves no orphan when the landlord deletes a unit with an unsent repair", async () => {
  const { phone, store, unit } = await createPhoneWithRecord();
  disconnectPhones(phone);
  await addAttachment(phone, await addRecord(store, unit));

  await store.getState().deleteRow("units", unit.id);

  expect(selectFailedItems(store.getState())).toEqual([]);
});

test("keeps a record deleted although another phone edited it later", async () => {
  const { phone, otherPhone, store, record } = await createTwoPhones();
  disconnectPhones(otherPhone);
  await store.getState().deleteRow("records", record.id);
  otherPhone.device.clock.advance(1000);
  await editRecord(otherPhone, record, { title: "Edited" });

  await syncPhones(phone, otherPhone);

  expect(getStoreRow(otherPhone, "records", record)).toBeUndefined();
});

test("does not restore a deleted record from a late response", async () => {
  const { phone, store, server, record } = await createPhoneWithRecord();
  const heldResponse = holdNextResponse(server, /^PUT/);
  await editRecord(phone, record, { title: "Edited" });
  const sendResponse = await heldResponse;
  await store.getState().deleteRow("records", record.id);

  sendResponse();
  await syncPhones(phone);

  expect(getStoreRow(phone, "records", record)).toBeUndefined();
});

test("keeps a record that is moved out of a unit and the unit deleted during a push", async () => {
  const { phone, store, server, unit, record } = await createPhoneWithRecord();
  const newUnit = await addUnit(store);
  await syncPhones(phone);
  const heldResponse = holdNextResponse(server, /^PUT/);
  await editRecord(phone, record, { title: "Edited" });
  const sendResponse = await heldResponse;
  await editRecord(phone, record, { unitId: newUnit.id });
  await store.getState().deleteRow("units", unit.id);

  sendResponse();
  await syncPhones(phone);

  expect(server.listRows("units")).toMatchObject([{ id: newUnit.id }]);
  expect(server.listRows("records")).toMatchObject([{ unitId: newUnit.id }]);
});

test("keeps a record that another phone had moved out of the deleted unit", async () => {
  const { phone, otherPhone, store, unit, record } = await createTwoPhones();
  disconnectPhones(phone);
  const newUnit = await addUnit(otherPhone.store);
  await editRecord(otherPhone, record, { unitId: newUnit.id });
  await store.getState().deleteRow("units", unit.id);

  await syncPhones(otherPhone, phone);

  expect(getStoreRow(phone, "records", record).unitId).toBe(newUnit.id);
});

test("lists an unsent repair of a deleted unit as an orphan, outside the records", async () => {
  const { store, orphan } = await createOrphanedRepair();

  expect(store.getState().records.size).toBe(0);
  expect(selectFailedItems(store.getState())).toMatchObject([
    { collection: "records", row: { id: orphan.id }, code: "parent_deleted", isOrphan: true },
  ]);
});

test("lists a repair as an orphan after 410 parent_deleted", async () => {
  const { phone, store, server, unit } = await createPhoneWithRecord();
  interceptRequests(server, /^PUT/, () => createErrorResponse(410, "parent_deleted"));

  const orphan = await addRecord(store, unit);
  await syncPhones(phone);

  expect(selectFailedItems(store.getState())).toMatchObject([
    { row: { id: orphan.id }, isOrphan: true },
  ]);
});

test("sends an orphan and its photo once it is moved to another unit", async () => {
  const { phone, store, server, orphan, photo } = await createOrphanedRepair();
  const newUnit = await addUnit(store);

  await store.getState().moveOrphan("records", orphan.id, newUnit.id);
  await syncPhones(phone);

  expect(server.getRow("records", orphan.id).unitId).toBe(newUnit.id);
  expect(server.getFiles().has(photo.id)).toBe(true);
});

test("removes a discarded orphan's photo", async () => {
  const { phone, store, device, orphan } = await createOrphanedRepair();

  await store.getState().discardItem("records", orphan.id);
  await syncPhones(phone);

  expect(selectUnsentCount(store.getState())).toBe(0);
  expect(device.files.documents.size).toBe(0);
});

test("uploads the unsent photo of a deleted record once it is moved to another", async () => {
  const { phone, otherPhone, store, server, unit, record } = await createTwoPhones();
  disconnectPhones(phone);
  const photo = await addAttachment(phone, record);
  await otherPhone.store.getState().deleteRow("records", record.id);
  await syncPhones(otherPhone, phone);
  const newRecord = await addRecord(store, unit);

  await store.getState().moveOrphan("attachments", photo.id, newRecord.id);
  await syncPhones(phone);

  expect(server.getRow("attachments", photo.id).recordId).toBe(newRecord.id);
});
