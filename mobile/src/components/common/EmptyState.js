import { StyleSheet, View } from "react-native";
import { spacing } from "../../styles/tokens";
import AppText from "./AppText";
import { useIsLargeText } from "./useIsLargeText";

/** `illustration` is an element from components/illustrations; `children` are the next steps. */
export default function EmptyState({ illustration, title, message, children }) {
  const paddingHorizontal = useIsLargeText() ? 0 : spacing.gutter;

  return (
    <View style={[styles.container, { paddingHorizontal }]}>
      {illustration}
      <AppText role="heading" variant={illustration ? "heading" : "section"} style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    paddingVertical: 24,
  },
  text: { maxWidth: "100%", textAlign: "center" },
  actions: { alignSelf: "stretch", gap: spacing.gap, marginTop: 14 },
});
