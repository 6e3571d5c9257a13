import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../styles/tokens";

const MIN_FIELD_WIDTH = 150;

/** Puts fields side by side, or stacks them on a narrow screen or with large text. */
export default function FieldRow({ children }) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
