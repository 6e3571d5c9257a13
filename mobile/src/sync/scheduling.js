import { noop } from "es-toolkit";

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

/** Returns the delay after `failureCount` consecutive failures, honouring `error`'s Retry-After. */
export function getBackoffDelay(failureCount, error) {
  const backoff = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  const retryAfter = Math.min((error?.retryAfterSeconds ?? 0) * 1000, MAX_RETRY_AFTER_MS);
  return Math.max(backoff, retryAfter);
}

/**
 * Returns a function that runs `task`, never concurrently. Calls made during a run share one
 * further run, so each call's promise belongs to a run that began after it.
 */
export function coalesceCalls(task) {
  let lastRun = Promise.resolve();
  let queuedRun = null;
  return () => {
    if (!queuedRun) {
      queuedRun = lastRun.then(() => {
        queuedRun = null;
        return task();
      });
      lastRun = queuedRun.catch(noop);
    }
    return queuedRun;
  };
}
