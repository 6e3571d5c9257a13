import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const StoreContext = createContext(null);

/** Returns the store itself, for reading the latest state inside an event handler. */
export function useStoreApi() {
  return useContext(StoreContext);
}

/** `selector` must return the same reference while its inputs are unchanged. */
export function useAppStore(selector) {
  return useStore(useStoreApi(), selector);
}
