import { useCallback, useRef } from "react";
import { t } from "../locales/i18n";
import { useDevice } from "./DeviceContext";
import { useFeedback } from "./FeedbackContext";

/**
 * Returns `save(write, toast)`, which runs a store write and reports the result: a haptic and the
 * optional toast on success, an error toast on failure. It resolves to whether the write was
 * stored. A call made while an earlier one is running is ignored, so a double tap writes once.
 */
export function useSave() {
  const { haptics } = useDevice();
  const { showToast } = useFeedback();
  const isSavingRef = useRef(false);

  return useCallback(
    async (write, toast) => {
      if (isSavingRef.current) return false;
      isSavingRef.current = true;
      try {
        await write();
      } catch {
        showToast({ message: t("common.saveFailed"), tone: "error" });
        return false;
      } finally {
        isSavingRef.current = false;
      }
      haptics.notifySuccess();
      if (toast) showToast(toast);
      return true;
    },
    [haptics, showToast],
  );
}
