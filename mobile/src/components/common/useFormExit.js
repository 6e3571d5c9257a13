import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

/**
 * Asks before a form with `hasChanges` is left by any route, including swipe and Android back.
 * `exitForm(navigate)` leaves without asking, by default with goBack. `isExiting` stays true
 * during the closing animation, when the form must not accept another submit.
 */
export function useFormExit(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [exit, setExit] = useState(null);

  usePreventRemove(hasChanges && !exit, async ({ data }) => {
    if (!(await confirmDiscard())) return;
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
