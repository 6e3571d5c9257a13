import { StyleSheet, View } from "react-native";
import { fonts, sizes } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";

const VERTICAL_PADDING = 13;

/** The content of a Notice or Toast. `action` moves below `message` when both do not fit. */
export default function MessageRow({
  icon,
  message,
  color,
  isAlert,
  action,
  actionColor = color,
  hasChevron,
}) {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {!isLargeText && <Icon name={icon} color={color} />}
      <View style={styles.content}>
        <AppText
          role={isAlert ? "alert" : undefined}
          variant="label"
          color={color}
          style={[styles.message, isLargeText && styles.fullWidth]}
        >
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={actionColor} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: 16 },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    rowGap: 4,
    paddingVertical: VERTICAL_PADDING,
  },
  message: { flexGrow: 1, flexBasis: "62%", fontFamily: fonts.semiBold },
  fullWidth: { flexBasis: "100%" },
  // The touch target overlaps the surrounding padding, so it adds no height.
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    paddingVertical: VERTICAL_PADDING,
    marginVertical: -VERTICAL_PADDING,
  },
  actionLabel: { textDecorationLine: "underline" },
});
