import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Polygon, Polyline } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import { useFormat } from "../../context/useFormat";
import { t } from "../../locales/i18n";
import AppText from "../common/AppText";

const HEIGHT = 58;
const INSET = 5;

function computePoints(monthlyTotals, width) {
  const amounts = monthlyTotals.map((month) => month.totalCents);
  const minCents = Math.min(0, ...amounts);
  const spanCents = Math.max(1, ...amounts) - minCents;

  return amounts.map((cents, index) => [
    INSET + (index / (amounts.length - 1)) * (width - 2 * INSET),
    HEIGHT - INSET - ((cents - minCents) / spanCents) * (HEIGHT - 2 * INSET),
  ]);
}

/** Draws `monthlyTotals` ({monthKey, totalCents}, oldest first) inside a SummaryPanel. */
export default function SpendLineChart({ monthlyTotals }) {
  const { onBrand } = usePalette();
  const { formatCents, formatMonth } = useFormat();
  const [width, setWidth] = useState(0);
  const points = computePoints(monthlyTotals, width);
  const [lastX, lastY] = points[points.length - 1];
  const captions = [
    formatMonth(monthlyTotals[0].monthKey, "month"),
    t("spendChart.caption"),
    formatMonth(monthlyTotals[monthlyTotals.length - 1].monthKey, "month"),
  ];
  const months = monthlyTotals
    .filter((month) => month.totalCents !== 0)
    .map((month) => `${formatMonth(month.monthKey, "monthYear")} ${formatCents(month.totalCents)}`)
    .join(", ");

  if (!months) {
    return (
      <AppText variant="captionStrong" color="onBrand">
        {t("spendChart.empty")}
      </AppText>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t("spendChart.description", { months })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Polygon
          points={[[INSET, HEIGHT], ...points, [lastX, HEIGHT]].join(" ")}
          fill={onBrand}
          opacity={0.16}
        />
        <Polyline
          points={points.join(" ")}
          fill="none"
          stroke={onBrand}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastX} cy={lastY} r={4.5} fill={onBrand} />
      </Svg>
      <View style={styles.captions}>
        {captions.map((caption, index) => (
          <AppText key={index} variant="captionStrong" color="onBrand" maxFontSizeMultiplier={1.3}>
            {caption}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { flexDirection: "row", justifyContent: "space-between", gap: 8, marginTop: 4 },
});
