import SwitchRow from "../../components/fields/SwitchRow";
import { t } from "../../locales/i18n";
import ReviewSection from "./ReviewSection";

export default function CategoriesSection({ categories, choices, onChange }) {
  const selectedCount = categories.filter((category) => category.isSelected).length;
  if (categories.length === 1 && selectedCount === 1) return null;

  return (
    <ReviewSection
      icon="pricetags-outline"
      title={t("importing.categories.title")}
      subtitle={t("importing.review.included", { selectedCount, totalCount: categories.length })}
      items={categories}
      renderItem={({ key, name, rowCount, isSelected }) => (
        <SwitchRow
          key={key}
          label={name}
          hint={t("importing.categories.rowCount", { count: rowCount })}
          value={isSelected}
          onChange={(value) =>
            onChange({ categorySelections: { ...choices.categorySelections, [key]: value } })
          }
        />
      )}
    />
  );
}
