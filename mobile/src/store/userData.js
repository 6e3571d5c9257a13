// Creates, finds and erases the data that one user has on this phone.
import { getAccount, updateStoredAccount } from "../sync/metadata";
import { restartSync } from "../sync/pull";
import {
  readStoredUsers,
  removeEntries,
  removeSetting,
  writeEntries,
  writeSettings,
} from "./persistence";
import { openReplica } from "./replica";

/**
 * A namespace is the user's id at first sign-in. A server restored from a backup older than the
 * account gives the same email a new id, and that user adopts the existing namespace.
 */
async function findNamespace(cacheStorage, { id, email }) {
  const storedUsers = await readStoredUsers(cacheStorage);
  const storedUser =
    storedUsers.find(({ user }) => user.id === id) ??
    storedUsers.find(({ user }) => user.email === email);
  return storedUser?.namespace ?? id;
}

/** Makes `user` the phone's active user, and returns `{namespace, replica}`. */
export async function activateUser({ cacheStorage, secureStorage }, { token, user }) {
  // The token is written last, so a termination never pairs it with another user's data.
  await secureStorage.deleteSessionToken();
  const namespace = await findNamespace(cacheStorage, user);
  const replica = await openReplica(cacheStorage, namespace);
  await replica.transact((transaction) => {
    if (getAccount(transaction)?.user.id !== user.id) restartSync(transaction, null);
    updateStoredAccount(transaction, { user });
  });
  await writeSettings(cacheStorage, { activeNamespace: namespace });
  await secureStorage.writeSessionToken(token);
  return { namespace, replica };
}

/**
 * Removes everything that the user left on this phone. The account entry goes first and
 * `activeNamespace` last, which is how the next launch recognises an interrupted erasure.
 */
export async function eraseUserData(device, namespace) {
  const { cacheStorage, files } = device;
  try {
    await writeEntries(cacheStorage, namespace, [{ table: "metadata", id: "account" }]);
  } finally {
    await device.secureStorage.deleteSessionToken();
  }
  const results = await Promise.allSettled([
    removeEntries(cacheStorage, namespace),
    files.remove(namespace),
    files.clearTemporaryFiles(),
    device.imageProcessor.clearCache(),
    device.backgroundTask.unregister(),
  ]);
  if (results.every(({ status }) => status === "fulfilled")) {
    await removeSetting(cacheStorage, "activeNamespace");
  }
}
