import { limitAsync } from "es-toolkit";
import { isPdf } from "../domain/attachments";
import { downloadAttachment } from "../services/attachmentService";
import { getOriginalPath, getThumbnailPath } from "../sync/attachmentPaths";
import { isLive } from "../sync/rowStatus";
import { stageFile } from "./attachmentStaging";

const CONCURRENT_DOWNLOAD_COUNT = 4;

export function createAttachmentsSlice({ device, sessions }) {
  const { files } = device;
  const downloadsByPath = new Map();
  const downloadFile = limitAsync(async (httpClient, attachment, size, path) => {
    await files.write(path, await downloadAttachment(httpClient, attachment, size));
  }, CONCURRENT_DOWNLOAD_COUNT);

  function downloadOnce(httpClient, attachment, size, path) {
    if (!downloadsByPath.has(path)) {
      const download = downloadFile(httpClient, attachment, size, path);
      downloadsByPath.set(
        path,
        download.finally(() => downloadsByPath.delete(path)),
      );
    }
    return downloadsByPath.get(path);
  }

  return {
    stageAttachment: async (source) => stageFile(sessions.requireSession(), source),

    async copyStagedAttachment(staged) {
      const copy = { ...staged, id: device.ids.createId() };
      const localUri = getOriginalPath(sessions.requireSession().namespace, copy);
      await files.copy(staged.localUri, localUri);
      return { ...copy, localUri };
    },

    /** Keeps the file of a saved attachment, which a draft restored after termination can name. */
    async discardStagedAttachments(stagedAttachments) {
      const { replica } = sessions.requireSession();
      const unsavedAttachments = await replica.transact((transaction) =>
        stagedAttachments.filter(({ id }) => !isLive(transaction.get("attachments", id))),
      );
      await Promise.all(unsavedAttachments.map(({ localUri }) => files.remove(localUri)));
    },

    /** @param {"thumbnail" | "full"} size The original serves as either when the phone has it. */
    async loadAttachmentUri(attachment, size) {
      const { namespace, httpClient } = sessions.requireSession();
      const originalPath = getOriginalPath(namespace, attachment);
      if (await files.exists(originalPath)) return files.getUri(originalPath);

      const servedSize = isPdf(attachment) ? "full" : size;
      const path = servedSize === "full" ? originalPath : getThumbnailPath(namespace, attachment);
      if (!(await files.exists(path))) await downloadOnce(httpClient, attachment, servedSize, path);
      return files.getUri(path);
    },
  };
}
