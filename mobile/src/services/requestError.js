const SESSION_END_CODES = ["unauthorized", "account_deleted"];
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

export class RequestError extends Error {
  /**
   * @param {object} details
   * @param {string} details.code The API's error code, or "unreachable" without an API response.
   * @param {number} [details.status]
   * @param {number} [details.retryAfterSeconds]
   */
  constructor({ code, status, retryAfterSeconds }) {
    super(`Request failed: code=${code}, status=${status}`);
    this.name = "RequestError";
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
    /** The token is no longer valid. */
    this.endsSession = status === 401 && SESSION_END_CODES.includes(code);
    /** The API refused the request's content, so repeating it gives the same result. */
    this.isPermanent =
      code !== "unreachable" && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
  }
}

/** Converts an axios error. A proxy's or captive portal's response counts as no response. */
export function classifyHttpError({ response }) {
  const { code, message } = response?.data ?? {};
  const isApiError = typeof code === "string" && typeof message === "string";
  return new RequestError({
    code: isApiError ? code : "unreachable",
    status: response?.status,
    retryAfterSeconds: Number(response?.headers["retry-after"]) || undefined,
  });
}
