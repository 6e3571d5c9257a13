import { isEqual, sumBy } from "es-toolkit";
import { getChanges } from "../services/syncService";
import { COLLECTIONS } from "./collections";
import { applyServerRow } from "./merge";
import { getAccount, getCheckpoint, updateCheckpoint, updateStoredAccount } from "./metadata";
import { requeueRow } from "./rowStatus";

/**
 * A restored server may have lost anything that it acknowledged. Every row is queued again, and
 * the full pull that follows marks as synced those that the server still has.
 */
export function restartSync(transaction, epoch) {
  for (const collection of COLLECTIONS) {
    for (const row of transaction.list(collection)) {
      transaction.set(collection, row.id, requeueRow(row));
    }
  }
  updateCheckpoint(transaction, { epoch, cursor: null });
}

function applyPage(transaction, page, pulledAt) {
  for (const collection of COLLECTIONS) {
    for (const serverRow of page[collection]) applyServerRow(transaction, collection, serverRow);
  }
  if (!isEqual(page.user, getAccount(transaction).user)) {
    updateStoredAccount(transaction, { user: page.user });
  }
  const { cursor, lastSyncedAt } = getCheckpoint(transaction);
  if (page.cursor === cursor && lastSyncedAt !== null) return;
  updateCheckpoint(transaction, {
    cursor: page.cursor,
    lastSyncedAt: page.hasMore ? lastSyncedAt : pulledAt,
  });
}

/** Pulls every page after the stored cursor. `onPage` receives each page's row count. */
export async function pullChanges({ replica, httpClient, device }, onPage) {
  let hasMore = true;
  while (hasMore) {
    const { epoch, cursor } = getCheckpoint(replica);
    const page = await getChanges(httpClient, cursor);
    const isNewEpoch = page.epoch !== epoch;
    if (isNewEpoch) await replica.transact((transaction) => restartSync(transaction, page.epoch));

    // The server treats a cursor from another epoch as no cursor.
    const pageStart = isNewEpoch ? null : cursor;
    hasMore = await replica.transact((transaction) => {
      // Discarding an edit resets the cursor, and the pull then starts again.
      if (getCheckpoint(transaction).cursor !== pageStart) return true;
      applyPage(transaction, page, new Date(device.clock.now()).toISOString());
      return page.hasMore;
    });
    onPage(sumBy(COLLECTIONS, (collection) => page[collection].length));
  }
}
