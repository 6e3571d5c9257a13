import { useCallback } from "react";
import { useDevice } from "./DeviceContext";
import { useAppStore } from "./StoreContext";

/**
 * Returns the notification `permission` (null until it is first read) and `turnOnAlerts`, which
 * shows the system prompt or, once that has been denied, opens the system settings.
 */
export function useAlertPermission() {
  const { notifier, linkOpener } = useDevice();
  const permission = useAppStore((state) => state.alertPermission);
  const reconcileAlerts = useAppStore((state) => state.reconcileAlerts);

  const turnOnAlerts = useCallback(async () => {
    if (permission === "denied") {
      await linkOpener.openSettings();
      return;
    }
    await notifier.requestPermission();
    await reconcileAlerts();
  }, [permission, notifier, linkOpener, reconcileAlerts]);

  return { permission, turnOnAlerts };
}
