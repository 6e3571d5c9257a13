import { StyleSheet, View } from "react-native";
import AppText from "../common/AppText";
import { useAnnouncement } from "../common/useAnnouncement";

/** Puts a label above an input, and its `error` message or `hint` below. */
export default function FieldFrame({ label, hint, error, children }) {
  useAnnouncement(error);

  return (
    <View style={styles.frame}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="captionStrong" color="errorForeground">
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
