import { StyleSheet, View } from "react-native";
import AppText from "./AppText";
import Icon from "./Icon";

/** A line of small text after a small icon. */
export default function IconCaption({ icon, text, color = "textSecondary", numberOfLines, style }) {
  return (
    <View style={[styles.line, style]}>
      <Icon name={icon} size={16} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flex: 1, minWidth: 0 },
});
