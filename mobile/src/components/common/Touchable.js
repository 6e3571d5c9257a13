import { Platform, Pressable, StyleSheet } from "react-native";

/** A Pressable with a role, pressed feedback and a disabled look. */
export default function Touchable({ role = "button", style, disabled, ...pressableProps }) {
  return (
    <Pressable
      // iOS has no trait for a tab, and VoiceOver would read one as plain text.
      role={role === "tab" && Platform.OS === "ios" ? "button" : role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
