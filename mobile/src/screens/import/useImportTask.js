import { useRef, useState } from "react";
import { useDevice } from "../../context/DeviceContext";
import { useStoreApi } from "../../context/StoreContext";
import { useSave } from "../../context/useSave";
import { startImportRun, writeImport } from "../../import/writeImport";

/** `task` is null until an import starts, then `{run, isWriting, writtenCount, totalCount}`. */
export function useImportTask() {
  const store = useStoreApi();
  const device = useDevice();
  const save = useSave();
  const [task, setTask] = useState(null);
  const abortControllerRef = useRef(null);
  const updateTask = (changes) => setTask((current) => ({ ...current, ...changes }));

  async function runTask({ spreadsheet, choices, items }) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const run = await startImportRun({ store, device, spreadsheet, choices });
    const onProgress = (writtenCount) => updateTask({ writtenCount });

    setTask({ run, isWriting: true, writtenCount: 0, totalCount: items.length });
    try {
      await writeImport({ store, device, run, items, signal, onProgress });
    } finally {
      updateTask({ isWriting: false });
    }
  }

  return {
    task,
    startTask: (request) => save(() => runTask(request)),
    stopTask: () => abortControllerRef.current.abort(),
    clearTask: () => setTask(null),
  };
}
