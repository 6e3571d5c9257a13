import { Circle, Path, Rect } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import IllustrationFrame from "./IllustrationFrame";

export default function SpreadsheetIllustration({ size }) {
  const palette = usePalette();

  return (
    <IllustrationFrame size={size}>
      <Rect x={56} y={52} width={108} height={98} rx={12} fill={palette.onBrand} />
      <Path d="M56 76V64a12 12 0 0 1 12-12h84a12 12 0 0 1 12 12v12z" fill={palette.brandFill} />
      <Path d="M72 94h10m-10 19h10m-10 19h10" stroke={palette.brandFillDeep} strokeWidth={7} />
      <Path d="M98 94h50m-50 19h38m-38 19h26" stroke={palette.brandSoft} strokeWidth={7} />
      <Circle cx={160} cy={144} r={21} fill={palette.illustrationHighlight} />
      <Path d="M160 134v19m-8-8 8 8 8-8" stroke={palette.onBrand} strokeWidth={4} />
    </IllustrationFrame>
  );
}
