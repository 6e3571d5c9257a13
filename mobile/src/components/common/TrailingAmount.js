import { StyleSheet, View } from "react-native";
import { useFormat } from "../../context/useFormat";
import AppText from "./AppText";

/** An amount with an optional caption, for the `trailing` prop of a ListRow. */
export default function TrailingAmount({ cents, caption }) {
  const { formatCents } = useFormat();
  return (
    <View style={styles.container}>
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
  container: { alignItems: "flex-end", marginLeft: "auto" },
});
