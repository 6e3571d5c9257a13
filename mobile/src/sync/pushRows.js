import { chunk, groupBy, mapValues, pick } from "es-toolkit";
import { RequestError } from "../services/requestError";
import { putRow } from "../services/rowService";
import { postRows } from "../services/syncService";
import { EDITABLE_FIELDS, LINKS, PARENTS, REFERENCES, ROW_COLLECTIONS } from "./collections";
import { applyServerRow } from "./merge";
import { createTombstone, getReferencedRow, isBlocked, requeueRow } from "./rowStatus";

const MAX_BATCH_SIZE = 500;
const VERSION_FIELDS = ["id", "createdAt", "updatedAt", "fieldUpdatedAt"];

function toRequestBody(replica, { collection, row }) {
  if (collection === "attachments") return pick(row, ["id", "kind", "updatedAt"]);
  const body = pick(row, [...VERSION_FIELDS, ...EDITABLE_FIELDS[collection]]);
  // The server may never have seen a target that was deleted on this phone.
  for (const link of LINKS[collection]) {
    if (getReferencedRow(replica, row, link)?.deleted) body[link.field] = null;
  }
  return body;
}

/** Each send function returns its items with a `serverRow` or an error `code` added. */
async function sendIndividually({ replica, httpClient }, items) {
  const results = [];
  for (const item of items) {
    try {
      const serverRow = await putRow(httpClient, item.collection, toRequestBody(replica, item));
      results.push({ ...item, serverRow });
    } catch (error) {
      if (!error.isPermanent) throw error;
      results.push({ ...item, code: error.code });
    }
  }
  return results;
}

async function sendBatch(session, items) {
  const bodies = mapValues(
    groupBy(items, (item) => item.collection),
    (group) => group.map((item) => toRequestBody(session.replica, item)),
  );
  let response;
  try {
    response = await postRows(session.httpClient, bodies);
  } catch (error) {
    if (!error.isPermanent) throw error;
    // A refusal of the whole batch, such as its size, does not identify a row.
    return sendIndividually(session, items);
  }
  const itemsById = new Map(items.map((item) => [item.row.id, item]));
  const serverRows = ROW_COLLECTIONS.flatMap((collection) => response[collection]);
  return [
    ...serverRows.map((serverRow) => ({ ...itemsById.get(serverRow.id), serverRow })),
    ...response.errors.map(({ id, code }) => ({ ...itemsById.get(id), code })),
  ];
}

function requeueReferences(transaction, collection, row) {
  for (const reference of REFERENCES[collection]) {
    const target = getReferencedRow(transaction, row, reference);
    if (target?.syncState !== "synced") continue;
    transaction.set(reference.collection, target.id, requeueRow(target));
  }
}

/**
 * Clears each link whose target this phone lacks too. The null is dated before the row's creation,
 * so that a phone that has the target restores the link.
 */
function clearUnresolvableLinks(transaction, collection, id) {
  for (const link of LINKS[collection]) {
    const row = transaction.get(collection, id);
    if (!row[link.field] || getReferencedRow(transaction, row, link)) continue;
    const clearedAt = new Date(Date.parse(row.createdAt) - 1).toISOString();
    const fieldUpdatedAt = { ...row.fieldUpdatedAt, [link.field]: clearedAt };
    transaction.set(collection, id, { ...row, [link.field]: null, fieldUpdatedAt });
  }
}

/** Records what a 410 `parent_deleted` says, which makes `row` an orphan. */
export function applyParentDeletion(transaction, collection, row) {
  const parent = PARENTS[collection];
  const parentId = row[parent.field];
  transaction.set(parent.collection, parentId, createTombstone(parentId, "synced"));
}

function applyRefusal(transaction, { collection, row, code }) {
  if (code === "parent_deleted") return applyParentDeletion(transaction, collection, row);
  if (code === "parent_missing") {
    if (isBlocked(transaction, collection, row)) return;
    requeueReferences(transaction, collection, row);
    return clearUnresolvableLinks(transaction, collection, row.id);
  }
  // An edit made during the request may have corrected the row.
  if (transaction.get(collection, row.id) !== row) return;
  transaction.set(collection, row.id, { ...row, syncState: "failed", failureCode: code });
}

async function applyResults(replica, results) {
  await replica.transact((transaction) => {
    for (const result of results) {
      if (result.serverRow) applyServerRow(transaction, result.collection, result.serverRow);
      else applyRefusal(transaction, result);
    }
  });
}

function listSendableItems(replica, collection) {
  return replica
    .listUnsent(collection)
    .filter((row) => row.syncState === "pending" && !isBlocked(replica, collection, row))
    .map((row) => ({ collection, row }));
}

/** Sends the pending rows, parents first. Rejects when some should be sent again later. */
export async function pushRows(session) {
  const { replica } = session;
  const items = ROW_COLLECTIONS.flatMap((collection) => listSendableItems(replica, collection));
  // An attachment that the server lacks gets its kind from the upload.
  const kindChanges = listSendableItems(replica, "attachments").filter(({ row }) => row.isOnServer);
  let isParentMissing = false;
  for (const batch of [...chunk(items, MAX_BATCH_SIZE), ...chunk(kindChanges, 1)]) {
    const sendItems = batch.length === 1 ? sendIndividually : sendBatch;
    const results = await sendItems(session, batch);
    await applyResults(replica, results);
    isParentMissing ||= results.some(({ code }) => code === "parent_missing");
  }
  if (isParentMissing) throw new RequestError({ code: "parent_missing", status: 409 });
}
