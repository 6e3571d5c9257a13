import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "../../context/PaletteContext";
import { radius, sizes, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import FadeIn from "./FadeIn";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;
// Clears the tab bar and the floating button above it.
const BOTTOM_OFFSET = 148;

/** Touches pass through the toast, except on its action. */
export default function Toast({ toast, onDismiss }) {
  const styles = useStyles(createStyles);
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const { message, tone, action } = toast;
  const isError = tone === "error";
  const durationMs = isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs, onDismiss]);

  function handleAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <KeyboardStickyView pointerEvents="box-none" style={[styles.container, { bottom }]}>
      <FadeIn offsetY={12} pointerEvents={action ? "auto" : "none"} style={styles.toast}>
        <Icon name={isError ? "alert-circle" : "checkmark-circle"} color="onBrand" />
        <View style={styles.content}>
          <AppText role="alert" variant="label" color="onBrand" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Touchable aria-label={action.label} onPress={handleAction} style={styles.action}>
              <AppText variant="label" color="brandSoft">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </FadeIn>
    </KeyboardStickyView>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    container: {
      position: "absolute",
      left: spacing.gutter,
      right: spacing.gutter,
      alignItems: "center",
    },
    toast: {
      maxWidth: "100%",
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      paddingHorizontal: 16,
      paddingVertical: 4,
      borderRadius: radius.field,
      backgroundColor: palette.toastSurface,
    },
    content: {
      flexShrink: 1,
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: 16,
    },
    message: { flexShrink: 1, paddingVertical: 10 },
    action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  });
