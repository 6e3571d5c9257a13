import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";

import { imageProcessor } from "../../src/device/imageProcessor";

jest.mock("expo-image-manipulator", () => ({
  ...jest.requireActual("expo-image-manipulator"),
  ImageManipulator: { manipulate: jest.fn() },
}));

const SOURCE_URI = "file:///cache/ImagePicker/photo.heic";
const OUTPUT_URI = "file:///cache/ImageManipulator/photo.jpg";
const OPTIONS = { maxEdge: 2000, quality: 0.7 };

/** Models the native context, whose `resize` derives a missing dimension and also enlarges. */
function mockNextImage(width, height) {
  let size = { width, height };
  const images = [];
  const context = {
    resize(target) {
      size = {
        width: target.width ?? (target.height * width) / height,
        height: target.height ?? (target.width * height) / width,
      };
      return context;
    },
    renderAsync: jest.fn(async () => {
      const saveAsync = jest.fn().mockResolvedValue({ uri: OUTPUT_URI, ...size, base64: null });
      images.push({ ...size, saveAsync, release: jest.fn() });
      return images.at(-1);
    }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  return { context, images };
}

const encodeImage = () => imageProcessor.encodeJpeg(SOURCE_URI, OPTIONS);

test.each([
  ["scales a landscape photo by its width", [4032, 3024], [2000, 1500]],
  ["scales a portrait photo by its height", [3024, 4032], [1500, 2000]],
  ["does not enlarge an 800 × 600 photo", [800, 600], [800, 600]],
])("%s", async (_, sourceSize, [width, height]) => {
  mockNextImage(...sourceSize);

  expect(await encodeImage()).toEqual({ uri: OUTPUT_URI, width, height });
});

test("re-encodes a photo that needs no scaling", async () => {
  const { images } = mockNextImage(800, 600);

  await encodeImage();

  expect(images[0].saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.7 });
});

test("releases one photo's bitmaps before decoding the next", async () => {
  const { context, images } = mockNextImage(4032, 3024);
  mockNextImage(4032, 3024);

  await Promise.all([encodeImage(), encodeImage()]);

  const secondDecodeOrder = ImageManipulator.manipulate.mock.invocationCallOrder.at(-1);
  for (const sharedObject of [context, ...images]) {
    expect(sharedObject.release.mock.invocationCallOrder[0]).toBeLessThan(secondDecodeOrder);
  }
});

test("an undecodable file does not block the next photo", async () => {
  mockNextImage(0, 0).context.renderAsync.mockRejectedValue(new Error("Loading bitmap failed"));
  mockNextImage(800, 600);

  const results = await Promise.allSettled([encodeImage(), encodeImage()]);

  expect(results.map((result) => result.status)).toEqual(["rejected", "fulfilled"]);
});

test("clearCache removes displayed images from memory and disk", async () => {
  jest.spyOn(Image, "clearMemoryCache").mockResolvedValue(true);
  jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);

  await imageProcessor.clearCache();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
