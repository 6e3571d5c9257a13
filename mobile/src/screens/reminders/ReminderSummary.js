import DueBadge from "../../components/cards/DueBadge";
import AppText from "../../components/common/AppText";
import BadgeRow from "../../components/common/BadgeRow";
import DetailRow from "../../components/common/DetailRow";
import Divider from "../../components/common/Divider";
import SummaryPanel from "../../components/common/SummaryPanel";
import Surface from "../../components/common/Surface";
import SyncBadge from "../../components/common/SyncBadge";
import { useFormat } from "../../context/useFormat";
import { formatNotifyHour } from "../../domain/notifyHour";
import { t } from "../../locales/i18n";

/** The panel and the schedule at the top of Reminder Detail. */
export default function ReminderSummary({ reminder, state, today, unitName }) {
  const { formatFullDate, languageTag } = useFormat();
  const { title, nextDue, intervalUnit, intervalCount, notifyHour, lastDoneAt } = reminder;
  const interval = t(`reminders.interval.${intervalUnit}`, { count: intervalCount });

  return (
    <>
      <SummaryPanel>
        <AppText variant="captionStrong" color="onBrand">
          {unitName}
        </AppText>
        <AppText role="heading" variant="heading" color="onBrand">
          {title}
        </AppText>
        <BadgeRow>
          <DueBadge
            state={state}
            nextDue={nextDue}
            today={today}
            icon={state === "paused" ? "pause-outline" : "alarm-outline"}
            tone={state === "overdue" ? "error" : "onBrand"}
          />
          <SyncBadge syncState={reminder.syncState} tone="onBrand" />
        </BadgeRow>
      </SummaryPanel>
      <Surface>
        <DetailRow
          label={t("reminders.nextDue")}
          value={formatFullDate(nextDue)}
          valueColor={state === "overdue" ? "errorForeground" : "textPrimary"}
        />
        <Divider />
        <DetailRow label={t("reminderDetail.repeats")} value={t("reminders.every", { interval })} />
        <Divider />
        <DetailRow
          label={t("reminders.alertTime")}
          value={formatNotifyHour(notifyHour, languageTag)}
        />
        <Divider />
        <DetailRow
          label={t("reminderDetail.lastDone")}
          value={lastDoneAt ? formatFullDate(lastDoneAt) : t("reminderDetail.neverDone")}
        />
      </Surface>
    </>
  );
}
