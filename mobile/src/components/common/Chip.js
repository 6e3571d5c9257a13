import { StyleSheet, useWindowDimensions } from "react-native";
import { useStyles } from "../../context/PaletteContext";
import { radius, sizes, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";

const MAX_WIDTH = 250;

/**
 * `role` is "radio" or "checkbox" for a choice, and "button" for an action.
 * A selected chip has a check mark, so that the selection does not rest on color.
 */
export default function Chip({
  label,
  icon,
  trailingIcon,
  role = "button",
  isSelected = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const color = isSelected ? "onBrand" : "textPrimary";
  const leadingIcon = isSelected ? "checkmark" : icon;
  const isLargeText = useIsLargeText();
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const maxWidth = isLargeText ? contentWidth : MAX_WIDTH;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected, { maxWidth }, style]}
      {...touchableProps}
    >
      {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={isLargeText ? 4 : 2}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    chip: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      flexShrink: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 5,
      paddingHorizontal: 14,
      paddingVertical: 2,
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: palette.buttonOutline,
      backgroundColor: palette.surface,
    },
    selected: { borderColor: palette.brandFill, backgroundColor: palette.brandFill },
    label: { flexShrink: 1 },
  });
