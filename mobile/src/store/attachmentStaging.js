import { noop } from "es-toolkit";
import { isPdf, JPEG_CONTENT_TYPE, PDF_CONTENT_TYPE } from "../domain/attachments";
import { JPEG_QUALITY, MAX_IMAGE_EDGE, MAX_TEXT_LENGTH, MAX_UPLOAD_BYTES } from "../domain/limits";
import { sanitizeText, truncateCodePoints } from "../domain/text";
import { getOriginalPath } from "../sync/attachmentPaths";
import { createStoreError } from "./storeError";

const PDF_SIGNATURE = "%PDF-";
// PDF readers accept the signature anywhere in this many leading bytes.
const PDF_HEADER_BYTES = 1024;

/** The server decides a file's type by its content, and would refuse the upload much later. */
async function assertPdfSignature(files, path) {
  const bytes = await files.readBytes(files.getUri(path));
  if (!String.fromCharCode(...bytes.subarray(0, PDF_HEADER_BYTES)).includes(PDF_SIGNATURE)) {
    throw new Error(`The file has no PDF signature: path=${path}`);
  }
}

async function storeImage({ files, imageProcessor }, sourceUri, path) {
  const options = { maxEdge: MAX_IMAGE_EDGE, quality: JPEG_QUALITY };
  const { uri, width, height } = await imageProcessor.encodeJpeg(sourceUri, options);
  const bytes = await files.moveIn(uri, path);
  // The picker's full-size copy can hold GPS tags.
  await files.removeTemporaryFile(sourceUri).catch(noop);
  return { width, height, bytes };
}

async function storePdf({ files }, sourceUri, path) {
  const bytes = await files.moveIn(sourceUri, path);
  if (bytes > MAX_UPLOAD_BYTES) {
    throw createStoreError("tooLarge", `bytes=${bytes} exceeds ${MAX_UPLOAD_BYTES}`);
  }
  await assertPdfSignature(files, path);
  return { width: 0, height: 0, bytes };
}

/** Moves a picked file out of the purgeable cache before any row names it. */
export async function stageFile({ device, namespace }, source) {
  const attachment = {
    id: device.ids.createId(),
    kind: source.kind,
    contentType: isPdf(source) ? PDF_CONTENT_TYPE : JPEG_CONTENT_TYPE,
    fileName: truncateCodePoints(sanitizeText(source.fileName ?? ""), MAX_TEXT_LENGTH) || null,
  };
  const localUri = getOriginalPath(namespace, attachment);
  const storeFile = isPdf(source) ? storePdf : storeImage;
  try {
    return { ...attachment, localUri, ...(await storeFile(device, source.uri, localUri)) };
  } catch (error) {
    await device.files.remove(localUri);
    if (error.code === "tooLarge") throw error;
    throw createStoreError("unreadable", `Could not stage uri=${source.uri}`, { cause: error });
  }
}
