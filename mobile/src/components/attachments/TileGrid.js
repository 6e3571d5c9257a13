import { clamp } from "es-toolkit";
import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../styles/tokens";

const MIN_CELL_WIDTH = 84;
const MIN_COLUMN_COUNT = 2;
const CELL_WIDTHS = { 2: "50%", 3: "33.3%", 4: "25%" };

/** Lays out square tiles, in fewer columns on a narrow screen or with large text. */
export default function TileGrid({ maxColumnCount, children }) {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor((width - 2 * spacing.gutter) / (MIN_CELL_WIDTH * fontScale));
  const cellWidth = CELL_WIDTHS[clamp(fittingCount, MIN_COLUMN_COUNT, maxColumnCount)];

  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width: cellWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -5 },
  cell: { padding: 5 },
});
