import { isEqual } from "es-toolkit";
import { EDITABLE_FIELDS } from "./collections";
import { addPreviousUnitId, clearFailure, createTombstone } from "./rowStatus";

function getFieldTimestamp(row, field) {
  return row.fieldUpdatedAt[field] ?? row.createdAt;
}

/** Returns the server's row with the fields that exist only on the phone. */
function toSyncedRow(collection, serverRow) {
  const row = { ...serverRow, syncState: "synced", isOnServer: true };
  return collection === "attachments" ? { ...row, uploadState: "done", localUri: null } : row;
}

/** The newer timestamp wins each field, and a tie keeps the server's value. */
function mergeFields(collection, localRow, serverRow) {
  const row = toSyncedRow(collection, serverRow);
  for (const field of EDITABLE_FIELDS[collection]) {
    const timestamp = getFieldTimestamp(localRow, field);
    if (timestamp <= getFieldTimestamp(serverRow, field)) continue;
    row[field] = localRow[field];
    row.fieldUpdatedAt = { ...row.fieldUpdatedAt, [field]: timestamp };
    row.syncState = "pending";
    if (timestamp > row.updatedAt) row.updatedAt = timestamp;
    if (field === "unitId") row.previousUnitIds = addPreviousUnitId(localRow, serverRow.unitId);
  }
  return row;
}

/** A row does not prove that the server has the file, so only the upload queue sets "done". */
function mergeAttachment(localRow, serverRow) {
  const row = { ...clearFailure(localRow), ...serverRow, syncState: "synced", isOnServer: true };
  if (localRow.updatedAt <= serverRow.updatedAt) return row;
  return { ...row, kind: localRow.kind, updatedAt: localRow.updatedAt, syncState: "pending" };
}

/** The result is pending exactly when the phone has an edit that `serverRow` lacks. */
function mergeRow(collection, localRow, serverRow) {
  if (serverRow.deleted) return createTombstone(serverRow.id, "synced");
  if (!localRow) return toSyncedRow(collection, serverRow);
  if (localRow.deleted) return localRow;
  if (collection === "attachments") return mergeAttachment(localRow, serverRow);
  return mergeFields(collection, localRow, serverRow);
}

/** Merges a row from a response or a pull into `transaction` and returns the result. */
export function applyServerRow(transaction, collection, serverRow) {
  const localRow = transaction.get(collection, serverRow.id);
  const row = mergeRow(collection, localRow, serverRow);
  if (!localRow || !isEqual(row, localRow)) transaction.set(collection, row.id, row);
  return row;
}
