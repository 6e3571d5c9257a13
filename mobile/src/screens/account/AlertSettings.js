import ListRow from "../../components/common/ListRow";
import RowList from "../../components/common/RowList";
import SwitchRow from "../../components/fields/SwitchRow";
import { useDevice } from "../../context/DeviceContext";
import { useAppStore } from "../../context/StoreContext";
import { useAlertPermission } from "../../context/useAlertPermission";
import { useSave } from "../../context/useSave";
import { t } from "../../locales/i18n";

export default function AlertSettings() {
  const save = useSave();
  const { linkOpener } = useDevice();
  const { permission, turnOnAlerts } = useAlertPermission();
  const updateAccount = useAppStore((state) => state.updateAccount);
  const areEmailsEnabled = useAppStore((state) => state.user?.overdueEmailsEnabled);
  const isGranted = permission === "granted";

  return (
    <RowList>
      <ListRow
        icon={isGranted ? "notifications-outline" : "notifications-off-outline"}
        tone={isGranted ? "brand" : "warning"}
        title={t("settings.alerts")}
        subtitle={t(isGranted ? "settings.alertsOn" : "settings.alertsOff")}
        onPress={isGranted ? () => linkOpener.openSettings() : turnOnAlerts}
      />
      <SwitchRow
        icon="mail-outline"
        label={t("settings.overdueEmails")}
        hint={t("settings.overdueEmailsHint")}
        value={areEmailsEnabled}
        onChange={(overdueEmailsEnabled) => save(() => updateAccount({ overdueEmailsEnabled }))}
      />
    </RowList>
  );
}
