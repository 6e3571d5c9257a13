import { clamp } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AttachmentPager from "../../components/attachments/AttachmentPager";
import MediaScreen from "../../components/attachments/MediaScreen";
import Button from "../../components/common/Button";
import IconButton from "../../components/common/IconButton";
import MissingItem from "../../components/common/MissingItem";
import { isPdf, isReceipt } from "../../domain/attachments";
import { t } from "../../locales/i18n";
import { useAttachmentActions } from "./useAttachmentActions";
import { useAttachments } from "./useAttachments";

export default function AttachmentViewer({ navigation, route }) {
  const { target, attachmentId } = route.params;
  const attachments = useAttachments(target);
  const [requestedIndex, setRequestedIndex] = useState(() =>
    attachments.findIndex(({ id }) => id === attachmentId),
  );
  const lastIndex = attachments.length - 1;
  const index = clamp(requestedIndex, 0, lastIndex);
  const attachment = attachments[index];
  const { isOpening, confirmDelete, deleteFile, shareFile, openPdf, toggleKind } =
    useAttachmentActions(attachment);

  if (!attachment) return <MissingItem title={t("viewer.missing")} />;

  const isMarked = isReceipt(attachment);

  async function deleteAttachment() {
    if (!(await confirmDelete())) return;
    if (attachments.length === 1) navigation.goBack();
    await deleteFile();
  }

  return (
    <MediaScreen
      title={t(`attachments.kind.${attachment.kind}`)}
      subtitle={
        lastIndex > 0 && t("viewer.position", { number: index + 1, total: attachments.length })
      }
      actions={
        <>
          <IconButton
            icon="share-outline"
            label={t("viewer.share")}
            disabled={isOpening}
            onPress={shareFile}
          />
          <IconButton
            icon="trash-outline"
            label={t(`viewer.delete.${attachment.kind}`)}
            tone="error"
            onPress={deleteAttachment}
          />
        </>
      }
      footer={
        <View style={styles.controls}>
          {lastIndex > 0 && (
            <IconButton
              icon="chevron-back"
              label={t("viewer.previous")}
              disabled={index === 0}
              onPress={() => setRequestedIndex(index - 1)}
            />
          )}
          <View style={styles.center}>
            {!isPdf(attachment) && (
              <Button
                role="checkbox"
                aria-checked={isMarked}
                label={t(isMarked ? "viewer.markedReceipt" : "viewer.markReceipt")}
                icon={isMarked ? "checkmark-circle" : "receipt-outline"}
                variant={isMarked ? "primary" : "outline"}
                isCompact
                onPress={toggleKind}
                style={styles.receiptButton}
              />
            )}
          </View>
          {lastIndex > 0 && (
            <IconButton
              icon="chevron-forward"
              label={t("viewer.next")}
              disabled={index === lastIndex}
              onPress={() => setRequestedIndex(index + 1)}
            />
          )}
        </View>
      }
    >
      <AttachmentPager
        key={attachments.length}
        attachments={attachments}
        index={index}
        isOpening={isOpening}
        onIndexChange={setRequestedIndex}
        onOpenPdf={openPdf}
      />
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", gap: 8 },
  center: { flex: 1, alignItems: "center" },
  receiptButton: { maxWidth: "100%" },
});
