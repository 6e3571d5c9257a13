import { assertNoContent, readJson } from "./httpClient";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

export async function startEmailSignIn(httpClient, email) {
  assertNoContent(await httpClient.post("/auth/email/start", { email }));
}

/** @returns {Promise<Schemas["SignInResponse"]>} */
export async function verifyEmailCode(httpClient, body) {
  return readJson(await httpClient.post("/auth/email/verify", body), "token");
}

export async function getProviders(httpClient) {
  return readJson(await httpClient.get("/auth/providers"), "providers").providers;
}

export function getSocialStartUrl(httpClient, provider, codeChallenge) {
  return httpClient.getUri({ url: `/auth/social/${provider}/start`, params: { codeChallenge } });
}

/** @returns {Promise<Schemas["SignInResponse"]>} */
export async function exchangeSocialCode(httpClient, body) {
  return readJson(await httpClient.post("/auth/social", body), "token");
}

export async function revokeToken(httpClient, token) {
  const headers = { Authorization: `Bearer ${token}` };
  assertNoContent(await httpClient.post("/auth/signout", undefined, { headers }));
}
