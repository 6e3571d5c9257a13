// A file's uri is an object URL. Like an iOS container path, it changes between launches.
const fileNamesByUri = new Map();

export function createBlobUri(blob, fileName) {
  const uri = URL.createObjectURL(blob);
  fileNamesByUri.set(uri, fileName);
  return uri;
}

export function revokeBlobUri(uri) {
  URL.revokeObjectURL(uri);
  fileNamesByUri.delete(uri);
}

export function listBlobUris() {
  return [...fileNamesByUri.keys()];
}

export function getFileName(uri) {
  return fileNamesByUri.get(uri);
}

export async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}
