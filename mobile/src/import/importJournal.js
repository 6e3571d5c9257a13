// The journal lists the rows that each recent import created, in the store's `localValues`. Every
// batch has a value of its own, so no value nears Android's 2 MB limit and none is rewritten.
import { groupBy, mapValues, orderBy } from "es-toolkit";

const IMPORT_KEY_PREFIX = "import:";
const MAX_IMPORT_COUNT = 5;

/**
 * @typedef {object} ImportRun
 * @property {string} id
 * @property {string} fileName
 * @property {number} byteCount
 * @property {number} startedAt Epoch milliseconds.
 * @property {object | null} pendingChoices The review's choices, until every batch is written.
 */

function getBatchKeyPrefix(runId) {
  return `importBatch:${runId}:`;
}

function listKeys(localValues, prefix) {
  return Object.keys(localValues).filter((key) => key.startsWith(prefix));
}

/** @returns {ImportRun[]} Newest first. */
export function listImportRuns(localValues) {
  const runs = listKeys(localValues, IMPORT_KEY_PREFIX).map((key) => localValues[key]);
  return orderBy(runs, ["startedAt"], ["desc"]);
}

export function findUnfinishedRun(localValues, { fileName, byteCount }) {
  return listImportRuns(localValues).find(
    (run) => run.pendingChoices && run.fileName === fileName && run.byteCount === byteCount,
  );
}

/** Returns the rows of `collection` that the run created and that still exist in `state`. */
export function listImportedRows(state, runId, collection) {
  return listKeys(state.localValues, getBatchKeyPrefix(runId))
    .flatMap((key) => state.localValues[key][collection] ?? [])
    .flatMap((id) => state[collection].get(id) ?? []);
}

export function saveImportRun(store, run) {
  return store.getState().setLocalValue(IMPORT_KEY_PREFIX + run.id, run);
}

/** @param {{collection: string, fields: {id: string}}[]} saves */
export function saveBatchIds(store, runId, saves) {
  const idsByCollection = mapValues(
    groupBy(saves, (save) => save.collection),
    (group) => group.map((save) => save.fields.id),
  );
  return store
    .getState()
    .setLocalValue(getBatchKeyPrefix(runId) + saves[0].fields.id, idsByCollection);
}

export async function removeImportRun(store, runId) {
  const { localValues, setLocalValue } = store.getState();
  for (const key of listKeys(localValues, getBatchKeyPrefix(runId))) await setLocalValue(key, null);
  await setLocalValue(IMPORT_KEY_PREFIX + runId, null);
}

/** Forgets the oldest imports to make room for one more. Their rows stay. */
export async function pruneImportRuns(store) {
  const oldRuns = listImportRuns(store.getState().localValues).slice(MAX_IMPORT_COUNT - 1);
  for (const run of oldRuns) await removeImportRun(store, run.id);
}
