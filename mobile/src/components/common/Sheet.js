import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "../../context/PaletteContext";
import { t } from "../../locales/i18n";
import { radius, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import FadeIn from "./FadeIn";
import IconButton from "./IconButton";
import Overlay from "./Overlay";

/** A bottom sheet, open while it is mounted. `children` scroll above the optional `footer`. */
export default function Sheet({ title, footer, onClose, children }) {
  const styles = useStyles(createStyles);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gap;

  return (
    <Overlay label={title} justifyContent="flex-end" onClose={onClose}>
      <FadeIn offsetY={48} style={[styles.sheet, { paddingBottom }]}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="section" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </FadeIn>
    </Overlay>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      width: "100%",
      maxWidth: 480,
      alignSelf: "center",
      gap: spacing.gap,
      paddingTop: spacing.gutter,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: palette.surface,
    },
    titleRow: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.gap,
      paddingHorizontal: spacing.gutter,
    },
    title: { flex: 1 },
    content: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
    footer: { gap: 8, paddingHorizontal: spacing.gutter, paddingTop: 4 },
  });
