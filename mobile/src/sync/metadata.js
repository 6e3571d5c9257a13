const INITIAL_CHECKPOINT = { epoch: null, cursor: null, lastSyncedAt: null };

/** Returns how far the phone has pulled: `{epoch, cursor, lastSyncedAt}`. */
export function getCheckpoint(reader) {
  return reader.get("metadata", "checkpoint") ?? INITIAL_CHECKPOINT;
}

export function updateCheckpoint(transaction, changes) {
  transaction.set("metadata", "checkpoint", { ...getCheckpoint(transaction), ...changes });
}

/** Returns `{user, unsentChanges}`: the server's user and the settings changed since. */
export function getAccount(reader) {
  return reader.get("metadata", "account");
}

export function updateStoredAccount(transaction, changes) {
  const account = { unsentChanges: {}, ...getAccount(transaction), ...changes };
  transaction.set("metadata", "account", account);
}
