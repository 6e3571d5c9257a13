import { StyleSheet, View } from "react-native";
import { sizes } from "../../styles/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";

/** A label and its value on one line; the value moves below the label when both do not fit. */
export default function DetailRow({
  label,
  value,
  isEmphasized = false,
  labelColor = isEmphasized ? "textPrimary" : "textSecondary",
  valueColor,
  onPress,
  children,
}) {
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible onPress={onPress} style={onPress && styles.touchable}>
      <View style={styles.row}>
        <AppText
          variant={isEmphasized ? "rowTitle" : "body"}
          color={labelColor}
          style={[styles.label, isLargeText && styles.unbrokenLabel]}
        >
          {label}
        </AppText>
        <AppText
          variant={isEmphasized ? "rowTitle" : "bodyStrong"}
          color={valueColor}
          isTabular
          style={styles.value}
        >
          {value}
        </AppText>
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  touchable: { minHeight: sizes.touchTarget, justifyContent: "center", gap: 3, paddingVertical: 6 },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  label: { flexGrow: 1, maxWidth: "100%", flexBasis: "36%" },
  unbrokenLabel: { flexBasis: "auto" },
  value: { maxWidth: "100%" },
});
