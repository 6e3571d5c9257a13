const SMALL_JPEG = Buffer.from(
  "/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAGAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAv/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AT//Z",
  "base64",
);
const CAMERA_IMAGE_SIZE = { width: 3024, height: 4032 };

/** Keeps an image's bytes and scales only its reported size. An empty file is undecodable. */
export function createFakeImageProcessor(files) {
  const sizeByBytes = new WeakMap();
  let imageCount = 0;

  // Decoders ignore the trailer after the end marker; it makes each image's bytes distinct.
  function createJpegBytes() {
    imageCount += 1;
    return Buffer.concat([SMALL_JPEG, Buffer.from(String(imageCount))]);
  }

  function putImage({ bytes = createJpegBytes(), ...size } = {}) {
    const uri = files.putTemporaryFile("image.jpg", bytes);
    sizeByBytes.set(files.readUri(uri), { ...CAMERA_IMAGE_SIZE, ...size });
    return uri;
  }

  return {
    async encodeJpeg(uri, { maxEdge }) {
      const bytes = files.readUri(uri);
      if (bytes.length === 0) throw new Error(`Could not decode the image: uri=${uri}`);
      const { width, height } = sizeByBytes.get(bytes) ?? CAMERA_IMAGE_SIZE;
      const scale = Math.min(1, maxEdge / Math.max(width, height));
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      return { uri: putImage({ bytes, ...size }), ...size };
    },
    clearCache: async () => {},

    putImage,
  };
}
