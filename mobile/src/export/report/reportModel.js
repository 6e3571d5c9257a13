import { groupToMap } from "../../domain/groupToMap";
import { compareLargestTotalFirst } from "../../domain/ordering";
import { summarizeTax } from "../../domain/taxSummary";
import { sumCents } from "../../domain/totals";

function listRecords(entries) {
  return entries.map((entry) => entry.record);
}

function summarizeEntries(entries) {
  const receiptsByRecord = new Map(entries.map((entry) => [entry.record.id, entry.receipts]));
  return summarizeTax(listRecords(entries), receiptsByRecord);
}

function listGroups(ledger, getKey) {
  return Array.from(groupToMap(ledger, getKey), ([key, entries]) => ({
    key,
    entries,
    totalCents: sumCents(listRecords(entries)),
  }));
}

/** Computes every figure in the report. A group is `{key, entries, totalCents}`. */
export function createReportModel(ledger) {
  const summary = summarizeEntries(ledger);
  const recordsWithoutReceipt = new Set(summary.recordsWithoutReceipt);
  const contractorEntries = ledger.filter((entry) => entry.contractor);

  return {
    summary,
    recordCount: ledger.length,
    numbersWithoutReceipt: ledger
      .filter((entry) => recordsWithoutReceipt.has(entry.record))
      .map((entry) => entry.number),
    properties: listGroups(ledger, (entry) => entry.property).map(({ key: property, entries }) => ({
      ...property,
      summary: summarizeEntries(entries),
    })),
    improvements: ledger.filter((entry) => entry.record.expenseType === "improvement"),
    categoryGroups: listGroups(ledger, (entry) => entry.record.category).sort(
      compareLargestTotalFirst,
    ),
    contractorGroups: listGroups(contractorEntries, (entry) => entry.contractor).sort(
      compareLargestTotalFirst,
    ),
    contractorSummary: summarizeEntries(contractorEntries),
    unitGroups: listGroups(ledger, (entry) => entry.unit),
    hasRefunds: ledger.some((entry) => entry.record.isRefund),
  };
}
