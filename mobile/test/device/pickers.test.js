import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { documentPicker } from "../../src/device/documentPicker";
import { gallery } from "../../src/device/gallery";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const CANCELED_RESULT = { canceled: true, assets: null };

describe("gallery", () => {
  const uris = ["file:///cache/ImagePicker/a.heic", "file:///cache/ImagePicker/b.jpeg"];
  const selection = { canceled: false, assets: uris.map((uri) => ({ uri, type: "image" })) };

  async function pickImages() {
    const result = gallery.pickImages({ limit: 5 });
    await jest.runAllTimersAsync();
    return result;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(selection);
  });

  afterEach(() => jest.useRealTimers());

  test("waits for the dismissal animation only on iOS", async () => {
    const onResolved = jest.fn();

    gallery.pickImages({ limit: 5 }).then(onResolved);
    await jest.advanceTimersByTimeAsync(500);

    expect(onResolved).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);
  });

  test("returns the chosen images without a permission prompt", async () => {
    expect(await pickImages()).toEqual({ permission: "granted", uris });
    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  test("offers only images, up to the limit", async () => {
    await pickImages();

    expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      selectionLimit: 5,
    });
  });

  test("returns no images when cancelled", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await pickImages()).toMatchObject({ uris: [] });
  });

  test.each([
    ["a selection", selection, uris],
    ["no result", null, []],
    ["an error", { code: "ERR_FAILED_TO_READ", message: "Failed to read" }, []],
  ])("recovers the pending images of %s", async (_, result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await gallery.getPendingImages()).toEqual(expectedUris);
  });
});

describe("documentPicker", () => {
  const options = { mimeTypes: ["application/pdf"] };

  test("measures a document whose provider reports no size", async () => {
    const file = new File(Paths.cache, "invoice.pdf");
    file.write("%PDF-");
    const asset = { uri: file.uri, name: "Invoice #7 (final).pdf", size: null };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await documentPicker.pickDocument(options)).toEqual({ ...asset, size: 5 });
  });

  test("returns null when cancelled", async () => {
    getDocumentAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await documentPicker.pickDocument(options)).toBeNull();
  });
});
