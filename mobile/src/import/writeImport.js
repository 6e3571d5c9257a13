import { chunk } from "es-toolkit";
import { findUnfinishedRun, pruneImportRuns, saveBatchIds, saveImportRun } from "./importJournal";

const BATCH_SIZE = 250;

/** Returns the saves of one batch. `createdIds` holds the id of each target created so far. */
function createBatchSaves(items, createdIds, createId) {
  const parentSaves = [];

  function resolveTargetId(collection, target) {
    if (!target) return null;
    if (target.id) return target.id;
    if (!createdIds.has(target)) {
      createdIds.set(target, createId());
      parentSaves.push({ collection, fields: { ...target.fields, id: createdIds.get(target) } });
    }
    return createdIds.get(target);
  }

  const recordSaves = items.map(({ record, unit, contractor }) => ({
    collection: "records",
    fields: {
      ...record,
      id: createId(),
      unitId: resolveTargetId("units", unit),
      contractorId: resolveTargetId("contractors", contractor),
    },
  }));
  return { parentSaves, recordSaves };
}

/**
 * Records the start of an import. It continues the unfinished run of the same file, if there is
 * one, so that one undo covers both parts.
 *
 * @returns {Promise<import("./importJournal").ImportRun>}
 */
export async function startImportRun({ store, device, spreadsheet, choices }) {
  const unfinishedRun = findUnfinishedRun(store.getState().localValues, spreadsheet);
  if (!unfinishedRun) await pruneImportRuns(store);
  const run = {
    id: unfinishedRun?.id ?? device.ids.createId(),
    fileName: spreadsheet.fileName,
    byteCount: spreadsheet.byteCount,
    startedAt: device.clock.now(),
    pendingChoices: choices,
  };
  await saveImportRun(store, run);
  return run;
}

/**
 * Writes the `items` of a plan in batches and calls `onProgress(writtenCount)` after each. When
 * `signal` aborts or a write fails, the written batches stay and the run is left unfinished.
 */
export async function writeImport({ store, device, run, items, signal, onProgress }) {
  const { saveRows } = store.getState();
  const createdIds = new Map();
  let writtenCount = 0;

  for (const batch of chunk(items, BATCH_SIZE)) {
    if (signal.aborted) return;
    const { parentSaves, recordSaves } = createBatchSaves(batch, createdIds, device.ids.createId);
    // The app can be terminated inside any write, so each depends only on those that have finished.
    await saveBatchIds(store, run.id, [...recordSaves, ...parentSaves]);
    if (parentSaves.length > 0) await saveRows(parentSaves);
    await saveRows(recordSaves);
    writtenCount += batch.length;
    onProgress(writtenCount);
  }
  await saveImportRun(store, { ...run, pendingChoices: null });
}
