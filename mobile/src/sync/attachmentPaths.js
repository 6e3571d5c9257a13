// Paths are relative to the document directory, whose location changes when iOS updates the app.
import { getFileExtension } from "../domain/attachments";

export function getOriginalsDirectory(namespace) {
  return `${namespace}/originals`;
}

export function getThumbnailsDirectory(namespace) {
  return `${namespace}/thumbnails`;
}

export function getStoredFileName(attachment) {
  return `${attachment.id}.${getFileExtension(attachment)}`;
}

/** The full-size file has this path whether it was added on this phone or downloaded. */
export function getOriginalPath(namespace, attachment) {
  return `${getOriginalsDirectory(namespace)}/${getStoredFileName(attachment)}`;
}

export function getThumbnailPath(namespace, attachment) {
  return `${getThumbnailsDirectory(namespace)}/${attachment.id}.jpg`;
}

export function getAttachmentId(path) {
  return path.slice(path.lastIndexOf("/") + 1, path.lastIndexOf("."));
}
