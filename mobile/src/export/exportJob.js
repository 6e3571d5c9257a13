import { delay, Mutex } from "es-toolkit";

// Concurrent print calls can hang on Android, and a cancelled export may still be printing.
const exportMutex = new Mutex();

function createCancellationError() {
  return new Error("The export was cancelled: signal.aborted=true");
}

/** Settles with `promise`, or rejects as soon as `signal` aborts. */
function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createCancellationError());
    signal.addEventListener("abort", handleAbort);
    promise.then(resolve, reject).then(() => signal.removeEventListener("abort", handleAbort));
  });
}

function createJob(outputFile, { device, loadAttachmentUri, signal, onProgress }) {
  const omissionsByAttachment = new Map();
  const progress = { completedCount: 0, totalCount: 0 };

  /** Lets the UI render and handle a press of Cancel, then throws if the export was cancelled. */
  async function checkCancellation() {
    await delay(0);
    if (signal.aborted) throw createCancellationError();
  }

  async function reportStage(stage) {
    onProgress({ ...progress, stage });
    await checkCancellation();
  }

  return {
    device,
    outputFile,
    checkCancellation,
    reportStage,

    loadUri: (attachment, size) => rejectOnAbort(loadAttachmentUri(attachment, size), signal),

    /** @param {"unavailable" | "unmergeable"} reason */
    addOmission({ entry, attachment }, reason) {
      omissionsByAttachment.set(attachment.id, { entry, attachment, reason });
    },

    listOmissions: () => [...omissionsByAttachment.values()],

    /** Sets the number of files in all later calls of `processFiles`. */
    setFileCount(fileCount) {
      progress.totalCount = fileCount;
    },

    /** Awaits `processFile` for one file at a time, so that only one file is ever in memory. */
    async processFiles(files, processFile) {
      for (const file of files) {
        await reportStage("files");
        await processFile(file);
        progress.completedCount += 1;
      }
    },
  };
}

/**
 * Creates a temporary file and passes `writeContent` a job with which to fill it. Exports run one
 * at a time. One that fails or is cancelled rejects and leaves no file.
 *
 * @param {{device: object, loadAttachmentUri: Function, signal: AbortSignal, onProgress: Function}} environment
 * @returns {Promise<{uri: string, omissions: object[]}>} `omissions` lists attachments left out.
 */
export async function runExportJob(fileName, writeContent, environment) {
  const { files } = environment.device;
  await exportMutex.acquire();
  try {
    const outputFile = await files.createTemporaryFile(fileName);
    const job = createJob(outputFile, environment);
    try {
      await writeContent(job);
      await job.checkCancellation();
    } catch (error) {
      await files.removeTemporaryFile(await outputFile.close());
      throw error;
    }
    return { uri: await outputFile.close(), omissions: job.listOmissions() };
  } finally {
    exportMutex.release();
  }
}
