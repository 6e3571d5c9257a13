import { addCalendarDays, addCalendarMonths } from "./calendarDate";

const DAYS_PER_INTERVAL_UNIT = { day: 1, week: 7 };

export function addInterval(calendarDate, { intervalCount, intervalUnit }) {
  return intervalUnit === "month"
    ? addCalendarMonths(calendarDate, intervalCount)
    : addCalendarDays(calendarDate, intervalCount * DAYS_PER_INTERVAL_UNIT[intervalUnit]);
}

/** @returns {"overdue" | "today" | "upcoming"} */
export function getDueState(reminder, today) {
  if (reminder.nextDue === today) return "today";
  return reminder.nextDue < today ? "overdue" : "upcoming";
}

export function countDueReminders(reminders, today) {
  return reminders.filter((reminder) => reminder.active && reminder.nextDue <= today).length;
}
