import { StyleSheet, View } from "react-native";

/** A measurable group of fields, spaced like those of a FormScreen. */
export default function FormSection(viewProps) {
  return <View collapsable={false} style={styles.section} {...viewProps} />;
}

const styles = StyleSheet.create({
  section: { gap: 14 },
});
