import { Circle, Path } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import IllustrationFrame from "./IllustrationFrame";

export default function ReceiptIllustration({ size }) {
  const palette = usePalette();
  return (
    <IllustrationFrame size={size}>
      <Path
        d="M72 52a10 10 0 0 1 10-10h56a10 10 0 0 1 10 10v108l-13-8-12 8-13-8-13 8-12-8-13 8z"
        fill={palette.onBrand}
      />
      <Path d="M88 66h28" stroke={palette.brandFill} strokeWidth={9} />
      <Path d="M87 88h46m-46 16h34" stroke={palette.brandSoft} strokeWidth={7} />
      <Path d="M88 128h24" stroke={palette.brandFillDeep} strokeWidth={9} />
      <Circle cx={156} cy={142} r={21} fill={palette.illustrationHighlight} />
      <Path d="m147 142 7 7 12-13" stroke={palette.onBrand} strokeWidth={4} />
    </IllustrationFrame>
  );
}
