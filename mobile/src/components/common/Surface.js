import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/PaletteContext";
import { radius, spacing } from "../../styles/tokens";
import Touchable from "./Touchable";

/** A rounded card that spaces its children. With `onPress` the whole card is a button. */
export default function Surface({ style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.surface, style]} {...props} />;
}

const createStyles = (palette) =>
  StyleSheet.create({
    surface: {
      gap: spacing.gap,
      padding: spacing.cardPadding,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.surface,
      boxShadow: `0 6px 16px ${palette.shadow}`,
    },
  });
