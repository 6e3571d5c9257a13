import { signIn } from "../support/createSignedInStore";
import { createInMemoryServer } from "../support/inMemoryServer";
import { addAttachment, editRecord } from "../support/sampleRows";
import {
  createPhoneWithRecord,
  createTwoPhones,
  disconnectPhones,
  holdNextResponse,
  listRequests,
  syncPhones,
  waitForSignOut,
  waitForState,
} from "../support/syncControl";

test("resends the edits that the backup lacks", async () => {
  const { phone, server, record } = await createPhoneWithRecord();
  const backup = server.createBackup();
  await editRecord(phone, record, { title: "Edited" });
  await syncPhones(phone);

  server.restoreBackup(backup);
  await syncPhones(phone);

  expect(server.getRow("records", record.id).title).toBe("Edited");
});

test("resends the deletions that the backup lacks", async () => {
  const { phone, store, server, record } = await createPhoneWithRecord();
  const backup = server.createBackup();
  await store.getState().deleteRow("records", record.id);
  await syncPhones(phone);

  server.restoreBackup(backup);
  await syncPhones(phone);

  expect(server.listRows("records")).toEqual([]);
});

test("uploads only the files that the restored server lacks", async () => {
  const { phone, server, record } = await createPhoneWithRecord();
  await addAttachment(phone, record);
  const lostPhoto = await addAttachment(phone, record);
  await syncPhones(phone);

  server.restoreBackup(server.createBackup());
  server.getFiles().delete(lostPhoto.id);
  server.requests.length = 0;
  await syncPhones(phone);

  expect(listRequests(server, /^(POST|PUT)/)).toMatchObject([{ body: { id: lostPhoto.id } }]);
});

test("restores a file from a phone that had only downloaded it", async () => {
  const { phone, otherPhone, server, record } = await createTwoPhones();
  const backup = server.createBackup();
  const photo = await addAttachment(phone, record);
  await syncPhones(phone, otherPhone);
  await otherPhone.store.getState().loadAttachmentUri(photo, "full");
  disconnectPhones(phone);

  server.restoreBackup(backup);
  await syncPhones(otherPhone);

  expect(server.getFiles().has(photo.id)).toBe(true);
});

test("ignores an upload's acknowledgement from before the restore", async () => {
  const { phone, store, device, server, record } = await createPhoneWithRecord();
  const backup = server.createBackup();
  const heldResponse = holdNextResponse(server, /^POST \/records/);
  const photo = await addAttachment(phone, record);
  const sendResponse = await heldResponse;
  server.restoreBackup(backup);
  device.appState.setForeground(true);
  await waitForState(store, ({ records }) => records.get(record.id).syncState === "pending");

  sendResponse();
  await syncPhones(phone);

  expect(server.getFiles().has(photo.id)).toBe(true);
});

test("gives the data of an account newer than the backup to the same email", async () => {
  const server = createInMemoryServer();
  const backup = server.createBackup();
  const { phone, store, record } = await createPhoneWithRecord({ server });
  const photo = await addAttachment(phone, record);
  await syncPhones(phone);
  server.restoreBackup(backup);
  await syncPhones(phone);
  await waitForSignOut(store);

  await signIn(phone);

  expect(server.listRows("records")).toMatchObject([{ id: record.id }]);
  expect(server.getFiles().has(photo.id)).toBe(true);
});
