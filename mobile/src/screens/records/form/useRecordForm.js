import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { isEqual } from "es-toolkit";
import { useForm, useWatch } from "react-hook-form";
import { useFormExit } from "../../../components/common/useFormExit";
import { useDevice } from "../../../context/DeviceContext";
import { useFeedback } from "../../../context/FeedbackContext";
import { useAppStore, useStoreApi } from "../../../context/StoreContext";
import { useFormat } from "../../../context/useFormat";
import { useSave } from "../../../context/useSave";
import { MAX_RECORD_COUNT } from "../../../domain/limits";
import { isDraftAttachment, listDraftAttachments } from "../../../domain/recordDrafts";
import { createRecordSchema } from "../../../domain/recordForm";
import { t } from "../../../locales/i18n";
import { selectUnits } from "../../../store/selectors";
import { saveSubmission } from "./saveSubmission";
import { useDraftStorage } from "./useDraftStorage";

/** Holds the values of `draftForm` from opening until they are saved or discarded. */
export function useRecordForm(draftForm, attachments) {
  const { recordId, initialRecord, initialValues } = draftForm;
  const navigation = useNavigation();
  const store = useStoreApi();
  const save = useSave();
  const { ids, locale } = useDevice();
  const { showToast } = useFeedback();
  const { formatCents } = useFormat();
  const isEditing = useAppStore((state) => initialRecord !== null && state.records.has(recordId));
  const units = useAppStore(selectUnits).filter(
    (unit) => !unit.archived || unit.id === initialRecord?.unitId,
  );

  const unitIds = units.map((unit) => unit.id);
  const form = useForm({
    resolver: zodResolver(createRecordSchema({ unitIds, locale, formatCents })),
    defaultValues: draftForm.values,
    shouldFocusError: false,
  });
  const hasChangedValues = useWatch({
    control: form.control,
    compute: (values) => !isEqual(values, initialValues),
  });

  const { flushDraft, removeDraft } = useDraftStorage(form, draftForm);
  const discardDraft = () => removeDraft(listDraftAttachments(store.getState(), recordId));
  const hasChanges = hasChangedValues || attachments.some(isDraftAttachment);
  const { exitForm, isExiting } = useFormExit(hasChanges, discardDraft);

  function showTimeline(shares) {
    const share = shares.find(({ unitId }) => unitId === form.getValues("unitId")) ?? shares[0];
    navigation.popTo("UnitDetail", { unitId: share.unitId });
  }

  async function saveRecord(submission) {
    const state = store.getState();
    const { shares } = submission;
    if (!isEditing && state.records.size + shares.length > MAX_RECORD_COUNT) {
      const message = t("quickLog.recordLimit", { maximum: MAX_RECORD_COUNT });
      showToast({ message, tone: "error" });
      return;
    }

    async function writeRecord() {
      await saveSubmission(state, { draftForm, submission, createId: ids.createId });
      await removeDraft(listDraftAttachments(state, recordId));
    }
    const message = isEditing
      ? t("quickLog.changesSaved")
      : t("quickLog.saved", { count: shares.length });
    if (await save(writeRecord, { message })) {
      exitForm(() => (isEditing ? navigation.goBack() : showTimeline(shares)));
    }
  }

  return { form, units, isEditing, isExiting, saveRecord, flushDraft, discardDraft };
}
