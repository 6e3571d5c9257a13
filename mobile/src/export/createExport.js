import { strToU8 } from "fflate";
import { PDF_CONTENT_TYPE } from "../domain/attachments";
import { t } from "../locales/i18n";
import {
  createContractorsCsv,
  createRecordsCsv,
  createRemindersCsv,
  createUnitsCsv,
} from "./csvFiles";
import { runExportJob } from "./exportJob";
import { getExportFileName } from "./fileNames";
import { listEntryFiles } from "./ledger";
import { writeZip } from "./writeZip";

const MIME_TYPES = { pdf: PDF_CONTENT_TYPE, csv: "text/csv", zip: "application/zip" };

function createLedgerCsv(job, { ledger, user }) {
  return createRecordsCsv(ledger, { ...job.device.locale, currency: user.currency });
}

function writeRecordsPdf(job, request) {
  // Required on first use, because evaluating pdf-lib would delay every launch of the app.
  const { writePdf } = require("./pdf/writePdf");
  return writePdf(job, request);
}

function writeRecordsCsv(job, request) {
  return job.outputFile.append(strToU8(createLedgerCsv(job, request)));
}

function writeRecordsZip(job, request) {
  return writeZip(job, {
    textFiles: { [t("exportFile.records")]: createLedgerCsv(job, request) },
    files: listEntryFiles(request.ledger),
  });
}

function writeAllDataZip(job, request) {
  const { ledger, units, contractors, reminders, withFiles } = request;
  const { locale } = job.device;
  return writeZip(job, {
    textFiles: {
      [t("exportFile.records")]: createLedgerCsv(job, request),
      [t("exportFile.units")]: createUnitsCsv(units, locale),
      [t("exportFile.contractors")]: createContractorsCsv(contractors, locale),
      [t("exportFile.reminders")]: createRemindersCsv(reminders, units, locale),
    },
    files: withFiles ? listEntryFiles(ledger) : [],
  });
}

const RECORD_WRITERS = { pdf: writeRecordsPdf, csv: writeRecordsCsv, zip: writeRecordsZip };

/**
 * @param {object} request
 * @param {"pdf" | "csv" | "zip"} request.format
 * @param {object[]} request.ledger
 * @param {{start: string, end: string}} request.range
 * @param {object[]} request.selectedUnits Empty when the export covers every unit.
 * @param {{email: string, currency: string}} request.user
 * @param {string} request.today
 * @param {{withPhotos: boolean, withNotes: boolean, withAppendix: boolean}} request.options
 * @param {Record<number, *>} request.fontAssets The report's bundled fonts, by CSS weight.
 * @param {object} environment See `runExportJob`.
 */
export async function exportRecords(request, environment) {
  const fileName = getExportFileName(request);
  const writeContent = (job) => RECORD_WRITERS[request.format](job, request);
  const output = await runExportJob(fileName, writeContent, environment);
  return { ...output, fileName, mimeType: MIME_TYPES[request.format] };
}

/** `request` is `{ledger, units, contractors, reminders, user, today, withFiles}`. */
export async function exportAllData(request, environment) {
  const fileName = `${t("exportFile.name.allData")} ${request.today}.zip`;
  const output = await runExportJob(fileName, (job) => writeAllDataZip(job, request), environment);
  return { ...output, fileName, mimeType: MIME_TYPES.zip };
}
