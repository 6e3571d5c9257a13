import { findExceededLimit } from "../../src/export/sizeLimits";
import { createRequest, INVOICE, PHOTO, RECEIPT } from "./exportHarness";

const LARGE_INVOICE = { ...INVOICE, bytes: 20_000_000 };

function findLimit(recordCount, attachments, requestFields) {
  return findExceededLimit(
    createRequest({ records: Array(recordCount).fill({ attachments }), ...requestFields }),
  );
}

test("allows an appendix of 300 receipts of 1 MB each", () => {
  expect(
    findLimit(300, [{ ...RECEIPT, bytes: 1_000_000 }], { options: { withAppendix: true } }),
  ).toBeUndefined();
});

test("limits the records in a PDF", () => {
  expect(findLimit(3001, [])).toEqual({ name: "pdfRecordCount", value: 3001, maximum: 3000 });
});

test("limits the thumbnails in a PDF", () => {
  expect(findLimit(701, [PHOTO])).toMatchObject({ name: "pdfThumbnailCount" });
});

test("ignores photos that the PDF leaves out", () => {
  expect(findLimit(701, [PHOTO], { options: { withPhotos: false } })).toBeUndefined();
});

test("limits the size of the appendix", () => {
  expect(findLimit(21, [LARGE_INVOICE], { options: { withAppendix: true } })).toEqual({
    name: "pdfReceiptMegabytes",
    value: 420,
    maximum: 400,
  });
});

test("limits a ZIP to less than 4 GB", () => {
  expect(findLimit(200, [LARGE_INVOICE], { format: "zip" })).toMatchObject({
    name: "zipMegabytes",
  });
});
