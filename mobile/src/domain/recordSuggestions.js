import { uniq } from "es-toolkit";
import { inferCategory } from "./inferCategory";
import { compareIsoDates, compareRecordsNewestFirst } from "./ordering";
import { ROW_DEFAULTS } from "./rowDefaults";
import { foldText } from "./text";

const RECENT_TITLE_COUNT = 2;
const MAX_SUGGESTION_COUNT = 8;

/**
 * Returns `{key, record, count}` for each distinct title, where `record` is its latest use. The
 * most recent titles come first, then the rest by frequency.
 */
export function buildTitleIndex(records) {
  const entriesByKey = new Map();
  for (const record of records) {
    if (record.isRefund) continue;
    const key = foldText(record.title);
    const entry = entriesByKey.get(key) ?? { key, record, count: 0 };
    entry.count += 1;
    if (compareRecordsNewestFirst(record, entry.record) < 0) entry.record = record;
    entriesByKey.set(key, entry);
  }

  const byRecency = [...entriesByKey.values()].sort((first, second) =>
    compareRecordsNewestFirst(first.record, second.record),
  );
  const byFrequency = [...byRecency].sort((first, second) => second.count - first.count);
  return uniq([...byRecency.slice(0, RECENT_TITLE_COUNT), ...byFrequency]);
}

/** Returns the latest record of each title that contains `typedTitle`, best first. */
export function findSuggestedRecords(titleIndex, typedTitle) {
  const query = foldText(typedTitle);
  return titleIndex
    .filter((entry) => entry.key.includes(query))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((entry) => entry.record);
}

function omitChosenValues(values, { category, contractorId }) {
  return {
    ...(!values.isCategoryChosen && { category }),
    ...(!values.isContractorChosen && { contractorId }),
  };
}

/** Returns the form values to set when the landlord taps the suggestion of `record`. */
export function getValuesForSuggestion(values, { title, category, contractorId }) {
  return {
    title,
    suggestedTitle: title,
    ...omitChosenValues(values, {
      category: category === ROW_DEFAULTS.records.category ? inferCategory(title) : category,
      contractorId,
    }),
  };
}

/**
 * Returns the form values to set when the landlord types `title`. What a suggestion filled stays
 * only while the title still contains the suggested one.
 */
export function getValuesForTitle(values, title) {
  const { suggestedTitle } = values;
  if (suggestedTitle && foldText(title).includes(foldText(suggestedTitle))) return { title };
  return {
    title,
    suggestedTitle: null,
    ...omitChosenValues(values, { category: inferCategory(title), contractorId: null }),
  };
}

/** Returns the id among `units` that was logged to last, the only unit's id, or null. */
export function getDefaultUnitId(units, records) {
  if (units.length === 1) return units[0].id;
  const unitIds = new Set(units.map((unit) => unit.id));
  let latestRecord = null;
  for (const record of records) {
    const isLatest = !latestRecord || record.createdAt >= latestRecord.createdAt;
    if (isLatest && unitIds.has(record.unitId)) latestRecord = record;
  }
  return latestRecord?.unitId ?? null;
}

/** Orders `contractors` by their latest job. Those with no job keep their order at the end. */
export function sortContractorsByLastJob(contractors, records) {
  const lastDates = new Map();
  const getLastDate = (contractorId) => lastDates.get(contractorId) ?? "";
  for (const { contractorId, date } of records) {
    if (date > getLastDate(contractorId)) lastDates.set(contractorId, date);
  }
  return [...contractors].sort((first, second) =>
    compareIsoDates(getLastDate(second.id), getLastDate(first.id)),
  );
}

/** Matches `name` ignoring case, accents and spacing. */
export function findContractorByName(contractors, name) {
  const key = foldText(name);
  return contractors.find((contractor) => foldText(contractor.name) === key);
}
