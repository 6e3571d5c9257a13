import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../styles/tokens";
import AppText from "../common/AppText";
import IconTile from "../common/IconTile";
import Touchable from "../common/Touchable";
import { useIsLargeText } from "../common/useIsLargeText";

/**
 * A button with two lines: `title` with `titleTrailing`, and `subtitle` with `children`, its
 * badges. Unlike in a ListRow, each line wraps separately, so badges never narrow the title.
 */
export default function CardRow({ icon, tone, title, titleTrailing, subtitle, onPress, children }) {
  const isLargeText = useIsLargeText();
  const textProps = isLargeText
    ? { style: styles.largeText }
    : { style: styles.text, numberOfLines: 3 };

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.lines}>
        <View style={[styles.line, styles.titleLine]}>
          <AppText variant="rowTitle" {...textProps}>
            {title}
          </AppText>
          {titleTrailing}
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textSecondary" {...textProps}>
            {subtitle}
          </AppText>
          <View style={styles.badges}>{children}</View>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.gap,
  },
  lines: { flex: 1, alignSelf: "center", gap: 1 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6, rowGap: 4 },
  titleLine: { alignItems: "flex-start" },
  text: { flexGrow: 1, flexBasis: "46%" },
  largeText: { flexGrow: 1, maxWidth: "100%" },
  badges: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 4 },
});
