import { ActivityIndicator } from "react-native";
import { usePalette, useStyles } from "../../context/PaletteContext";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import { createTileStyles } from "./tileStyles";

/** A button in a TileGrid. With `isBusy` a spinner replaces its icon. */
export default function ActionTile({ icon, label, isBusy = false, ...touchableProps }) {
  const styles = useStyles(createTileStyles);
  const { brandForeground } = usePalette();

  return (
    <Touchable aria-label={label} aria-busy={isBusy} style={styles.tile} {...touchableProps}>
      {isBusy ? (
        <ActivityIndicator color={brandForeground} aria-hidden />
      ) : (
        <Icon name={icon} size={24} />
      )}
      <AppText variant="badge" color="brandForeground" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
