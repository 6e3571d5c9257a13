import { useState } from "react";
import Chip from "../../components/common/Chip";
import ChipRow from "../../components/common/ChipRow";
import OptionSheet from "../../components/common/OptionSheet";
import { STATUSES } from "../../domain/recordOptions";
import { t } from "../../locales/i18n";
import { listCategoryOptions } from "../records/categoryOptions";

export default function TimelineFilters({ filter, onChange }) {
  const [isCategorySheetOpen, setIsCategorySheetOpen] = useState(false);
  const categoryOptions = [
    { value: null, label: t("timeline.allCategories"), icon: "apps-outline" },
    ...listCategoryOptions(),
  ];

  return (
    <>
      <ChipRow>
        {[null, ...STATUSES].map((status) => (
          <Chip
            key={String(status)}
            role="radio"
            label={t(status ? `status.${status}` : "timeline.all")}
            isSelected={filter.status === status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
        <Chip
          label={t(filter.category ? `category.${filter.category}` : "timeline.category")}
          trailingIcon="chevron-down"
          isSelected={filter.category !== null}
          onPress={() => setIsCategorySheetOpen(true)}
        />
      </ChipRow>
      {isCategorySheetOpen && (
        <OptionSheet
          title={t("timeline.category")}
          options={categoryOptions}
          value={filter.category}
          onSelect={(category) => onChange({ ...filter, category })}
          onClose={() => setIsCategorySheetOpen(false)}
        />
      )}
    </>
  );
}
