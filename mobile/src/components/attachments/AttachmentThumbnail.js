import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales/i18n";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { useAttachmentUri } from "./useAttachmentUri";

/** Fills its parent with a cropped preview of an image attachment. */
export default function AttachmentThumbnail({ attachment }) {
  const { uri, isUnavailable } = useAttachmentUri(attachment, "thumbnail");

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {uri && <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      {isUnavailable && (
        <>
          <Icon name="cloud-offline-outline" size={24} color="textSecondary" />
          <AppText variant="badge" color="textSecondary" style={styles.label}>
            {t("attachments.notDownloaded")}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center", gap: 2, padding: 4 },
  label: { textAlign: "center" },
});
