import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useFeedback } from "../../context/FeedbackContext";
import { t } from "../../locales/i18n";

/**
 * Asks before a form with `hasChanges` is left by any route, including swipe and Android back.
 * `exitForm(navigate)` leaves without asking, by default with goBack. `isExiting` stays true
 * during the closing animation, when the form must not accept another submit.
 */
export function useFormExit(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const [exit, setExit] = useState(null);

  usePreventRemove(hasChanges && !exit, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });

  // Navigation waits for the render in which usePreventRemove is off.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return {
    isExiting: exit !== null,
    exitForm: (navigate = () => navigation.goBack()) =>
      setExit((current) => current ?? { navigate }),
  };
}
