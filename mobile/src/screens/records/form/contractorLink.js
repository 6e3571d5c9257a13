import { NEW_CONTRACTOR_ID } from "../../../domain/recordForm";
import { findContractorByName } from "../../../domain/recordSuggestions";
import { selectContractors } from "../../../store/selectors";

function resolveContractor(state, { contractorId, contractorName }, createId) {
  if (contractorId !== NEW_CONTRACTOR_ID) return state.contractors.get(contractorId);
  if (!contractorName) return undefined;
  const contractor = findContractorByName(selectContractors(state), contractorName);
  return contractor ?? { id: createId(), name: contractorName };
}

/** Returns the `contractorId` for a ContractorField's `values`, and the write of a new contractor. */
export function planContractorLink(state, values, createId) {
  const contractor = resolveContractor(state, values, createId);
  const isNew = contractor && !state.contractors.has(contractor.id);
  return {
    contractorId: contractor?.id ?? null,
    contractorWrites: isNew ? [{ collection: "contractors", fields: contractor }] : [],
  };
}
