import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/PaletteContext";
import { spacing } from "../../styles/tokens";
import { useBottomInset } from "./useBottomInset";

/** Holds a screen's primary action within reach of the thumb. */
export default function BottomBar(viewProps) {
  const styles = useStyles(createStyles);
  const paddingBottom = useBottomInset() + spacing.gap;
  return <View style={[styles.bar, { paddingBottom }]} {...viewProps} />;
}

const createStyles = (palette) =>
  StyleSheet.create({
    bar: {
      gap: 8,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.gap,
      borderTopWidth: 1,
      borderTopColor: palette.divider,
      backgroundColor: palette.surface,
    },
  });
