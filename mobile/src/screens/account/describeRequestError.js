import { t } from "../../locales/i18n";

/** Returns the user text for an error from one of the store's session actions. */
export function describeRequestError(error) {
  const minuteCount = Math.ceil((error.retryAfterSeconds || 60) / 60);
  return t([`requestError.${error.code}`, "requestError.unknown"], { count: minuteCount });
}
