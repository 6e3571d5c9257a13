/** A record counts as synced only when its attachments are on the server too. */
export function getRecordSyncState(record, attachments = []) {
  const uploadStates = attachments.map((attachment) => attachment.uploadState);
  if (record.syncState === "failed" || uploadStates.includes("failed")) return "failed";
  return uploadStates.every((state) => state === "done") ? record.syncState : "pending";
}
