import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { t } from "../locales/i18n";

const CHANNEL_ID = "reminders";

async function ensureChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t("tabs.Reminders"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Without a handler, an alert that fires while the app is open is discarded. */
export function enableForegroundAlerts() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export const notifier = {
  /** "undetermined" means that `requestPermission` can still show the system prompt. */
  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later report "denied" even before the first prompt.
    return status === "denied" && canAskAgain ? "undetermined" : status;
  },

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await ensureChannel();
    const { status } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return status;
  },

  /** Replaces any scheduled alert with the same `id`. */
  async schedule({ id, reminderId, title, body, date }) {
    // Android drops a past date, but iOS throws.
    if (date <= Date.now()) return;
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { reminderId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Also delivers, once, an earlier tap such as the one that launched the app. */
  onOpen(callback) {
    function deliverResponse(response) {
      const reminderId = response.notification.request.content.data?.reminderId;
      if (reminderId) callback(reminderId);
      Notifications.clearLastNotificationResponse();
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) deliverResponse(lastResponse);
    return () => subscription.remove();
  },
};
