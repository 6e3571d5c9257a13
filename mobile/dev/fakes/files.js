import { difference } from "es-toolkit";
import { Asset } from "expo-asset";
import { createStore, delMany, entries, set } from "idb-keyval";
import { createBlobUri, listBlobUris, readBlob, revokeBlobUri } from "./blobUris";

const MISSING_FILE_URI = "blob:missing";

const fileDatabase = createStore("preview-files", "blobs");
const urisByPath = new Map();

function registerFile(path, blob) {
  urisByPath.set(path, createBlobUri(blob, path.split("/").at(-1)));
}

/** Reads the stored files, which the synchronous `getUri` needs before the app starts. */
export async function loadFiles() {
  for (const [path, blob] of await entries(fileDatabase)) registerFile(path, blob);
}

async function writeBlob(path, blob) {
  await set(path, blob, fileDatabase);
  registerFile(path, blob);
}

function getUri(path) {
  return urisByPath.get(path) ?? MISSING_FILE_URI;
}

function listDescendantPaths(directory) {
  return [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
}

function revokeTemporaryUris(uris) {
  difference(uris, [...urisByPath.values()]).forEach(revokeBlobUri);
}

async function readBase64(uri) {
  const blob = await readBlob(uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(",").at(-1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const files = {
  getUri,
  exists: async (path) => urisByPath.has(path),
  list: async (directory) =>
    listDescendantPaths(directory).filter((path) => path.lastIndexOf("/") === directory.length),
  write: (path, bytes) => writeBlob(path, new Blob([bytes])),
  copy: async (path, newPath) => writeBlob(newPath, await readBlob(getUri(path))),

  async moveIn(sourceUri, path) {
    const blob = await readBlob(sourceUri);
    await writeBlob(path, blob);
    revokeBlobUri(sourceUri);
    return blob.size;
  },

  async remove(path) {
    const removedPaths = [path, ...listDescendantPaths(path)];
    await delMany(removedPaths, fileDatabase);
    for (const removedPath of removedPaths) {
      revokeBlobUri(getUri(removedPath));
      urisByPath.delete(removedPath);
    }
  },

  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  readBase64,
  readAssetBase64: (assetModule) => readBase64(Asset.fromModule(assetModule).uri),

  async createUploadPart(path, { name, type }) {
    return new File([await readBlob(getUri(path))], name, { type });
  },

  async createTemporaryFile(fileName) {
    const chunks = [];
    return {
      async append(bytes) {
        chunks.push(new Blob([bytes]));
      },
      close: async () => createBlobUri(new Blob(chunks), fileName),
    };
  },

  removeTemporaryFile: async (uri) => revokeTemporaryUris([uri]),
  clearTemporaryFiles: async () => revokeTemporaryUris(listBlobUris()),
};
