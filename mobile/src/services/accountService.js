import { assertNoContent, readJson } from "./httpClient";

export async function putAccount(httpClient, changes) {
  return readJson(await httpClient.put("/account", changes), "id");
}

export async function deleteRemoteAccount(httpClient) {
  assertNoContent(await httpClient.delete("/account"));
}
