import { useDevice } from "../../context/DeviceContext";
import { describeAttachmentError } from "../../domain/attachments";
import { t } from "../../locales/i18n";
import Notice from "../common/Notice";

const PERMISSION_ICONS = { cameraDenied: "camera-outline", galleryDenied: "images-outline" };

/** Explains why a file was not added. A denied permission links to the system settings. */
export default function AttachmentErrorNotice({ errorCode }) {
  const { linkOpener } = useDevice();
  const message = describeAttachmentError(errorCode);
  const permissionIcon = PERMISSION_ICONS[errorCode];

  if (!permissionIcon) return <Notice tone="error" message={message} />;
  return (
    <Notice
      icon={permissionIcon}
      message={message}
      isAnnounced
      action={{ label: t("common.openSettings"), onPress: () => linkOpener.openSettings() }}
    />
  );
}
