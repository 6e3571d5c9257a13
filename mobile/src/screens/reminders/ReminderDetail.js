import { StyleSheet, View } from "react-native";
import Button from "../../components/common/Button";
import IconButton from "../../components/common/IconButton";
import MissingItem from "../../components/common/MissingItem";
import Notice from "../../components/common/Notice";
import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";
import { useAppStore } from "../../context/StoreContext";
import { getReminderState } from "../../domain/reminderSchedule";
import { t } from "../../locales/i18n";
import ReminderHistory from "./ReminderHistory";
import ReminderSummary from "./ReminderSummary";
import { useReminderActions } from "./useReminderActions";

export default function ReminderDetail({ route }) {
  const reminder = useAppStore((state) => state.reminders.get(route.params.reminderId));
  const unit = useAppStore((state) => state.units.get(reminder?.unitId));
  const today = useAppStore((state) => state.today);
  const syncNow = useAppStore((state) => state.syncNow);
  const actions = useReminderActions();

  if (!reminder) return <MissingItem title={t("reminders.missing")} />;

  const state = unit.archived ? "paused" : getReminderState(reminder, today);
  const getActionProps = (action) => ({
    label: t(`reminders.action.${action}`),
    onPress: () => actions[action](reminder),
  });

  const buttons =
    state === "paused" ? (
      <Button icon="play-outline" {...getActionProps("resume")} />
    ) : (
      <View style={styles.buttons}>
        <Button variant="secondary" style={styles.button} {...getActionProps("snooze")} />
        <Button icon="checkmark" style={styles.button} {...getActionProps("complete")} />
      </View>
    );

  return (
    <ScrollScreen
      titleBar={
        <TitleBar leading="back">
          {state !== "paused" && <IconButton icon="pause-outline" {...getActionProps("pause")} />}
          <IconButton
            icon="create-outline"
            {...getActionProps("edit")}
            label={t("reminderForm.editTitle")}
          />
        </TitleBar>
      }
      footer={!unit.archived && buttons}
      onRefresh={syncNow}
    >
      {unit.archived && (
        <Notice tone="brand" icon="archive-outline" message={t("reminders.unitArchived")} />
      )}
      <ReminderSummary reminder={reminder} state={state} today={today} unitName={unit.name} />
      <ReminderHistory reminder={reminder} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1, maxWidth: "100%", minWidth: "42%", paddingHorizontal: 14 },
});
