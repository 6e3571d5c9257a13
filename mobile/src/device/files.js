// A `path` is relative to the document directory, whose location changes when iOS updates the app.
// A `uri` is absolute and must never be stored.
import { Asset } from "expo-asset";
import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";

const EXPORT_DIRECTORY = "Exports";
// The cache directories that hold user content. The rest of the cache includes the loaded fonts.
const TEMPORARY_DIRECTORIES = [
  EXPORT_DIRECTORY,
  "Camera",
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  "Print",
];

function getFile(path) {
  return new File(Paths.document, path);
}

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

// On iOS, `file.write` with `append` raises a native exception when the disk is full.
function appendBytes(file, bytes) {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export const files = {
  getUri: (path) => getFile(path).uri,

  exists: async (path) => getFile(path).exists,

  async moveIn(sourceUri, path) {
    await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
    return getFile(path).size;
  },

  async copy(path, newPath) {
    await getFile(path).copy(prepareDestination(newPath), { overwrite: true });
  },

  /** An interrupted write never leaves a truncated file at `path`. */
  async write(path, bytes) {
    const partialFile = prepareDestination(`${path}.${randomUUID()}.partial`);
    partialFile.write(bytes);
    await partialFile.move(getFile(path), { overwrite: true });
  },

  async remove(path) {
    deleteIfExists(getFile(path));
    deleteIfExists(new Directory(Paths.document, path));
  },

  /** Returns the paths of the files directly inside `directoryPath`. */
  async list(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${directoryPath}/${file.name}`);
  },

  readBytes: async (uri) => new File(uri).bytes(),

  readBase64: async (uri) => new File(uri).base64(),

  createUploadPart: async (path, { name, type }) => ({ uri: getFile(path).uri, name, type }),

  async createTemporaryFile(fileName) {
    const directoryUri = Paths.join(Paths.cache, EXPORT_DIRECTORY, randomUUID());
    // `Paths.join` leaves characters such as "[" unescaped, and Android rejects that URI.
    const file = new File(`${directoryUri}/${encodeURIComponent(fileName)}`);
    file.create({ intermediates: true });
    return {
      append: async (bytes) => appendBytes(file, bytes),
      close: async () => file.uri,
    };
  },

  /** Ignores a file in the document directory, which may be the only copy of a receipt. */
  async removeTemporaryFile(uri) {
    if (!uri.startsWith(Paths.document.uri)) deleteIfExists(new File(uri));
  },

  async clearTemporaryFiles() {
    TEMPORARY_DIRECTORIES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
  },

  async readAssetBase64(assetModule) {
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    return new File(localUri).base64();
  },
};
