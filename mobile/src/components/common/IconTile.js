import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { TONES } from "../../styles/palettes";
import { radius, sizes } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";

/** A decorative tinted square that shows either `icon` or `initials`. */
export default function IconTile({ icon, initials, tone = "brand" }) {
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: usePalette()[background] }]}>
      {icon ? (
        <Icon name={icon} color={foreground} />
      ) : (
        <AppText
          variant={initials.length > 2 ? "badge" : "bodyStrong"}
          color={foreground}
          allowFontScaling={false}
        >
          {initials}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
  },
});
