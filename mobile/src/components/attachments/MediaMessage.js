import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../styles/tokens";
import EmptyState from "../common/EmptyState";

/** An EmptyState in place of a picture. It scrolls when large text does not fit. */
export default function MediaMessage(emptyStateProps) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState {...emptyStateProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
