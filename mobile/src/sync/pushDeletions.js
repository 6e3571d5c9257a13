import { chunk, without } from "es-toolkit";
import { deleteRemoteRow } from "../services/rowService";
import { COLLECTIONS, ROW_COLLECTIONS } from "./collections";
import { getCheckpoint } from "./metadata";
import { createTombstone } from "./rowStatus";

const CONCURRENT_REQUEST_COUNT = 6;

/** The server's cascade would delete a row whose move out of the unit has not arrived yet. */
function listUnitIdsWithUnsentMoves(replica) {
  return ROW_COLLECTIONS.flatMap((collection) => replica.listUnsent(collection)).flatMap((row) =>
    without(row.previousUnitIds ?? [], row.unitId),
  );
}

async function sendDeletion(httpClient, { collection, id }, epoch) {
  try {
    await deleteRemoteRow(httpClient, collection, id, epoch);
    return createTombstone(id, "synced");
  } catch (error) {
    if (!error.isPermanent || error.code === "epoch_changed") throw error;
    return createTombstone(id, "pending");
  }
}

/** Sends the pending tombstones. Resolves to whether there were any. */
export async function pushDeletions({ replica, httpClient }) {
  const { epoch } = getCheckpoint(replica);
  const deferredIds = new Set(listUnitIdsWithUnsentMoves(replica));
  const deletions = COLLECTIONS.flatMap((collection) =>
    replica
      .listUnsent(collection)
      .filter((row) => row.deleted && !deferredIds.has(row.id))
      .map(({ id }) => ({ collection, id })),
  );
  for (const group of chunk(deletions, CONCURRENT_REQUEST_COUNT)) {
    const tombstones = await Promise.all(
      group.map((item) => sendDeletion(httpClient, item, epoch)),
    );
    await replica.transact((transaction) => {
      group.forEach(({ collection, id }, index) => {
        transaction.set(collection, id, tombstones[index]);
      });
    });
  }
  return deletions.length > 0;
}
