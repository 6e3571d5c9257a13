import { createListenerSet } from "./listenerSet";

// Local noon, so that the calendar date is the same in every time zone.
const DEFAULT_TIME = "2027-01-15T12:00:00";

/** Stands still until `setTime` or `advance` is called. */
export function createFakeClock() {
  let epochMs = new Date(DEFAULT_TIME).getTime();

  return {
    now: () => epochMs,

    setTime(time) {
      epochMs = new Date(time).getTime();
    },
    advance(durationMs) {
      epochMs += durationMs;
    },
  };
}

export function createFakeAppState() {
  const listeners = createListenerSet();
  return { onChange: listeners.subscribe, setForeground: listeners.emit };
}

export function createFakeHaptics() {
  const events = [];

  return {
    async notifySuccess() {
      events.push("success");
    },
    async notifySelection() {
      events.push("selection");
    },

    events,
  };
}

export function createFakeLinkOpener() {
  const openedUrls = [];

  return {
    async openSettings() {
      openedUrls.push("app-settings:");
    },
    async openUrl(url) {
      openedUrls.push(url);
      return true;
    },

    openedUrls,
  };
}

export function createFakeBackgroundTask() {
  let runTask = null;
  let isRegistered = false;

  return {
    define(run) {
      runTask = run;
    },
    async register() {
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
    },

    isRegistered: () => isRegistered,
    trigger: () => runTask(),
  };
}

export function createFakeSystemUi() {
  const state = { isSplashScreenVisible: true, backgroundColor: null, colorScheme: "system" };

  return {
    async hideSplashScreen() {
      state.isSplashScreenVisible = false;
    },
    async setBackgroundColor(color) {
      state.backgroundColor = color;
    },
    setColorScheme(colorScheme) {
      state.colorScheme = colorScheme;
    },

    state,
  };
}
