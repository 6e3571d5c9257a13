import { AppState } from "react-native";

export const appState = {
  onChange(callback) {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS reports "inactive" while a system prompt covers an app that is still running.
      if (state !== "inactive") callback(state === "active");
    });
    return () => subscription.remove();
  },
};
