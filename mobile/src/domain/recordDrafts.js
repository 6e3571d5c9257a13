// A draft is an unsaved Quick Log form, kept in `localValues` under the id that its record has or
// will have. Each staged attachment has its own key, so the camera and the form never write the
// same value.
import { sortBy, uniq } from "es-toolkit";

const FORM_KEY_PREFIX = "draftForm:";
const ATTACHMENT_KEY_PREFIX = "draftAttachment:";

export const getDraftFormKey = (recordId) => FORM_KEY_PREFIX + recordId;

export const getDraftAttachmentKey = (attachmentId) => ATTACHMENT_KEY_PREFIX + attachmentId;

function listValuesByPrefix(localValues, prefix) {
  return Object.keys(localValues)
    .filter((key) => key.startsWith(prefix))
    .map((key) => localValues[key]);
}

// The app can be terminated after a save and before its draft is removed. The next two functions
// leave out what was saved, so that it is neither saved twice nor discarded.
function listUnsavedForms({ localValues, records }) {
  return listValuesByPrefix(localValues, FORM_KEY_PREFIX).filter(
    (form) => form.initialRecord || !records.has(form.recordId),
  );
}

function listUnsavedAttachments({ localValues, attachments }) {
  return listValuesByPrefix(localValues, ATTACHMENT_KEY_PREFIX).filter(
    (attachment) => !attachments.has(attachment.id),
  );
}

/**
 * @returns {{recordId: string, initialRecord: ?object, initialValues: object, values: object} |
 *   undefined} `initialRecord` is the record when editing began, or null for a new record.
 */
export function findDraftForm(state, recordId) {
  return listUnsavedForms(state).find((form) => form.recordId === recordId);
}

/** Returns the staged attachments of a draft, in the order in which they were added. */
export function listDraftAttachments(state, recordId) {
  const attachments = listUnsavedAttachments(state).filter((item) => item.recordId === recordId);
  return sortBy(attachments, ["draftIndex"]);
}

export function createDraftAttachment(state, recordId, staged) {
  const lastIndex = listDraftAttachments(state, recordId).pop()?.draftIndex ?? -1;
  return { ...staged, recordId, draftIndex: lastIndex + 1 };
}

export function isDraftAttachment(attachment) {
  return attachment.draftIndex !== undefined;
}

/** Returns `{recordId, title, unitId, isNew, attachments}` for each draft. */
export function listDrafts(state) {
  const parts = [...listUnsavedForms(state), ...listUnsavedAttachments(state)];

  return uniq(parts.map((part) => part.recordId)).map((recordId) => {
    const form = findDraftForm(state, recordId);
    const record = form?.initialRecord ?? state.records.get(recordId);
    const { title = "", unitId = null } = form?.values ?? record ?? {};
    const attachments = listDraftAttachments(state, recordId);
    return { recordId, title: title.trim(), unitId, isNew: !record, attachments };
  });
}

export function hasDraft(state, recordId) {
  return listDrafts(state).some((draft) => draft.recordId === recordId);
}

/** Returns the record id of the new-record draft that "Log repair" resumes, for `unitId` if given. */
export function findResumableDraftId(state, unitId) {
  return listDrafts(state).find((draft) => draft.isNew && (!unitId || draft.unitId === unitId))
    ?.recordId;
}
