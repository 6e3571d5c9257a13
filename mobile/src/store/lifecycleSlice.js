import { noop } from "es-toolkit";
import { addCalendarDays, toCalendarDate, toLocalDate } from "../domain/calendarDate";
import { createAlertScheduler } from "./alertScheduler";
import { readSettings, writeSettings } from "./persistence";

export function createLifecycleSlice({ device, sessions, set, get, subscribe }) {
  const alerts = createAlertScheduler({ device, set, get, subscribe });
  let loadPromise = null;
  let unsubscribeFunctions = [];
  let midnightTimer = null;

  async function loadFromStorage() {
    try {
      const { appearance, activeNamespace } = await readSettings(device.cacheStorage);
      set({ appearance });
      await sessions.restoreSession(activeNamespace);
    } catch {
      loadPromise = null;
      set({ status: "loadFailed" });
    }
  }

  function loadOnce() {
    if (get().status === "loadFailed") set({ status: "loading" });
    loadPromise ??= loadFromStorage();
    return loadPromise;
  }

  function refreshToday() {
    const now = device.clock.now();
    const today = toCalendarDate(now);
    set({ today });
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshToday, toLocalDate(addCalendarDays(today, 1)) - now);
  }

  // The reported network state only triggers a retry; it never prevents a request.
  function handleNetworkChange(isOnline) {
    sessions.updateSyncStatus({ isOnline });
    if (isOnline) sessions.getSession()?.engine.start();
  }

  function handleAppStateChange(isForeground) {
    if (!isForeground) return;
    refreshToday();
    refreshNetworkState();
    alerts.reconcile();
    sessions.getSession()?.engine.start();
  }

  function refreshNetworkState() {
    device.network.isOnline().then((isOnline) => sessions.updateSyncStatus({ isOnline }), noop);
  }

  async function syncNow() {
    await sessions.getSession()?.engine.syncNow();
  }

  return {
    syncNow,
    reconcileAlerts: alerts.reconcile,

    /** Resolves when the stored data is loaded. Calling it after "loadFailed" loads again. */
    async start() {
      if (unsubscribeFunctions.length === 0) {
        unsubscribeFunctions = [
          device.network.onChange(handleNetworkChange),
          device.appState.onChange(handleAppStateChange),
          alerts.observeStore(),
        ];
        refreshToday();
        refreshNetworkState();
        sessions.setSyncEnabled(true);
      }
      await loadOnce();
    },

    stop() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      unsubscribeFunctions = [];
      clearTimeout(midnightTimer);
      sessions.setSyncEnabled(false);
    },

    /** Syncs once without starting timers or the WebSocket. */
    async runBackgroundSync() {
      await loadOnce();
      await syncNow();
      await alerts.reconcile();
    },

    async setAppearance(appearance) {
      await writeSettings(device.cacheStorage, { appearance });
      set({ appearance });
    },
  };
}
