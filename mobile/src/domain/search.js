import { memoize } from "es-toolkit";
import { formatPlainAmount } from "./money";
import { sortRecordsNewestFirst } from "./ordering";
import { parseAmount } from "./parseAmount";
import { foldText } from "./text";

const PARTIAL_AMOUNT = /^[$£¥\u20a0-\u20c0]?(\d[\d.,]*)$/;

// An unchanged record keeps its identity, so rebuilding the index folds only new and edited ones.
const foldRecordText = memoize((record) => foldText(`${record.title} ${record.notes ?? ""}`), {
  cache: new WeakMap(),
});

function foldNames(rows) {
  return new Map(Array.from(rows.values(), (row) => [row.id, foldText(row.name)]));
}

/** Prepares `records` for `searchRecords`. `units` and `contractors` are Maps by id. */
export function buildSearchIndex(records, units, contractors) {
  const unitNames = foldNames(units);
  const contractorNames = foldNames(contractors);

  return sortRecordsNewestFirst(records).map((record) => ({
    record,
    amountText: formatPlainAmount(record.costCents, "."),
    text: [
      foldRecordText(record),
      unitNames.get(record.unitId),
      contractorNames.get(record.contractorId),
    ].join(" "),
  }));
}

/** Returns what `amountText` starts with when `term` is the start of an amount, or null. */
function getAmountPrefix(term, decimalSeparator) {
  const numberText = PARTIAL_AMOUNT.exec(term)?.[1];
  if (!numberText) return null;
  return numberText.replace(/[.,]/g, (separator) => (separator === decimalSeparator ? "." : ""));
}

function filterByTerm(entries, term, decimalSeparator) {
  if (!/\d/.test(term)) return entries.filter((entry) => entry.text.includes(term));

  const { cents } = parseAmount(term, decimalSeparator);
  const amountPrefix = getAmountPrefix(term, decimalSeparator);
  return entries.filter(
    (entry) =>
      entry.text.includes(term) ||
      entry.record.costCents === cents ||
      (amountPrefix !== null && entry.amountText.startsWith(amountPrefix)),
  );
}

/** Returns the records that match every word of `query`, newest first. */
export function searchRecords(searchIndex, query, decimalSeparator) {
  const foldedQuery = foldText(query);
  if (foldedQuery === "") return [];

  let entries = searchIndex;
  for (const term of foldedQuery.split(" "))
    entries = filterByTerm(entries, term, decimalSeparator);
  return entries.map((entry) => entry.record);
}
