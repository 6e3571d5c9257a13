import { Keyboard, StyleSheet } from "react-native";
import { useStyles } from "../../context/PaletteContext";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import { useIsLargeText } from "../common/useIsLargeText";
import { createFieldBoxStyles } from "./fieldBoxStyles";

/** A field-shaped button that shows `valueText` and opens a picker. */
export default function PickerBox({ label, valueText, icon, hasIcon = true, isInvalid, onPress }) {
  const boxStyles = useStyles(createFieldBoxStyles);
  const showsIcon = !useIsLargeText() && hasIcon;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      onPress={handlePress}
      style={[boxStyles.box, isInvalid && boxStyles.invalid]}
    >
      {showsIcon && icon && <Icon name={icon} size={20} color="textPrimary" />}
      <AppText variant="field" numberOfLines={2} style={styles.value}>
        {valueText}
      </AppText>
      {showsIcon && !icon && <Icon name="chevron-down" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
