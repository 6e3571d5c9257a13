import { View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";

/** The tinted disc behind every illustration. `children` draw in a 220 × 200 view box. */
export default function IllustrationFrame({ size = 220, children }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={(size * 200) / 220} viewBox="0 0 220 200">
        <Circle cx={110} cy={100} r={88} fill={palette.brandTint} />
        <Circle cx={196} cy={36} r={9} fill={palette.illustrationHighlight} opacity={0.5} />
        <Circle cx={18} cy={142} r={6} fill={palette.brandSoft} opacity={0.8} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}
