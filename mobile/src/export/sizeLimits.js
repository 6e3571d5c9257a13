import { sumBy } from "es-toolkit";
import { listEntryFiles } from "./ledger";
import { listAppendixFiles, listThumbnailFiles } from "./report/reportFiles";

const BYTES_PER_MEGABYTE = 1_000_000;

const MAXIMUMS = {
  // The printer takes the whole report, with every thumbnail, as one string. Android's WebView
  // refuses one over 15 MiB, and a detailed thumbnail adds about 18 KB.
  pdfRecordCount: 3000,
  pdfThumbnailCount: 700,
  // PDF viewers on phones become unusable with larger files.
  pdfReceiptMegabytes: 400,
  // fflate does not write ZIP64, so an archive stays below 65,535 entries and 4 GB.
  zipFileCount: 60_000,
  zipMegabytes: 3500,
};

function sumMegabytes(files) {
  return Math.ceil(sumBy(files, ({ attachment }) => attachment.bytes) / BYTES_PER_MEGABYTE);
}

function measureExport({ format, ledger, options }) {
  if (format === "csv") return {};
  if (format === "zip") {
    const files = listEntryFiles(ledger);
    return { zipFileCount: files.length, zipMegabytes: sumMegabytes(files) };
  }
  return {
    pdfRecordCount: ledger.length,
    pdfThumbnailCount: listThumbnailFiles(ledger, options).length,
    pdfReceiptMegabytes: sumMegabytes(listAppendixFiles(ledger, options)),
  };
}

/** Returns the first `{name, value, maximum}` that the request exceeds, if any. Reads no file. */
export function findExceededLimit(request) {
  return Object.entries(measureExport(request))
    .map(([name, value]) => ({ name, value, maximum: MAXIMUMS[name] }))
    .find(({ value, maximum }) => value > maximum);
}
