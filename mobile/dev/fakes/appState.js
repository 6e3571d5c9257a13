import { systemStore } from "./systemStore";

export const appState = {
  onChange(callback) {
    const reportVisibility = () => callback(document.visibilityState === "visible");
    document.addEventListener("visibilitychange", reportVisibility);

    // On a phone, a permission or the time is changed outside the app, which then resumes.
    const unsubscribe = systemStore.subscribe((state, previousState) => {
      if (
        state.permissions !== previousState.permissions ||
        state.clockOffsetMs !== previousState.clockOffsetMs
      ) {
        callback(false);
        callback(true);
      }
    });

    return () => {
      document.removeEventListener("visibilitychange", reportVisibility);
      unsubscribe();
    };
  },
};
