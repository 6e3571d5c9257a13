// A `reader` is the replica or one of its transactions: anything with `get(collection, id)`.
import { union } from "es-toolkit";
import { PARENTS, REFERENCES } from "./collections";

export function createTombstone(id, syncState) {
  return { id, deleted: true, syncState };
}

export function isLive(row) {
  return row !== undefined && !row.deleted;
}

export function hasUnsentFile(row) {
  return row.uploadState !== undefined && row.uploadState !== "done";
}

export function isUnsent(row) {
  return row.syncState !== "synced" || hasUnsentFile(row);
}

export function isFailed(row) {
  return row.syncState === "failed" || row.uploadState === "failed";
}

/** Returns the row that `row` names in `reference`, one of PARENTS or LINKS. */
export function getReferencedRow(reader, row, reference) {
  return reader.get(reference.collection, row[reference.field]);
}

/** Whether `row` and all of its ancestors exist and are not deleted. */
function isVisible(reader, collection, row) {
  if (!isLive(row)) return false;
  const parent = PARENTS[collection];
  return !parent || isVisible(reader, parent.collection, getReferencedRow(reader, row, parent));
}

/** Whether the server would refuse `row` because of itself or a row that it references. */
export function isBlocked(reader, collection, row) {
  if (isFailed(row) || !isVisible(reader, collection, row)) return true;
  return REFERENCES[collection].some((reference) => {
    const target = getReferencedRow(reader, row, reference);
    return isLive(target) && !target.isOnServer && isBlocked(reader, reference.collection, target);
  });
}

/** `previousUnitIds` lists the units in which the server may have a row with an unsent move. */
export function addPreviousUnitId(row, unitId) {
  return union(row.previousUnitIds ?? [], [unitId]);
}

/** Returns `row` with any failure cleared, so that it is sent again. */
export function clearFailure({ failureCode, uploadAttemptCount, ...row }) {
  if (row.syncState === "failed") row.syncState = "pending";
  if (row.uploadState === "failed") row.uploadState = "queued";
  return row;
}

/** Returns `row` as it is when the server is not known to have it. */
export function requeueRow(row) {
  if (row.deleted) return createTombstone(row.id, "pending");
  const requeuedRow = { ...clearFailure(row), syncState: "pending", isOnServer: false };
  if (row.uploadState) requeuedRow.uploadState = "queued";
  return requeuedRow;
}
