import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Touchable from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";

/**
 * A row in a Surface or Sheet: an optional tile, a title and subtitle, then `trailing`.
 * With `onPress` the row is a button, and `trailing` defaults to a chevron.
 */
export default function ListRow({ icon, initials, tone, title, subtitle, trailing, ...props }) {
  const isLargeText = useIsLargeText();
  const Container = props.onPress ? Touchable : View;

  return (
    <Container style={styles.row} {...props}>
      {Boolean(icon || initials) && !isLargeText && (
        <IconTile icon={icon} initials={initials} tone={tone} />
      )}
      <View style={styles.content}>
        <View style={[styles.titles, isLargeText && styles.wideTitles]}>
          <AppText
            variant="rowTitle"
            color={tone === "error" ? "errorForeground" : "textPrimary"}
            numberOfLines={isLargeText ? undefined : 3}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={isLargeText ? undefined : 4}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing ??
          (props.onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
  },
  // `trailing` moves below the titles when it would leave them less than their flexBasis.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 2,
  },
  titles: { flexGrow: 1, flexBasis: "50%" },
  wideTitles: { flexBasis: "70%" },
});
