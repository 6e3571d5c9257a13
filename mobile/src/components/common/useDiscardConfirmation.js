import { useFeedback } from "../../context/FeedbackContext";
import { t } from "../../locales/i18n";

/** Returns a function that asks whether to discard a form's changes, and resolves to the answer. */
export function useDiscardConfirmation() {
  const { confirm } = useFeedback();
  return () =>
    confirm({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel"),
      isDestructive: true,
    });
}
