import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../context/useFormat";
import { countDaysBetween } from "../../domain/calendarDate";
import { getUnitInitials } from "../../domain/initials";
import { getDueState } from "../../domain/reminderSchedule";
import { getAddressLine } from "../../domain/unitAddress";
import { t } from "../../locales/i18n";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Divider from "../common/Divider";
import FadeIn from "../common/FadeIn";
import IconCaption from "../common/IconCaption";
import ListRow from "../common/ListRow";
import Surface from "../common/Surface";
import SyncBadge from "../common/SyncBadge";
import TrailingAmount from "../common/TrailingAmount";

function UnitCard({ unit, yearCents, openCount, nextReminder, today, onPress }) {
  const { formatShortDate } = useFormat();
  const dueState = nextReminder && getDueState(nextReminder, today);
  const reminderColor = dueState === "overdue" ? "errorForeground" : "textSecondary";
  const reminderText = nextReminder
    ? t(`unitCard.reminder.${dueState}`, {
        title: nextReminder.title,
        count: countDaysBetween(nextReminder.nextDue, today),
        date: formatShortDate(nextReminder.nextDue),
      })
    : t("unitCard.noReminders");

  return (
    <FadeIn offsetY={8}>
      <Surface onPress={() => onPress(unit)}>
        <ListRow
          initials={getUnitInitials(unit.name)}
          title={unit.name}
          subtitle={getAddressLine(unit)}
          trailing={<TrailingAmount cents={yearCents} caption={t("unitCard.thisYear")} />}
        />
        <Divider />
        <View style={styles.footer}>
          <IconCaption
            icon="alarm-outline"
            text={reminderText}
            color={reminderColor}
            style={styles.reminder}
          />
          {openCount > 0 ? (
            <Badge label={t("unitCard.openCount", { count: openCount })} tone="warning" />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {t("unitCard.noneOpen")}
            </AppText>
          )}
          {unit.syncState === "failed" && <SyncBadge syncState="failed" />}
        </View>
      </Surface>
    </FadeIn>
  );
}

export default memo(UnitCard);

const styles = StyleSheet.create({
  footer: {
    minHeight: 24,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: 8,
  },
  reminder: { flexGrow: 1, flexBasis: "62%" },
});
