// The landlord's edits, each applied to a transaction of the replica.
import { isUndefined, omitBy, pick, pickBy } from "es-toolkit";
import { ROW_DEFAULTS } from "../domain/rowDefaults";
import { COLLECTIONS, EDITABLE_FIELDS, PARENTS } from "../sync/collections";
import {
  addPreviousUnitId,
  clearFailure,
  createTombstone,
  isLive,
  isUnsent,
} from "../sync/rowStatus";
import { createStoreError } from "./storeError";

const STAGED_FIELDS = ["recordId", "kind", "contentType", "localUri", "width", "height", "bytes"];

function pickDefined(fields, names) {
  return omitBy(pick(fields, names), isUndefined);
}

function createRow(collection, fields, now) {
  const createdAt = new Date(now).toISOString();
  const row = {
    id: fields.id,
    createdAt,
    updatedAt: createdAt,
    syncState: "pending",
    isOnServer: false,
  };
  if (collection === "attachments") {
    const upload = { fileName: fields.fileName ?? null, remoteKey: null, uploadState: "queued" };
    return { ...row, ...pick(fields, STAGED_FIELDS), ...upload };
  }
  const values = pickDefined(fields, EDITABLE_FIELDS[collection]);
  return { ...row, ...ROW_DEFAULTS[collection], ...values, fieldUpdatedAt: {} };
}

function editRow(collection, row, fields, now) {
  const isAttachment = collection === "attachments";
  const values = pickDefined(fields, isAttachment ? ["kind"] : EDITABLE_FIELDS[collection]);
  const changes = pickBy(values, (value, field) => value !== row[field]);
  if (Object.keys(changes).length === 0) return row;

  // An edit supersedes the version that it was made on, even when this phone's clock is behind.
  const updatedAt = new Date(Math.max(now, Date.parse(row.updatedAt) + 1)).toISOString();
  const editedRow = { ...clearFailure(row), ...changes, updatedAt, syncState: "pending" };
  if (isAttachment) return editedRow;

  editedRow.fieldUpdatedAt = { ...row.fieldUpdatedAt };
  for (const field of Object.keys(changes)) editedRow.fieldUpdatedAt[field] = updatedAt;
  if (changes.unitId) editedRow.previousUnitIds = addPreviousUnitId(row, row.unitId);
  return editedRow;
}

/** Creates or edits the row `fields.id` at `now` (epoch milliseconds) and returns it. */
export function applySave(transaction, collection, fields, now) {
  const storedRow = transaction.get(collection, fields.id);
  if (storedRow?.deleted) {
    throw createStoreError("deleted", `Cannot edit a deleted row: ${collection}, id=${fields.id}`);
  }
  const row = storedRow
    ? editRow(collection, storedRow, fields, now)
    : createRow(collection, fields, now);
  transaction.set(collection, row.id, row);
  return row;
}

/**
 * Deletes `[{collection, id}]` and their unsent descendants. A synced descendant is only hidden
 * until the server's cascade decides, because another phone may have moved it to another parent.
 */
export function applyDeletions(transaction, items) {
  const affectedIds = Object.fromEntries(COLLECTIONS.map((collection) => [collection, new Set()]));
  for (const { collection, id } of items) {
    if (!isLive(transaction.get(collection, id))) continue;
    affectedIds[collection].add(id);
    transaction.set(collection, id, createTombstone(id, "pending"));
  }
  for (const [collection, parent] of Object.entries(PARENTS)) {
    const parentIds = affectedIds[parent.collection];
    if (parentIds.size === 0) continue;
    for (const row of transaction.list(collection)) {
      if (!parentIds.has(row[parent.field])) continue;
      affectedIds[collection].add(row.id);
      if (isUnsent(row)) transaction.set(collection, row.id, createTombstone(row.id, "pending"));
    }
  }
}
