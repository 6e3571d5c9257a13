import { createListenerSet } from "./listenerSet";
import { createFakePermission } from "./permission";

export function createFakeNotifier() {
  const alerts = new Map();
  const openListeners = createListenerSet();
  const coldStartReminderIds = [];

  return {
    ...createFakePermission(),
    async schedule(alert) {
      alerts.set(alert.id, alert);
    },
    async cancel(id) {
      alerts.delete(id);
    },
    listScheduledIds: async () => [...alerts.keys()],
    dismissAll: async () => {},
    onOpen(callback) {
      coldStartReminderIds.splice(0).forEach((reminderId) => callback(reminderId));
      return openListeners.subscribe(callback);
    },

    getScheduledAlerts: () => [...alerts.values()].sort((left, right) => left.date - right.date),
    /** With no subscriber yet, this is the tap that cold-starts the app. */
    openAlert(reminderId) {
      if (openListeners.isEmpty()) coldStartReminderIds.push(reminderId);
      else openListeners.emit(reminderId);
    },
  };
}
