import { limitAsync } from "es-toolkit";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** Decoding applies the EXIF orientation, and encoding the bare pixels drops the GPS tags. */
async function encodeJpeg(uri, { maxEdge, quality }) {
  const context = ImageManipulator.manipulate(uri);
  let original;
  let resized;
  try {
    original = await context.renderAsync();
    // `resize` enlarges a small image, and distorts when given both dimensions.
    const longEdge = original.width >= original.height ? "width" : "height";
    if (original[longEdge] > maxEdge) {
      resized = await context.resize({ [longEdge]: maxEdge }).renderAsync();
    }
    const image = resized ?? original;
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: result.uri, width: result.width, height: result.height };
  } finally {
    [resized, original, context].forEach((sharedObject) => sharedObject?.release());
  }
}

export const imageProcessor = {
  // One at a time: a decoded 12-megapixel photo holds 48 MB of native memory.
  encodeJpeg: limitAsync(encodeJpeg, 1),

  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
