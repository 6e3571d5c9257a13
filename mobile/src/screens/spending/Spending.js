import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import IconButton from "../../components/common/IconButton";
import ScrollScreen from "../../components/common/ScrollScreen";
import Surface from "../../components/common/Surface";
import TitleBar from "../../components/common/TitleBar";
import { useIsLargeText } from "../../components/common/useIsLargeText";
import SwitchRow from "../../components/fields/SwitchRow";
import ChartIllustration from "../../components/illustrations/ChartIllustration";
import { useAppStore } from "../../context/StoreContext";
import { getYear } from "../../domain/calendarDate";
import { getYearBounds, summarizeYear } from "../../domain/spendingSummary";
import { t } from "../../locales/i18n";
import { selectActiveUnits, selectRecords } from "../../store/selectors";
import FirstDownloadFallback from "../account/FirstDownloadFallback";
import SyncNotices from "../account/SyncNotices";
import SpendingBreakdown from "./SpendingBreakdown";
import TaxSummary from "./TaxSummary";
import YearPanel from "./YearPanel";

export default function Spending({ navigation }) {
  const isLargeText = useIsLargeText();
  const records = useAppStore(selectRecords);
  const hasUnits = useAppStore((state) => selectActiveUnits(state).length > 0);
  const today = useAppStore((state) => state.today);
  const syncNow = useAppStore((state) => state.syncNow);
  const [selectedYear, setSelectedYear] = useState(null);
  const [showsTaxSummary, setShowsTaxSummary] = useState(false);
  const year = selectedYear ?? getYear(today);
  const summary = useMemo(() => summarizeYear(records, year), [records, year]);
  const yearBounds = useMemo(() => getYearBounds(records, today), [records, today]);

  if (records.length === 0) {
    return (
      <ScrollScreen titleBar={<TitleBar title={t("tabs.Spending")} />} onRefresh={syncNow}>
        <SyncNotices />
        <FirstDownloadFallback>
          <EmptyState
            illustration={<ChartIllustration />}
            title={t("spending.emptyTitle")}
            message={t(hasUnits ? "spending.emptyMessage" : "spending.noUnitsMessage")}
          >
            <Button
              label={t(hasUnits ? "common.logRepair" : "units.add")}
              icon="add"
              onPress={() => navigation.navigate(hasUnits ? "QuickLog" : "UnitForm")}
            />
          </EmptyState>
        </FirstDownloadFallback>
      </ScrollScreen>
    );
  }

  const exportButtonProps = {
    label: t("spending.export"),
    icon: "share-outline",
    onPress: () => navigation.navigate("Export", { year: selectedYear ?? undefined }),
  };

  return (
    <ScrollScreen
      titleBar={
        <TitleBar title={t("tabs.Spending")}>
          {isLargeText ? (
            <IconButton {...exportButtonProps} />
          ) : (
            <Button {...exportButtonProps} variant="secondary" isCompact />
          )}
        </TitleBar>
      }
      onRefresh={syncNow}
    >
      <SyncNotices />
      <YearPanel
        year={year}
        {...yearBounds}
        totalCents={summary.totalCents}
        changeCents={summary.records.length > 0 ? summary.changeCents : null}
        onChangeYear={setSelectedYear}
      />
      {summary.records.length > 0 ? (
        <>
          <Surface style={styles.taxCard}>
            <SwitchRow
              label={t("taxSummary.title")}
              value={showsTaxSummary}
              onChange={setShowsTaxSummary}
            />
            {showsTaxSummary && <TaxSummary year={year} records={summary.records} />}
          </Surface>
          <SpendingBreakdown year={year} summary={summary} />
        </>
      ) : (
        <EmptyState
          illustration={<ChartIllustration size={150} />}
          title={t("spending.emptyYearTitle", { year })}
          message={t("spending.emptyYearMessage")}
        >
          {summary.changeCents !== null && (
            <Button
              label={t("spending.showYear", { year: year - 1 })}
              variant="secondary"
              onPress={() => setSelectedYear(year - 1)}
            />
          )}
        </EmptyState>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  taxCard: { gap: 6, paddingVertical: 6 },
});
