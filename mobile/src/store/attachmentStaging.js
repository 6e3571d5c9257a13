import { JPEG_QUALITY, MAX_IMAGE_EDGE, MAX_TEXT_LENGTH, MAX_UPLOAD_BYTES } from "../domain/limits";
import { sanitizeText, truncateCodePoints } from "../domain/text";
import { getOriginalPath, PDF_CONTENT_TYPE } from "../sync/attachmentPaths";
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

async function storeFile({ files, imageProcessor }, sourceUri, path, isPdf) {
  const { uri, width, height } = isPdf
    ? { uri: sourceUri, width: 0, height: 0 }
    : await imageProcessor.encodeJpeg(sourceUri, {
        maxEdge: MAX_IMAGE_EDGE,
        quality: JPEG_QUALITY,
      });
  const bytes = await files.moveIn(uri, path);
  if (bytes > MAX_UPLOAD_BYTES) {
    throw createStoreError("tooLarge", `bytes=${bytes} exceeds ${MAX_UPLOAD_BYTES}`);
  }
  if (isPdf) await assertPdfSignature(files, path);
  return { width, height, bytes };
}

/** Moves a picked file out of the purgeable cache, compressing an image, before any row names it. */
export async function stageFile({ device, namespace }, { uri, kind, contentType, fileName }) {
  const isPdf = contentType === PDF_CONTENT_TYPE;
  const attachment = {
    id: device.ids.createId(),
    kind,
    contentType: isPdf ? PDF_CONTENT_TYPE : "image/jpeg",
    fileName: truncateCodePoints(sanitizeText(fileName ?? ""), MAX_TEXT_LENGTH) || null,
  };
  const localUri = getOriginalPath(namespace, attachment);
  try {
    return { ...attachment, localUri, ...(await storeFile(device, uri, localUri, isPdf)) };
  } catch (error) {
    await device.files.remove(localUri);
    if (error.code === "tooLarge") throw error;
    throw createStoreError("unreadable", `Could not stage uri=${uri}`, { cause: error });
  }
}
