import { Circle, Path } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import IllustrationFrame from "./IllustrationFrame";

export default function CloudIllustration({ size }) {
  const palette = usePalette();

  return (
    <IllustrationFrame size={size}>
      <Path
        d="M74 142a30 30 0 0 1-4-59 41 41 0 0 1 79 3 28 28 0 0 1 0 56z"
        fill={palette.onBrand}
      />
      <Path d="M90 88h28" stroke={palette.brandFill} strokeWidth={8} />
      <Path d="M80 106h56m-56 17h36" stroke={palette.brandSoft} strokeWidth={7} />
      <Circle cx={156} cy={140} r={21} fill={palette.illustrationHighlight} />
      <Path d="M156 130v19m-8-8 8 8 8-8" stroke={palette.onBrand} strokeWidth={4} />
    </IllustrationFrame>
  );
}
