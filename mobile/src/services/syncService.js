import { readJson } from "./httpClient";

/** @typedef {import("./apiTypes").components["schemas"]} Schemas */

const BULK_TIMEOUT_MS = 60_000;

/**
 * @param {string | null} cursor
 * @returns {Promise<Schemas["PullResponse"]>}
 */
export async function getChanges(httpClient, cursor) {
  const config = { params: { since: cursor }, timeout: BULK_TIMEOUT_MS };
  return readJson(await httpClient.get("/sync", config), "cursor");
}

/**
 * @param {Schemas["PushRequest"]} bodiesByCollection
 * @returns {Promise<Schemas["PushResponse"]>}
 */
export async function postRows(httpClient, bodiesByCollection) {
  const config = { timeout: BULK_TIMEOUT_MS };
  return readJson(await httpClient.post("/sync", bodiesByCollection, config), "records");
}

export function getUpdatesUrl(httpClient) {
  return httpClient.getUri({ url: "/updates" }).replace(/^http/, "ws");
}
