import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/PaletteContext";
import { radius, sizes } from "../../styles/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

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
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? "brandForeground" : "textSecondary"}>
              {option.label}
            </AppText>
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
    segment: {
      flexGrow: 1,
      minHeight: sizes.touchTarget,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: 6,
      borderRadius: radius.tile,
      borderWidth: 4,
      borderColor: palette.brandTint,
    },
    selected: { backgroundColor: palette.surface },
  });
