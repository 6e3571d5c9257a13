import { StyleSheet, View } from "react-native";
import AppText from "./AppText";

export default function SectionHeading({ title, detail, color }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="rowTitle" color={color} style={styles.title}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color="textSecondary" isTabular>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    marginTop: 4,
  },
  title: { flexGrow: 1, maxWidth: "100%" },
});
