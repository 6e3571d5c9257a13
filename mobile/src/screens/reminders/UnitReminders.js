import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import ReminderCard from "../../components/cards/ReminderCard";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import CalendarIllustration from "../../components/illustrations/CalendarIllustration";
import { useAppStore } from "../../context/StoreContext";
import { buildReminderItems } from "../../domain/reminderSchedule";
import { t } from "../../locales/i18n";
import { spacing } from "../../styles/tokens";
import AlertsOffNotice from "./AlertsOffNotice";
import ReminderListItem from "./ReminderListItem";
import { useReminderActions } from "./useReminderActions";

/** One unit's reminders, as a block that does not scroll. Those of an archived unit are read-only. */
export default function UnitReminders({ unitId }) {
  const navigation = useNavigation();
  const allReminders = useAppStore((state) => state.reminders);
  const isArchived = useAppStore((state) => state.units.get(unitId)?.archived);
  const today = useAppStore((state) => state.today);
  const actions = useReminderActions();
  const reminders = useMemo(
    () => [...allReminders.values()].filter((reminder) => reminder.unitId === unitId),
    [allReminders, unitId],
  );

  const addButton = (
    <Button
      label={t("reminders.add")}
      icon="add"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate("ReminderForm", { unitId })}
      style={{ alignSelf: reminders.length > 0 ? "flex-start" : "center" }}
    />
  );

  if (reminders.length === 0) {
    return (
      <EmptyState
        illustration={<CalendarIllustration size={150} />}
        title={t("reminders.emptyTitle")}
        message={t(isArchived ? "reminders.unitArchived" : "reminders.emptyMessage")}
      >
        {!isArchived && addButton}
      </EmptyState>
    );
  }

  if (isArchived) {
    return (
      <View style={styles.list}>
        {reminders.map((reminder) => (
          <ReminderCard
            key={reminder.id}
            reminder={reminder}
            state="paused"
            today={today}
            actions={actions}
            hasButtons={false}
          />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.list}>
      <AlertsOffNotice />
      {buildReminderItems(reminders, today).map((item) => (
        <ReminderListItem key={item.key} item={item} today={today} actions={actions} />
      ))}
      {addButton}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap },
});
