import { describeAttachmentCounts, getSharedFileName } from "../../src/domain/attachments";

const PHOTO = { kind: "photo", contentType: "image/jpeg", fileName: null };
const INVOICE = {
  kind: "receipt",
  contentType: "application/pdf",
  fileName: "Invoice #7 (final).pdf",
};

test("describeAttachmentCounts counts each kind", () => {
  expect(describeAttachmentCounts([INVOICE, PHOTO, PHOTO])).toBe("2 photos and 1 receipt");
});

describe("getSharedFileName", () => {
  test("keeps the name of a PDF", () => {
    expect(getSharedFileName(INVOICE)).toBe("Invoice #7 (final).pdf");
  });

  test("names an image after its record, without reserved characters", () => {
    const record = { date: "2027-01-15", title: "A/C: no air?" };

    expect(getSharedFileName(PHOTO, record)).toBe("Photo 2027-01-15 A C no air.jpg");
  });

  test("names an image whose record is not saved yet", () => {
    expect(getSharedFileName(PHOTO, undefined)).toBe("Photo.jpg");
  });

  test("stays within 255 bytes", () => {
    const fileName = getSharedFileName({ ...INVOICE, fileName: "修".repeat(200) });

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
