const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const ANDROID_DEFAULT_DATABASE_BYTES = 6 * 1024 * 1024;

function countBytes(entries) {
  return [...entries].reduce((total, [key, value]) => total + Buffer.byteLength(key + value), 0);
}

export function createFakeCacheStorage() {
  const entries = new Map();
  let remainingWriteCount = Infinity;
  let isReadFailing = false;
  let maxDatabaseBytes = null;

  function assertReadable() {
    if (isReadFailing) throw new Error("cacheStorage read failed");
  }

  function consumeWrite(key) {
    if (remainingWriteCount === 0) throw new Error(`cacheStorage write failed: key=${key}`);
    remainingWriteCount -= 1;
  }

  function readValue(key) {
    const value = entries.get(key) ?? null;
    if (maxDatabaseBytes && value && Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
    }
    return value;
  }

  return {
    async getAllKeys() {
      assertReadable();
      return [...entries.keys()];
    },
    async multiGet(keys) {
      assertReadable();
      return keys.map((key) => [key, readValue(key)]);
    },
    async multiSet(pairs) {
      if (maxDatabaseBytes && countBytes(new Map([...entries, ...pairs])) > maxDatabaseBytes) {
        throw new Error(`database or disk is full: maxDatabaseBytes=${maxDatabaseBytes}`);
      }
      for (const [key, value] of pairs) {
        if (typeof value !== "string") throw new TypeError(`value of key=${key} is not a string`);
        consumeWrite(key);
        entries.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        consumeWrite(key);
        entries.delete(key);
      }
    },

    entries,
    setReadsFailing(isFailing) {
      isReadFailing = isFailing;
    },
    setWritesFailing(isFailing) {
      remainingWriteCount = isFailing ? 0 : Infinity;
    },
    /** Accepts `keyCount` more keys and then fails, even within a batch, as iOS can. */
    failWritesAfter(keyCount) {
      remainingWriteCount = keyCount;
    },
    applyAndroidLimits(databaseBytes = ANDROID_DEFAULT_DATABASE_BYTES) {
      maxDatabaseBytes = databaseBytes;
    },
  };
}

export function createFakeSecureStorage() {
  let sessionToken = null;
  let isLocked = false;

  return {
    async readSessionToken() {
      if (isLocked) throw new Error("User interaction is not allowed: the keychain is locked");
      return sessionToken;
    },
    async writeSessionToken(token) {
      sessionToken = token;
    },
    async deleteSessionToken() {
      sessionToken = null;
    },

    setLocked(value) {
      isLocked = value;
    },
  };
}
