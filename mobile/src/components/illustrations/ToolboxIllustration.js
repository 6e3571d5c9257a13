import { Path, Rect } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import IllustrationFrame from "./IllustrationFrame";

export default function ToolboxIllustration({ size }) {
  const palette = usePalette();
  return (
    <IllustrationFrame size={size}>
      <Path
        d="M90 76V64a8 8 0 0 1 8-8h24a8 8 0 0 1 8 8v12"
        stroke={palette.brandSoft}
        strokeWidth={9}
      />
      <Rect x={56} y={76} width={108} height={74} rx={14} fill={palette.onBrand} />
      <Path d="M56 90a14 14 0 0 1 14-14h80a14 14 0 0 1 14 14v18H56z" fill={palette.brandFill} />
      <Rect x={99} y={97} width={22} height={25} rx={7} fill={palette.illustrationHighlight} />
      <Path d="M72 135h18" stroke={palette.brandSoft} strokeWidth={6} />
    </IllustrationFrame>
  );
}
