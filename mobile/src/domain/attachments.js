import { countBy } from "es-toolkit";
import { t } from "../locales/i18n";
import { sanitizeNamePart } from "./fileNames";
import { MAX_ATTACHMENT_COUNT, MAX_UPLOAD_BYTES } from "./limits";

export const ATTACHMENT_KINDS = ["photo", "receipt"];

export const JPEG_CONTENT_TYPE = "image/jpeg";
export const PDF_CONTENT_TYPE = "application/pdf";

// A file name has at most 255 bytes, and a UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_BASE_NAME_LENGTH = 80;

export function isPdf(attachment) {
  return attachment.contentType === PDF_CONTENT_TYPE;
}

export function isReceipt(attachment) {
  return attachment.kind === "receipt";
}

export function getFileExtension(attachment) {
  return isPdf(attachment) ? "pdf" : "jpg";
}

/** Returns a PDF's file name, or "Photo 2" for the image at `index` 1. */
export function getAttachmentName({ fileName, kind }, index) {
  return fileName || t(`attachments.numbered.${kind}`, { number: index + 1 });
}

/** Returns a PDF's own name, or one such as "Receipt 2026-03-04 Leaking faucet.jpg". */
export function getSharedFileName(attachment, record) {
  const description = [t(`attachments.kind.${attachment.kind}`), record?.date, record?.title];
  const baseName = attachment.fileName?.replace(/\.pdf$/i, "") || description.join(" ");
  return `${sanitizeNamePart(baseName, MAX_BASE_NAME_LENGTH)}.${getFileExtension(attachment)}`;
}

/** Returns text such as "2 photos and 1 receipt", or undefined for an empty list. */
export function describeAttachmentCounts(attachments) {
  const counts = countBy(attachments, (attachment) => attachment.kind);
  const [first, second] = ATTACHMENT_KINDS.filter((kind) => counts[kind]).map((kind) =>
    t(`attachments.count.${kind}`, { count: counts[kind] }),
  );
  return second ? t("attachments.bothCounts", { first, second }) : first;
}

export function describeAttachmentError(errorCode) {
  return t(`attachments.error.${errorCode}`, {
    maxCount: MAX_ATTACHMENT_COUNT,
    maxMegabytes: MAX_UPLOAD_BYTES / 1024 ** 2,
  });
}
