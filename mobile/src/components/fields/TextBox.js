import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { usePalette, useStyles } from "../../context/PaletteContext";
import { typography } from "../../styles/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { createFieldBoxStyles } from "./fieldBoxStyles";

/** An outlined TextInput that is not bound to a form. `label` is its accessible name. */
export default function TextBox({
  label,
  icon,
  prefix,
  trailing,
  isInvalid,
  onBlur,
  inputStyle,
  ...inputProps
}) {
  const palette = usePalette();
  const boxStyles = useStyles(createFieldBoxStyles);
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid]}>
      {icon && <Icon name={icon} size={20} color="textSecondary" />}
      {Boolean(prefix) && (
        <AppText variant="field" color="textSecondary" aria-hidden>
          {prefix}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.brandForeground}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    input: {
      ...typography.field,
      flex: 1,
      minWidth: 0,
      alignSelf: "stretch",
      paddingHorizontal: 0,
      paddingVertical: 8,
      color: palette.textPrimary,
      // The surrounding box shows the focus.
      outlineStyle: "solid",
      outlineWidth: 0,
    },
    multiline: { minHeight: 116, paddingTop: 14, paddingBottom: 14, textAlignVertical: "top" },
  });
