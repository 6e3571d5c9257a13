import { summarizeTax } from "../../domain/taxSummary";
import { sumCents } from "../../domain/totals";
import { groupEntries } from "../ledger";

function listRecords(entries) {
  return entries.map((entry) => entry.record);
}

function summarizeEntries(entries) {
  const receiptsByRecord = new Map(entries.map((entry) => [entry.record.id, entry.receipts]));
  return summarizeTax(listRecords(entries), receiptsByRecord);
}

function listGroups(ledger, getKey) {
  return groupEntries(ledger, getKey).map(([key, entries]) => ({
    key,
    entries,
    totalCents: sumCents(listRecords(entries)),
  }));
}

function compareLargestFirst(first, second) {
  return second.totalCents - first.totalCents;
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
    properties: groupEntries(ledger, (entry) => entry.property).map(([property, entries]) => ({
      ...property,
      summary: summarizeEntries(entries),
    })),
    improvements: ledger.filter((entry) => entry.record.expenseType === "improvement"),
    categoryGroups: listGroups(ledger, (entry) => entry.record.category).sort(compareLargestFirst),
    contractorGroups: listGroups(contractorEntries, (entry) => entry.contractor).sort(
      compareLargestFirst,
    ),
    contractorSummary: summarizeEntries(contractorEntries),
    unitGroups: listGroups(ledger, (entry) => entry.unit),
    hasRefunds: ledger.some((entry) => entry.record.isRefund),
  };
}
