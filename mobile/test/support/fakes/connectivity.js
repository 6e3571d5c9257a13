import { createHash, randomBytes } from "node:crypto";

import { createListenerSet } from "./listenerSet";

/** Fails every request as axios's XHR adapter does offline. Its socket never connects. */
export function createUnreachableTransport() {
  return {
    serverUrl: "https://mendbook.test",
    async httpAdapter(config) {
      const details = { isAxiosError: true, code: "ERR_NETWORK", config };
      throw Object.assign(new Error("Network Error"), details);
    },
    openWebSocket: () => Object.assign(new EventTarget(), { readyState: 0, close() {} }),
  };
}

export function createFakeNetwork() {
  const listeners = createListenerSet();
  let isOnline = true;

  return {
    isOnline: async () => isOnline,
    onChange: listeners.subscribe,

    setOnline(value) {
      isOnline = value;
      listeners.emit(value);
    },
  };
}

export function createFakeAuthBrowser() {
  const openedUrls = [];
  let resolveRedirect = () => ({ error: "cancelled" });

  return {
    async createCodeChallenge() {
      const codeVerifier = randomBytes(32).toString("hex");
      const codeChallenge = createHash("sha256").update(codeVerifier).digest("base64url");
      return { codeVerifier, codeChallenge };
    },
    async openSession(url) {
      openedUrls.push(url);
      return resolveRedirect(url);
    },

    openedUrls,
    /** `handler(url)` returns the redirect's `{code}` or `{error}`. */
    setRedirectHandler(handler) {
      resolveRedirect = handler;
    },
  };
}
