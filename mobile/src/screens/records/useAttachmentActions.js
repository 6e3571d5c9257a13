import { useState } from "react";
import { useDevice } from "../../context/DeviceContext";
import { useFeedback } from "../../context/FeedbackContext";
import { useStoreApi } from "../../context/StoreContext";
import { useSave } from "../../context/useSave";
import { getSharedFileName } from "../../domain/attachments";
import { t } from "../../locales/i18n";
import { removeAttachment, toggleReceipt } from "./attachmentTarget";

/** The viewer's actions on `attachment`. `isOpening` is true while its file goes to another app. */
export function useAttachmentActions(attachment) {
  const store = useStoreApi();
  const save = useSave();
  const { files, shareSheet, documentViewer } = useDevice();
  const { confirm, showToast } = useFeedback();
  const [isOpening, setIsOpening] = useState(false);

  // The stored file is named by its id, so another app gets a copy with a readable name.
  async function createNamedCopy() {
    const state = store.getState();
    const bytes = await files.readBytes(await state.loadAttachmentUri(attachment, "full"));
    const record = state.records.get(attachment.recordId);
    const file = await files.createTemporaryFile(getSharedFileName(attachment, record));
    await file.append(bytes);
    return file.close();
  }

  async function openCopyWith(openUri) {
    setIsOpening(true);
    try {
      await openUri(await createNamedCopy());
    } catch {
      const { isOnline } = store.getState().syncStatus;
      showToast({
        message: t(isOnline ? "viewer.openFailed" : "viewer.unavailable"),
        tone: "error",
      });
    }
    setIsOpening(false);
  }

  function confirmDelete() {
    return confirm({
      title: t(`viewer.deleteTitle.${attachment.kind}`),
      message: t("viewer.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
  }

  function deleteFile() {
    const toast = { message: t(`viewer.deleted.${attachment.kind}`) };
    return save(() => removeAttachment(store.getState(), attachment), toast);
  }

  const shareUri = (uri) =>
    shareSheet.shareFile(uri, { mimeType: attachment.contentType, title: t("viewer.share") });

  return {
    isOpening,
    confirmDelete,
    deleteFile,
    shareFile: () => openCopyWith(shareUri),
    openPdf: () => openCopyWith(documentViewer.openPdf),
    toggleKind: () => save(() => toggleReceipt(store.getState(), attachment)),
  };
}
