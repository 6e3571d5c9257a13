import { partition, sortBy } from "es-toolkit";
import { clock } from "./clock";
import { getPermission, requestPermission } from "./permissions";
import { systemStore } from "./systemStore";

const DELIVERY_INTERVAL_MS = 1000;

const openListeners = new Set();

const omitAlert = (alerts, id) => alerts.filter((alert) => alert.id !== id);

function deliverDueAlerts() {
  const { scheduledAlerts, deliveredAlerts } = systemStore.getState();
  const [dueAlerts, futureAlerts] = partition(scheduledAlerts, ({ time }) => time <= clock.now());
  if (dueAlerts.length === 0) return;

  const shownAlerts = getPermission("notifications") === "granted" ? dueAlerts : [];
  systemStore.setState({
    scheduledAlerts: futureAlerts,
    deliveredAlerts: [...deliveredAlerts, ...shownAlerts],
  });
}

/** Call before the app starts, so a clock change delivers an alert before the app cancels it. */
export function startAlertDelivery() {
  systemStore.subscribe((state) => state.clockOffsetMs, deliverDueAlerts, {
    fireImmediately: true,
  });
  setInterval(deliverDueAlerts, DELIVERY_INTERVAL_MS);
}

export function dismissAlert({ id }) {
  systemStore.setState((state) => ({ deliveredAlerts: omitAlert(state.deliveredAlerts, id) }));
}

/** Taps `alert` while the app is running. */
export function openAlert(alert) {
  dismissAlert(alert);
  openListeners.forEach((listener) => listener(alert.reminderId));
}

/** Makes the next launch a cold start from a tap on `alert`. */
export function setLaunchAlert(alert) {
  dismissAlert(alert);
  systemStore.setState({ launchAlert: alert });
}

export const notifier = {
  getPermission: async () => getPermission("notifications"),
  requestPermission: () => requestPermission("notifications"),

  async schedule({ id, reminderId, title, body, date }) {
    const alert = { id, reminderId, title, body, time: date.getTime() };
    systemStore.setState((state) => ({
      scheduledAlerts: sortBy([...omitAlert(state.scheduledAlerts, id), alert], ["time"]),
    }));
  },

  async cancel(id) {
    systemStore.setState((state) => ({ scheduledAlerts: omitAlert(state.scheduledAlerts, id) }));
  },

  listScheduledIds: async () => systemStore.getState().scheduledAlerts.map(({ id }) => id),

  async dismissAll() {
    systemStore.setState({ deliveredAlerts: [] });
  },

  onOpen(callback) {
    openListeners.add(callback);
    const { launchAlert } = systemStore.getState();
    if (launchAlert) {
      systemStore.setState({ launchAlert: null });
      callback(launchAlert.reminderId);
    }
    return () => openListeners.delete(callback);
  },
};
