import { useWindowDimensions, View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";

// Leaves room on a short screen for the text and buttons below.
const MAX_WINDOW_HEIGHT_SHARE = 0.26;
const FULL_SIZE = 220;
// A smaller illustration shares its screen with other content, and is omitted below this height.
const MIN_SHARED_WINDOW_HEIGHT = 640;

/** The tinted disc behind every illustration. `children` draw in a 220 × 200 view box. */
export default function IllustrationFrame({ size = FULL_SIZE, children }) {
  const palette = usePalette();
  const windowHeight = useWindowDimensions().height;
  if (size < FULL_SIZE && windowHeight < MIN_SHARED_WINDOW_HEIGHT) return null;

  const width = Math.min(size, windowHeight * MAX_WINDOW_HEIGHT_SHARE);
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 200) / 220} viewBox="0 0 220 200">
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
