import { compact } from "es-toolkit";
import { useState } from "react";
import Button from "../../components/common/Button";
import { useFeedback } from "../../context/FeedbackContext";
import { useStoreApi } from "../../context/StoreContext";
import { useSave } from "../../context/useSave";
import { planUndo, undoImport } from "../../import/undoImport";
import { t } from "../../locales/i18n";

function describeUndo({ records, units, contractors, keptRecordCount }) {
  const counts = compact([
    t("common.recordCount", { count: records.length }),
    units.length > 0 && t("common.unitCount", { count: units.length }),
    contractors.length > 0 && t("importing.contractorCount", { count: contractors.length }),
  ]);
  return compact([
    t("importing.undo.message", { counts: counts.join(", ") }),
    keptRecordCount > 0 && t("importing.undo.kept", { count: keptRecordCount }),
  ]).join(" ");
}

export default function UndoImportButton({ run, onUndone, ...buttonProps }) {
  const store = useStoreApi();
  const { confirm } = useFeedback();
  const save = useSave();
  const [isUndoing, setIsUndoing] = useState(false);

  async function confirmUndo() {
    const isConfirmed = await confirm({
      title: t("importing.undo.title"),
      message: describeUndo(planUndo(store.getState(), run.id)),
      confirmLabel: t("importing.undo.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsUndoing(true);
    const toast = { message: t("importing.undo.done") };
    const isUndone = await save(() => undoImport(store, run.id), toast);
    setIsUndoing(false);
    if (isUndone) onUndone?.();
  }

  return <Button variant="secondary" isBusy={isUndoing} onPress={confirmUndo} {...buttonProps} />;
}
