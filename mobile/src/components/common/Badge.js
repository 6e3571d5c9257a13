import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { TONES } from "../../styles/palettes";
import { radius } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";

export default function Badge({ label, icon, tone = "brand" }) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = usePalette()[background];

  return (
    <View style={[styles.badge, tone === "onBrand" && styles.onPanel, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.full,
  },
  onPanel: { paddingHorizontal: 11, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
