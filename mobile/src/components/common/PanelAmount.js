import { useWindowDimensions } from "react-native";
import { spacing, typography } from "../../styles/tokens";
import AppText from "./AppText";
import { PANEL_PADDING } from "./SummaryPanel";

const CHARACTER_WIDTH_EM = 0.6;

/** An amount in a SummaryPanel, sized to fit on one line in `widthShare` of the panel. */
export default function PanelAmount({
  children,
  maxFontSize = typography.amount.fontSize,
  widthShare = 1,
}) {
  const contentWidth = useWindowDimensions().width - 2 * (spacing.gutter + PANEL_PADDING);
  const fittingFontSize = (contentWidth * widthShare) / (children.length * CHARACTER_WIDTH_EM);
  const fontSize = Math.min(maxFontSize, Math.floor(fittingFontSize));

  return (
    <AppText
      variant="amount"
      color="onBrand"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ fontSize, letterSpacing: -fontSize / 50 }}
    >
      {children}
    </AppText>
  );
}
