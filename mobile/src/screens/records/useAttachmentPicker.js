import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useDevice } from "../../context/DeviceContext";
import { useStoreApi } from "../../context/StoreContext";
import { PDF_CONTENT_TYPE } from "../../domain/attachments";
import { addAttachments, createImageSources, getRemainingCount } from "./attachmentTarget";
import { pickGalleryImages } from "./galleryRequests";

export const SOURCE_ICONS = {
  camera: "camera-outline",
  gallery: "images-outline",
  pdf: "document-outline",
};

/**
 * `pickFrom(source, kind)` adds files to `target` from a key of SOURCE_ICONS, and resolves with any
 * of `{addedCount, errorCode, isCameraOpen}`. `busySource` is the source in progress.
 */
export function useAttachmentPicker(target) {
  const navigation = useNavigation();
  const store = useStoreApi();
  const { camera, gallery, documentPicker } = useDevice();
  const [busySource, setBusySource] = useState(null);
  const [errorCode, setErrorCode] = useState(null);
  const isPickingRef = useRef(false);

  async function openCamera(kind) {
    if ((await camera.requestPermission()) !== "granted") return { errorCode: "cameraDenied" };
    navigation.navigate("Camera", { target, kind });
    return { isCameraOpen: true };
  }

  async function pickImages(kind) {
    const { permission, uris } = await pickGalleryImages(store, gallery, { target, kind });
    if (permission === "denied") return { errorCode: "galleryDenied" };
    return addAttachments(store, target, createImageSources(uris, kind));
  }

  async function pickPdf() {
    const file = await documentPicker.pickDocument({ mimeTypes: [PDF_CONTENT_TYPE] });
    if (!file) return {};
    return addAttachments(store, target, [
      { uri: file.uri, fileName: file.name, kind: "receipt", contentType: PDF_CONTENT_TYPE },
    ]);
  }

  async function runPicker(source, kind) {
    if (getRemainingCount(store.getState(), target) <= 0) return { errorCode: "limitReached" };
    const pickers = { camera: openCamera, gallery: pickImages, pdf: pickPdf };
    return pickers[source](kind).catch(() => ({ errorCode: "pickerFailed" }));
  }

  async function pickFrom(source, kind) {
    if (isPickingRef.current) return {};
    isPickingRef.current = true;
    Keyboard.dismiss();
    setErrorCode(null);
    setBusySource(source);
    const result = await runPicker(source, kind);
    isPickingRef.current = false;
    setBusySource(null);
    setErrorCode(result.errorCode ?? null);
    return result;
  }

  return { pickFrom, busySource, errorCode, setErrorCode };
}
