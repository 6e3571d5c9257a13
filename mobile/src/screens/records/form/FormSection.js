import { StyleSheet, View } from "react-native";
import { spacing } from "../../../styles/tokens";

/** A group of fields that `useSectionScroll` can measure. */
export default function FormSection(viewProps) {
  return <View collapsable={false} style={styles.section} {...viewProps} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap },
});
