import { systemStore } from "./systemStore";

export const clock = {
  now: () => Date.now() + systemStore.getState().clockOffsetMs,
};

/** Moves the clock to `dateTime` (local unless it has an offset), from where it keeps running. */
export function setClock(dateTime) {
  systemStore.setState({ clockOffsetMs: new Date(dateTime).getTime() - Date.now() });
}
