import { ActivityIndicator, StyleSheet, View } from "react-native";
import { usePalette, useStyles } from "../../context/PaletteContext";
import { radius } from "../../styles/tokens";
import Icon from "../common/Icon";

/** Marks the corner of a tile whose file is not on the server yet. */
export default function UploadIndicator({ uploadState }) {
  const styles = useStyles(createStyles);
  const { brandForeground } = usePalette();

  return (
    <View aria-hidden style={styles.indicator}>
      {uploadState === "queued" && <Icon name="cloud-upload-outline" size={16} />}
      {uploadState === "uploading" && <ActivityIndicator color={brandForeground} />}
      {uploadState === "failed" && <Icon name="alert-circle" size={20} color="errorForeground" />}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    indicator: {
      position: "absolute",
      top: 6,
      right: 6,
      width: 26,
      height: 26,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.full,
      backgroundColor: palette.surface,
    },
  });
