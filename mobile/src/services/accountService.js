import { assertNoContent, readJson } from "./httpClient";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

/**
 * @param {Schemas["AccountUpdate"]} changes
 * @returns {Promise<Schemas["User"]>}
 */
export async function putAccount(httpClient, changes) {
  return readJson(await httpClient.put("/account", changes), "id");
}

export async function deleteRemoteAccount(httpClient) {
  assertNoContent(await httpClient.delete("/account"));
}
