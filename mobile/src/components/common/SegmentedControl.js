import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/PaletteContext";
import { radius, sizes } from "../../styles/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

const PILL_INSET = 4;

/** Switches between the views of one screen. `options` are {value, label}. */
export default function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles(createStyles);

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <AppText variant="label" color={isSelected ? "brandForeground" : "textSecondary"}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      flexWrap: "wrap",
      borderRadius: radius.tile,
      backgroundColor: palette.brandTint,
    },
    segment: { flexGrow: 1, minHeight: sizes.touchTarget, padding: PILL_INSET },
    pill: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: 5,
      borderRadius: radius.tile - PILL_INSET,
      borderWidth: 1,
      borderColor: palette.brandTint,
    },
    selected: { borderColor: palette.fieldOutline, backgroundColor: palette.surface },
  });
