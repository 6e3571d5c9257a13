import { StyleSheet, View } from "react-native";
import { useFormat } from "../../context/useFormat";
import AppText from "./AppText";
import { useIsLargeText } from "./useIsLargeText";

/** An amount with an optional caption, for the `trailing` prop of a ListRow. */
export default function TrailingAmount({ cents, caption }) {
  const { formatCents } = useFormat();
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.line : styles.column}>
      <AppText variant="rowTitle" isTabular>
        {formatCents(cents)}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "flex-end", marginLeft: "auto" },
  line: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 8,
  },
});
