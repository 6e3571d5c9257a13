import Notice from "../../components/common/Notice";
import { useAlertPermission } from "../../context/useAlertPermission";
import { t } from "../../locales/i18n";

/** An undetermined permission is not reported until `hasReminders`, when it is first requested. */
export default function AlertsOffNotice({ hasReminders = true }) {
  const { permission, turnOnAlerts } = useAlertPermission();
  const areAlertsOff = permission === "denied" || (permission === "undetermined" && hasReminders);
  if (!areAlertsOff) return null;

  return (
    <Notice
      icon="notifications-off-outline"
      message={t("alerts.off")}
      action={{ label: t("alerts.turnOn"), onPress: turnOnAlerts }}
    />
  );
}
