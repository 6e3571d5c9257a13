import Chip from "../../components/common/Chip";
import ChipField from "../../components/fields/ChipField";
import { t } from "../../locales/i18n";

/** The form's `unitIds` field. No selection means every unit, archived ones included. */
export default function UnitsField({ control, units, isAllSelected, onSelectAll }) {
  return (
    <ChipField
      control={control}
      name="unitIds"
      label={t("export.units")}
      isMultiple
      isWrapped
      options={units.map(({ id, name, archived }) => ({
        value: id,
        label: archived ? t("export.archivedUnit", { name }) : name,
      }))}
      leading={
        <Chip
          role="checkbox"
          label={t("export.allUnits")}
          isSelected={isAllSelected}
          onPress={onSelectAll}
        />
      }
    />
  );
}
