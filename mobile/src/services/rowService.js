import { assertNoContent, readJson } from "./httpClient";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Unit" | "Contractor" | "Reminder" | "Record" | "Attachment" | "Tombstone"]>} */
export async function putRow(httpClient, collection, body) {
  return readJson(await httpClient.put(`/${collection}/${body.id}`, body), "id");
}

/** The server refuses to delete a unit when `epoch` is given and is no longer its own. */
export async function deleteRemoteRow(httpClient, collection, id, epoch) {
  const params = collection === "units" ? { epoch } : {};
  assertNoContent(await httpClient.delete(`/${collection}/${id}`, { params }));
}
