import { useFormat } from "../../context/useFormat";
import { countDaysBetween } from "../../domain/calendarDate";
import { t } from "../../locales/i18n";
import Badge from "../common/Badge";

/** Says when a reminder is due. `state` is a result of `getReminderState`. */
export default function DueBadge({ state, nextDue, today, ...badgeProps }) {
  const { formatShortDate } = useFormat();
  const label = t(`reminders.badge.${state}`, {
    count: countDaysBetween(nextDue, today),
    date: formatShortDate(nextDue),
  });

  return <Badge label={label} {...badgeProps} />;
}
