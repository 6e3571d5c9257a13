// What the landlord did, as observed through the store's public actions and state.
import { PARENTS } from "../../src/sync/collections";

const getFieldTime = (row, field) =>
  row.fieldUpdatedAt ? (row.fieldUpdatedAt[field] ?? row.createdAt) : row.updatedAt;

function listDescendants(listRows, collection, id) {
  return Object.entries(PARENTS)
    .filter(([, parent]) => parent.collection === collection)
    .flatMap(([childCollection, { field }]) =>
      listRows(childCollection)
        .filter((child) => child[field] === id)
        .flatMap((child) => [child, ...listDescendants(listRows, childCollection, child.id)]),
    );
}

export function createHistory(server) {
  /** `{collection, id, field, value, replacedValue, savedAt}`; `savedAt` is null until saved. */
  const edits = [];
  /** `{bytes, recordIds}` by attachment id. */
  const photos = new Map();
  const confirmedDeletionIds = new Set();
  /** Rows that the landlord asked to delete, directly or with an ancestor. */
  const deletableIds = new Set();
  const discardedIds = new Set();
  const statesAtDeletion = new Map();

  function recordDeletionAttempt(state, collection, id) {
    const descendants = listDescendants((name) => [...state[name].values()], collection, id);
    [{ id }, ...descendants].forEach((row) => deletableIds.add(row.id));
    statesAtDeletion.set(id, [...(statesAtDeletion.get(id) ?? []), state]);
  }

  /** Whether every phone that deleted the unit had shown `serverRow` moved to a surviving unit. */
  function wasMovedOut(serverRow, unitId) {
    return statesAtDeletion.get(unitId)?.every((state) => {
      const row = state.records.get(serverRow.id) ?? state.reminders.get(serverRow.id);
      if (!row || deletableIds.has(row.unitId)) return false;
      return getFieldTime(row, "unitId") > getFieldTime(serverRow, "unitId");
    });
  }

  return {
    edits,
    photos,
    confirmedDeletionIds,
    deletableIds,
    discardedIds,

    async saveRows(state, saves) {
      const editsBySave = saves.map(({ collection, fields: { id, ...values } }) =>
        Object.entries(values)
          .filter(([field]) => collection !== "attachments" || field === "kind")
          .map(([field, value]) => {
            const replacedValue = state[collection].get(id)?.[field];
            return { collection, id, field, value, replacedValue, savedAt: null };
          }),
      );
      edits.push(...editsBySave.flat());
      const rows = await state.saveRows(saves);
      rows.forEach((row, index) => {
        for (const edit of editsBySave[index]) edit.savedAt = getFieldTime(row, edit.field);
      });
    },

    async deleteRow(store, collection, id) {
      // Writes queued before the deletion can still add rows to it.
      const unsubscribe = store.subscribe((state) => {
        if (state[collection].has(id)) recordDeletionAttempt(state, collection, id);
      });
      recordDeletionAttempt(store.getState(), collection, id);
      await store.getState().deleteRow(collection, id).finally(unsubscribe);
      confirmedDeletionIds.add(id);
    },

    moveOrphan(state, { collection, row: { id } }, parentId) {
      if (collection === "attachments") photos.get(id).recordIds.push(parentId);
      else edits.push({ collection, id, field: "unitId", value: parentId, savedAt: null });
      return state.moveOrphan(collection, id, parentId);
    },

    discardItem(state, { collection, row }) {
      discardedIds.add(row.id);
      deletableIds.add(row.id);
      photos.forEach(({ recordIds }, id) => recordIds.includes(row.id) && deletableIds.add(id));
      return state.discardItem(collection, row.id);
    },

    /** Responds to a DELETE, whose cascade may take rows that the deleting phone never showed. */
    observeDeletion({ path }, respond) {
      const [, collection, id] = path.split("/");
      const descendants = server.getUser() ? listDescendants(server.listRows, collection, id) : [];
      const response = respond();
      if (response.status !== 204) return response;
      for (const row of descendants) {
        if (collection !== "units" || !wasMovedOut(row, id)) deletableIds.add(row.id);
      }
      return response;
    },
  };
}
