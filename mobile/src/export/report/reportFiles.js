import { isPdf } from "../../domain/attachments";
import { getAttachmentLetter, getEntryAttachments, listEntryFiles } from "../ledger";

export const MAX_INVOICE_PAGE_COUNT = 100;
const MAX_THUMBNAILS_PER_RECORD = 4;

export function selectThumbnailAttachments(entry) {
  return getEntryAttachments(entry).slice(0, MAX_THUMBNAILS_PER_RECORD);
}

/** Lists the images that need a thumbnail. A PDF is shown as a tile with its name. */
export function listThumbnailFiles(ledger, { withPhotos }) {
  if (!withPhotos) return [];
  return listEntryFiles(ledger, selectThumbnailAttachments).filter(
    ({ attachment }) => !isPdf(attachment),
  );
}

export function listAppendixFiles(ledger, { withAppendix }) {
  return withAppendix ? listEntryFiles(ledger, (entry) => entry.receipts) : [];
}

/** Returns the label that links a record to its receipt in the appendix: "R12", or "R12b". */
export function getReceiptLabel(file) {
  return `R${file.entry.number}${getAttachmentLetter(file)}`;
}
