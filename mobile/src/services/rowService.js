import { assertNoContent, readJson } from "./httpClient";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Unit" | "Contractor" | "Reminder" | "Record" | "Attachment" | "Tombstone"]>} */
export async function putRow(httpClient, collection, body) {
  return readJson(await httpClient.put(`/${collection}/${body.id}`, body), "id");
}

export async function deleteRemoteRow(httpClient, collection, id) {
  assertNoContent(await httpClient.delete(`/${collection}/${id}`));
}
