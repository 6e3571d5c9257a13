import * as SecureStore from "expo-secure-store";

const SESSION_TOKEN_KEY = "sessionToken";
// Readable by the background task while the phone is locked, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage = {
  /** Resolves to null when there is no token. Rejects between a restart and the first unlock. */
  readSessionToken: () => SecureStore.getItemAsync(SESSION_TOKEN_KEY, OPTIONS),
  writeSessionToken: (token) => SecureStore.setItemAsync(SESSION_TOKEN_KEY, token, OPTIONS),
  deleteSessionToken: () => SecureStore.deleteItemAsync(SESSION_TOKEN_KEY, OPTIONS),
};
