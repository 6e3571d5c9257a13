import { useState } from "react";
import { useStoreApi } from "../../context/StoreContext";
import { DEFAULT_CHOICES } from "../../import/choices";
import { findUnfinishedRun } from "../../import/importJournal";
import ImportResult from "./ImportResult";
import ImportReview from "./ImportReview";
import ImportStart from "./ImportStart";
import { useImportTask } from "./useImportTask";
import { useSpreadsheetPicker } from "./useSpreadsheetPicker";

export default function Import() {
  const store = useStoreApi();
  const [review, setReview] = useState(null);
  const { task, startTask, stopTask, clearTask } = useImportTask();
  const picker = useSpreadsheetPicker((spreadsheet) => {
    const unfinishedRun = findUnfinishedRun(store.getState().localValues, spreadsheet);
    setReview({ spreadsheet, choices: unfinishedRun?.pendingChoices ?? DEFAULT_CHOICES });
  });

  function returnToStart() {
    setReview(null);
    clearTask();
  }

  function chooseAnotherFile() {
    returnToStart();
    picker.pickSpreadsheet();
  }

  if (task) {
    return (
      <ImportResult task={task} onStop={stopTask} onContinue={clearTask} onUndone={returnToStart} />
    );
  }
  if (review) {
    return (
      <ImportReview
        {...review}
        onChange={(changes) => setReview({ ...review, choices: { ...review.choices, ...changes } })}
        onImport={(items) => startTask({ ...review, items })}
        onChooseFile={chooseAnotherFile}
      />
    );
  }
  return (
    <ImportStart
      isReading={picker.isReading}
      errorMessage={picker.errorMessage}
      onChooseFile={picker.pickSpreadsheet}
    />
  );
}
