import { mapValues } from "es-toolkit";
import { JPEG_CONTENT_TYPE, PDF_CONTENT_TYPE } from "../../src/domain/attachments";
import {
  addCalendarDays,
  countDaysBetween,
  getYear,
  getYearRange,
} from "../../src/domain/calendarDate";
import { drawInvoice, drawReceipt, drawRepairPhoto } from "./drawAttachments";
import {
  CONTRACTORS,
  LAST_YEAR_RECORDS,
  RECENT_RECORDS,
  REMINDERS,
  THIS_YEAR_RECORDS,
  UNITS,
} from "./sampleRows";

const STORE_NAME = "Birch Hardware";

const addId = (fields) => ({ id: crypto.randomUUID(), ...fields });

function spreadRecords(records, { start, end }) {
  const stepDays = countDaysBetween(start, end) / (records.length + 1);
  return records.map((record, index) => ({
    record,
    date: addCalendarDays(start, Math.round(stepDays * (index + 1))),
  }));
}

function listDatedRecords(today) {
  const year = getYear(today);
  return [
    ...spreadRecords(LAST_YEAR_RECORDS, getYearRange(year - 1)),
    ...spreadRecords(THIS_YEAR_RECORDS, { ...getYearRange(year), end: today }),
    ...RECENT_RECORDS.map(({ record, daysAgo }) => ({
      record,
      date: addCalendarDays(today, -daysAgo),
    })),
  ];
}

/** @param {"receipt" | "photo" | "invoice"} type */
async function drawAttachment(type, expense) {
  if (type === "invoice") {
    const uri = await drawInvoice(expense);
    const fileName = `Invoice ${expense.date}.pdf`;
    return { uri, kind: "receipt", contentType: PDF_CONTENT_TYPE, fileName };
  }
  const uri = type === "photo" ? drawRepairPhoto() : drawReceipt(expense);
  return { uri, kind: type, contentType: JPEG_CONTENT_TYPE, fileName: null };
}

/** Adds two years of a three-unit portfolio to the signed-in account, through the store's actions. */
export async function loadSampleData({ today, saveRows, stageAttachment }) {
  const units = mapValues(UNITS, addId);
  const contractors = mapValues(CONTRACTORS, addId);
  const reminders = REMINDERS.map(({ unit, dueInDays, ...fields }) => ({
    ...fields,
    unitId: units[unit].id,
    nextDue: addCalendarDays(today, dueInDays),
  }));

  const records = [];
  const attachments = [];
  for (const { record, date } of listDatedRecords(today)) {
    const [unitKey, title, category, costCents, contractorKey, overrides = {}] = record;
    const { attachments: attachmentTypes = ["receipt"], ...fields } = overrides;
    const contractor = contractors[contractorKey];
    const links = { unitId: units[unitKey].id, contractorId: contractor?.id ?? null };
    const row = addId({ title, date, category, costCents, ...links, ...fields });
    records.push(row);

    for (const type of attachmentTypes) {
      const source = await drawAttachment(type, { ...row, vendor: contractor?.name ?? STORE_NAME });
      attachments.push({ ...(await stageAttachment(source)), recordId: row.id });
    }
  }

  const rowsByCollection = {
    units: Object.values(units),
    contractors: Object.values(contractors),
    reminders,
    records,
    attachments,
  };
  await saveRows(
    Object.entries(rowsByCollection).flatMap(([collection, rows]) =>
      rows.map((fields) => ({ collection, fields })),
    ),
  );
}
