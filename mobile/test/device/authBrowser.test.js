import { digestStringAsync, randomUUID } from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import nodeCrypto from "node:crypto";

import { authBrowser } from "../../src/device/authBrowser";

jest.mock("expo-crypto");
jest.mock("expo-web-browser");

const START_URL = "https://mendbook.test/auth/social/google/start";

describe("createCodeChallenge", () => {
  beforeEach(() => {
    randomUUID.mockReturnValue("112dd4c3-244a-4022-8b20-e2da0a1c9b90");
    digestStringAsync.mockImplementation(async (algorithm, text, { encoding }) =>
      nodeCrypto.createHash(algorithm).update(text).digest(encoding),
    );
  });

  test("the verifier is valid by RFC 7636", async () => {
    const { codeVerifier } = await authBrowser.createCodeChallenge();

    expect(codeVerifier).toMatch(/^[\w.~-]{43,128}$/);
  });

  // The base64 digest of this verifier contains "+", "/" and "=".
  test("the challenge is the verifier's SHA-256 digest in base64url", async () => {
    const { codeVerifier, codeChallenge } = await authBrowser.createCodeChallenge();

    expect(codeChallenge).toBe(
      nodeCrypto.createHash("sha256").update(codeVerifier).digest("base64url"),
    );
  });
});

describe("openSession", () => {
  test("waits for the redirect to the app's scheme", async () => {
    openAuthSessionAsync.mockResolvedValue({ type: "cancel" });

    await authBrowser.openSession(START_URL);

    expect(openAuthSessionAsync).toHaveBeenCalledWith(START_URL, "mendbook://sign-in");
  });

  test.each([
    ["mendbook://sign-in?code=a-b_c", { code: "a-b_c" }],
    ["mendbook://sign-in?code=abc#", { code: "abc" }],
    ["mendbook://sign-in?error=email_in_use", { error: "email_in_use" }],
    ["mendbook://sign-in", { error: "failed" }],
  ])("reads %s as %j", async (url, expected) => {
    openAuthSessionAsync.mockResolvedValue({ type: "success", url });

    expect(await authBrowser.openSession(START_URL)).toEqual(expected);
  });

  test.each(["cancel", "dismiss"])("reads a %s result as cancelled", async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });

    expect(await authBrowser.openSession(START_URL)).toEqual({ error: "cancelled" });
  });
});
