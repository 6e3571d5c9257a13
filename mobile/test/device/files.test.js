// Runs expo-file-system's own JavaScript over the in-memory native module that it ships for Jest.
import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";

import { files } from "../../src/device/files";

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const BYTES = Uint8Array.of(1, 2, 3);
const PATH = "attachments/receipt.jpg";

function writeCacheFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(BYTES);
  return file.uri;
}

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

describe("document directory", () => {
  test("moveIn takes a file out of the purgeable cache", async () => {
    const uri = writeCacheFile("Camera/photo.jpg");

    await files.moveIn(uri, PATH);

    expect(await files.readBytes(files.getUri(PATH))).toEqual(BYTES);
    expect(new File(uri).exists).toBe(false);
  });

  test("moveIn returns the byte count", async () => {
    expect(await files.moveIn(writeCacheFile("Camera/photo.jpg"), PATH)).toBe(3);
  });

  test("a copy outlives its original", async () => {
    await files.write(PATH, BYTES);

    await files.copy(PATH, "drafts/copy.jpg");
    await files.remove(PATH);

    expect(await files.readBytes(files.getUri("drafts/copy.jpg"))).toEqual(BYTES);
  });

  test("concurrent writes to one path leave one file", async () => {
    await Promise.all([files.write(PATH, BYTES), files.write(PATH, BYTES)]);

    expect(await files.list("attachments")).toEqual([PATH]);
  });

  test("an interrupted write keeps the previous content", async () => {
    await files.write(PATH, BYTES);
    jest.spyOn(File.prototype, "move").mockRejectedValue(new Error("interrupted"));

    await expect(files.write(PATH, Uint8Array.of(9))).rejects.toThrow("interrupted");

    expect(await files.readBytes(files.getUri(PATH))).toEqual(BYTES);
  });

  test.each([PATH, "attachments"])("remove deletes %s", async (path) => {
    await files.write(PATH, BYTES);

    await files.remove(path);

    expect(await files.exists(PATH)).toBe(false);
  });

  test("remove accepts an absent path", async () => {
    await expect(files.remove(PATH)).resolves.toBeUndefined();
  });

  test("list returns nothing for an absent directory", async () => {
    expect(await files.list("attachments")).toEqual([]);
  });

  test("an upload part names the file by its current URI", async () => {
    const part = await files.createUploadPart(PATH, { name: "receipt.jpg", type: "image/jpeg" });

    expect(part).toEqual({
      uri: Paths.document.uri + PATH,
      name: "receipt.jpg",
      type: "image/jpeg",
    });
  });
});

describe("temporary files", () => {
  test("appended chunks are stored in order", async () => {
    const file = await files.createTemporaryFile("records.zip");

    await file.append(Uint8Array.of(1));
    await file.append(Uint8Array.of(2, 3));

    expect(await files.readBytes(await file.close())).toEqual(BYTES);
  });

  test("a second file with the same name starts empty", async () => {
    const firstFile = await files.createTemporaryFile("records.zip");
    await firstFile.append(BYTES);

    const secondFile = await files.createTemporaryFile("records.zip");

    expect(await files.readBytes(await secondFile.close())).toHaveLength(0);
  });

  test("reserved characters in a name are escaped exactly once", async () => {
    const file = await files.createTemporaryFile("Año #2 [50%].pdf");

    expect(await file.close()).toMatch(/\w\/A%C3%B1o%20%232%20%5B50%25%5D\.pdf$/);
  });

  test("removeTemporaryFile deletes a cache file", async () => {
    const uri = writeCacheFile("Print/report.pdf");

    await files.removeTemporaryFile(uri);

    expect(new File(uri).exists).toBe(false);
  });

  test("removeTemporaryFile never deletes a document", async () => {
    await files.write(PATH, BYTES);

    await files.removeTemporaryFile(files.getUri(PATH));

    expect(await files.exists(PATH)).toBe(true);
  });

  test("clearTemporaryFiles leaves only files that are not the user's", async () => {
    await files.createTemporaryFile("records.csv");
    ["Camera/a.jpg", "ImagePicker/b.heic", "ExponentAsset-font.ttf"].forEach(writeCacheFile);

    await files.clearTemporaryFiles();

    expect(Paths.cache.list().map((entry) => entry.name)).toEqual(["ExponentAsset-font.ttf"]);
  });
});

test("readAssetBase64 reads the local copy of a bundled asset", async () => {
  const localUri = writeCacheFile("ExponentAsset-font.ttf");
  jest.spyOn(Asset.prototype, "downloadAsync").mockResolvedValue({ localUri });

  expect(await files.readAssetBase64(1)).toBe("AQID");
});
