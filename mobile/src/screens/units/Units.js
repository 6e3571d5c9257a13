import { useCallback, useMemo } from "react";
import { StyleSheet } from "react-native";
import { sumBy } from "es-toolkit";
import UnitCard from "../../components/cards/UnitCard";
import AppText from "../../components/common/AppText";
import Badge from "../../components/common/Badge";
import BadgeRow from "../../components/common/BadgeRow";
import Button from "../../components/common/Button";
import IconButton from "../../components/common/IconButton";
import LogRepairButton from "../../components/common/LogRepairButton";
import PanelAmount from "../../components/common/PanelAmount";
import ScrollScreen from "../../components/common/ScrollScreen";
import SummaryPanel from "../../components/common/SummaryPanel";
import TitleBar from "../../components/common/TitleBar";
import { useAppStore } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { getYear } from "../../domain/calendarDate";
import { countDueReminders } from "../../domain/reminderSchedule";
import { summarizeUnit } from "../../domain/unitSummary";
import { t } from "../../locales/i18n";
import { selectRecordsByUnit, selectReminders, selectUnits } from "../../store/selectors";
import SyncNotices from "../account/SyncNotices";
import DraftNotice from "../records/DraftNotice";
import ArchivedUnits from "./ArchivedUnits";
import UnitsEmptyState from "./UnitsEmptyState";

export default function Units({ navigation }) {
  const { formatCents } = useFormat();
  const units = useAppStore(selectUnits);
  const recordsByUnit = useAppStore(selectRecordsByUnit);
  const reminders = useAppStore(selectReminders);
  const today = useAppStore((state) => state.today);
  const syncNow = useAppStore((state) => state.syncNow);

  const summaries = useMemo(
    () =>
      units.map((unit) => ({ unit, ...summarizeUnit(recordsByUnit.get(unit.id) ?? [], today) })),
    [units, recordsByUnit, today],
  );
  const activeSummaries = summaries.filter(({ unit }) => !unit.archived);
  const archivedSummaries = summaries.filter(({ unit }) => unit.archived);
  const hasArchivedSpending = archivedSummaries.some((summary) => summary.yearCents !== 0);
  const hasActiveUnits = activeSummaries.length > 0;
  // The total includes archived units, so that it equals the total in Spending.
  const yearCents = sumBy(summaries, (summary) => summary.yearCents);
  const openCount = sumBy(activeSummaries, (summary) => summary.openCount);
  const dueCount = countDueReminders(reminders, today);

  const openUnit = useCallback(
    (unit) => navigation.navigate("UnitDetail", { unitId: unit.id }),
    [navigation],
  );

  return (
    <ScrollScreen
      titleBar={
        <TitleBar title={t("tabs.Units")}>
          <IconButton
            icon="search-outline"
            label={t("search.title")}
            onPress={() => navigation.navigate("Search")}
          />
          <IconButton
            icon="people-outline"
            label={t("contractors.title")}
            onPress={() => navigation.navigate("Contractors")}
          />
          <IconButton
            icon="settings-outline"
            label={t("settings.title")}
            onPress={() => navigation.navigate("Settings")}
          />
        </TitleBar>
      }
      floatingButton={
        hasActiveUnits && <LogRepairButton onPress={() => navigation.navigate("QuickLog")} />
      }
      onRefresh={syncNow}
    >
      <SyncNotices />
      <DraftNotice />
      {hasActiveUnits ? (
        <>
          <SummaryPanel>
            <AppText variant="captionStrong" color="onBrand">
              {t(hasArchivedSpending ? "units.spentInYearWithArchived" : "units.spentInYear", {
                year: getYear(today),
              })}
            </AppText>
            <PanelAmount>{formatCents(yearCents)}</PanelAmount>
            <BadgeRow>
              <Badge tone="onBrand" label={t("units.openCount", { count: openCount })} />
              {dueCount > 0 && (
                <Badge tone="onBrand" label={t("units.dueCount", { count: dueCount })} />
              )}
            </BadgeRow>
          </SummaryPanel>
          {activeSummaries.map((summary) => (
            <UnitCard
              key={summary.unit.id}
              {...summary}
              nextReminder={reminders.find(
                (reminder) => reminder.active && reminder.unitId === summary.unit.id,
              )}
              today={today}
              onPress={openUnit}
            />
          ))}
          <Button
            label={t("units.add")}
            icon="add"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate("UnitForm")}
            style={styles.addButton}
          />
        </>
      ) : (
        <UnitsEmptyState hasArchivedUnits={units.length > 0} />
      )}
      <ArchivedUnits summaries={archivedSummaries} onPressUnit={openUnit} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: "flex-start" },
});
