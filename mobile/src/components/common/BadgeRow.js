import { StyleSheet, View } from "react-native";

/** The badges at the bottom of a SummaryPanel or card. */
export default function BadgeRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 6 },
});
