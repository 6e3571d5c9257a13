const TEMPORARY_DIRECTORY_URI = "file:///cache/";

export function createFakeFiles() {
  const documents = new Map();
  const temporaryFiles = new Map();
  let documentDirectoryUri = "file:///documents/";
  let temporaryFileCount = 0;
  let isWriteFailing = false;

  function readDocument(path) {
    if (!documents.has(path)) throw new Error(`No such file: path=${path}`);
    return documents.get(path);
  }

  function readUri(uri) {
    if (uri.startsWith(documentDirectoryUri)) {
      return readDocument(uri.slice(documentDirectoryUri.length));
    }
    if (!temporaryFiles.has(uri)) throw new Error(`No such file: uri=${uri}`);
    return temporaryFiles.get(uri);
  }

  function assertWritable(path) {
    if (isWriteFailing) throw new Error(`No space left on device: path=${path}`);
  }

  function writeDocument(path, bytes) {
    assertWritable(path);
    documents.set(path, bytes);
  }

  function listDescendants(directory) {
    return [...documents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  /** Stores `content` (text or bytes) as a picker would, and returns its URI. */
  function putTemporaryFile(fileName, content) {
    temporaryFileCount += 1;
    const uri = `${TEMPORARY_DIRECTORY_URI}${temporaryFileCount}/${encodeURIComponent(fileName)}`;
    temporaryFiles.set(uri, new Uint8Array(Buffer.from(content)));
    return uri;
  }

  return {
    getUri: (path) => documentDirectoryUri + path,
    exists: async (path) => documents.has(path),
    async moveIn(sourceUri, path) {
      const bytes = readUri(sourceUri);
      writeDocument(path, bytes);
      temporaryFiles.delete(sourceUri);
      return bytes.length;
    },
    copy: async (path, newPath) => writeDocument(newPath, readDocument(path)),
    write: async (path, bytes) => writeDocument(path, bytes),
    async remove(path) {
      [path, ...listDescendants(path)].forEach((filePath) => documents.delete(filePath));
    },
    list: async (directory) =>
      listDescendants(directory).filter((path) => !path.includes("/", directory.length + 1)),
    readBytes: async (uri) => readUri(uri),
    readBase64: async (uri) => Buffer.from(readUri(uri)).toString("base64"),
    createUploadPart: async (path, { name, type }) =>
      new File([readDocument(path)], name, { type }),
    async createTemporaryFile(fileName) {
      const chunks = [];
      return {
        async append(bytes) {
          assertWritable(fileName);
          chunks.push(Buffer.from(bytes));
        },
        close: async () => putTemporaryFile(fileName, Buffer.concat(chunks)),
      };
    },
    async removeTemporaryFile(uri) {
      temporaryFiles.delete(uri);
    },
    clearTemporaryFiles: async () => temporaryFiles.clear(),
    readAssetBase64: async () => Buffer.from("bundled asset").toString("base64"),

    documents,
    temporaryFiles,
    readUri,
    putTemporaryFile,
    /** Moves the document directory, as an iOS app update does. `uri` ends with a slash. */
    setDocumentDirectoryUri(uri) {
      documentDirectoryUri = uri;
    },
    setWritesFailing(isFailing) {
      isWriteFailing = isFailing;
    },
  };
}
