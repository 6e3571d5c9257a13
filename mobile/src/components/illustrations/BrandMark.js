import Svg, { Path } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";

/** The logo of assets/mark.svg: a receipt under a roof. */
export default function BrandMark({ size }) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path
        fill={palette.illustrationHighlight}
        d="M68 14a3 3 0 0 1 3-3h6a3 3 0 0 1 3 3v22L68 26z"
      />
      <Path
        fill="none"
        stroke={palette.brandFill}
        strokeWidth={10}
        strokeLinecap="round"
        strokeLinejoin="round"
        d="M9 44 50 10l41 34"
      />
      <Path
        fill={palette.brandFill}
        fillRule="evenodd"
        d="M48.1 24.6a3 3 0 0 1 3.8 0l26.7 22.1A4 4 0 0 1 80 49.8V93l-6-5-6 5l-6-5-6 5l-6-5-6 5l-6-5-6 5l-6-5-6 5V49.8a4 4 0 0 1 1.4-3.1zM39.5 56.5a4.25 4.25 0 0 0-6 6l9.5 9.5a4.25 4.25 0 0 0 6 0l18-18a4.25 4.25 0 0 0-6-6L46 63z"
      />
    </Svg>
  );
}
