import { groupBy, sortBy } from "es-toolkit";
import { addCalendarDays, addCalendarMonths } from "./calendarDate";

export const INTERVAL_UNITS = ["day", "week", "month"];

const DAYS_PER_INTERVAL_UNIT = { day: 1, week: 7 };
const SNOOZE_DAY_COUNT = 3;
const SECTION_ORDER = ["overdue", "today", "upcoming", "paused"];

export function addInterval(calendarDate, { intervalCount, intervalUnit }) {
  return intervalUnit === "month"
    ? addCalendarMonths(calendarDate, intervalCount)
    : addCalendarDays(calendarDate, intervalCount * DAYS_PER_INTERVAL_UNIT[intervalUnit]);
}

export function addSnoozeDays(calendarDate) {
  return addCalendarDays(calendarDate, SNOOZE_DAY_COUNT);
}

/** @returns {"overdue" | "today" | "upcoming"} */
export function getDueState(reminder, today) {
  if (reminder.nextDue === today) return "today";
  return reminder.nextDue < today ? "overdue" : "upcoming";
}

/** @returns {"overdue" | "today" | "upcoming" | "paused"} */
export function getReminderState(reminder, today) {
  return reminder.active ? getDueState(reminder, today) : "paused";
}

export function countDueReminders(reminders, today) {
  return reminders.filter((reminder) => reminder.active && reminder.nextDue <= today).length;
}

/** Flattens reminders into list items: a heading for each state, then its reminders by due date. */
export function buildReminderItems(reminders, today) {
  const remindersByState = groupBy(sortBy(reminders, ["nextDue"]), (reminder) =>
    getReminderState(reminder, today),
  );

  return SECTION_ORDER.filter((state) => remindersByState[state]).flatMap((state) => [
    { type: "heading", key: state, state },
    ...remindersByState[state].map((reminder) => ({
      type: "reminder",
      key: reminder.id,
      state,
      reminder,
    })),
  ]);
}
