import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/PaletteContext";
import { radius } from "../../styles/tokens";
import BrandBackdrop from "./BrandBackdrop";

export const PANEL_PADDING = 22;

const CIRCLES = [
  { cx: "96%", cy: "0%", r: 92, opacity: 0.12 },
  { cx: "66%", cy: "128%", r: 68, opacity: 0.08 },
];

/** The violet panel at the top of a screen. Its text uses the "onBrand" colors. */
export default function SummaryPanel({ children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.panel}>
      <BrandBackdrop circles={CIRCLES} />
      {children}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    panel: {
      gap: 2,
      paddingHorizontal: PANEL_PADDING,
      paddingVertical: 19,
      borderRadius: radius.card,
      overflow: "hidden",
      backgroundColor: palette.brandFill,
    },
  });
