import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../../styles/tokens";

/** Lays out chips in one row that scrolls from screen edge to edge, or in rows with `isWrapped`. */
export default function ChipRow({ isWrapped = false, scrollRef, children, ...viewProps }) {
  if (isWrapped) {
    return (
      <View style={[styles.row, styles.wrapped]} {...viewProps}>
        {children}
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View style={[styles.row, styles.scrolled]} {...viewProps}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  row: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  wrapped: { flexWrap: "wrap" },
  scrolled: { paddingHorizontal: spacing.gutter },
});
