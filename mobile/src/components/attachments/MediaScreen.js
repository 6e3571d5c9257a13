import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { DarkPaletteProvider } from "../../context/PaletteContext";
import { spacing } from "../../styles/tokens";
import Screen from "../common/Screen";
import TitleBar from "../common/TitleBar";
import { useBottomInset } from "../common/useBottomInset";

/** The frame of the camera and the viewer, which are dark in either appearance. */
export default function MediaScreen({ title, subtitle, actions, footer, children }) {
  const paddingBottom = useBottomInset() + spacing.gap;

  return (
    <DarkPaletteProvider>
      <StatusBar style="light" />
      <Screen>
        <TitleBar leading="close" title={title} subtitle={subtitle}>
          {actions}
        </TitleBar>
        <View style={styles.content}>{children}</View>
        <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
      </Screen>
    </DarkPaletteProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: "hidden" },
  footer: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
