import { setImmediate as flushMicrotasks } from "node:timers/promises";
import { MAX_UPLOAD_BYTES } from "../../src/domain/limits";
import { createSignedInStore, relaunchApp } from "../support/createSignedInStore";
import { addAttachment, stagePhoto } from "../support/sampleRows";
import {
  createPhoneWithRecord,
  createTwoPhones,
  disconnectPhones,
  getStoreRow,
  listRequests,
  syncPhones,
} from "../support/syncControl";

const WEEK_MS = 7 * 86_400_000;

function createPdfSource({ files }, content, fileName = "Invoice #7 (final).pdf") {
  const uri = files.putTemporaryFile(fileName, content);
  return { uri, kind: "receipt", contentType: "application/pdf", fileName };
}

async function createRemotePhoto() {
  const { phone, otherPhone, record } = await createTwoPhones();
  const photo = await addAttachment(otherPhone, record);
  await syncPhones(otherPhone, phone);
  const loadUri = (size) =>
    phone.store.getState().loadAttachmentUri(getStoreRow(phone, "attachments", photo), size);
  return { phone, loadUri };
}

describe("staging", () => {
  test("compresses a photo to 2000 px at quality 0.7", async () => {
    const phone = await createSignedInStore();
    const encodeJpeg = jest.spyOn(phone.device.imageProcessor, "encodeJpeg");

    const staged = await stagePhoto(phone);

    expect(encodeJpeg).toHaveBeenCalledWith(expect.any(String), { maxEdge: 2000, quality: 0.7 });
    expect(staged).toMatchObject({ width: 1500, height: 2000, contentType: "image/jpeg" });
  });

  test("leaves no copy of a photo in the cache", async () => {
    const phone = await createSignedInStore();

    await stagePhoto(phone);

    expect(phone.device.files.temporaryFiles.size).toBe(0);
  });

  test("accepts a PDF with bytes before its signature", async () => {
    const { store, device } = await createSignedInStore();

    const staged = await store.getState().stageAttachment(createPdfSource(device, "\r\n%PDF-1.4"));

    expect(staged).toMatchObject({ bytes: 10, width: 0, height: 0 });
  });

  test.each([
    ["tooLarge", () => Buffer.alloc(MAX_UPLOAD_BYTES + 1, "%PDF-")],
    ["unreadable", () => "<html></html>"],
  ])("rejects a PDF as %s and keeps no file", async (code, createContent) => {
    const { store, device } = await createSignedInStore();
    const source = createPdfSource(device, createContent());

    await expect(store.getState().stageAttachment(source)).rejects.toMatchObject({ code });

    expect(device.files.documents.size).toBe(0);
  });

  test("rejects an undecodable image as unreadable", async () => {
    const phone = await createSignedInStore();
    const uri = phone.device.imageProcessor.putImage({ bytes: [] });

    await expect(stagePhoto(phone, { uri })).rejects.toMatchObject({ code: "unreadable" });
  });

  test("keeps a copy's file when the original is discarded", async () => {
    const phone = await createSignedInStore();
    const staged = await stagePhoto(phone);
    const copy = await phone.store.getState().copyStagedAttachment(staged);

    await phone.store.getState().discardStagedAttachments([staged]);

    expect([...phone.device.files.documents.keys()]).toEqual([copy.localUri]);
  });

  test("never discards the file of a saved attachment", async () => {
    const { phone, store, device, record } = await createPhoneWithRecord();
    const photo = await addAttachment(phone, record);

    await store.getState().discardStagedAttachments([photo]);

    expect(device.files.documents.has(photo.localUri)).toBe(true);
  });
});

describe("loading", () => {
  test("gives a second phone a PDF's identical bytes and name", async () => {
    const { phone, otherPhone, device, record } = await createTwoPhones();
    const content = Buffer.from("%PDF-1.7\n\xe2\xe3\xcf\xd3\x00", "latin1");
    const savedInvoice = await addAttachment(phone, record, createPdfSource(device, content));
    await syncPhones(phone, otherPhone);

    const invoice = getStoreRow(otherPhone, "attachments", savedInvoice);
    const uri = await otherPhone.store.getState().loadAttachmentUri(invoice, "full");

    expect(invoice.fileName).toBe("Invoice #7 (final).pdf");
    expect(Buffer.from(otherPhone.device.files.readUri(uri))).toEqual(content);
  });

  test("downloads a thumbnail once", async () => {
    const { phone, loadUri } = await createRemotePhoto();

    await Promise.all([loadUri("thumbnail"), loadUri("thumbnail")]);
    await loadUri("thumbnail");

    expect(listRequests(phone.server, /^GET \/attachments/)).toMatchObject([
      { params: { size: "thumbnail" } },
    ]);
  });

  test("rejects offline and succeeds after reconnecting", async () => {
    const { phone, loadUri } = await createRemotePhoto();
    disconnectPhones(phone);
    await expect(loadUri("full")).rejects.toMatchObject({ code: "unreachable" });

    await syncPhones(phone);

    await expect(loadUri("full")).resolves.toMatch(/\.jpg$/);
  });
});

describe("cleanup at launch", () => {
  /** Launches the app now and again after `durationMs`, and returns the remaining file count. */
  async function countFilesAfter(phone, durationMs) {
    const firstLaunch = await relaunchApp(phone);
    await flushMicrotasks();
    phone.device.clock.advance(durationMs);
    await relaunchApp(firstLaunch);
    await flushMicrotasks();
    return phone.device.files.documents.size;
  }

  test("removes a file that has been unreferenced for a week", async () => {
    const phone = await createSignedInStore();
    await stagePhoto(phone);

    expect(await countFilesAfter(phone, WEEK_MS)).toBe(0);
  });

  test("keeps a file that has been unreferenced for less than a week", async () => {
    const phone = await createSignedInStore();
    await stagePhoto(phone);

    expect(await countFilesAfter(phone, WEEK_MS - 1)).toBe(1);
  });

  test("keeps a file that a draft names", async () => {
    const phone = await createSignedInStore();
    await phone.store.getState().setLocalValue("draft", { attachments: [await stagePhoto(phone)] });

    expect(await countFilesAfter(phone, WEEK_MS)).toBe(1);
  });

  test("keeps an orphan's file", async () => {
    const { phone, store, record } = await createPhoneWithRecord();
    await store.getState().deleteRow("records", record.id);
    await addAttachment(phone, record);

    expect(await countFilesAfter(phone, WEEK_MS)).toBe(1);
  });
});
