import { countBy } from "es-toolkit";
import { MAX_RECORD_COUNT, MAX_UNIT_COUNT } from "../domain/limits";
import { applyDeletions, applySave } from "./rowEdits";
import { createStoreError } from "./storeError";

const MAX_ROW_COUNTS = { units: MAX_UNIT_COUNT, records: MAX_RECORD_COUNT };

function assertWithinLimits(state, saves) {
  const insertions = saves.filter(({ collection, fields }) => !state[collection].has(fields.id));
  const insertionCounts = countBy(insertions, ({ collection }) => collection);
  for (const [collection, maxRowCount] of Object.entries(MAX_ROW_COUNTS)) {
    if (!insertionCounts[collection]) continue;
    const rowCount = state[collection].size + insertionCounts[collection];
    if (rowCount <= maxRowCount) continue;
    const message = `rowCount=${rowCount} exceeds ${maxRowCount} for collection=${collection}`;
    throw createStoreError("limitExceeded", message);
  }
}

export function createRowsSlice({ device, sessions, get }) {
  function saveRows(saves) {
    return sessions.commitAndSync((transaction) => {
      assertWithinLimits(get(), saves);
      const now = device.clock.now();
      return saves.map(({ collection, fields }, index) => {
        const id = fields.id ?? device.ids.createId();
        // Attachments are ordered by createdAt, so those saved together need distinct values.
        const savedAt = collection === "attachments" ? now + index : now;
        return applySave(transaction, collection, { ...fields, id }, savedAt);
      });
    });
  }

  function deleteRows(items) {
    return sessions.commitAndSync((transaction) => applyDeletions(transaction, items));
  }

  return {
    saveRows,
    deleteRows,

    async saveRow(collection, fields) {
      const [row] = await saveRows([{ collection, fields }]);
      return row;
    },

    deleteRow: (collection, id) => deleteRows([{ collection, id }]),

    /** Stores a JSON value that stays on this phone. Null removes it. */
    async setLocalValue(key, value) {
      const { replica } = sessions.requireSession();
      await replica.transact((transaction) =>
        transaction.set("localValues", key, value ?? undefined),
      );
    },
  };
}
