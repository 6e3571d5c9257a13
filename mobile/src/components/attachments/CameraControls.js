import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/PaletteContext";
import { t } from "../../locales/i18n";
import { radius, sizes } from "../../styles/tokens";
import Button from "../common/Button";
import Touchable from "../common/Touchable";
import AttachmentThumbnail from "./AttachmentThumbnail";

/** The shutter, between the last picture and Done once there is a `lastPicture`. */
export default function CameraControls({
  lastPicture,
  isReady,
  isCapturing,
  onTakePicture,
  onReview,
  onDone,
}) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <View style={styles.start}>
        {lastPicture && (
          <Touchable
            aria-label={t("camera.review")}
            disabled={isCapturing}
            onPress={() => onReview(lastPicture)}
            style={styles.thumbnail}
          >
            <AttachmentThumbnail attachment={lastPicture} />
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label={t("camera.shutter")}
        disabled={!isReady || isCapturing}
        onPress={onTakePicture}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <View style={styles.end}>
        {(lastPicture || isCapturing) && (
          <Button label={t("common.done")} isCompact isBusy={isCapturing} onPress={onDone} />
        )}
      </View>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center" },
    start: { flex: 1, alignItems: "flex-start" },
    end: { flex: 1, alignItems: "flex-end" },
    thumbnail: {
      width: sizes.control,
      height: sizes.control,
      borderRadius: radius.tile,
      overflow: "hidden",
      backgroundColor: palette.brandTint,
    },
    shutterRing: {
      padding: 4,
      borderRadius: radius.full,
      borderWidth: 4,
      borderColor: palette.brandSoft,
    },
    shutter: { width: 60, height: 60, borderRadius: radius.full, backgroundColor: palette.onBrand },
  });
