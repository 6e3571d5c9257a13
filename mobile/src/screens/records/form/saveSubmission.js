import { noop } from "es-toolkit";
import { pickChangedFields } from "../../../domain/changedFields";
import { listDraftAttachments } from "../../../domain/recordDrafts";
import { NEW_CONTRACTOR_ID } from "../../../domain/recordForm";
import { findContractorByName } from "../../../domain/recordSuggestions";
import { selectContractors } from "../../../store/selectors";

/** Returns the contractor to link: a stored row, the fields of a new one, or undefined. */
export function resolveContractor(state, { contractorId, contractorName }, createId) {
  if (contractorId !== NEW_CONTRACTOR_ID) return state.contractors.get(contractorId);
  if (!contractorName) return undefined;
  const contractor = findContractorByName(selectContractors(state), contractorName);
  return contractor ?? { id: createId(), name: contractorName };
}

/** The first share is saved as `recordId`, with only its changes if there is an `initialRecord`. */
async function writeRows(state, { submission, originals, createId }, recordId, initialRecord) {
  const { shares, contractorName, ...commonFields } = submission;
  const contractor = resolveContractor(state, submission, createId);
  const contractorId = contractor?.id ?? null;
  const records = shares.map((share, index) => ({
    id: index === 0 ? recordId : createId(),
    ...pickChangedFields({ ...commonFields, contractorId, ...share }, initialRecord),
  }));

  const writes = records.map((fields) => ({ collection: "records", fields }));
  if (contractor && !state.contractors.has(contractorId)) {
    writes.unshift({ collection: "contractors", fields: contractor });
  }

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
