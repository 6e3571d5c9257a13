import { StyleSheet, View } from "react-native";
import AppText from "./AppText";

/** A label and its value on one line; the value moves below the label when both do not fit. */
export default function DetailRow({ label, value, valueColor, isEmphasized = false }) {
  return (
    <View accessible style={styles.row}>
      <AppText
        variant={isEmphasized ? "rowTitle" : "body"}
        color={isEmphasized ? "textPrimary" : "textSecondary"}
        style={styles.text}
      >
        {label}
      </AppText>
      <AppText
        variant={isEmphasized ? "rowTitle" : "bodyStrong"}
        color={valueColor}
        isTabular
        style={styles.text}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12 },
  text: { flexShrink: 1 },
});
