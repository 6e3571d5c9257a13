import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { TONES } from "../../styles/palettes";
import { fonts, radius, sizes } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const DEFAULT_ICONS = {
  brand: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  error: "alert-circle-outline",
};

/** An inline message with an optional `action` ({label, onPress}). */
export default function Notice({ message, tone = "warning", icon = DEFAULT_ICONS[tone], action }) {
  const { foreground, background } = TONES[tone];
  const isError = tone === "error";
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: usePalette()[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <AppText
          role={isError ? "alert" : undefined}
          variant="label"
          color={foreground}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: radius.field,
  },
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12 },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    paddingVertical: 7,
    fontFamily: fonts.semiBold,
  },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
