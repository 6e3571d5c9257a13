import { useCallback, useEffect, useMemo, useState } from "react";
import { Keyboard } from "react-native";
import { FeedbackContext } from "../../context/FeedbackContext";
import ConfirmDialog from "./ConfirmDialog";
import Toast from "./Toast";

/** Shows the toasts and confirmations of `useFeedback` above every screen. */
export default function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const dismissToast = useCallback(() => setToast(null), []);

  const feedback = useMemo(
    () => ({
      showToast: setToast,
      confirm(request) {
        Keyboard.dismiss();
        return new Promise((resolve) => setConfirmation({ request, resolve }));
      },
      cancelConfirmation: () => setConfirmation(null),
    }),
    [],
  );

  // A confirmation that closes without an answer resolves to false.
  useEffect(() => () => confirmation?.resolve(false), [confirmation]);

  function handleAnswer(answer) {
    setConfirmation(null);
    confirmation.resolve(answer === "confirm");
    if (answer === "alternative") confirmation.request.alternative.onPress();
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast toast={toast} onDismiss={dismissToast} />}
      {confirmation && <ConfirmDialog request={confirmation.request} onAnswer={handleAnswer} />}
    </FeedbackContext>
  );
}
