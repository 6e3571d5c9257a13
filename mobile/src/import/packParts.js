import { sumBy } from "es-toolkit";
import { Zip } from "fflate";

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Returns a ZIP archive of `bytesByPath` for read-excel-file only. No part is compressed, because
 * that library inflates a large part in a Worker, which Hermes lacks. Every CRC-32 is zero, because
 * it verifies none and `zipSync` would spend a tenth of the import's time computing them.
 */
export function packParts(bytesByPath) {
  const chunks = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [filename, bytes] of Object.entries(bytesByPath)) {
    const entry = { filename, size: bytes.length, crc: 0, compression: 0 };
    archive.add(entry);
    entry.ondata(null, bytes, true);
  }
  archive.end();
  return concatenateChunks(chunks);
}
