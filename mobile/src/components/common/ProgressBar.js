import { clamp } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useStyles } from "../../context/PaletteContext";
import { ANIMATION_DURATION_MS, radius } from "../../styles/tokens";

/** Shows `fraction` (0 to 1). Without a `label` it is decorative, as in a bar list. */
export default function ProgressBar({ fraction, label }) {
  const styles = useStyles(createStyles);
  const percent = clamp(fraction, 0, 1) * 100;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: ANIMATION_DURATION_MS }),
  }));
  const accessibilityProps = label
    ? {
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": Math.round(percent),
      }
    : { "aria-hidden": true };

  return (
    <View style={styles.track} {...accessibilityProps}>
      {percent > 0 && <Animated.View style={[styles.fill, fillStyle]} />}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    track: { height: 8, borderRadius: radius.full, backgroundColor: palette.brandTint },
    fill: { height: 8, minWidth: 8, borderRadius: radius.full, backgroundColor: palette.brandFill },
  });
