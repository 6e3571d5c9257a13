import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ActionTile from "../../components/attachments/ActionTile";
import AttachmentTile from "../../components/attachments/AttachmentTile";
import TileGrid from "../../components/attachments/TileGrid";
import AppText from "../../components/common/AppText";
import { useAppStore } from "../../context/StoreContext";
import { useSave } from "../../context/useSave";
import { t } from "../../locales/i18n";
import AddAttachmentSheet from "./AddAttachmentSheet";

const KIND_ICONS = { receipt: "receipt-outline", photo: "camera-outline" };

export default function RecordAttachments({ recordId, attachments }) {
  const navigation = useNavigation();
  const save = useSave();
  const retryItem = useAppStore((state) => state.retryItem);
  const [kindToAdd, setKindToAdd] = useState(null);

  function openViewer(attachmentId) {
    navigation.navigate("AttachmentViewer", { target: { recordId, isDraft: false }, attachmentId });
  }

  return (
    <>
      <AppText role="heading" variant="section">
        {t("attachments.heading")}
      </AppText>
      <TileGrid maxColumnCount={3}>
        {attachments.map((attachment, index) => (
          <AttachmentTile
            key={attachment.id}
            attachment={attachment}
            index={index}
            onPress={() => openViewer(attachment.id)}
            onRetry={() => save(() => retryItem("attachments", attachment.id))}
          />
        ))}
        {Object.entries(KIND_ICONS).map(([kind, icon]) => (
          <ActionTile
            key={kind}
            icon={icon}
            label={t(`attachments.add.${kind}`)}
            onPress={() => setKindToAdd(kind)}
          />
        ))}
      </TileGrid>
      {kindToAdd && (
        <AddAttachmentSheet
          recordId={recordId}
          kind={kindToAdd}
          onClose={() => setKindToAdd(null)}
        />
      )}
    </>
  );
}
