import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { TONES } from "../../styles/palettes";
import { radius } from "../../styles/tokens";
import MessageRow from "./MessageRow";
import Touchable from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const DEFAULT_ICONS = {
  brand: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  error: "alert-circle-outline",
};

/**
 * An inline message with an optional `action` ({label, onPress}). With `onPress` instead, the whole
 * notice opens another screen. With `isAnnounced`, a screen reader speaks it when it appears.
 */
export default function Notice({
  message,
  tone = "warning",
  icon = DEFAULT_ICONS[tone],
  isAnnounced = tone === "error",
  action,
  onPress,
}) {
  const { foreground, background } = TONES[tone];
  const backgroundColor = usePalette()[background];
  const Container = onPress ? Touchable : View;
  useAnnouncement(isAnnounced && message);

  return (
    <Container onPress={onPress} style={[styles.notice, { backgroundColor }]}>
      <MessageRow
        icon={icon}
        message={message}
        color={foreground}
        isAlert={tone === "error" && !onPress}
        action={action}
        hasChevron={Boolean(onPress)}
      />
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.field },
});
