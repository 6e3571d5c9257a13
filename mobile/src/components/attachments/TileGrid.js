import { clamp } from "es-toolkit";
import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../styles/tokens";

const GAP = 10;
const MIN_TILE_SIZE = 76;
const MIN_COLUMN_COUNT = 2;

/**
 * Lays out square tiles across the screen, in fewer columns when it is narrow or the text is large.
 * Tiles too few for one row widen to fill it.
 */
export default function TileGrid({ maxColumnCount, children }) {
  const { width, fontScale } = useWindowDimensions();
  const tiles = Children.toArray(children);
  const rowWidth = width - 2 * spacing.gutter + GAP;
  const fittingCount = Math.floor(rowWidth / (MIN_TILE_SIZE * fontScale + GAP));
  const columnCount = clamp(fittingCount, MIN_COLUMN_COUNT, maxColumnCount);
  const size = Math.floor(rowWidth / columnCount) - GAP;
  const cellStyle = { width: size, height: size, flexGrow: tiles.length < columnCount ? 1 : 0 };

  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <View key={tile.key} style={cellStyle}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
});
