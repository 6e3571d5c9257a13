import { setImmediate as flushMicrotasks } from "node:timers/promises";
import { minBy } from "es-toolkit";

/** Replaces the global timers until `uninstall`, so that hours pass in milliseconds. */
export function installVirtualTime() {
  const realTimers = { setTimeout, clearTimeout };
  const timers = new Set();
  let now = Date.parse("2027-01-15T12:00:00Z");

  globalThis.setTimeout = (callback, delayMs) => {
    const timer = { callback, dueAt: now + delayMs };
    timers.add(timer);
    return timer;
  };
  globalThis.clearTimeout = (timer) => timers.delete(timer);

  return {
    getNow: () => now,

    async advanceBy(durationMs) {
      const end = now + durationMs;
      for (;;) {
        await flushMicrotasks();
        const timer = minBy([...timers], ({ dueAt }) => dueAt);
        if (!timer || timer.dueAt > end) break;
        timers.delete(timer);
        now = timer.dueAt;
        timer.callback();
      }
      now = end;
    },

    uninstall: () => Object.assign(globalThis, realTimers),
  };
}
