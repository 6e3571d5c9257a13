import { memoize } from "es-toolkit";
import { createStore } from "zustand/vanilla";
import { toCalendarDate } from "../domain/calendarDate";
import { createAttachmentsSlice } from "./attachmentsSlice";
import { createFailuresSlice } from "./failuresSlice";
import { createLifecycleSlice } from "./lifecycleSlice";
import { EMPTY_VIEW } from "./replicaView";
import { createRowsSlice } from "./rowsSlice";
import { createSessionManager, IDLE_SYNC_STATUS } from "./sessionManager";
import { createSessionSlice } from "./sessionSlice";

/**
 * Creates the app's zustand store. Each collection is an immutable `Map<id, row>` without
 * tombstones or orphans. A write action resolves once the phone's storage has it, and rejects
 * without changing the state when storage fails.
 */
export function createAppStore(device) {
  return createStore((set, get, { subscribe }) => {
    const sessions = createSessionManager({ device, set, get });
    const context = { device, sessions, set, get, subscribe };
    return {
      /** @type {"loading" | "signedOut" | "signedIn" | "loadFailed"} */
      status: "loading",
      /** @type {null | "expired" | "accountDeleted"} */
      signOutReason: null,
      /** While `signOutReason` is "expired", the email of the account whose data is kept. */
      expiredEmail: null,
      today: toCalendarDate(device.clock.now()),
      appearance: "system",
      /** @type {null | "granted" | "denied" | "undetermined"} */
      alertPermission: null,
      syncStatus: { isOnline: true, ...IDLE_SYNC_STATUS },
      ...EMPTY_VIEW,
      ...createLifecycleSlice(context),
      ...createSessionSlice(context),
      ...createRowsSlice(context),
      ...createAttachmentsSlice(context),
      ...createFailuresSlice(context),
    };
  });
}

/** Returns the device's one store, which the app and the background task share. */
export const getAppStore = memoize(createAppStore, { cache: new WeakMap() });
