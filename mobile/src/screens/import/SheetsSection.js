import { difference, xor } from "es-toolkit";
import SwitchRow from "../../components/fields/SwitchRow";
import { t } from "../../locales/i18n";
import ReviewSection from "./ReviewSection";

export default function SheetsSection({ sheetNames, choices: { excludedSheetNames }, onChange }) {
  const selectedCount = difference(sheetNames, excludedSheetNames).length;
  if (sheetNames.length === 1 && selectedCount === 1) return null;

  return (
    <ReviewSection
      icon="copy-outline"
      title={t("importing.sheets.title")}
      subtitle={t("importing.review.included", { selectedCount, totalCount: sheetNames.length })}
      items={sheetNames}
      renderItem={(name) => (
        <SwitchRow
          key={name}
          label={name}
          value={!excludedSheetNames.includes(name)}
          onChange={() => onChange({ excludedSheetNames: xor(excludedSheetNames, [name]) })}
        />
      )}
    />
  );
}
