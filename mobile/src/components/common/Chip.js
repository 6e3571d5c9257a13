import { StyleSheet } from "react-native";
import { useStyles } from "../../context/PaletteContext";
import { radius, sizes } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `role` is "radio" or "checkbox" for a choice, and "button" for an action. */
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

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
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
      maxWidth: 250,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 6,
      paddingHorizontal: 14,
      borderRadius: radius.full,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.surface,
    },
    selected: { borderColor: palette.brandFill, backgroundColor: palette.brandFill },
    label: { flexShrink: 1 },
  });
