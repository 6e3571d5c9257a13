import { useEffect, useRef, useState } from "react";
import { useDevice } from "../../context/DeviceContext";
import { useFeedback } from "../../context/FeedbackContext";
import { useAppStore } from "../../context/StoreContext";
import { t } from "../../locales/i18n";

const IDLE_TASK = { status: "idle" };

/**
 * Runs `createFile(request, environment)` and shares its file. `task.status` is "idle", "running",
 * "failed", "ready", or "incomplete" while a file with omissions awaits the landlord's decision.
 * Unmounting cancels the export. A new `request` makes an earlier result obsolete.
 */
export function useExportTask(createFile, request) {
  const device = useDevice();
  const { showToast } = useFeedback();
  const loadAttachmentUri = useAppStore((state) => state.loadAttachmentUri);
  const [task, setTask] = useState(IDLE_TASK);
  // Refs, because a second press can arrive before the state of the first has rendered.
  const abortControllerRef = useRef(null);
  const isSharingRef = useRef(false);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function shareFile(file) {
    setTask({ status: "ready", file, request });
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    try {
      await device.shareSheet.shareFile(file.uri, {
        mimeType: file.mimeType,
        title: file.fileName,
      });
    } catch {
      showToast({ message: t("export.shareFailed"), tone: "error" });
    }
    isSharingRef.current = false;
  }

  async function startExport() {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    function onProgress(progress) {
      if (!signal.aborted) setTask({ status: "running", progress });
    }

    onProgress({ stage: "starting", completedCount: 0, totalCount: 0 });
    const file = await createFile(request, { device, loadAttachmentUri, signal, onProgress }).catch(
      () => null,
    );
    if (signal.aborted) return;

    abortControllerRef.current = null;
    if (!file) {
      setTask({ status: "failed", request });
    } else if (file.omissions.length > 0) {
      setTask({ status: "incomplete", file });
    } else {
      device.haptics.notifySuccess();
      await shareFile(file);
    }
  }

  function cancelExport() {
    abortControllerRef.current?.abort();
    abortControllerRef.current = null;
    setTask(IDLE_TASK);
  }

  const isObsolete = task.request && task.request !== request;
  return { task: isObsolete ? IDLE_TASK : task, startExport, cancelExport, shareFile };
}
