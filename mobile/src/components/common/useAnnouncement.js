import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message) {
  useEffect(() => {
    // Without `queue`, each of a form's errors would interrupt the previous one in VoiceOver.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
