import { useNavigation } from "@react-navigation/native";
import { useMemo, useRef } from "react";
import { useDevice } from "../../context/DeviceContext";
import { useStoreApi } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { useSave } from "../../context/useSave";
import { addSnoozeDays, getDueState } from "../../domain/reminderSchedule";
import { t } from "../../locales/i18n";

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a stable object of the actions on a reminder. Each takes the reminder. */
export function useReminderActions() {
  const navigation = useNavigation();
  const store = useStoreApi();
  const save = useSave();
  const { formatShortDate } = useFormat();
  const { clock } = useDevice();
  const lastSnoozeTimeRef = useRef(0);

  return useMemo(() => {
    function updateReminder(id, fields, toast) {
      const { reminders, saveRow } = store.getState();
      // A toast's action can outlive the reminder.
      if (reminders.has(id)) save(() => saveRow("reminders", { id, ...fields }), toast);
    }

    function createUndoAction({ id, nextDue }) {
      return { label: t("reminders.undo"), onPress: () => updateReminder(id, { nextDue }) };
    }

    function createSnoozeAction(reminder, nextDue) {
      return {
        label: t("reminders.snoozeUntil", { date: formatShortDate(nextDue) }),
        onPress: () => snoozeUntil(reminder, nextDue),
      };
    }

    function snoozeUntil(reminder, nextDue) {
      const { today } = store.getState();
      const dueState = getDueState({ nextDue }, today);
      const message = t(`reminders.snoozed.${dueState}`, { date: formatShortDate(nextDue) });
      const action =
        dueState === "upcoming"
          ? createUndoAction(reminder)
          : createSnoozeAction(reminder, addSnoozeDays(today));
      updateReminder(reminder.id, { nextDue }, { message, action });
    }

    // A snooze reorders the list, so the second tap of a double tap can land on another reminder.
    function snoozeReminder(reminder) {
      if (Math.abs(clock.now() - lastSnoozeTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
      lastSnoozeTimeRef.current = clock.now();
      snoozeUntil(reminder, addSnoozeDays(reminder.nextDue));
    }

    return {
      open: ({ id }) => navigation.navigate("ReminderDetail", { reminderId: id }),
      edit: ({ id }) => navigation.navigate("ReminderForm", { reminderId: id }),
      complete: ({ id }) => navigation.navigate("CompleteReminder", { reminderId: id }),
      snooze: snoozeReminder,
      pause: ({ id }) => updateReminder(id, { active: false }, { message: t("reminders.paused") }),
      resume: ({ id }) => updateReminder(id, { active: true }, { message: t("reminders.resumed") }),
    };
  }, [navigation, store, save, formatShortDate, clock]);
}
