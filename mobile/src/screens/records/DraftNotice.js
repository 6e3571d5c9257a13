import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useShallow } from "zustand/react/shallow";
import ListRow from "../../components/common/ListRow";
import Surface from "../../components/common/Surface";
import { useDevice } from "../../context/DeviceContext";
import { useFeedback } from "../../context/FeedbackContext";
import { useAppStore, useStoreApi } from "../../context/StoreContext";
import { describeAttachmentCounts, describeAttachmentError } from "../../domain/attachments";
import { listDrafts } from "../../domain/recordDrafts";
import { t } from "../../locales/i18n";
import { recoverGalleryImages } from "./galleryRequests";

/** Links to each Quick Log draft that termination left behind, and recovers its gallery images. */
export default function DraftNotice() {
  const navigation = useNavigation();
  const store = useStoreApi();
  const { gallery } = useDevice();
  const { showToast } = useFeedback();
  const isFocused = useIsFocused();
  const draftState = useAppStore(
    useShallow(({ localValues, records, attachments }) => ({ localValues, records, attachments })),
  );

  useEffect(() => {
    recoverGalleryImages(store, gallery).then(({ errorCode }) => {
      if (errorCode) showToast({ message: describeAttachmentError(errorCode), tone: "error" });
    });
  }, [store, gallery, showToast]);

  // A form that is open above this screen has a draft too.
  if (!isFocused) return null;

  return listDrafts(draftState).map(({ recordId, title, isNew, attachments }) => (
    <Surface key={recordId}>
      <ListRow
        icon="create-outline"
        tone="warning"
        title={t(isNew ? "draft.newTitle" : "draft.editTitle")}
        subtitle={
          [title, describeAttachmentCounts(attachments)].filter(Boolean).join(" · ") ||
          t("draft.notSaved")
        }
        onPress={() => navigation.navigate("QuickLog", { recordId })}
      />
    </Surface>
  ));
}
