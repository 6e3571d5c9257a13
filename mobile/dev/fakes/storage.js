import { createStore, del, delMany, get, getMany, keys, set, setMany } from "idb-keyval";

const SESSION_TOKEN_KEY = "sessionToken";

const cacheDatabase = createStore("preview-cache", "values");
const secureDatabase = createStore("preview-secure", "values");

export const cacheStorage = {
  getAllKeys: () => keys(cacheDatabase),
  async multiGet(storageKeys) {
    const values = await getMany(storageKeys, cacheDatabase);
    return storageKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (pairs) => setMany(pairs, cacheDatabase),
  multiRemove: (storageKeys) => delMany(storageKeys, cacheDatabase),
};

export const secureStorage = {
  readSessionToken: async () => (await get(SESSION_TOKEN_KEY, secureDatabase)) ?? null,
  writeSessionToken: (token) => set(SESSION_TOKEN_KEY, token, secureDatabase),
  deleteSessionToken: () => del(SESSION_TOKEN_KEY, secureDatabase),
};
