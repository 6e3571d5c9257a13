import { PARENTS } from "../sync/collections";
import { updateCheckpoint } from "../sync/metadata";
import { clearFailure, createTombstone, isLive, requeueRow } from "../sync/rowStatus";
import { applyDeletions, applySave } from "./rowEdits";

/** Dates every field from creation, so the next pull replaces it with the server's value. */
function withdrawEdits(row) {
  const { previousUnitIds, ...withdrawnRow } = clearFailure(row);
  if (row.uploadState) withdrawnRow.uploadState = "done";
  else withdrawnRow.fieldUpdatedAt = {};
  return { ...withdrawnRow, updatedAt: row.createdAt, syncState: "synced" };
}

/** The actions on the items of `selectFailedItems`. */
export function createFailuresSlice({ device, sessions }) {
  function changeLiveRow(collection, id, applyChange) {
    return sessions.commitAndSync((transaction) => {
      const row = transaction.get(collection, id);
      if (isLive(row)) applyChange(transaction, row);
    });
  }

  return {
    retryItem: (collection, id) =>
      changeLiveRow(collection, id, (transaction, row) => {
        transaction.set(collection, id, clearFailure(row));
      }),

    /** Deletes a row that the server never stored; any other returns to the server's version. */
    async discardItem(collection, id) {
      const { replica } = sessions.requireSession();
      // Only a full pull returns the server's version of a row that has not changed there.
      await replica.transact((transaction) => updateCheckpoint(transaction, { cursor: null }));
      await changeLiveRow(collection, id, (transaction, row) => {
        if (row.isOnServer) transaction.set(collection, id, withdrawEdits(row));
        // The unit's repairs become orphans, which the landlord can move.
        else if (collection === "units") {
          transaction.set("units", id, createTombstone(id, "pending"));
        } else applyDeletions(transaction, [{ collection, id }]);
      });
    },

    moveOrphan: (collection, id, parentId) =>
      changeLiveRow(collection, id, (transaction, row) => {
        const fields = { id, [PARENTS[collection].field]: parentId };
        if (collection === "attachments") {
          transaction.set(collection, id, requeueRow({ ...row, ...fields }));
        } else applySave(transaction, collection, fields, device.clock.now());
      }),
  };
}
