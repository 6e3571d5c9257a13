// A target, `{recordId, isDraft}`, is where new attachments go: a saved record, or the Quick Log
// draft of that record. It is plain data, so it can be a route parameter or a local value.
import { JPEG_CONTENT_TYPE } from "../../domain/attachments";
import { MAX_ATTACHMENT_COUNT } from "../../domain/limits";
import {
  createDraftAttachment,
  getDraftAttachmentKey,
  isDraftAttachment,
  listDraftAttachments,
} from "../../domain/recordDrafts";
import { selectAttachmentsByRecord } from "../../store/selectors";

const STAGING_ERROR_CODES = ["tooLarge", "unreadable"];

/** Returns the saved attachments of `target`, then those of its draft. */
export function listAttachments(state, { recordId, isDraft }) {
  const saved = selectAttachmentsByRecord(state).get(recordId) ?? [];
  return isDraft ? [...saved, ...listDraftAttachments(state, recordId)] : saved;
}

export function getRemainingCount(state, target) {
  return MAX_ATTACHMENT_COUNT - listAttachments(state, target).length;
}

export function createImageSources(uris, kind) {
  return uris.map((uri) => ({ uri, kind, contentType: JPEG_CONTENT_TYPE }));
}

async function addAttachment(store, { recordId, isDraft }, source) {
  const staged = await store.getState().stageAttachment(source);
  const state = store.getState();
  if (!isDraft) return state.saveRow("attachments", { ...staged, recordId });
  const draftAttachment = createDraftAttachment(state, recordId, staged);
  return state.setLocalValue(getDraftAttachmentKey(staged.id), draftAttachment);
}

/**
 * Adds each of `sources` (parameters of `stageAttachment`) in turn; one that fails does not stop
 * the rest. Resolves with `addedCount` and the last `errorCode`, or null.
 */
export async function addAttachments(store, target, sources) {
  let addedCount = 0;
  let errorCode = null;
  for (const source of sources) {
    if (getRemainingCount(store.getState(), target) <= 0) {
      return { addedCount, errorCode: "limitReached" };
    }
    try {
      await addAttachment(store, target, source);
      addedCount += 1;
    } catch (error) {
      errorCode = STAGING_ERROR_CODES.includes(error.code) ? error.code : "storageFailed";
    }
  }
  return { addedCount, errorCode };
}

export function toggleReceipt(state, attachment) {
  const kind = attachment.kind === "receipt" ? "photo" : "receipt";
  return isDraftAttachment(attachment)
    ? state.setLocalValue(getDraftAttachmentKey(attachment.id), { ...attachment, kind })
    : state.saveRow("attachments", { id: attachment.id, kind });
}

export async function removeAttachment(state, attachment) {
  if (!isDraftAttachment(attachment)) return state.deleteRow("attachments", attachment.id);
  await state.setLocalValue(getDraftAttachmentKey(attachment.id), null);
  return state.discardStagedAttachments([attachment]);
}
