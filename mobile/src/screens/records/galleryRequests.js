// Android can destroy the app behind the gallery and deliver the selection at the next launch, so
// each request is stored before the gallery opens.
import { noop } from "es-toolkit";
import { addAttachments, createImageSources, getRemainingCount } from "./attachmentTarget";

const REQUEST_KEY = "lastGalleryRequest";

export async function pickGalleryImages(store, gallery, { target, kind }) {
  // Full storage is reported when the images are added.
  await store.getState().setLocalValue(REQUEST_KEY, { target, kind }).catch(noop);
  return gallery.pickImages({ limit: getRemainingCount(store.getState(), target) });
}

/** Adds the selection of a request that termination interrupted. Resolves like `addAttachments`. */
export async function recoverGalleryImages(store, gallery) {
  const { target, kind } = store.getState().localValues[REQUEST_KEY] ?? {};
  const uris = target ? await gallery.getPendingImages() : [];
  return addAttachments(store, target, createImageSources(uris, kind));
}
