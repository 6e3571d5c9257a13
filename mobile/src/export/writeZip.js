import { deflateSync, strToU8, Zip, ZipPassThrough } from "fflate";
import { t } from "../locales/i18n";
import { getArchivePath } from "./fileNames";

const DEFLATE_METHOD = 8;

// Streaming readers reject stored entries of undeclared size, so an entry is a deflate stream.
// fflate's ZipDeflate is unsuitable: the archive retains each entry's buffer until it ends.
class UncompressedDeflateEntry extends ZipPassThrough {
  compression = DEFLATE_METHOD;

  process(bytes, isFinal) {
    this.ondata(null, deflateSync(bytes, { level: 0 }), isFinal);
  }
}

function createZipWriter(outputFile) {
  const pendingChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await outputFile.append(chunk);
  }

  return {
    async addFile(path, bytes) {
      const zipEntry = new UncompressedDeflateEntry(path);
      zip.add(zipEntry);
      zipEntry.push(bytes, true);
      await flushChunks();
    },
    async endArchive() {
      zip.end();
      await flushChunks();
    },
  };
}

async function readOriginal(job, file) {
  try {
    return await job.device.files.readBytes(await job.loadUri(file.attachment, "full"));
  } catch {
    job.addOmission(file, "unavailable");
    return null;
  }
}

/** Writes `textFiles` (text by path), the originals of `files`, and a list of any that are missing. */
export async function writeZip(job, { textFiles, files }) {
  const zipWriter = createZipWriter(job.outputFile);
  for (const [path, text] of Object.entries(textFiles)) {
    await zipWriter.addFile(path, strToU8(text));
  }

  job.setFileCount(files.length);
  await job.processFiles(files, async (file) => {
    const bytes = await readOriginal(job, file);
    if (bytes) await zipWriter.addFile(getArchivePath(file), bytes);
  });

  const missingPaths = job.listOmissions().map(getArchivePath);
  if (missingPaths.length > 0) {
    const text = [t("exportFile.missingFilesIntroduction"), "", ...missingPaths, ""].join("\r\n");
    await zipWriter.addFile(t("exportFile.missingFiles"), strToU8(text));
  }
  await zipWriter.endArchive();
}
