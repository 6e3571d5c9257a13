import { Circle, Path, Rect } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import IllustrationFrame from "./IllustrationFrame";

export default function CalendarIllustration({ size }) {
  const palette = usePalette();
  return (
    <IllustrationFrame size={size}>
      <Rect x={60} y={56} width={100} height={96} rx={14} fill={palette.onBrand} />
      <Path d="M60 70a14 14 0 0 1 14-14h72a14 14 0 0 1 14 14v14H60z" fill={palette.brandFill} />
      <Path d="M86 47v16m48-16v16" stroke={palette.brandFillDeep} strokeWidth={9} />
      <Path
        d="M80 104h6m21 0h6m21 0h6m-60 26h6m21 0h6"
        stroke={palette.brandSoft}
        strokeWidth={13}
      />
      <Circle cx={158} cy={146} r={21} fill={palette.illustrationHighlight} />
      <Path d="M158 135v12l8 5" stroke={palette.onBrand} strokeWidth={4} />
    </IllustrationFrame>
  );
}
