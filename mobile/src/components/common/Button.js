import { ActivityIndicator, StyleSheet } from "react-native";
import { usePalette, useStyles } from "../../context/PaletteContext";
import { radius, sizes } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";

const CONTENT_COLORS = {
  primary: "onBrand",
  secondary: "brandForeground",
  outline: "textPrimary",
  danger: "errorForeground",
  text: "brandForeground",
};

/** `variant` is a key of CONTENT_COLORS. */
export default function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];
  // Large text needs the width, but a sign-in provider requires its logo.
  const isLargeText = useIsLargeText();
  const showsIcon = icon && (!isLargeText || icon.startsWith("logo-"));

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={palette[color]} aria-hidden />}
      {showsIcon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 22} color={color} />}
      <AppText variant={isCompact ? "label" : "button"} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.control,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 8,
      paddingHorizontal: 14,
      paddingVertical: 8,
      borderRadius: radius.button,
    },
    compact: {
      minHeight: sizes.touchTarget,
      gap: 6,
      borderRadius: radius.tile,
    },
    label: { flexShrink: 1, textAlign: "center" },
    primary: { backgroundColor: palette.brandFill },
    secondary: { backgroundColor: palette.brandTint },
    outline: {
      backgroundColor: palette.surface,
      borderWidth: 1,
      borderColor: palette.buttonOutline,
    },
    danger: { backgroundColor: palette.errorSurface },
  });
