import { randomUUID } from "node:crypto";
import { MAX_ATTACHMENT_COUNT } from "../../src/domain/limits";
import { downloadAttachment, uploadAttachment } from "../../src/services/attachmentService";
import { deleteRemoteRow, putRow } from "../../src/services/rowService";
import { CREATED_AT, EDITED_AT, LAST_EDITED_AT, putNewRecord } from "./requestBodies";

const PDF_BYTES = Buffer.from("%PDF-1.7\n\xe2\xe3\xcf\xd3", "latin1");

export function defineAttachmentTests(context) {
  let invoice;

  function uploadInvoice(fields, content = PDF_BYTES) {
    const file = new File([content], "upload.pdf", { type: invoice.contentType });
    return uploadAttachment(context.httpClient, { ...invoice, ...fields }, file);
  }

  const downloadInvoice = () => downloadAttachment(context.httpClient, invoice, "full");
  const deleteRecord = () => deleteRemoteRow(context.httpClient, "records", invoice.recordId);
  const changeKind = (kind, updatedAt) =>
    putRow(context.httpClient, "attachments", { id: invoice.id, kind, updatedAt });

  beforeEach(async () => {
    invoice = {
      id: randomUUID(),
      recordId: (await putNewRecord(context)).id,
      kind: "receipt",
      contentType: "application/pdf",
      fileName: "Invoice #7 (final).pdf",
      width: 0,
      height: 0,
      bytes: PDF_BYTES.length,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
    };
  });

  test("returns the uploaded fields and a remoteKey", async () => {
    expect(await uploadInvoice()).toEqual({ ...invoice, remoteKey: expect.any(String) });
  });

  test("serves a PDF byte for byte", async () => {
    await uploadInvoice();

    expect(Buffer.from(await downloadInvoice())).toEqual(PDF_BYTES);
  });

  test("answers a repeated upload with the first", async () => {
    const attachment = await uploadInvoice();

    expect(await uploadInvoice({ fileName: "Other.pdf" })).toEqual(attachment);
  });

  test("answers an upload of a deleted id with its tombstone", async () => {
    await deleteRemoteRow(context.httpClient, "attachments", invoice.id);

    expect(await uploadInvoice()).toEqual({ id: invoice.id, deleted: true });
  });

  test("refuses an upload to an unknown record", async () => {
    await expect(uploadInvoice({ recordId: randomUUID() })).rejects.toMatchObject({
      status: 409,
      code: "parent_missing",
    });
  });

  test("refuses an upload to a deleted record", async () => {
    await deleteRecord();

    await expect(uploadInvoice()).rejects.toMatchObject({ status: 410, code: "parent_deleted" });
  });

  test("refuses a file that is neither an image nor a PDF", async () => {
    await expect(uploadInvoice({}, "plain text")).rejects.toMatchObject({
      status: 415,
      code: "unsupported_file",
    });
  });

  test("refuses a record's 21st attachment", async () => {
    for (let index = 0; index < MAX_ATTACHMENT_COUNT; index += 1) {
      await uploadInvoice({ id: randomUUID() });
    }

    await expect(uploadInvoice()).rejects.toMatchObject({ status: 422, code: "limit_exceeded" });
  });

  test("keeps the newest kind", async () => {
    await uploadInvoice();
    await changeKind("photo", LAST_EDITED_AT);

    expect(await changeKind("receipt", EDITED_AT)).toMatchObject({
      kind: "photo",
      updatedAt: LAST_EDITED_AT,
    });
  });

  test("stops serving the file of a deleted record", async () => {
    await uploadInvoice();

    await deleteRecord();

    await expect(downloadInvoice()).rejects.toMatchObject({ status: 404 });
  });
}
