import { noop } from "es-toolkit";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// A phone that cannot vibrate must not fail the action that the feedback confirms.
export const haptics = {
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(noop),
  notifySelection: () => selectionAsync().catch(noop),
};
