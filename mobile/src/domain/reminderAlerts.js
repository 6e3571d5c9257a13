import { setHours } from "date-fns/setHours";
import { sortBy } from "es-toolkit";
import { t } from "../locales/i18n";
import { addCalendarDays, toLocalDate } from "./calendarDate";

// iOS keeps at most 64 scheduled notifications.
const MAX_ALERT_COUNT = 60;
// The alert on the due date, then the follow-ups.
const OVERDUE_DAY_COUNTS = [0, 1, 3, 7, 14];

/** Returns every alert for the current due date of `reminder`, earliest first, in local time. */
export function listReminderAlerts(reminder, unitName) {
  return OVERDUE_DAY_COUNTS.map((count) => {
    const day = toLocalDate(addCalendarDays(reminder.nextDue, count));
    const date = setHours(day, reminder.notifyHour);
    return {
      id: `${reminder.id}_${date.getTime()}`,
      reminderId: reminder.id,
      title: reminder.title,
      body: t(count === 0 ? "alerts.due" : "alerts.overdue", { unitName, count }),
      date,
    };
  });
}

/**
 * Chooses the alerts to schedule from one list per reminder. The next alert of each reminder takes
 * precedence over later follow-ups, so follow-ups never displace another reminder's due date.
 */
export function chooseFutureAlerts(alertLists, now) {
  const futureLists = alertLists.map((alerts) => alerts.filter((alert) => alert.date > now));
  const nextAlerts = futureLists.flatMap((alerts) => alerts.slice(0, 1));
  const laterAlerts = futureLists.flatMap((alerts) => alerts.slice(1));

  return [nextAlerts, laterAlerts]
    .flatMap((alerts) => sortBy(alerts, ["date"]))
    .slice(0, MAX_ALERT_COUNT);
}
