import { createBlobUri, readBlob } from "./blobUris";

export const imageProcessor = {
  async encodeJpeg(uri, { maxEdge, quality }) {
    const bitmap = await createImageBitmap(await readBlob(uri), { imageOrientation: "from-image" });
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d");
    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality });
    return { uri: createBlobUri(blob, "image.jpg"), width, height };
  },

  async clearCache() {},
};
