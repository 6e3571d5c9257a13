import { t } from "../locales/i18n";
import { useDevice } from "./DeviceContext";
import { useFeedback } from "./FeedbackContext";

/** Returns a function that opens a call, text or email URL, or says that no app can. */
export function useOpenUrl() {
  const { linkOpener } = useDevice();
  const { showToast } = useFeedback();

  return async function openUrl(url) {
    const isOpened = await linkOpener.openUrl(url);
    if (!isOpened) showToast({ message: t("common.noAppForLink"), tone: "error" });
  };
}
