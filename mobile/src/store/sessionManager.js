import { isEqual, limitAsync, noop } from "es-toolkit";
import { createHttpClient } from "../services/httpClient";
import { getAccount, getCheckpoint } from "../sync/metadata";
import { createSyncEngine } from "../sync/syncEngine";
import { requeueInterruptedUploads } from "../sync/uploadQueue";
import { removeDeletedFiles, removeUnreferencedFiles } from "./fileCleanup";
import { openReplica } from "./replica";
import { createView, EMPTY_VIEW, updateView } from "./replicaView";
import { createStoreError } from "./storeError";
import { activateUser, eraseUserData } from "./userData";

export const IDLE_SYNC_STATUS = {
  isSyncing: false,
  isFirstDownload: false,
  downloadedRowCount: 0,
  lastSyncedAt: null,
};

/**
 * Owns the signed-in user's session (replica, HTTP client and sync engine) and mirrors it into the
 * store. Nothing of a closed session reaches the network, the storage or the store.
 */
export function createSessionManager({ device, set, get }) {
  const runExclusively = limitAsync((transition) => transition(), 1);
  let activeSession = null;
  let isSyncEnabled = false;

  function updateSyncStatus(changes) {
    const syncStatus = { ...get().syncStatus, ...changes };
    if (!isEqual(syncStatus, get().syncStatus)) set({ syncStatus });
  }

  /** `token` is undefined while the secure store is unreadable; each request then tries again. */
  function createSession({ namespace, replica, token }) {
    const abortController = new AbortController();
    const session = { device, namespace, replica, abortController };
    session.getSessionToken = async () => (token ??= await device.secureStorage.readSessionToken());
    session.httpClient = createHttpClient(device.transport, {
      getSessionToken: session.getSessionToken,
      signal: abortController.signal,
      onUnauthorized(code) {
        endSession(session, code === "account_deleted" ? "accountDeleted" : "expired").catch(noop);
      },
    });
    session.engine = createSyncEngine(session, (changes) => {
      if (session === activeSession) updateSyncStatus(changes);
    });
    // The next launch repeats a file removal that fails.
    replica.subscribe((changes) => {
      if (session === activeSession) set(updateView(get(), replica, changes));
      removeDeletedFiles(session, changes).catch(noop);
    });
    return session;
  }

  function openSession(options) {
    activeSession = createSession(options);
    const { lastSyncedAt } = getCheckpoint(options.replica);
    updateSyncStatus({ lastSyncedAt, isFirstDownload: lastSyncedAt === null });
    set({ ...createView(options.replica), status: "signedIn", signOutReason: null });
    requeueInterruptedUploads(options.replica).catch(noop);
    if (isSyncEnabled) activeSession.engine.start();
    // The system can refuse background work; the app then syncs only while it is open.
    device.backgroundTask.register().catch(noop);
    removeUnreferencedFiles(activeSession).catch(noop);
  }

  async function closeSession() {
    const session = activeSession;
    activeSession = null;
    session.engine.stop();
    session.abortController.abort();
    await session.replica.close();
  }

  function showSignedOut(signOutReason, replica) {
    const expiredEmail = signOutReason === "expired" ? getAccount(replica).user.email : null;
    set({ ...EMPTY_VIEW, status: "signedOut", signOutReason, expiredEmail });
    updateSyncStatus(IDLE_SYNC_STATUS);
  }

  /** An "expired" session keeps its data for the next sign-in; any other reason erases it. */
  function endSession(session, signOutReason) {
    session.signOutReason = signOutReason;
    return runExclusively(async () => {
      if (session !== activeSession) return;
      await closeSession();
      try {
        if (signOutReason === "expired") await device.secureStorage.deleteSessionToken();
        else await eraseUserData(device, session.namespace);
      } finally {
        showSignedOut(signOutReason, session.replica);
      }
    });
  }

  async function restoreSession(namespace) {
    if (!namespace) {
      // The iOS keychain outlives a reinstall.
      await device.secureStorage.deleteSessionToken().catch(noop);
      return showSignedOut(null);
    }
    const replica = await openReplica(device.cacheStorage, namespace);
    if (!getAccount(replica)) {
      await eraseUserData(device, namespace);
      return showSignedOut(null);
    }
    const token = await device.secureStorage.readSessionToken().catch(() => undefined);
    if (token === null) return showSignedOut("expired", replica);
    openSession({ namespace, replica, token });
  }

  function requireSession() {
    if (!activeSession) throw createStoreError("signedOut", "No session is open");
    return activeSession;
  }

  return {
    getSession: () => activeSession,
    requireSession,
    endSession,
    updateSyncStatus,
    restoreSession: (namespace) => runExclusively(() => restoreSession(namespace)),

    /** @param credentials The `{token, user}` of a sign-in response. */
    beginSession: (credentials) =>
      runExclusively(async () => {
        // A late response to an earlier sign-in attempt must not replace the open session.
        if (activeSession) return;
        openSession({ ...(await activateUser(device, credentials)), token: credentials.token });
      }),

    /** Applies to the open session and to later ones. */
    setSyncEnabled(isEnabled) {
      isSyncEnabled = isEnabled;
      if (isEnabled) activeSession?.engine.start();
      else activeSession?.engine.stop();
    },

    /** Resolves once storage has the transaction; sending it happens afterwards. */
    async commitAndSync(applyChanges) {
      const { replica, engine } = requireSession();
      const result = await replica.transact(applyChanges);
      engine.requestSync();
      return result;
    },
  };
}
