import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/common/AppText";
import BottomBar from "../../components/common/BottomBar";
import Button from "../../components/common/Button";
import IconButton from "../../components/common/IconButton";
import MissingItem from "../../components/common/MissingItem";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import SectionHeading from "../../components/common/SectionHeading";
import TitleBar from "../../components/common/TitleBar";
import { useAppStore } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { listReminderRecords } from "../../domain/reminderCompletion";
import { getReminderState } from "../../domain/reminderSchedule";
import { sumCents } from "../../domain/totals";
import { t } from "../../locales/i18n";
import { selectRecords } from "../../store/selectors";
import RecordTimeline from "../records/RecordTimeline";
import ReminderSummary from "./ReminderSummary";
import { useReminderActions } from "./useReminderActions";

export default function ReminderDetail({ route }) {
  const { reminderId } = route.params;
  const { formatCents } = useFormat();
  const reminder = useAppStore((state) => state.reminders.get(reminderId));
  const unit = useAppStore((state) => state.units.get(reminder?.unitId));
  const allRecords = useAppStore(selectRecords);
  const today = useAppStore((state) => state.today);
  const actions = useReminderActions();
  const records = useMemo(
    () => listReminderRecords(allRecords, reminderId),
    [allRecords, reminderId],
  );

  if (!reminder) return <MissingItem title={t("reminders.missing")} />;

  const state = unit.archived ? "paused" : getReminderState(reminder, today);
  const getActionProps = (action) => ({
    label: t(`reminders.action.${action}`),
    onPress: () => actions[action](reminder),
  });

  const header = (
    <>
      {unit.archived && (
        <Notice tone="brand" icon="archive-outline" message={t("reminders.unitArchived")} />
      )}
      <ReminderSummary reminder={reminder} state={state} today={today} unitName={unit.name} />
      <SectionHeading
        title={t("reminderDetail.history")}
        detail={
          records.length > 0 &&
          t("reminderDetail.total", { amount: formatCents(sumCents(records)) })
        }
      />
    </>
  );

  return (
    <Screen>
      <TitleBar leading="back">
        {state !== "paused" && <IconButton icon="pause-outline" {...getActionProps("pause")} />}
        <IconButton icon="create-outline" {...getActionProps("edit")} />
      </TitleBar>
      <RecordTimeline
        records={records}
        header={header}
        empty={<AppText color="textSecondary">{t("reminderDetail.noHistory")}</AppText>}
      />
      {!unit.archived && (
        <BottomBar>
          {state === "paused" ? (
            <Button icon="play-outline" {...getActionProps("resume")} />
          ) : (
            <View style={styles.buttons}>
              <Button variant="secondary" style={styles.button} {...getActionProps("snooze")} />
              <Button icon="checkmark" style={styles.button} {...getActionProps("complete")} />
            </View>
          )}
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 14 },
});
