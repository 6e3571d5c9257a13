import { MAX_UNIT_COUNT } from "../../src/domain/limits";
import { createSignedInStore } from "../support/createSignedInStore";
import { addRecord, editRecord } from "../support/sampleRows";
import { createPhoneWithRecord, getStoreRow, holdNextResponse } from "../support/syncControl";

test("creates a pending row with the default values", async () => {
  const { store, unit } = await createPhoneWithRecord();

  const record = await addRecord(store, unit);

  expect(record).toMatchObject({
    status: "done",
    costCents: 0,
    taxDeductible: true,
    syncState: "pending",
  });
});

test("timestamps only the fields whose value differs", async () => {
  const { phone, record } = await createPhoneWithRecord();

  const editedRecord = await editRecord(phone, record, { title: record.title, costCents: 100 });

  expect(editedRecord.fieldUpdatedAt).toEqual({ costCents: editedRecord.updatedAt });
});

test("leaves a row synced when a save changes nothing", async () => {
  const { phone, record } = await createPhoneWithRecord();

  const savedRecord = await editRecord(phone, record, { title: record.title, notes: undefined });

  expect(savedRecord.syncState).toBe("synced");
});

test("keeps the identity of the rows and collections that a save does not change", async () => {
  const { phone, store, unit, record } = await createPhoneWithRecord();
  const { records, attachments } = store.getState();

  await addRecord(store, unit);

  expect(getStoreRow(phone, "records", record)).toBe(records.get(record.id));
  expect(store.getState().attachments).toBe(attachments);
});

test("saves while a request is waiting for its response", async () => {
  const { phone, store, server, unit } = await createPhoneWithRecord();
  const heldResponse = holdNextResponse(server, /^GET \/sync/);
  store.getState().syncNow();
  await heldResponse;

  const record = await addRecord(store, unit);

  expect(getStoreRow(phone, "records", record)).toBe(record);
});

test("applies concurrent saves of one row in turn", async () => {
  const { phone, record } = await createPhoneWithRecord();

  await Promise.all([
    editRecord(phone, record, { title: "Edited" }),
    editRecord(phone, record, { costCents: 100 }),
  ]);

  expect(getStoreRow(phone, "records", record)).toMatchObject({ title: "Edited", costCents: 100 });
});

test("creates one record when the same id is saved twice", async () => {
  const { store, device, unit } = await createPhoneWithRecord();
  const id = device.ids.createId();

  await Promise.all([addRecord(store, unit, { id }), addRecord(store, unit, { id })]);

  expect(store.getState().records.size).toBe(2);
});

test("refuses to edit a deleted row", async () => {
  const { phone, store, record } = await createPhoneWithRecord();
  await store.getState().deleteRow("records", record.id);

  await expect(editRecord(phone, record, { title: "Edited" })).rejects.toMatchObject({
    code: "deleted",
  });
});

test("refuses more units than the server accepts", async () => {
  const { store } = await createSignedInStore();
  const saves = Array(MAX_UNIT_COUNT + 1).fill({ collection: "units", fields: { name: "Unit" } });

  await expect(store.getState().saveRows(saves)).rejects.toMatchObject({ code: "limitExceeded" });
});
