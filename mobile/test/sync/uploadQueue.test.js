import { selectFailedItems } from "../../src/store/selectors";
import { relaunchApp } from "../support/createSignedInStore";
import { createErrorResponse } from "../support/inMemoryServer";
import { addAttachment, editRecord } from "../support/sampleRows";
import {
  createPhoneWithRecord,
  disconnectPhones,
  getStoreRow,
  holdNextResponse,
  interceptRequests,
  syncPhones,
  waitForState,
} from "../support/syncControl";

const UPLOAD = /^POST \/records/;
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());

/** Adds a photo whose upload requests go to `intercept`, and lets the first attempt finish. */
async function startUpload(intercept) {
  const context = await createPhoneWithRecord();
  interceptRequests(context.server, UPLOAD, (respond) => intercept(respond, context));
  const photo = await addAttachment(context.phone, context.record);
  await waitForState(context.store, ({ syncStatus }) => !syncStatus.isSyncing);
  return { ...context, photo, getPhoto: () => getStoreRow(context.phone, "attachments", photo) };
}

const reportFullDisk = () => createErrorResponse(507, "storage_full");

test("moves a photo through queued, uploading and done", async () => {
  const { phone, store, record } = await createPhoneWithRecord();
  const uploadStates = new Set();
  store.subscribe(({ attachments }) =>
    attachments.forEach((row) => uploadStates.add(row.uploadState)),
  );

  await addAttachment(phone, record);
  await syncPhones(phone);

  expect([...uploadStates]).toEqual(["queued", "uploading", "done"]);
});

test("retries an upload 5 times with doubling delays", async () => {
  const attemptTimes = [];
  await startUpload(() => {
    attemptTimes.push(Date.now());
    return reportFullDisk();
  });

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
  expect(delays).toEqual([2000, 4000, 8000, 16_000, 32_000]);
});

test("marks an upload failed after its last retry and keeps the file", async () => {
  const { store, device, photo } = await startUpload(reportFullDisk);

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(selectFailedItems(store.getState())).toMatchObject([
    { row: { uploadState: "failed" }, code: "storage_full" },
  ]);
  expect(device.files.documents.has(photo.localUri)).toBe(true);
});

test("does not retry a file that the server refuses", async () => {
  const { getPhoto } = await startUpload(() => createErrorResponse(415, "unsupported_file"));

  expect(getPhoto().uploadState).toBe("failed");
});

test("uploads a failed file on Retry", async () => {
  const { phone, store, server, photo, getPhoto } = await startUpload(reportFullDisk);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  server.setInterceptor(null);

  await store.getState().retryItem("attachments", photo.id);
  await syncPhones(phone);

  expect(getPhoto().uploadState).toBe("done");
});

test("uses no retry when the connection is lost during an upload", async () => {
  const { phone, getPhoto } = await startUpload((_, context) => {
    disconnectPhones(context.phone);
    return null;
  });

  await syncPhones(...Array(10).fill(phone));

  expect(getPhoto().uploadState).toBe("queued");
});

test("stores one attachment when an upload's response is lost", async () => {
  const { phone, server, getPhoto } = await startUpload((respond, context) => {
    context.server.setInterceptor(null);
    respond();
    return null;
  });

  await syncPhones(phone);

  expect(server.listRows("attachments")).toHaveLength(1);
  expect(getPhoto().uploadState).toBe("done");
});

test("sends a row while an upload is in flight", async () => {
  const { phone, store, server, record } = await createPhoneWithRecord();
  const heldResponse = holdNextResponse(server, UPLOAD);
  await addAttachment(phone, record);
  await heldResponse;

  await editRecord(phone, record, { title: "Edited" });
  await waitForState(store, ({ records }) => records.get(record.id).syncState === "synced");

  expect(server.getRow("records", record.id).title).toBe("Edited");
});

test("sends a change of kind made during the upload", async () => {
  const { phone, store, server, record } = await createPhoneWithRecord();
  const heldResponse = holdNextResponse(server, UPLOAD);
  const photo = await addAttachment(phone, record);
  const sendResponse = await heldResponse;
  await store.getState().saveRow("attachments", { id: photo.id, kind: "receipt" });

  sendResponse();
  await syncPhones(phone);

  expect(server.getRow("attachments", photo.id).kind).toBe("receipt");
});

test("queues an upload again after a termination", async () => {
  const { phone, server, record } = await createPhoneWithRecord();
  const heldResponse = holdNextResponse(server, UPLOAD);
  const photo = await addAttachment(phone, record);
  await heldResponse;
  disconnectPhones(phone);

  const relaunchedPhone = await relaunchApp(phone);
  await relaunchedPhone.store.getState().syncNow();

  expect(getStoreRow(relaunchedPhone, "attachments", photo).uploadState).toBe("queued");
});

test("displays and uploads a queued photo after the document directory's path changes", async () => {
  const { phone, device, server, record } = await createPhoneWithRecord();
  disconnectPhones(phone);
  const photo = await addAttachment(phone, record);
  device.files.setDocumentDirectoryUri("file:///new-container/");

  const relaunchedPhone = await relaunchApp(phone);
  const uri = await relaunchedPhone.store.getState().loadAttachmentUri(photo, "full");
  await syncPhones(relaunchedPhone);

  expect(server.getFiles().get(photo.id)).toEqual(device.files.readUri(uri));
});

test("marks an upload failed when its file no longer exists", async () => {
  const { phone, store, device, record } = await createPhoneWithRecord();
  disconnectPhones(phone);
  await addAttachment(phone, record);
  device.files.documents.clear();

  await syncPhones(phone);

  expect(selectFailedItems(store.getState())).toMatchObject([{ code: "file_missing" }]);
});
