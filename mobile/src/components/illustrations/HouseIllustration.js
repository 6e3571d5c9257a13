import { Circle, Path, Rect } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import IllustrationFrame from "./IllustrationFrame";

export default function HouseIllustration({ size }) {
  const palette = usePalette();
  return (
    <IllustrationFrame size={size}>
      <Path
        d="M62 90 110 52l48 38v58a10 10 0 0 1-10 10H72a10 10 0 0 1-10-10z"
        fill={palette.onBrand}
      />
      <Path d="M54 94l56-46 56 46" stroke={palette.brandFill} strokeWidth={12} />
      <Rect x={78} y={114} width={26} height={44} rx={7} fill={palette.brandFillDeep} />
      <Rect x={118} y={110} width={24} height={22} rx={6} fill={palette.brandSoft} />
      <Circle cx={162} cy={150} r={21} fill={palette.illustrationHighlight} />
      <Path d="M162 140v20m-10-10h20" stroke={palette.onBrand} strokeWidth={4} />
    </IllustrationFrame>
  );
}
