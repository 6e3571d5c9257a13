import { Circle, Path } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import IllustrationFrame from "./IllustrationFrame";

export default function SearchIllustration({ size }) {
  const palette = usePalette();
  return (
    <IllustrationFrame size={size}>
      <Path d="m132 122 24 24" stroke={palette.illustrationHighlight} strokeWidth={16} />
      <Circle
        cx={101}
        cy={91}
        r={38}
        fill={palette.onBrand}
        stroke={palette.brandFill}
        strokeWidth={12}
      />
      <Path d="M86 83h30m-30 17h19" stroke={palette.brandSoft} strokeWidth={7} />
    </IllustrationFrame>
  );
}
