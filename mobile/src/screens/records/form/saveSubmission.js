import { noop } from "es-toolkit";
import { pickChangedFields } from "../../../domain/changedFields";
import { listDraftAttachments } from "../../../domain/recordDrafts";
import { planContractorLink } from "./contractorLink";

/** The first share is saved as `recordId`, with only its changes if there is an `initialRecord`. */
async function writeRows(state, { submission, originals, createId }, recordId, initialRecord) {
  const { shares, contractorName, ...commonFields } = submission;
  const { contractorId, contractorWrites } = planContractorLink(state, submission, createId);
  const records = shares.map((share, index) => ({
    id: index === 0 ? recordId : createId(),
    ...pickChangedFields({ ...commonFields, contractorId, ...share }, initialRecord),
  }));

  const writes = [
    ...contractorWrites,
    ...records.map((fields) => ({ collection: "records", fields })),
  ];

  const copies = [];
  try {
    for (const { id } of records.slice(1)) {
      for (const original of originals) {
        copies.push({ ...(await state.copyStagedAttachment(original)), recordId: id });
      }
    }
    const firstAttachments = originals.map((item) => ({ ...item, recordId }));
    for (const fields of [...firstAttachments, ...copies]) {
      writes.push({ collection: "attachments", fields });
    }
    await state.saveRows(writes);
  } catch (error) {
    await state.discardStagedAttachments(copies).catch(noop);
    throw error;
  }
}

/**
 * Saves the output of `createRecordSchema` and the draft's attachments in one write. Deletion is
 * final, so the draft of a record that was deleted meanwhile is saved under a new id.
 */
export async function saveSubmission(state, { draftForm, submission, createId }) {
  const { recordId, initialRecord } = draftForm;
  const content = { submission, originals: listDraftAttachments(state, recordId), createId };
  const writeAsNew = () => writeRows(state, content, createId(), null);

  if (initialRecord && !state.records.has(recordId)) return writeAsNew();
  return writeRows(state, content, recordId, initialRecord).catch((error) => {
    if (error.code !== "deleted") throw error;
    return writeAsNew();
  });
}
