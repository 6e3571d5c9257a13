import { groupBy, partition } from "es-toolkit";
import { isReceipt } from "../domain/attachments";
import { compareByName, compareRecordsNewestFirst } from "../domain/ordering";
import { foldAddress } from "../domain/unitAddress";

const ALPHABET = "abcdefghijklmnopqrstuvwxyz";

function getPropertyKey(unit) {
  const addressKey = foldAddress(unit.address);
  return addressKey ? `address:${addressKey}` : `unit:${unit.id}`;
}

/** Units that share an address form one property. A unit with no address is its own property. */
function listProperties(units) {
  return Object.values(groupBy([...units].sort(compareByName), getPropertyKey))
    .map((group) => ({ name: group[0].address || group[0].name, units: group }))
    .sort(compareByName);
}

/**
 * Joins `records` to their related rows and numbers them by property, unit and date. Every format
 * is built from this list, so a record has the same number in the PDF, the CSV and the ZIP.
 *
 * @returns {{number: number, record: object, property: object, unit: object,
 *   contractor: object | null, receipts: object[], photos: object[]}[]}
 */
export function createLedger({ records, units, contractors, attachmentsByRecord }) {
  const recordsByUnit = groupBy(records, (record) => record.unitId);
  // Ids break every tie, because the order of the rows differs between launches and between phones.
  const unitIds = Object.keys(recordsByUnit).sort();
  const ledger = [];

  for (const property of listProperties(unitIds.map((id) => units.get(id)))) {
    for (const unit of property.units) {
      for (const record of recordsByUnit[unit.id].sort(compareRecordsOldestFirst)) {
        const [receipts, photos] = partition(attachmentsByRecord.get(record.id) ?? [], isReceipt);
        const contractor = contractors.get(record.contractorId) ?? null;
        ledger.push({
          number: ledger.length + 1,
          record,
          property,
          unit,
          contractor,
          receipts,
          photos,
        });
      }
    }
  }
  return ledger;
}

function compareRecordsOldestFirst(first, second) {
  return compareRecordsNewestFirst(second, first) || (first.id < second.id ? -1 : 1);
}

/** Returns the attachments of `entry`, receipts first. */
export function getEntryAttachments(entry) {
  return [...entry.receipts, ...entry.photos];
}

/** Returns one `{entry, attachment}` for each attachment that `selectAttachments(entry)` returns. */
export function listEntryFiles(ledger, selectAttachments = getEntryAttachments) {
  return ledger.flatMap((entry) =>
    selectAttachments(entry).map((attachment) => ({ entry, attachment })),
  );
}

/** Returns "a", "b" and so on when the record has several attachments of this kind, or else "". */
export function getAttachmentLetter({ entry, attachment }) {
  const siblings = isReceipt(attachment) ? entry.receipts : entry.photos;
  if (siblings.length === 1) return "";
  const index = siblings.indexOf(attachment);
  // Two offline phones can each add 20 attachments to one record, so "z" is followed by "aa".
  return ALPHABET[index % ALPHABET.length].repeat(Math.floor(index / ALPHABET.length) + 1);
}
