import { ActivityIndicator, StyleSheet } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { t } from "../../locales/i18n";
import Button from "../common/Button";
import CloudIllustration from "../illustrations/CloudIllustration";
import MediaMessage from "./MediaMessage";
import { useAttachmentUri } from "./useAttachmentUri";
import ZoomableImage from "./ZoomableImage";

/** An image attachment in the viewer, or the reason that it cannot be shown. */
export default function ImagePage({ attachment, ...imageProps }) {
  const { brandForeground } = usePalette();
  const { uri, isUnavailable, isOnline, retry } = useAttachmentUri(attachment, "full");
  const { width, height } = attachment;

  if (uri) return <ZoomableImage uri={uri} width={width} height={height} {...imageProps} />;

  if (!isUnavailable) {
    return (
      <ActivityIndicator
        aria-label={t("viewer.loading")}
        size="large"
        color={brandForeground}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <MediaMessage
      illustration={<CloudIllustration />}
      title={t(isOnline ? "viewer.failedTitle" : "viewer.offlineTitle")}
      message={t(isOnline ? "viewer.failedMessage" : "viewer.offlineMessage")}
    >
      {isOnline && <Button label={t("common.retry")} variant="secondary" onPress={retry} />}
    </MediaMessage>
  );
}
