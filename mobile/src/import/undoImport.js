import { chunk, difference } from "es-toolkit";
import { listImportedRows, removeImportRun } from "./importJournal";

const BATCH_SIZE = 500;

function collectValues(rows, field) {
  return new Set(Array.from(rows, (row) => row[field]));
}

/**
 * Returns the rows that undoing a run removes: those that nobody has edited and that no remaining
 * attachment, record or reminder refers to.
 */
export function planUndo(state, runId) {
  const listRemovableRows = (collection, referencedIds) =>
    listImportedRows(state, runId, collection).filter(
      (row) => row.updatedAt === row.createdAt && !referencedIds.has(row.id),
    );

  const records = listRemovableRows(
    "records",
    collectValues(state.attachments.values(), "recordId"),
  );
  const remainingRecords = difference([...state.records.values()], records);
  const unitChildren = [...remainingRecords, ...state.reminders.values()];
  return {
    records,
    units: listRemovableRows("units", collectValues(unitChildren, "unitId")),
    contractors: listRemovableRows("contractors", collectValues(remainingRecords, "contractorId")),
    keptRecordCount: listImportedRows(state, runId, "records").length - records.length,
  };
}

/** The journal goes last, so an interrupted undo can be repeated. */
export async function undoImport(store, runId) {
  for (const collection of ["records", "contractors", "units"]) {
    // Deleting a unit cascades, so references pulled during the earlier batches must count.
    const rows = planUndo(store.getState(), runId)[collection];
    for (const batch of chunk(rows, BATCH_SIZE)) {
      await store.getState().deleteRows(batch.map(({ id }) => ({ collection, id })));
    }
  }
  await removeImportRun(store, runId);
}
