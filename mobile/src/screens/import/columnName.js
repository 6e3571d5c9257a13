import { t } from "../../locales/i18n";

export function getColumnName({ header, index }) {
  return header || t("importing.columns.unnamed", { columnNumber: index + 1 });
}
