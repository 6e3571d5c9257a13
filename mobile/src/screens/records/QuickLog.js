import { useState } from "react";
import MissingItem from "../../components/common/MissingItem";
import { useDevice } from "../../context/DeviceContext";
import { useStoreApi } from "../../context/StoreContext";
import { findDraftForm, findResumableDraftId, hasDraft } from "../../domain/recordDrafts";
import { createRecordFormValues } from "../../domain/recordForm";
import { getDefaultUnitId } from "../../domain/recordSuggestions";
import { t } from "../../locales/i18n";
import { selectActiveUnits, selectRecords } from "../../store/selectors";
import RecordForm from "./form/RecordForm";

function createDraftForm(state, { recordId, unitId }, decimalSeparator) {
  const initialRecord = state.records.get(recordId) ?? null;
  const fields = initialRecord ?? {
    unitId: unitId ?? getDefaultUnitId(selectActiveUnits(state), selectRecords(state)),
    date: state.today,
  };
  const values = createRecordFormValues(fields, decimalSeparator);
  return { recordId, initialRecord, initialValues: values, values };
}

/** Logs a repair, or edits `recordId`. Either resumes its draft if there is one. */
export default function QuickLog({ route }) {
  const { unitId, recordId: requestedId } = route.params ?? {};
  const store = useStoreApi();
  const { ids, locale } = useDevice();

  function openForm(recordId = ids.createId()) {
    const state = store.getState();
    return {
      key: ids.createId(),
      isRestored: hasDraft(state, recordId),
      draftForm:
        findDraftForm(state, recordId) ??
        createDraftForm(state, { recordId, unitId }, locale.decimalSeparator),
    };
  }

  const [{ key, isRestored, draftForm }, setOpenForm] = useState(() =>
    openForm(requestedId ?? findResumableDraftId(store.getState(), unitId)),
  );

  if (draftForm.recordId === requestedId && !draftForm.initialRecord && !isRestored) {
    return <MissingItem title={t("recordDetail.missing")} />;
  }

  return (
    <RecordForm
      key={key}
      draftForm={draftForm}
      isRestored={isRestored}
      onStartOver={() => setOpenForm(openForm(store.getState().records.get(requestedId)?.id))}
    />
  );
}
