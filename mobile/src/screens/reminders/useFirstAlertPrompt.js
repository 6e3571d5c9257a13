import { noop } from "es-toolkit";
import { useEffect } from "react";
import { useAppStore } from "../../context/StoreContext";
import { useAlertPermission } from "../../context/useAlertPermission";
import { selectReminders } from "../../store/selectors";

/**
 * Requests the notification permission when this phone first has an active reminder, whether it
 * was created here or downloaded. The request is recorded, because Android still reports
 * "undetermined" after one refusal.
 */
export function useFirstAlertPrompt() {
  const { permission, turnOnAlerts } = useAlertPermission();
  const hasActiveReminder = useAppStore((state) =>
    selectReminders(state).some((reminder) => reminder.active),
  );
  const hasPrompted = useAppStore((state) => state.localValues.hasPromptedForAlerts);
  const setLocalValue = useAppStore((state) => state.setLocalValue);
  const shouldPrompt = permission === "undetermined" && hasActiveReminder && !hasPrompted;

  useEffect(() => {
    if (!shouldPrompt) return;
    // A failed write only repeats the prompt at the next launch.
    setLocalValue("hasPromptedForAlerts", true).catch(noop);
    turnOnAlerts();
  }, [shouldPrompt, setLocalValue, turnOnAlerts]);
}
