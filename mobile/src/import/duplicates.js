// An import key is "occurrence|origin|date|cents|title", and at most 200 characters long. It holds
// only what the file says, so it still matches after the record or its unit is edited.
import { memoize, partition } from "es-toolkit";
import { foldText, truncateCodePoints } from "../domain/text";
import { getSignedCents } from "../domain/totals";
import { getNameKey } from "./matchNames";

const MAX_KEY_PART_LENGTH = 80;

function getSignature(record) {
  const title = truncateCodePoints(foldText(record.title), MAX_KEY_PART_LENGTH).trim();
  return `${record.date}|${getSignedCents(record)}|${title}`;
}

function getImportedSignature(importKey) {
  const originStart = importKey.indexOf("|") + 1;
  return importKey.slice(importKey.indexOf("|", originStart) + 1);
}

/**
 * Returns `createImportKey(record, origin)`, to be called in file order. It numbers identical rows,
 * so that each is imported once. `origin` tells apart identical rows of different units.
 */
export function createImportKeyFactory() {
  const occurrenceCounts = new Map();
  const getOriginKey = memoize((origin) =>
    truncateCodePoints(getNameKey(origin), MAX_KEY_PART_LENGTH).replaceAll("|", "/"),
  );
  return (record, origin) => {
    const content = `${getOriginKey(origin)}|${getSignature(record)}`;
    const occurrence = (occurrenceCounts.get(content) ?? 0) + 1;
    occurrenceCounts.set(content, occurrence);
    return `${occurrence}|${content}`;
  };
}

/** Indexes `records` by their current and imported signatures, where one of `items` has the same. */
function indexByUnitAndSignature(records, items) {
  const itemCosts = new Set(items.map(({ record }) => record.costCents));
  const itemSignatures = new Set(items.map(({ record }) => getImportedSignature(record.importKey)));
  const index = new Map();

  function addRecord(record, signature) {
    if (!itemSignatures.has(signature)) return;
    const key = `${record.unitId}|${signature}`;
    if (!index.has(key)) index.set(key, []);
    index.get(key).push(record);
  }

  for (const record of records) {
    // The cost excludes most records without folding their titles.
    if (itemCosts.has(record.costCents)) addRecord(record, getSignature(record));
    if (record.importKey) addRecord(record, getImportedSignature(record.importKey));
  }
  return index;
}

/**
 * Returns the Set of `items` (`{record, unit}`) that `existingRecords` already hold. An item matches
 * by its import key or, as the rows of our own export do, by unit, date, amount and title. Each
 * existing record matches at most one item.
 */
export function findDuplicates(items, existingRecords) {
  const itemKeys = new Set(items.map((item) => item.record.importKey));
  const [sameKeyRecords, otherRecords] = partition(existingRecords, (record) =>
    itemKeys.has(record.importKey),
  );
  const existingKeys = new Set(sameKeyRecords.map((record) => record.importKey));
  const index = indexByUnitAndSignature(otherRecords, items);
  const unmatchedRecords = new Set([...index.values()].flat());

  function claimMatchingRecord({ record, unit }) {
    const signature = getImportedSignature(record.importKey);
    const candidates = (unit?.id && index.get(`${unit.id}|${signature}`)) ?? [];
    while (candidates.length > 0) {
      if (unmatchedRecords.delete(candidates.pop())) return true;
    }
    return false;
  }

  return new Set(
    items.filter((item) => existingKeys.has(item.record.importKey) || claimMatchingRecord(item)),
  );
}
