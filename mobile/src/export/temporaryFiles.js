/** Returns `read(uri)` and removes the temporary file at `uri`. */
export async function consumeTemporaryFile(files, uri, read) {
  try {
    return await read(uri);
  } finally {
    await files.removeTemporaryFile(uri);
  }
}
