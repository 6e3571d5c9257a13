import { StyleSheet, Text } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { typography } from "../../styles/tokens";

// Text that is already large grows less, as it does in the system's own apps.
const MAX_FONT_SCALES = { amount: 1.2, screenTitle: 1.2, heading: 1.5, section: 1.6 };

/** `variant` is a key of `typography`, and `color` a key of the palette. */
export default function AppText({
  variant = "body",
  color = "textPrimary",
  isTabular = false,
  style,
  ...textProps
}) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color: palette[color] }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
