import { noop } from "es-toolkit";
import { pickChangedFields } from "../../../domain/changedFields";
import { listDraftAttachments } from "../../../domain/recordDrafts";
import { NEW_CONTRACTOR_ID } from "../../../domain/recordForm";
import { findContractorByName } from "../../../domain/recordSuggestions";
import { selectContractors } from "../../../store/selectors";

/** Returns the contractor to link: a stored row, the fields of a new one, or undefined. */
function resolveContractor(state, { contractorId, contractorName }, createId) {
  if (contractorId !== NEW_CONTRACTOR_ID) return state.contractors.get(contractorId);
  if (!contractorName) return undefined;
  const contractor = findContractorByName(selectContractors(state), contractorName);
  return contractor ?? { id: createId(), name: contractorName };
}

/** Returns the fields to save for each share. A record deleted during the edit is created anew. */
function listRecordFields(state, { recordId, initialRecord }, shares, createId) {
  if (initialRecord && state.records.has(recordId)) {
    return [{ id: recordId, ...pickChangedFields(shares[0], initialRecord) }];
  }
  return shares.map((share, index) => ({
    ...share,
    id: index === 0 && !initialRecord ? recordId : createId(),
  }));
}

/** Saves the output of `createRecordSchema` and the draft's attachments in one write. */
export async function saveSubmission(state, { draftForm, submission, createId }) {
  const { shares, contractorName, ...commonFields } = submission;
  const contractor = resolveContractor(state, submission, createId);
  const contractorId = contractor?.id ?? null;
  const fieldsByShare = shares.map((share) => ({ ...commonFields, contractorId, ...share }));
  const records = listRecordFields(state, draftForm, fieldsByShare, createId);

  const writes = records.map((fields) => ({ collection: "records", fields }));
  if (contractor && !state.contractors.has(contractorId)) {
    writes.unshift({ collection: "contractors", fields: contractor });
  }

  const originals = listDraftAttachments(state, draftForm.recordId);
  const copies = [];
  try {
    for (const { id: recordId } of records.slice(1)) {
      for (const original of originals) {
        copies.push({ ...(await state.copyStagedAttachment(original)), recordId });
      }
    }
    const firstAttachments = originals.map((item) => ({ ...item, recordId: records[0].id }));
    for (const fields of [...firstAttachments, ...copies]) {
      writes.push({ collection: "attachments", fields });
    }
    await state.saveRows(writes);
  } catch (error) {
    await state.discardStagedAttachments(copies).catch(noop);
    throw error;
  }
}
