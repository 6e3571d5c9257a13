import { limitAsync, noop, partition } from "es-toolkit";
import { COLLECTIONS } from "../sync/collections";
import { isLive, isUnsent } from "../sync/rowStatus";
import { readEntries, writeEntries } from "./persistence";

// In write order.
const TABLES = [...COLLECTIONS, "localValues", "metadata"];

function createMaps(names) {
  return Object.fromEntries(names.map((name) => [name, new Map()]));
}

function updateMap(map, id, value, isMember) {
  if (isMember) map.set(id, value);
  else map.delete(id);
}

function createTransaction(tables) {
  const writes = createMaps(TABLES);
  return {
    get: (table, id) => (writes[table].has(id) ? writes[table] : tables[table]).get(id),
    list: (table) => [...new Map([...tables[table], ...writes[table]]).values()],
    /** An undefined `value` removes the entry. */
    set(table, id, value) {
      writes[table].set(id, value);
    },
    listChanges: () =>
      TABLES.flatMap((table) =>
        Array.from(writes[table], ([id, value]) => {
          return { table, id, value, previousValue: tables[table].get(id) };
        }),
      ).filter(({ value, previousValue }) => value !== previousValue),
  };
}

/**
 * Loads one user's data, including tombstones and orphans. Memory changes only after storage has,
 * so nothing is shown or sent that a restart would lose.
 */
export async function openReplica(cacheStorage, namespace) {
  const tables = createMaps(TABLES);
  const unsentRows = createMaps(COLLECTIONS);
  const liveRows = createMaps(COLLECTIONS);
  const listeners = [];
  const runExclusively = limitAsync(async (task) => task(), 1);
  let isClosed = false;

  function setEntry(table, id, value) {
    updateMap(tables[table], id, value, value !== undefined);
    if (!(table in liveRows)) return;
    updateMap(liveRows[table], id, value, isLive(value));
    updateMap(unsentRows[table], id, value, isUnsent(value));
  }

  async function persistChanges(changes) {
    const [metadataChanges, rowChanges] = partition(changes, ({ table }) => table === "metadata");
    try {
      await writeEntries(cacheStorage, namespace, rowChanges);
      // A single key is written atomically, so the cursor is never stored without its rows.
      for (const change of metadataChanges) await writeEntries(cacheStorage, namespace, [change]);
    } catch (error) {
      // Without a rollback, the written part of a refused save would appear after a restart.
      const rollback = rowChanges.map((change) => ({ ...change, value: change.previousValue }));
      await writeEntries(cacheStorage, namespace, rollback).catch(noop);
      throw error;
    }
  }

  async function commitTransaction(applyChanges) {
    if (isClosed) throw new Error(`The replica is closed: namespace=${namespace}`);
    const transaction = createTransaction(tables);
    const result = applyChanges(transaction);
    const changes = transaction.listChanges();
    if (changes.length === 0) return result;
    await persistChanges(changes);
    changes.forEach(({ table, id, value }) => setEntry(table, id, value));
    listeners.forEach((listener) => listener(changes));
    return result;
  }

  await readEntries(cacheStorage, namespace, setEntry);

  return {
    get: (table, id) => tables[table].get(id),
    /** Returns the replica's own Map, which the caller must neither change nor keep. */
    getLiveRows: (collection) => liveRows[collection],
    getLocalValues: () => Object.fromEntries(tables.localValues),
    /** The sync queue: rows and tombstones with anything that the server has not acknowledged. */
    listUnsent: (collection) => [...unsentRows[collection].values()],
    /** `listener` receives each commit's `[{table, id, value, previousValue}]`. */
    subscribe: (listener) => listeners.push(listener),
    /**
     * Commits what `applyChanges(transaction)` sets, after earlier transactions, and resolves to
     * its result. It is synchronous, so no write can wait behind a network request.
     */
    transact: (applyChanges) => runExclusively(() => commitTransaction(applyChanges)),
    /** Completes the queued transactions and refuses later ones. */
    close: () =>
      runExclusively(() => {
        isClosed = true;
      }),
  };
}
