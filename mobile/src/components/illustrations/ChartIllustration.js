import { Circle, Rect } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import IllustrationFrame from "./IllustrationFrame";

export default function ChartIllustration({ size }) {
  const palette = usePalette();
  return (
    <IllustrationFrame size={size}>
      <Rect x={56} y={54} width={108} height={98} rx={16} fill={palette.onBrand} />
      <Rect x={72} y={108} width={19} height={30} rx={6} fill={palette.brandSoft} />
      <Rect x={100} y={90} width={19} height={48} rx={6} fill={palette.brandFill} />
      <Rect x={128} y={72} width={19} height={66} rx={6} fill={palette.brandFillDeep} />
      <Circle cx={162} cy={148} r={21} fill={palette.illustrationHighlight} />
      <Circle cx={162} cy={148} r={10} stroke={palette.onBrand} strokeWidth={4} />
    </IllustrationFrame>
  );
}
