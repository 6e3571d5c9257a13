import { PDFDocument } from "@cantoo/pdf-lib";
import { getYearRange } from "../../src/domain/calendarDate";
import { ROW_DEFAULTS } from "../../src/domain/rowDefaults";
import { exportRecords } from "../../src/export/createExport";
import { createLedger } from "../../src/export/ledger";
import { createFakeDevice } from "../support/createFakeDevice";

export const PHOTO = { kind: "photo" };
export const RECEIPT = { kind: "receipt" };
export const INVOICE = {
  kind: "receipt",
  contentType: "application/pdf",
  fileName: "Invoice #7 (final).pdf",
};

export function createRowMap(collection, fieldsList) {
  return new Map(
    fieldsList.map((fields) => [fields.id, { ...ROW_DEFAULTS[collection], ...fields }]),
  );
}

/**
 * Builds an export request from partial rows. A record lists its `attachments`, each of which may
 * have `content` (its bytes) or `isUnavailable`.
 */
export function createRequest({
  records = [{}],
  units = [{ id: "unit", name: "Unit 2B" }],
  contractors = [],
  options,
  ...overrides
} = {}) {
  const attachmentsByRecord = new Map();
  const recordRows = records.map(({ attachments = [], ...fields }, recordIndex) => {
    const id = `record-${recordIndex}`;
    attachmentsByRecord.set(
      id,
      attachments.map((attachment, index) => ({
        id: `${id}-${index}`,
        contentType: "image/jpeg",
        bytes: 1000,
        ...attachment,
      })),
    );
    return {
      ...ROW_DEFAULTS.records,
      id,
      unitId: units[0].id,
      title: "Leaking faucet",
      date: "2026-03-04",
      ...fields,
    };
  });

  return {
    format: "pdf",
    ledger: createLedger({
      records: recordRows,
      units: createRowMap("units", units),
      contractors: createRowMap("contractors", contractors),
      attachmentsByRecord,
    }),
    range: getYearRange(2026),
    selectedUnits: [],
    user: { email: "landlord@example.com", currency: "USD" },
    today: "2027-01-15",
    options: { withPhotos: true, withNotes: true, withAppendix: false, ...options },
    fontAssets: {},
    ...overrides,
  };
}

export function createEnvironment({ device = createFakeDevice(), ...overrides } = {}) {
  async function loadAttachmentUri({ id, content, isUnavailable }) {
    if (isUnavailable) throw new Error(`Download failed: id=${id}`);
    return content ? device.files.putTemporaryFile(id, content) : device.imageProcessor.putImage();
  }

  return {
    device,
    loadAttachmentUri,
    signal: new AbortController().signal,
    onProgress() {},
    ...overrides,
  };
}

/** Runs an export and adds the `bytes` of its file to the result. */
export async function runExport(requestFields, environment = createEnvironment()) {
  const file = await exportRecords(createRequest(requestFields), environment);
  return { ...file, bytes: environment.device.files.readUri(file.uri) };
}

/** Returns the bytes of a PDF that `addContent(pdfDocument)` fills. */
export async function createPdfBytes(addContent, saveOptions) {
  const pdfDocument = await PDFDocument.create();
  addContent(pdfDocument);
  return pdfDocument.save(saveOptions);
}
