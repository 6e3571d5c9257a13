import { t } from "../../locales/i18n";

const MAX_NAME_COUNT = 3;

/** Returns text such as "1A, 2B, 3C and 4 more". */
export function summarizeNames(names) {
  const text = names.slice(0, MAX_NAME_COUNT).join(", ");
  const remainingCount = names.length - MAX_NAME_COUNT;
  return remainingCount > 0 ? t("importing.review.moreNames", { text, remainingCount }) : text;
}
