import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";

/** Fills its parent with the violet gradient and translucent `circles` ({cx, cy, r, opacity}). */
export default function BrandBackdrop({ circles }) {
  const palette = usePalette();
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={palette.brandFill} />
            <Stop offset="1" stopColor={palette.brandFillDeep} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        {circles.map((circle) => (
          <Circle key={circle.cx} fill={palette.onBrand} {...circle} />
        ))}
      </Svg>
    </View>
  );
}
