import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";

const REDIRECT_URL = "mendbook://sign-in";

function toBase64Url(base64) {
  return base64.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");
}

export const authBrowser = {
  /** Returns a PKCE (RFC 7636) pair. Two UUIDs make a valid verifier with 244 random bits. */
  async createCodeChallenge() {
    const codeVerifier = randomUUID() + randomUUID();
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
      encoding: CryptoEncoding.BASE64,
    });
    return { codeVerifier, codeChallenge: toBase64Url(digest) };
  },

  async openSession(url) {
    const result = await openAuthSessionAsync(url, REDIRECT_URL);
    if (result.type !== "success") return { error: "cancelled" };
    const { searchParams } = new URL(result.url);
    const code = searchParams.get("code");
    return code ? { code } : { error: searchParams.get("error") ?? "failed" };
  },
};
