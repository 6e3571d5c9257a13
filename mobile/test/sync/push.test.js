import { selectFailedItems } from "../../src/store/selectors";
import { createSignedInStore, relaunchApp } from "../support/createSignedInStore";
import { createErrorResponse } from "../support/inMemoryServer";
import { addContractor, addRecord, addRecords, addUnit, editRecord } from "../support/sampleRows";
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

const refuseRow = () => createErrorResponse(422, "validation_failed");

test("sends a single row with PUT", async () => {
  const { phone, server, record } = await createPhoneWithRecord();
  server.requests.length = 0;

  await editRecord(phone, record, { title: "Edited" });
  await syncPhones(phone);

  expect(listRequests(server, /^(PUT|POST)/)).toMatchObject([
    { method: "PUT", path: `/records/${record.id}` },
  ]);
});

test("sends a backlog with POST /sync, 500 rows at a time", async () => {
  const { phone, store, server, unit } = await createPhoneWithRecord();
  server.requests.length = 0;

  await addRecords(store, unit, 1200);
  await syncPhones(phone);

  const batchSizes = listRequests(server, /^(PUT|POST)/).map(({ body }) => body.records.length);
  expect(batchSizes).toEqual([500, 500, 200]);
});

test("sends rows individually when the server refuses a whole batch", async () => {
  const { phone, store, server, unit } = await createPhoneWithRecord();
  interceptRequests(server, /^POST \/sync/, () => createErrorResponse(413, "too_large"));

  await addRecords(store, unit, 3);
  await syncPhones(phone);

  expect(server.listRows("records")).toHaveLength(4);
});

test.each([
  ["a network error", null],
  ["a 429", createErrorResponse(429, "rate_limited")],
  ["a 503", createErrorResponse(503, "unavailable")],
  ["a proxy's 403", { status: 403, body: "<html></html>" }],
  ["a captive portal's 200", { status: 200, body: "<html></html>" }],
])("leaves a row pending after %s", async (_, response) => {
  const { phone, server, record } = await createPhoneWithRecord();
  interceptRequests(server, /^PUT/, () => response);

  await editRecord(phone, record, { title: "Edited" });
  await syncPhones(phone);

  expect(getStoreRow(phone, "records", record).syncState).toBe("pending");
});

test("marks a refused row failed and sends the others", async () => {
  const { phone, store, unit } = await createPhoneWithRecord();
  disconnectPhones(phone);
  const invalidRecord = await addRecord(store, unit, { costCents: -1 });
  const validRecord = await addRecord(store, unit);

  await syncPhones(phone);

  expect(getStoreRow(phone, "records", validRecord).syncState).toBe("synced");
  expect(selectFailedItems(store.getState())).toMatchObject([
    {
      row: { id: invalidRecord.id, syncState: "failed" },
      code: "validation_failed",
      isOrphan: false,
    },
  ]);
});

test("does not send the records of a unit that the server refused", async () => {
  const phone = await createSignedInStore();
  const unit = await addUnit(phone.store, { name: "" });
  await syncPhones(phone);

  await addRecord(phone.store, unit);
  await syncPhones(phone);

  expect(listRequests(phone.server, /^PUT \/records/)).toEqual([]);
});

test("sends a failed row again on Retry", async () => {
  const { phone, store, server, record } = await createPhoneWithRecord();
  interceptRequests(server, /^PUT/, refuseRow);
  await editRecord(phone, record, { title: "Edited" });
  await syncPhones(phone);
  server.setInterceptor(null);

  await store.getState().retryItem("records", record.id);
  await syncPhones(phone);

  expect(server.getRow("records", record.id).title).toBe("Edited");
});

test("returns to the server's version when a failed edit is discarded", async () => {
  const { phone, store, record } = await createPhoneWithRecord();
  await editRecord(phone, record, { costCents: -1 });
  await syncPhones(phone);

  await store.getState().discardItem("records", record.id);
  await syncPhones(phone);

  expect(getStoreRow(phone, "records", record)).toMatchObject({
    costCents: 0,
    syncState: "synced",
  });
});

test("keeps the records of a discarded unit as orphans", async () => {
  const phone = await createSignedInStore();
  const unit = await addUnit(phone.store, { name: "" });
  const record = await addRecord(phone.store, unit);
  await syncPhones(phone);

  await phone.store.getState().discardItem("units", unit.id);

  expect(selectFailedItems(phone.store.getState())).toMatchObject([
    { row: { id: record.id }, isOrphan: true },
  ]);
});

test("sends the parent again after 409 parent_missing", async () => {
  const { phone, server, unit, record } = await createPhoneWithRecord();
  interceptRequests(server, /^PUT \/records/, () => createErrorResponse(409, "parent_missing"));
  server.requests.length = 0;

  await editRecord(phone, record, { title: "Edited" });
  await syncPhones(phone, phone);

  expect(listRequests(server, /^POST \/sync/)).toMatchObject([
    { body: { units: [{ id: unit.id }], records: [{ title: "Edited" }] } },
  ]);
});

test("clears a link that neither the server nor the phone can resolve", async () => {
  const { phone, store, device, server, unit } = await createPhoneWithRecord();
  const record = await addRecord(store, unit, { contractorId: device.ids.createId() });

  await syncPhones(phone, phone);

  expect(server.getRow("records", record.id).contractorId).toBeNull();
});

test("sends a record whose contractor was created and deleted offline", async () => {
  const { phone, store, server, unit } = await createPhoneWithRecord();
  disconnectPhones(phone);
  const contractor = await addContractor(store);
  const record = await addRecord(store, unit, { contractorId: contractor.id });
  await store.getState().deleteRow("contractors", contractor.id);

  await syncPhones(phone);

  expect(server.getRow("records", record.id).contractorId).toBeNull();
});

test("sends a currency chosen offline to the other phone", async () => {
  const { phone, otherPhone, store } = await createTwoPhones();
  disconnectPhones(phone);
  await store.getState().updateAccount({ currency: "EUR" });

  await syncPhones(await relaunchApp(phone), otherPhone);

  expect(otherPhone.store.getState().user.currency).toBe("EUR");
});

test("sends a setting that changed again while its request was in flight", async () => {
  const { phone, store, server } = await createPhoneWithRecord();
  const heldResponse = holdNextResponse(server, /^PUT \/account/);
  await store.getState().updateAccount({ currency: "EUR" });
  const sendResponse = await heldResponse;
  await store.getState().updateAccount({ currency: "GBP" });

  sendResponse();
  await syncPhones(phone);

  expect(server.getUser().currency).toBe("GBP");
});
