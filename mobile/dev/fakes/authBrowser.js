const CLOSE_POLL_INTERVAL_MS = 250;

function encodeBase64Url(bytes) {
  const base64 = btoa(String.fromCharCode(...bytes));
  return base64.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
}

export const authBrowser = {
  async createCodeChallenge() {
    const codeVerifier = encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
    const digest = await crypto.subtle.digest("SHA-256", new TextEncoder().encode(codeVerifier));
    return { codeVerifier, codeChallenge: encodeBase64Url(new Uint8Array(digest)) };
  },

  /** Opens `url` in a popup. The flow ends at public/sign-in.html, which posts its query string. */
  async openSession(url) {
    const popup = window.open(url, "_blank", "popup,width=420,height=640");
    if (!popup) return { error: "failed" };

    return new Promise((resolve) => {
      const closePoll = setInterval(() => {
        if (popup.closed) finishSession({ error: "cancelled" });
      }, CLOSE_POLL_INTERVAL_MS);

      function handleMessage({ source, data }) {
        if (source === popup) finishSession(Object.fromEntries(new URLSearchParams(data)));
      }

      function finishSession(result) {
        clearInterval(closePoll);
        window.removeEventListener("message", handleMessage);
        popup.close();
        resolve(result);
      }

      window.addEventListener("message", handleMessage);
    });
  },
};
