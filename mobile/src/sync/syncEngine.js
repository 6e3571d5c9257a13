import { connectLiveUpdates } from "./liveUpdates";
import { pullChanges } from "./pull";
import { pushAccount } from "./pushAccount";
import { pushDeletions } from "./pushDeletions";
import { pushRows } from "./pushRows";
import { coalesceCalls, getBackoffDelay } from "./scheduling";
import { createUploadQueue } from "./uploadQueue";

// Covers networks that block WebSockets or drop them without a close frame.
const POLL_INTERVAL_MS = 5 * 60_000;

/**
 * Decides when a session syncs. Rows and files travel independently, so a slow upload delays no
 * row. `onStatusChange` receives changes to the store's `syncStatus`.
 */
export function createSyncEngine(session, onStatusChange) {
  const uploadQueue = createUploadQueue(session, requestSync);
  const syncFiles = coalesceCalls(uploadQueue.drain);
  let isStarted = false;
  let disconnectLiveUpdates = null;
  let syncTimer = null;
  let lastError = null;
  let failureCount = 0;
  let activeSyncCount = 0;
  let downloadedRowCount = 0;

  function reportPage(rowCount) {
    downloadedRowCount += rowCount;
    onStatusChange({ downloadedRowCount });
  }

  // Pulling first detects a restored server before anything is sent to it.
  const syncRows = coalesceCalls(async () => {
    await pullChanges(session, reportPage);
    onStatusChange({ isFirstDownload: false });
    await pushAccount(session);
    await pushRows(session);
    const hasSentDeletions = await pushDeletions(session);
    // The server's cascade writes the tombstones of the deleted rows' children.
    if (hasSentDeletions) await pullChanges(session, reportPage);
    onStatusChange({ lastSyncedAt: new Date(session.device.clock.now()).toISOString() });
  });

  function scheduleNextSync(error) {
    // Coalesced calls share one error, which counts as one failure.
    if (error !== lastError) failureCount = error ? failureCount + 1 : 0;
    lastError = error;
    clearTimeout(syncTimer);
    if (!isStarted) return uploadQueue.clearBackoff();
    syncTimer = setTimeout(sync, error ? getBackoffDelay(failureCount, error) : POLL_INTERVAL_MS);
  }

  async function sync() {
    activeSyncCount += 1;
    onStatusChange({ isSyncing: true });
    try {
      await syncRows();
      await syncFiles();
      scheduleNextSync(null);
    } catch (error) {
      scheduleNextSync(error);
    }
    activeSyncCount -= 1;
    onStatusChange({ isSyncing: activeSyncCount > 0 });
  }

  function requestSync() {
    if (isStarted) sync();
  }

  function syncNow() {
    uploadQueue.clearBackoff();
    return sync();
  }

  function stop() {
    isStarted = false;
    clearTimeout(syncTimer);
    uploadQueue.clearBackoff();
    disconnectLiveUpdates?.();
  }

  function start() {
    stop();
    isStarted = true;
    failureCount = 0;
    disconnectLiveUpdates = connectLiveUpdates(session, requestSync);
    sync();
  }

  return {
    /** Syncs now and keeps syncing. Calling it again reconnects and resets every backoff. */
    start,
    stop,
    /** Syncs if the engine is started. */
    requestSync,
    /** Syncs rows and files once, started or not. Never rejects. */
    syncNow,
  };
}
