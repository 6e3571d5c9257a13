import { isEqual, noop } from "es-toolkit";
import { chooseFutureAlerts, listReminderAlerts } from "../domain/reminderAlerts";
import { coalesceCalls } from "../sync/scheduling";
import { selectReminders } from "./selectors";

const OBSERVED_STATE_KEYS = ["status", "reminders", "units"];

/** While loading and after a session expires, reminders are in storage but not in the state. */
function areRemindersKnown({ status, signOutReason }) {
  return status === "signedIn" || (status === "signedOut" && signOutReason !== "expired");
}

function listAlertsByReminder(state) {
  return selectReminders(state)
    .filter((reminder) => reminder.active)
    .map((reminder) => listReminderAlerts(reminder, state.units.get(reminder.unitId).name));
}

/**
 * Keeps the phone's scheduled alerts equal to those that the store's reminders call for, and the
 * store's `alertPermission` equal to the phone's notification permission.
 */
export function createAlertScheduler({ device, set, get, subscribe }) {
  const { notifier, clock } = device;
  // Empty at launch, so every alert is scheduled again: a force stop on Android removes the alarms
  // but leaves their ids listed.
  const submittedAlerts = new Map();

  async function scheduleAlert(alert) {
    await notifier.schedule(alert);
    submittedAlerts.set(alert.id, alert);
  }

  async function cancelAlert(id) {
    await notifier.cancel(id);
    submittedAlerts.delete(id);
  }

  async function updateAlerts(state, scheduledIds) {
    const now = clock.now();
    const alertLists = listAlertsByReminder(state);
    const futureAlerts = chooseFutureAlerts(alertLists, now);
    // Android can deliver an alert late, so one whose time has passed is not cancelled.
    const elapsedAlerts = alertLists.flat().filter((alert) => alert.date <= now);
    const validIds = new Set([...futureAlerts, ...elapsedAlerts].map((alert) => alert.id));
    await Promise.allSettled(scheduledIds.filter((id) => !validIds.has(id)).map(cancelAlert));

    if (state.alertPermission !== "granted") return;
    const missingAlerts = futureAlerts.filter(
      (alert) => !scheduledIds.includes(alert.id) || !isEqual(alert, submittedAlerts.get(alert.id)),
    );
    await Promise.allSettled(missingAlerts.map(scheduleAlert));
  }

  async function runReconciliation() {
    set({ alertPermission: await notifier.getPermission() });
    const scheduledIds = await notifier.listScheduledIds();
    const state = get();
    if (!areRemindersKnown(state)) return;
    await updateAlerts(state, scheduledIds);
    if (state.status === "signedOut") await notifier.dismissAll();
  }

  /** Runs are serialised. Never rejects: the next run repeats whatever a failed one left undone. */
  const reconcile = coalesceCalls(() => runReconciliation().catch(noop));

  /** Reconciles now and after each load, edit or pull. Returns the unsubscribe function. */
  function observeStore() {
    reconcile();
    return subscribe((state, previousState) => {
      if (OBSERVED_STATE_KEYS.some((key) => state[key] !== previousState[key])) reconcile();
    });
  }

  return { reconcile, observeStore };
}
