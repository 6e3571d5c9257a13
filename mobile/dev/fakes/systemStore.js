import { persist, subscribeWithSelector } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

const INITIAL_STATE = {
  isOnline: true,
  permissions: { camera: "undetermined", gallery: "undetermined", notifications: "undetermined" },
  clockOffsetMs: 0,
  scheduledAlerts: [],
  deliveredAlerts: [],
  launchAlert: null,
  systemRequests: [],
};

/** The state of the fake operating system. It is kept in localStorage, so it survives a reload. */
export const systemStore = createStore(
  subscribeWithSelector(persist(() => INITIAL_STATE, { name: "preview-system" })),
);

/** @param {"shareFile" | "openPdf" | "openUrl" | "openSettings"} type */
export function recordSystemRequest(type, details) {
  systemStore.setState(({ systemRequests }) => ({
    systemRequests: [...systemRequests, { type, ...details }],
  }));
}
