import { isEqual } from "es-toolkit";
import { getFileExtension, isPdf, isReceipt } from "../domain/attachments";
import { getYear, getYearRange } from "../domain/calendarDate";
import { sanitizeNamePart } from "../domain/fileNames";
import { t } from "../locales/i18n";
import { getAttachmentLetter } from "./ledger";

const URI_SYNTAX_CHARACTERS = /[#%]/g;
// A file name has at most 255 bytes, and a UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_DESCRIPTION_LENGTH = 76;
const MAX_UNIT_NAME_PART_LENGTH = 24;

function formatRange(range) {
  const year = getYear(range.start);
  return isEqual(range, getYearRange(year)) ? String(year) : t("exportFile.range", range);
}

/** Returns a name such as "Maintenance report 2026 Unit 2B.pdf". */
export function getExportFileName({ format, range, selectedUnits }) {
  const unitName = selectedUnits.length === 1 ? selectedUnits[0].name : "";
  const unitPart = sanitizeNamePart(
    unitName.replace(URI_SYNTAX_CHARACTERS, ""),
    MAX_UNIT_NAME_PART_LENGTH,
  );
  const baseName = `${t(`exportFile.name.${format}`)} ${formatRange(range)} ${unitPart}`;
  return `${baseName.trim()}.${format}`;
}

/**
 * Returns a path such as "Receipts/012a 2026-03-04 Unit 2B - Leaking faucet.jpg". The record's
 * number and the attachment's letter make it unique.
 */
export function getArchivePath({ entry, attachment }) {
  const directory = t(isReceipt(attachment) ? "exportFile.receipts" : "exportFile.photos");
  const number = String(entry.number).padStart(3, "0") + getAttachmentLetter({ entry, attachment });
  const parts = [sanitizeNamePart(entry.unit.name, MAX_UNIT_NAME_PART_LENGTH), entry.record.title];
  if (isPdf(attachment) && attachment.fileName) {
    parts.push(attachment.fileName.replace(/\.pdf$/i, ""));
  }
  const description = sanitizeNamePart(parts.join(" - "), MAX_DESCRIPTION_LENGTH);
  return `${directory}/${number} ${entry.record.date} ${description}.${getFileExtension(attachment)}`;
}
