import ReminderCard from "../../components/cards/ReminderCard";
import SectionHeading from "../../components/common/SectionHeading";
import { t } from "../../locales/i18n";

/** Shows an `item` of `buildReminderItems`. */
export default function ReminderListItem({ item: { type, state, reminder }, ...cardProps }) {
  if (type === "reminder") return <ReminderCard reminder={reminder} state={state} {...cardProps} />;

  return (
    <SectionHeading
      title={t(`reminders.section.${state}`)}
      color={state === "overdue" ? "errorForeground" : "textPrimary"}
    />
  );
}
