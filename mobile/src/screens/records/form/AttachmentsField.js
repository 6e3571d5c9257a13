import { useNavigation } from "@react-navigation/native";
import ActionTile from "../../../components/attachments/ActionTile";
import AttachmentErrorNotice from "../../../components/attachments/AttachmentErrorNotice";
import AttachmentTile from "../../../components/attachments/AttachmentTile";
import TileGrid from "../../../components/attachments/TileGrid";
import FieldFrame from "../../../components/fields/FieldFrame";
import { useStoreApi } from "../../../context/StoreContext";
import { useSave } from "../../../context/useSave";
import { t } from "../../../locales/i18n";
import { toggleReceipt } from "../attachmentTarget";
import { SOURCE_ICONS } from "../useAttachmentPicker";

/** `picker` is the result of `useAttachmentPicker(target)`. */
export default function AttachmentsField({ target, attachments, picker, onPick }) {
  const navigation = useNavigation();
  const store = useStoreApi();
  const save = useSave();

  function openViewer(attachmentId) {
    picker.setErrorCode(null);
    navigation.navigate("AttachmentViewer", { target, attachmentId });
  }

  return (
    <>
      <FieldFrame label={t("attachments.heading")}>
        <TileGrid maxColumnCount={4}>
          {attachments.map((attachment, index) => (
            <AttachmentTile
              key={attachment.id}
              attachment={attachment}
              index={index}
              onPress={() => openViewer(attachment.id)}
              onToggleReceipt={() => save(() => toggleReceipt(store.getState(), attachment))}
            />
          ))}
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <ActionTile
              key={source}
              icon={icon}
              label={t(`attachments.source.${source}`)}
              isBusy={source === picker.busySource}
              onPress={() => onPick(source)}
            />
          ))}
        </TileGrid>
      </FieldFrame>
      {picker.errorCode && <AttachmentErrorNotice errorCode={picker.errorCode} />}
    </>
  );
}
