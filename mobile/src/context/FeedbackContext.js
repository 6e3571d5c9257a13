import { createContext, useContext } from "react";

export const FeedbackContext = createContext(null);

/**
 * @returns {{
 *   showToast: (toast: {message: string, tone?: "success" | "error", action?: {label: string, onPress: Function}}) => void,
 *   confirm: (request: {title: string, message: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean, alternative?: {label: string, onPress: Function}}) => Promise<boolean>,
 *   cancelConfirmation: () => void
 * }}
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
