import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "../../context/PaletteContext";

/** The background of a screen, clear of the status bar. */
export default function Screen({ children }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>;
}

const createStyles = (palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
  });
