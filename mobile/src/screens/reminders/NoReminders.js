import { useNavigation } from "@react-navigation/native";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import CalendarIllustration from "../../components/illustrations/CalendarIllustration";
import { t } from "../../locales/i18n";
import FirstDownloadFallback from "../account/FirstDownloadFallback";

/** The Reminders tab's empty state. A reminder needs a unit, so that comes first. */
export default function NoReminders({ hasUnits }) {
  const navigation = useNavigation();

  return (
    <FirstDownloadFallback>
      <EmptyState
        illustration={<CalendarIllustration />}
        title={t("reminders.emptyTitle")}
        message={t(hasUnits ? "reminders.emptyMessage" : "reminders.noUnitsMessage")}
      >
        <Button
          label={t(hasUnits ? "reminders.add" : "units.add")}
          icon="add"
          onPress={() => navigation.navigate(hasUnits ? "ReminderForm" : "UnitForm")}
        />
      </EmptyState>
    </FirstDownloadFallback>
  );
}
