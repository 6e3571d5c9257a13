// An import key is "occurrence|origin|date|cents|title", and at most 200 characters long. It holds
// only what the file says, so it still matches after the record or its unit is edited.
import { foldText, truncateCodePoints } from "../domain/text";
import { getSignedCents } from "../domain/totals";
import { getNameKey } from "./matchNames";

const MAX_KEY_PART_LENGTH = 80;

function getSignature(record) {
  const title = truncateCodePoints(foldText(record.title), MAX_KEY_PART_LENGTH).trim();
  return `${record.date}|${getSignedCents(record)}|${title}`;
}

function getImportedSignature(importKey) {
  return importKey.split("|").slice(2).join("|");
}

/**
 * Returns `createImportKey(record, origin)`, to be called in file order. It numbers identical rows,
 * so that each is imported once. `origin` tells apart identical rows of different units.
 */
export function createImportKeyFactory() {
  const occurrenceCounts = new Map();
  return (record, origin) => {
    const originKey = truncateCodePoints(getNameKey(origin), MAX_KEY_PART_LENGTH);
    const content = `${originKey.replaceAll("|", "/")}|${getSignature(record)}`;
    const occurrence = (occurrenceCounts.get(content) ?? 0) + 1;
    occurrenceCounts.set(content, occurrence);
    return `${occurrence}|${content}`;
  };
}

function indexByUnitAndSignature(records) {
  const index = new Map();
  for (const record of records) {
    const signatures = new Set([getSignature(record)]);
    if (record.importKey) signatures.add(getImportedSignature(record.importKey));
    for (const signature of signatures) {
      const key = `${record.unitId}|${signature}`;
      if (!index.has(key)) index.set(key, []);
      index.get(key).push(record);
    }
  }
  return index;
}

/**
 * Returns the Set of `items` (`{record, unit}`) that `existingRecords` already hold. An item matches
 * by its import key or, as the rows of our own export do, by unit, date, amount and title. Each
 * existing record matches at most one item.
 */
export function findDuplicates(items, existingRecords) {
  const existingKeys = new Set(existingRecords.map((record) => record.importKey));
  const itemKeys = new Set(items.map((item) => item.record.importKey));
  const unmatchedRecords = new Set(
    existingRecords.filter((record) => !itemKeys.has(record.importKey)),
  );
  const index = indexByUnitAndSignature(unmatchedRecords);

  function claimMatchingRecord({ record, unit }) {
    const candidates = (unit?.id && index.get(`${unit.id}|${getSignature(record)}`)) ?? [];
    while (candidates.length > 0) {
      if (unmatchedRecords.delete(candidates.pop())) return true;
    }
    return false;
  }

  return new Set(
    items.filter((item) => existingKeys.has(item.record.importKey) || claimMatchingRecord(item)),
  );
}
