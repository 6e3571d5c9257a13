import { CATEGORIES } from "../../domain/recordOptions";
import { t } from "../../locales/i18n";
import { CATEGORY_ICONS } from "../../styles/icons";

export function listCategoryOptions() {
  return CATEGORIES.map((value) => ({
    value,
    label: t(`category.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
}
