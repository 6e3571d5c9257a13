import { isPdf } from "../domain/attachments";
import { downloadAttachment, uploadAttachment } from "../services/attachmentService";
import { isServerReachable } from "../services/healthService";
import { getOriginalPath, getStoredFileName } from "./attachmentPaths";
import { applyServerRow } from "./merge";
import { getCheckpoint } from "./metadata";
import { applyParentDeletion } from "./pushRows";
import { clearFailure, hasUnsentFile, isBlocked, isLive, requeueRow } from "./rowStatus";
import { getBackoffDelay } from "./scheduling";

const MAX_RETRY_COUNT = 5;

function isReady(replica, attachment) {
  return (
    hasUnsentFile(attachment) &&
    !isBlocked(replica, "attachments", attachment) &&
    replica.get("records", attachment.recordId).isOnServer
  );
}

function updateAttachment(transaction, id, getUpdatedRow) {
  const row = transaction.get("attachments", id);
  if (isLive(row)) transaction.set("attachments", id, getUpdatedRow(row));
}

function setUploadState(transaction, id, uploadState) {
  updateAttachment(transaction, id, (row) => ({ ...row, uploadState }));
}

/** A restore queues every file; a thumbnail request avoids resending those that survived. */
async function isFileOnServer(httpClient, attachment) {
  if (!attachment.isOnServer || isPdf(attachment)) return false;
  try {
    await downloadAttachment(httpClient, attachment, "thumbnail");
    return true;
  } catch (error) {
    if (error.status !== 404) throw error;
    return false;
  }
}

/** Resolves to the server's row, or to null when there is nothing to send. */
async function transferFile({ device, httpClient, namespace }, attachment) {
  const path = getOriginalPath(namespace, attachment);
  if (!(await device.files.exists(path))) {
    // The phone that added the file resends it.
    if (attachment.localUri === null || attachment.isOnServer) return null;
    const error = new Error(`The attachment's file does not exist: path=${path}`);
    throw Object.assign(error, { code: "file_missing", isPermanent: true });
  }
  if (await isFileOnServer(httpClient, attachment)) return null;
  const partOptions = { name: getStoredFileName(attachment), type: attachment.contentType };
  const filePart = await device.files.createUploadPart(path, partOptions);
  return uploadAttachment(httpClient, attachment, filePart);
}

function applySuccess(transaction, id, serverRow) {
  if (serverRow) applyServerRow(transaction, "attachments", serverRow);
  updateAttachment(transaction, id, (row) => ({ ...clearFailure(row), uploadState: "done" }));
}

function applyFailure(transaction, attachment, { code = "file_missing", isPermanent }) {
  if (code === "parent_deleted") return applyParentDeletion(transaction, "attachments", attachment);
  if (code === "parent_missing") {
    const record = transaction.get("records", attachment.recordId);
    return transaction.set("records", record.id, requeueRow(record));
  }
  updateAttachment(transaction, attachment.id, (row) => {
    const uploadAttemptCount = (row.uploadAttemptCount ?? 0) + 1;
    return isPermanent || uploadAttemptCount > MAX_RETRY_COUNT
      ? { ...row, uploadState: "failed", failureCode: code }
      : { ...row, uploadAttemptCount };
  });
}

/** A termination leaves its upload stored as "uploading". */
export function requeueInterruptedUploads(replica) {
  return replica.transact((transaction) => {
    for (const { id, uploadState } of replica.listUnsent("attachments")) {
      if (uploadState === "uploading") setUploadState(transaction, id, "queued");
    }
  });
}

/** Uploads one file at a time. `requestSync` is called when a file's backoff ends. */
export function createUploadQueue(session, requestSync) {
  const { replica, httpClient } = session;
  const backoffTimers = new Map();

  function startBackoff({ id, uploadAttemptCount = 0 }, error) {
    function endBackoff() {
      backoffTimers.delete(id);
      requestSync();
    }
    backoffTimers.set(id, setTimeout(endBackoff, getBackoffDelay(uploadAttemptCount + 1, error)));
  }

  async function handleError(attachment, error) {
    await replica.transact((transaction) => setUploadState(transaction, attachment.id, "queued"));
    // Time offline or signed out says nothing about the file, so it uses none of its retries.
    if (error.endsSession) throw error;
    if (error.code === "unreachable" && !(await isServerReachable(httpClient))) throw error;
    await replica.transact((transaction) => applyFailure(transaction, attachment, error));
    const row = replica.get("attachments", attachment.id);
    if (isReady(replica, row)) startBackoff(attachment, error);
    else if (error.code === "parent_missing") throw error;
  }

  async function upload(attachment) {
    const { id } = attachment;
    const { epoch } = getCheckpoint(replica);
    await replica.transact((transaction) => setUploadState(transaction, id, "uploading"));
    let serverRow;
    try {
      serverRow = await transferFile(session, attachment);
    } catch (error) {
      return handleError(attachment, error);
    }
    await replica.transact((transaction) => {
      // An acknowledgement from before a restore is void; the restore queued the file again.
      if (getCheckpoint(transaction).epoch === epoch) applySuccess(transaction, id, serverRow);
    });
  }

  return {
    /** Uploads each file that is ready. Rejects when the whole queue should be retried later. */
    async drain() {
      const attachments = replica.listUnsent("attachments");
      for (const { id } of attachments) {
        const attachment = replica.get("attachments", id);
        if (isReady(replica, attachment) && !backoffTimers.has(id)) await upload(attachment);
      }
    },

    clearBackoff() {
      backoffTimers.forEach((timer) => clearTimeout(timer));
      backoffTimers.clear();
    },
  };
}
