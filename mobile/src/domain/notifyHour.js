import { memoize, range } from "es-toolkit";

export const NOTIFY_HOURS = range(24);

const getTimeFormat = memoize(
  (languageTag) =>
    new Intl.DateTimeFormat(languageTag, { hour: "numeric", minute: "2-digit", timeZone: "UTC" }),
);

export function formatNotifyHour(hour, languageTag) {
  return getTimeFormat(languageTag).format(Date.UTC(2000, 0, 1, hour));
}
