// The layout of the phone's key-value storage; see docs/sync.md.
import { chunk, partition } from "es-toolkit";

const FORMAT_VERSION = 1;
const KEY_PREFIX = "mendbook/";
// Below SQLite's limit of 999 parameters, which Android's AsyncStorage queries are subject to.
const KEY_BATCH_SIZE = 500;

function getNamespacePrefix(namespace) {
  return `${KEY_PREFIX}${namespace}/`;
}

async function listKeyBatches(cacheStorage, namespace) {
  const prefix = getNamespacePrefix(namespace);
  const keys = await cacheStorage.getAllKeys();
  const namespaceKeys = keys.filter((key) => key.startsWith(prefix));
  return chunk(namespaceKeys, KEY_BATCH_SIZE);
}

/** Writes `[key, value]` pairs as JSON. An undefined value removes its key. */
async function writePairs(cacheStorage, pairs) {
  const [removals, writes] = partition(pairs, ([, value]) => value === undefined);
  if (removals.length > 0) await cacheStorage.multiRemove(removals.map(([key]) => key));
  if (writes.length === 0) return;
  await cacheStorage.multiSet(writes.map(([key, value]) => [key, JSON.stringify(value)]));
}

/** Reads the values that belong to no user. Rejects storage written in an unknown format. */
export async function readSettings(cacheStorage) {
  const names = ["formatVersion", "appearance", "activeNamespace"];
  const pairs = await cacheStorage.multiGet(names.map((name) => KEY_PREFIX + name));
  const settings = { formatVersion: FORMAT_VERSION, appearance: "system" };
  for (const [key, json] of pairs) {
    if (json !== null) settings[key.slice(KEY_PREFIX.length)] = JSON.parse(json);
  }
  if (settings.formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion=${settings.formatVersion} is not ${FORMAT_VERSION}`);
  }
  return settings;
}

export function writeSettings(cacheStorage, settings) {
  const entries = Object.entries({ formatVersion: FORMAT_VERSION, ...settings });
  const pairs = entries.map(([name, value]) => [KEY_PREFIX + name, value]);
  return writePairs(cacheStorage, pairs);
}

export function removeSetting(cacheStorage, name) {
  return cacheStorage.multiRemove([KEY_PREFIX + name]);
}

/** Returns `[{namespace, user}]` for each user who has data on this phone. */
export async function readStoredUsers(cacheStorage) {
  const keys = await cacheStorage.getAllKeys();
  const accountKeys = keys.filter((key) => key.endsWith("/metadata/account"));
  const pairs = accountKeys.length > 0 ? await cacheStorage.multiGet(accountKeys) : [];
  return pairs.map(([key, json]) => ({
    namespace: key.split("/")[1],
    user: JSON.parse(json).user,
  }));
}

/** Calls `onEntry(table, id, value)` for every entry of `namespace`. */
export async function readEntries(cacheStorage, namespace, onEntry) {
  const tableStart = getNamespacePrefix(namespace).length;
  for (const keys of await listKeyBatches(cacheStorage, namespace)) {
    const pairs = await cacheStorage.multiGet(keys);
    pairs.forEach(([key, json]) => {
      const tableEnd = key.indexOf("/", tableStart);
      onEntry(key.slice(tableStart, tableEnd), key.slice(tableEnd + 1), JSON.parse(json));
    });
  }
}

/** Writes `[{table, id, value}]` in one batch, which is not atomic on iOS. */
export function writeEntries(cacheStorage, namespace, entries) {
  const prefix = getNamespacePrefix(namespace);
  const pairs = entries.map(({ table, id, value }) => [`${prefix}${table}/${id}`, value]);
  return writePairs(cacheStorage, pairs);
}

export async function removeEntries(cacheStorage, namespace) {
  for (const keys of await listKeyBatches(cacheStorage, namespace)) {
    await cacheStorage.multiRemove(keys);
  }
}
