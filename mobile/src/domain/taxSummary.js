import { isReceipt } from "./attachments";
import { EXPENSE_TYPES } from "./recordOptions";
import { getSignedCents } from "./totals";

function isMissingReceipt(record, attachmentsByRecord) {
  if (!record.taxDeductible || getSignedCents(record) <= 0) return false;
  return !attachmentsByRecord.get(record.id)?.some(isReceipt);
}

/**
 * Totals `records` by the landlord's tax classification.
 *
 * `deductibleCents` counts exactly the records with `taxDeductible`, and is the sum of
 * `deductibleCentsByType`. `improvementCents` counts every improvement, deductible or not, and
 * `notDeductibleCents` counts none. So deductible repairs, maintenance and supplies, plus those two,
 * equal `totalCents`.
 *
 * @param {Iterable<object>} records
 * @param {Map<string, object[]>} attachmentsByRecord
 */
export function summarizeTax(records, attachmentsByRecord) {
  const summary = {
    totalCents: 0,
    deductibleCents: 0,
    deductibleCentsByType: Object.fromEntries(EXPENSE_TYPES.map((type) => [type, 0])),
    improvementCents: 0,
    notDeductibleCents: 0,
    openCents: 0,
    openCount: 0,
    recordsWithoutReceipt: [],
  };

  for (const record of records) {
    const cents = getSignedCents(record);
    summary.totalCents += cents;
    if (record.taxDeductible) {
      summary.deductibleCents += cents;
      summary.deductibleCentsByType[record.expenseType] += cents;
    }
    if (record.expenseType === "improvement") summary.improvementCents += cents;
    else if (!record.taxDeductible) summary.notDeductibleCents += cents;
    if (record.status === "open") {
      summary.openCents += cents;
      summary.openCount += 1;
    }
    if (isMissingReceipt(record, attachmentsByRecord)) summary.recordsWithoutReceipt.push(record);
  }
  return summary;
}
