import { useNavigation } from "@react-navigation/native";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import CalendarIllustration from "../../components/illustrations/CalendarIllustration";
import { useAppStore } from "../../context/StoreContext";
import { t } from "../../locales/i18n";

/** The Reminders tab's empty state. A reminder needs a unit, so that comes first. */
export default function NoReminders({ hasUnits }) {
  const navigation = useNavigation();
  const isFirstDownload = useAppStore((state) => state.syncStatus.isFirstDownload);

  if (isFirstDownload) {
    return (
      <EmptyState
        illustration={<CalendarIllustration />}
        title={t("reminders.downloadingTitle")}
        message={t("reminders.downloadingMessage")}
      />
    );
  }

  return (
    <EmptyState
      illustration={<CalendarIllustration />}
      title={t("reminders.emptyTitle")}
      message={t(hasUnits ? "reminders.emptyMessage" : "reminders.noUnitsMessage")}
    >
      <Button
        label={t(hasUnits ? "reminders.add" : "reminders.addUnit")}
        icon="add"
        onPress={() => navigation.navigate(hasUnits ? "ReminderForm" : "UnitForm")}
      />
    </EmptyState>
  );
}
