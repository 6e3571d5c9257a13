import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import AttachmentErrorNotice from "../../components/attachments/AttachmentErrorNotice";
import CameraControls from "../../components/attachments/CameraControls";
import MediaMessage from "../../components/attachments/MediaMessage";
import MediaScreen from "../../components/attachments/MediaScreen";
import Button from "../../components/common/Button";
import IconButton from "../../components/common/IconButton";
import SegmentedControl from "../../components/common/SegmentedControl";
import { useAnnouncement } from "../../components/common/useAnnouncement";
import ToolboxIllustration from "../../components/illustrations/ToolboxIllustration";
import { useDevice } from "../../context/DeviceContext";
import { useStoreApi } from "../../context/StoreContext";
import { ATTACHMENT_KINDS, describeAttachmentCounts } from "../../domain/attachments";
import { t } from "../../locales/i18n";
import { radius } from "../../styles/tokens";
import { addAttachments, createImageSources } from "./attachmentTarget";
import { useAttachments } from "./useAttachments";

/** Stays open for several pictures. Each is added to `target` as soon as it is taken. */
export default function Camera({ navigation, route }) {
  const { target } = route.params;
  const store = useStoreApi();
  const { camera, haptics } = useDevice();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef(null);
  const [status, setStatus] = useState("starting");
  const [isCapturing, setIsCapturing] = useState(false);
  const [kind, setKind] = useState(route.params.kind);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  const attachments = useAttachments(target);
  const [initialIds] = useState(() => attachments.map(({ id }) => id));
  const pictures = attachments.filter(({ id }) => !initialIds.includes(id));
  const addedText =
    pictures.length > 0 && t("camera.added", { counts: describeAttachmentCounts(pictures) });
  useAnnouncement(addedText);

  // The viewfinder is unmounted under another screen, and has to start again afterwards.
  if (!isFocused && status !== "starting") setStatus("starting");

  async function takePicture() {
    setIsCapturing(true);
    const result = await viewfinderRef.current
      .takePicture()
      .then(({ uri }) => addAttachments(store, target, createImageSources([uri], kind)))
      .catch(() => ({ errorCode: "captureFailed" }));
    if (!result.errorCode) haptics.notifySuccess();
    setErrorCode(result.errorCode);
    setIsCapturing(false);
  }

  function reviewPicture({ id }) {
    setErrorCode(null);
    navigation.navigate("AttachmentViewer", { target, attachmentId: id });
  }

  if (status === "failed") {
    return (
      <MediaScreen
        title={t("attachments.source.camera")}
        footer={<Button label={t("common.retry")} onPress={() => setStatus("starting")} />}
      >
        <MediaMessage
          illustration={<ToolboxIllustration />}
          title={t("camera.unavailableTitle")}
          message={t("camera.unavailableMessage")}
        />
      </MediaScreen>
    );
  }

  return (
    <MediaScreen
      title={t("attachments.source.camera")}
      subtitle={addedText}
      actions={
        <IconButton
          icon={isTorchOn ? "flash" : "flash-off-outline"}
          label={t(isTorchOn ? "camera.torchOff" : "camera.torchOn")}
          tone={isTorchOn ? "warning" : "brand"}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={
        <>
          {errorCode && <AttachmentErrorNotice errorCode={errorCode} />}
          <SegmentedControl
            options={ATTACHMENT_KINDS.map((value) => ({
              value,
              label: t(`attachments.kind.${value}`),
            }))}
            value={kind}
            onChange={setKind}
          />
          <CameraControls
            lastPicture={pictures[pictures.length - 1]}
            isReady={status === "ready"}
            isCapturing={isCapturing}
            onTakePicture={takePicture}
            onReview={reviewPicture}
            onDone={() => navigation.goBack()}
          />
        </>
      }
    >
      <View style={styles.frame}>
        {isFocused && (
          <camera.Viewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onReady={() => setStatus("ready")}
            onError={() => setStatus("failed")}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radius.card, overflow: "hidden" },
});
