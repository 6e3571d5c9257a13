import { memo } from "react";
import { StyleSheet, View } from "react-native";
import SpendLineChart from "../../components/charts/SpendLineChart";
import AppText from "../../components/common/AppText";
import PanelAmount from "../../components/common/PanelAmount";
import SummaryPanel from "../../components/common/SummaryPanel";
import { useIsLargeText } from "../../components/common/useIsLargeText";
import { useAppStore } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { sumCents } from "../../domain/totals";
import { listTrailingMonthlyTotals, summarizeUnit } from "../../domain/unitSummary";
import { t } from "../../locales/i18n";

function UnitTotalsPanel({ records }) {
  const { formatCents } = useFormat();
  const isLargeText = useIsLargeText();
  const today = useAppStore((state) => state.today);

  return (
    <SummaryPanel>
      <View style={!isLargeText && styles.totals}>
        <View accessible>
          <AppText variant="captionStrong" color="onBrand">
            {t("unitDetail.thisYear")}
          </AppText>
          <PanelAmount maxFontSize={30} widthShare={isLargeText ? 1 : 0.56}>
            {formatCents(summarizeUnit(records, today).yearCents)}
          </PanelAmount>
        </View>
        <View accessible style={!isLargeText && styles.allTime}>
          <AppText variant="captionStrong" color="onBrand">
            {t("unitDetail.allTime")}
          </AppText>
          <PanelAmount maxFontSize={19} widthShare={isLargeText ? 1 : 0.38}>
            {formatCents(sumCents(records))}
          </PanelAmount>
        </View>
      </View>
      <SpendLineChart monthlyTotals={listTrailingMonthlyTotals(records, today)} />
    </SummaryPanel>
  );
}

export default memo(UnitTotalsPanel);

const styles = StyleSheet.create({
  totals: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
  allTime: {
    alignItems: "flex-end",
    justifyContent: "space-between",
    paddingBottom: 3,
    marginLeft: "auto",
  },
});
