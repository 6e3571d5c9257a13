import { memoize } from "es-toolkit";
import { formatPlainAmount } from "./money";
import { sortRecordsNewestFirst } from "./ordering";
import { parseAmount } from "./parseAmount";
import { foldText } from "./text";

const CURRENCY_SYMBOL = /[$£¥\u20a0-\u20c0]/g;
const PARTIAL_AMOUNT = /^\d[\d.,]*$/;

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

  const entries = sortRecordsNewestFirst(records).map((record) => ({
    record,
    costCents: record.costCents,
    amountText: formatPlainAmount(record.costCents, "."),
    text: [
      foldRecordText(record),
      unitNames.get(record.unitId),
      contractorNames.get(record.contractorId),
    ].join(" "),
  }));
  return { entries, unitNames: [...unitNames.values()] };
}

/** Words that are adjacent in a unit's name are one term, so "unit 2" does not match a cost of 250. */
function splitTerms(foldedQuery, unitNames) {
  const [firstWord, ...words] = foldedQuery.split(" ");
  const terms = [firstWord];
  for (const word of words) {
    const phrase = `${terms.at(-1)} ${word}`;
    if (unitNames.some((name) => name.includes(phrase))) terms[terms.length - 1] = phrase;
    else terms.push(word);
  }
  return terms;
}

/** Returns what `amountText` starts with when `term` is the start of an amount, or null. */
function getAmountPrefix(term, decimalSeparator) {
  if (!PARTIAL_AMOUNT.test(term)) return null;
  return term.replace(/[.,]/g, (separator) => (separator === decimalSeparator ? "." : ""));
}

function createTermPredicate(term, decimalSeparator) {
  if (!/\d/.test(term)) return (entry) => entry.text.includes(term);

  const { cents } = parseAmount(term, decimalSeparator);
  const amountPrefix = getAmountPrefix(term, decimalSeparator);
  return (entry) =>
    entry.text.includes(term) ||
    entry.costCents === cents ||
    (amountPrefix !== null && entry.amountText.startsWith(amountPrefix));
}

/** Returns the records that match every word of `query`, newest first. */
export function searchRecords(searchIndex, query, decimalSeparator) {
  const foldedQuery = foldText(query.replace(CURRENCY_SYMBOL, ""));
  if (foldedQuery === "") return [];

  const isMatch = splitTerms(foldedQuery, searchIndex.unitNames)
    .map((term) => createTermPredicate(term, decimalSeparator))
    .reduce((first, second) => (entry) => first(entry) && second(entry));
  // A large index exceeds the processor's cache, so it is read in a single pass.
  const records = [];
  searchIndex.entries.forEach((entry) => {
    if (isMatch(entry)) records.push(entry.record);
  });
  return records;
}
