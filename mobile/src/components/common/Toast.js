import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "../../context/PaletteContext";
import { radius, spacing } from "../../styles/tokens";
import FadeIn from "./FadeIn";
import MessageRow from "./MessageRow";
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
        <MessageRow
          icon={isError ? "alert-circle" : "checkmark-circle"}
          message={message}
          color="onBrand"
          isAlert
          action={action && { label: action.label, onPress: handleAction }}
          actionColor="brandSoft"
        />
      </FadeIn>
    </KeyboardStickyView>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    container: { position: "absolute", left: spacing.gutter, right: spacing.gutter },
    toast: {
      borderRadius: radius.field,
      backgroundColor: palette.toastSurface,
      boxShadow: `0 6px 16px ${palette.shadow}`,
    },
  });
