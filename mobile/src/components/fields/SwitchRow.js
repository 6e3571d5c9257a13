import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useStyles } from "../../context/PaletteContext";
import { ANIMATION_DURATION_MS, radius } from "../../styles/tokens";
import ListRow from "../common/ListRow";

const THUMB_TRAVEL = 20;

/** A row that toggles as a whole; not bound to a form. */
export default function SwitchRow({ label, hint, icon, value, onChange }) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      icon={icon}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    track: {
      width: 30 + THUMB_TRAVEL,
      padding: 3,
      borderRadius: radius.full,
      backgroundColor: palette.fieldOutline,
    },
    trackOn: { backgroundColor: palette.brandFill },
    thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: palette.onBrand },
  });
