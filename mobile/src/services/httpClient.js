import { create } from "axios";
import { classifyHttpError, RequestError } from "./requestError";

const REQUEST_TIMEOUT_MS = 30_000;

/**
 * Creates the axios instance that services take as their first parameter. Each session has its
 * own, so work left over from one account can never be sent with another account's token.
 *
 * @param {object} transport The device's `transport`.
 * @param {object} [session] Omitted for the sign-in routes.
 * @param {() => Promise<string | null>} session.getSessionToken
 * @param {AbortSignal} session.signal Cancels every request and drops late responses.
 * @param {(code: string) => void} session.onUnauthorized
 */
export function createHttpClient(transport, session) {
  const httpClient = create({
    baseURL: transport.serverUrl,
    adapter: transport.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    signal: session?.signal,
  });

  httpClient.interceptors.request.use(async (config) => {
    const token = await session?.getSessionToken();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });

  httpClient.interceptors.response.use(undefined, (cause) => {
    const error = classifyHttpError(cause);
    if (error.endsSession) session?.onUnauthorized(error.code);
    throw error;
  });

  return httpClient;
}

/** A captive portal answers any request with 200, so a success status alone proves nothing. */
export function assertApiResponse(response, hasExpectedShape) {
  if (!hasExpectedShape) throw new RequestError({ code: "unreachable", status: response.status });
}

export function assertNoContent(response) {
  assertApiResponse(response, response.status === 204);
}

/** Returns the JSON body, which must have the property `requiredKey`. */
export function readJson(response, requiredKey) {
  assertApiResponse(response, response.data?.[requiredKey] !== undefined);
  return response.data;
}
