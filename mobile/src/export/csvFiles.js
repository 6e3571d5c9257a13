import { upperFirst } from "es-toolkit";
import { unparse } from "papaparse";
import { escapeCsvText, formatCsvBoolean, RECORD_CSV_HEADERS } from "../domain/csvFormat";
import { formatPlainAmount } from "../domain/money";
import { compareByName } from "../domain/ordering";
import { getSignedCents } from "../domain/totals";

// Without a byte order mark Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = "\ufeff";
const DECIMAL_POINT_SEMICOLON_REGIONS = ["CH", "LI"];

/** Excel splits columns on the region's list separator. */
function getDelimiter({ decimalSeparator, regionCode }) {
  return decimalSeparator === "," || DECIMAL_POINT_SEMICOLON_REGIONS.includes(regionCode)
    ? ";"
    : ",";
}

function serializeCsv(headers, rows, locale) {
  const text = unparse([headers, ...rows], { delimiter: getDelimiter(locale), newline: "\r\n" });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

function formatText(text) {
  return escapeCsvText(text ?? "");
}

export function createRecordsCsv(ledger, { currency, ...locale }) {
  const rows = ledger.map(({ number, record, unit, contractor, receipts, photos }) => {
    const cells = {
      number,
      date: record.date,
      unitName: formatText(unit.name),
      unitAddress: formatText(unit.address),
      title: formatText(record.title),
      category: record.category === "hvac" ? "HVAC" : upperFirst(record.category),
      expenseType: upperFirst(record.expenseType),
      cost: formatPlainAmount(getSignedCents(record), locale.decimalSeparator),
      currency,
      isRefund: formatCsvBoolean(record.isRefund),
      taxDeductible: formatCsvBoolean(record.taxDeductible),
      status: upperFirst(record.status),
      contractorName: formatText(contractor?.name),
      notes: formatText(record.notes),
      receiptCount: receipts.length,
      photoCount: photos.length,
    };
    return Object.keys(RECORD_CSV_HEADERS).map((column) => cells[column]);
  });
  return serializeCsv(Object.values(RECORD_CSV_HEADERS), rows, locale);
}

export function createUnitsCsv(units, locale) {
  const rows = [...units.values()]
    .sort(compareByName)
    .map((unit) => [
      ...[unit.name, unit.address, unit.problemNotes].map(formatText),
      formatCsvBoolean(unit.archived),
    ]);
  return serializeCsv(["Unit", "Address", "Problem notes", "Archived"], rows, locale);
}

export function createContractorsCsv(contractors, locale) {
  const rows = [...contractors.values()]
    .sort(compareByName)
    .map(({ name, trade, phone, email, notes }) =>
      [name, trade, phone, email, notes].map(formatText),
    );
  return serializeCsv(["Contractor", "Trade", "Phone", "Email", "Notes"], rows, locale);
}

export function createRemindersCsv(reminders, units, locale) {
  const headers = [
    "Unit",
    "Reminder",
    "Every",
    "Interval",
    "Next due",
    "Alert time",
    "Active",
    "Last done",
  ];
  const rows = [...reminders.values()].map((reminder) => [
    formatText(units.get(reminder.unitId).name),
    formatText(reminder.title),
    reminder.intervalCount,
    upperFirst(reminder.intervalUnit),
    reminder.nextDue,
    `${reminder.notifyHour}:00`,
    formatCsvBoolean(reminder.active),
    reminder.lastDoneAt,
  ]);
  return serializeCsv(headers, rows, locale);
}
