import { editRecord } from "../support/sampleRows";
import {
  createPhoneWithRecord,
  createTwoPhones,
  disconnectPhones,
  getStoreRow,
  holdNextResponse,
  syncPhones,
} from "../support/syncControl";

test("keeps edits to different fields from two phones", async () => {
  const { phone, otherPhone, record } = await createTwoPhones();
  disconnectPhones(phone, otherPhone);
  await editRecord(phone, record, { costCents: 8550 });
  await editRecord(otherPhone, record, { status: "open" });

  await syncPhones(phone, otherPhone, phone);

  const expectedFields = { costCents: 8550, status: "open", syncState: "synced" };
  expect(getStoreRow(phone, "records", record)).toMatchObject(expectedFields);
  expect(getStoreRow(otherPhone, "records", record)).toMatchObject(expectedFields);
});

test("keeps the newer edit of a field when the older one is sent later", async () => {
  const { phone, otherPhone, record } = await createTwoPhones();
  disconnectPhones(phone, otherPhone);
  await editRecord(phone, record, { title: "Older" });
  otherPhone.device.clock.advance(1000);
  await editRecord(otherPhone, record, { title: "Newer" });

  await syncPhones(otherPhone, phone);

  expect(getStoreRow(phone, "records", record).title).toBe("Newer");
});

test("keeps the server's value on a tie", async () => {
  const { phone, otherPhone, record } = await createTwoPhones();
  disconnectPhones(phone, otherPhone);
  await editRecord(phone, record, { title: "Sent first" });
  await editRecord(otherPhone, record, { title: "Sent second" });

  await syncPhones(phone, otherPhone);

  expect(getStoreRow(otherPhone, "records", record).title).toBe("Sent first");
});

test("applies an edit from a phone whose clock is behind", async () => {
  const { otherPhone, server, record } = await createTwoPhones();
  otherPhone.device.clock.setTime("2020-01-01");

  await editRecord(otherPhone, record, { title: "Corrected" });
  await syncPhones(otherPhone);

  expect(server.getRow("records", record.id).title).toBe("Corrected");
});

test("leaves a row pending when it was edited while its request was in flight", async () => {
  const { phone, store, server, record } = await createPhoneWithRecord();
  const heldResponse = holdNextResponse(server, /^PUT/);
  await editRecord(phone, record, { title: "First" });
  const sendResponse = await heldResponse;
  disconnectPhones(phone);
  await editRecord(phone, record, { title: "Second" });

  sendResponse();
  await store.getState().syncNow();

  expect(getStoreRow(phone, "records", record)).toMatchObject({
    title: "Second",
    syncState: "pending",
  });
});

test("keeps the identity of the state when a pull brings nothing new", async () => {
  const { phone, store } = await createPhoneWithRecord();
  const { records, user } = store.getState();

  await syncPhones(phone);

  expect(store.getState().records).toBe(records);
  expect(store.getState().user).toBe(user);
});
