import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import Icon from "../common/Icon";
import { useAttachmentUri } from "./useAttachmentUri";

/** Fills its parent with a cropped preview of an image attachment. */
export default function AttachmentThumbnail({ attachment }) {
  const { uri, isUnavailable } = useAttachmentUri(attachment, "thumbnail");

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {uri && <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      {isUnavailable && <Icon name="cloud-offline-outline" size={24} color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
});
