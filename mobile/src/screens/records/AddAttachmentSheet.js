import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator } from "react-native";
import AttachmentErrorNotice from "../../components/attachments/AttachmentErrorNotice";
import ListRow from "../../components/common/ListRow";
import Sheet from "../../components/common/Sheet";
import { useDevice } from "../../context/DeviceContext";
import { useFeedback } from "../../context/FeedbackContext";
import { usePalette } from "../../context/PaletteContext";
import { isReceipt } from "../../domain/attachments";
import { t } from "../../locales/i18n";
import { SOURCE_ICONS, useAttachmentPicker } from "./useAttachmentPicker";
import { useAttachments } from "./useAttachments";

const SOURCES_BY_KIND = { photo: ["camera", "gallery"], receipt: ["camera", "gallery", "pdf"] };

/**
 * Adds attachments of `kind` to a saved record. It stays open until the system picker resolves,
 * because iOS drops a picker that is presented while a sheet closes.
 */
export default function AddAttachmentSheet({ recordId, kind, onClose }) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { showToast } = useFeedback();
  const { brandForeground } = usePalette();
  const target = { recordId, isDraft: false };
  const { pickFrom, busySource, errorCode } = useAttachmentPicker(target);
  const firstPhoto = useAttachments(target).find((attachment) => !isReceipt(attachment));

  function openPhotos() {
    onClose();
    navigation.navigate("AttachmentViewer", { target, attachmentId: firstPhoto.id });
  }

  async function addFrom(source) {
    const result = await pickFrom(source, kind);
    const count = result.addedCount ?? 0;
    if (count > 0) {
      haptics.notifySuccess();
      showToast({ message: t(`attachments.added.${kind}`, { count }) });
    }
    if (result.isCameraOpen || (count > 0 && !result.errorCode)) onClose();
  }

  return (
    <Sheet title={t(`attachments.add.${kind}`)} onClose={onClose}>
      {errorCode && <AttachmentErrorNotice errorCode={errorCode} />}
      {kind === "receipt" && firstPhoto && (
        <ListRow
          icon="receipt-outline"
          title={t("attachments.existingPhoto")}
          subtitle={t("attachments.existingPhotoHint")}
          onPress={openPhotos}
        />
      )}
      {SOURCES_BY_KIND[kind].map((source) => (
        <ListRow
          key={source}
          aria-busy={source === busySource}
          icon={SOURCE_ICONS[source]}
          title={t(`attachments.source.${source}`)}
          subtitle={t(`attachments.sourceHint.${source}`)}
          trailing={
            source === busySource ? <ActivityIndicator color={brandForeground} aria-hidden /> : null
          }
          onPress={() => addFrom(source)}
        />
      ))}
    </Sheet>
  );
}
