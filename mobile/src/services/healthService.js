import { readJson } from "./httpClient";

export async function isServerReachable(httpClient) {
  try {
    readJson(await httpClient.get("/health"), "status");
    return true;
  } catch {
    return false;
  }
}
