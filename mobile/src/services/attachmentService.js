import { isNil, omitBy, pick } from "es-toolkit";
import { assertApiResponse, readJson } from "./httpClient";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

const UPLOAD_FIELDS = [
  "id",
  "kind",
  "width",
  "height",
  "bytes",
  "fileName",
  "createdAt",
  "updatedAt",
];
const BASE_TRANSFER_TIMEOUT_MS = 30_000;
const MIN_BYTES_PER_MS = 10;

function getTransferTimeout(byteCount) {
  return BASE_TRANSFER_TIMEOUT_MS + Math.ceil(byteCount / MIN_BYTES_PER_MS);
}

/** @returns {Promise<Schemas["Attachment" | "Tombstone"]>} */
export async function uploadAttachment(httpClient, attachment, filePart) {
  const form = new FormData();
  for (const [name, value] of Object.entries(omitBy(pick(attachment, UPLOAD_FIELDS), isNil))) {
    form.append(name, String(value));
  }
  form.append("file", filePart);
  const url = `/records/${attachment.recordId}/attachments`;
  const config = { timeout: getTransferTimeout(attachment.bytes) };
  return readJson(await httpClient.post(url, form, config), "id");
}

/**
 * @param {Schemas["Attachment"]} attachment
 * @param {"thumbnail" | "full"} size
 * @returns {Promise<Uint8Array>}
 */
export async function downloadAttachment(httpClient, attachment, size) {
  const isThumbnail = size === "thumbnail";
  const response = await httpClient.get(`/attachments/${attachment.id}`, {
    params: isThumbnail ? { size } : {},
    responseType: "arraybuffer",
    timeout: getTransferTimeout(isThumbnail ? 0 : attachment.bytes),
  });
  assertApiResponse(response, response.headers["content-type"] === attachment.contentType);
  return new Uint8Array(response.data);
}
