// Derives the state that screens read from the replica.
import { groupBy, isEqual } from "es-toolkit";
import { COLLECTIONS, PARENTS } from "../sync/collections";
import { getAccount } from "../sync/metadata";
import { getReferencedRow, isFailed, isLive } from "../sync/rowStatus";

export const EMPTY_VIEW = {
  ...Object.fromEntries(COLLECTIONS.map((collection) => [collection, new Map()])),
  user: null,
  localValues: {},
  unsentCount: 0,
  failedItems: [],
};

function reuseIfEqual(previousValue, value) {
  return isEqual(previousValue, value) ? previousValue : value;
}

/** Brings `rows` up to date in a copy of `visibleRows`, made only if one of them differs. */
function updateVisibleRows(visibleRows, rows, isRowVisible, onRemove) {
  let updatedRows = visibleRows;
  rows.forEach((row) => {
    const visibleRow = isRowVisible(row) ? row : undefined;
    if (visibleRow === visibleRows.get(row.id)) return;
    if (updatedRows === visibleRows) updatedRows = new Map(visibleRows);
    if (visibleRow) {
      updatedRows.set(row.id, row);
    } else {
      updatedRows.delete(row.id);
      onRemove();
    }
  });
  return updatedRows;
}

function deriveCollections(view, replica, getChangedRows) {
  const collections = {};
  const collectionsWithRemovals = new Set();
  for (const collection of COLLECTIONS) {
    const parent = PARENTS[collection];
    const parentRows = parent && collections[parent.collection];
    const isRowVisible = (row) => !row.deleted && (!parent || parentRows.has(row[parent.field]));
    const onRemove = () => collectionsWithRemovals.add(collection);
    const liveRows = replica.getLiveRows(collection);
    let rows = updateVisibleRows(
      view[collection],
      getChangedRows(collection),
      isRowVisible,
      onRemove,
    );
    // An unchanged row can disappear with its parent, or appear when its parent arrives.
    if (collectionsWithRemovals.has(parent?.collection) || rows.size < liveRows.size) {
      rows = updateVisibleRows(rows, liveRows, isRowVisible, onRemove);
    }
    collections[collection] = rows;
  }
  return collections;
}

/** The attachments of an orphaned record are not listed; they follow the record. */
function listFailedItems(replica, collection, unsentRows, visibleRows) {
  const parent = PARENTS[collection];
  return unsentRows
    .filter((row) => !row.deleted && (!visibleRows.has(row.id) || isFailed(row)))
    .flatMap((row) => {
      if (visibleRows.has(row.id)) {
        return { collection, row, code: row.failureCode, isOrphan: false };
      }
      if (isLive(getReferencedRow(replica, row, parent))) return [];
      return { collection, row, code: "parent_deleted", isOrphan: true };
    });
}

function deriveView(view, replica, getChangedRows) {
  const collections = deriveCollections(view, replica, getChangedRows);
  const { user, unsentChanges } = getAccount(replica);
  let unsentCount = Object.keys(unsentChanges).length;
  const failedItems = COLLECTIONS.flatMap((collection) => {
    const unsentRows = replica.listUnsent(collection);
    unsentCount += unsentRows.length;
    return listFailedItems(replica, collection, unsentRows, collections[collection]);
  });
  return {
    ...collections,
    user: reuseIfEqual(view.user, { ...user, ...unsentChanges }),
    localValues: reuseIfEqual(view.localValues, replica.getLocalValues()),
    unsentCount,
    failedItems: reuseIfEqual(view.failedItems, failedItems),
  };
}

export function createView(replica) {
  return deriveView(EMPTY_VIEW, replica, replica.getLiveRows);
}

/** Applies one commit's `changes`. Whatever they do not affect keeps its identity. */
export function updateView(view, replica, changes) {
  const changesByTable = groupBy(changes, ({ table }) => table);
  return deriveView(view, replica, (table) =>
    (changesByTable[table] ?? []).map(({ value }) => value),
  );
}
