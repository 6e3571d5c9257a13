import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { radius, sizes } from "../../styles/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

const COLORS = {
  selected: { foreground: "onBrand", background: "brandFill" },
  unselected: { foreground: "textPrimary", background: "surface" },
  error: { foreground: "errorForeground", background: "errorSurface" },
};

/** A label over the bottom edge of a tile; a button with `onPress`. `variant` is a key of COLORS. */
export default function TilePill({ label, icon, variant, ...touchableProps }) {
  const { foreground, background } = COLORS[variant];
  const pill = (
    <View style={[styles.pill, { backgroundColor: usePalette()[background] }]}>
      <Icon name={icon} size={13} color={foreground} />
      <AppText variant="badge" color={foreground} maxFontSizeMultiplier={1.6}>
        {label}
      </AppText>
    </View>
  );

  return touchableProps.onPress ? (
    <Touchable style={styles.container} {...touchableProps}>
      {pill}
    </Touchable>
  ) : (
    <View aria-hidden style={[styles.container, styles.decorative]}>
      {pill}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gap below, which leaves most of the tile to the tile.
  container: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: -10,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: 16,
  },
  decorative: { pointerEvents: "none" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingLeft: 4,
    paddingRight: 6,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
});
