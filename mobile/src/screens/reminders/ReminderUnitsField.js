import { useWatch } from "react-hook-form";
import Chip from "../../components/common/Chip";
import ChipField from "../../components/fields/ChipField";
import { t } from "../../locales/i18n";

/** Chooses `unitIds` for a new reminder, or the `unitId` of an existing one. */
export default function ReminderUnitsField({ control, setValue, units, isNew }) {
  const unitIds = useWatch({ control, name: "unitIds" });
  const options = units.map((unit) => ({ value: unit.id, label: unit.name }));

  if (!isNew) {
    return (
      <ChipField control={control} name="unitId" label={t("reminderForm.unit")} options={options} />
    );
  }

  const areAllSelected = units.every((unit) => unitIds.includes(unit.id));

  function toggleAllUnits() {
    const nextIds = areAllSelected ? [] : units.map((unit) => unit.id);
    setValue("unitIds", nextIds, { shouldDirty: true, shouldValidate: !areAllSelected });
  }

  return (
    <ChipField
      control={control}
      name="unitIds"
      label={t("reminderForm.units")}
      hint={unitIds.length > 1 && t("reminderForm.unitsHint")}
      options={options}
      isMultiple
      isWrapped
      leading={
        units.length > 1 && (
          <Chip
            role="checkbox"
            label={t("reminderForm.allUnits")}
            isSelected={areAllSelected}
            onPress={toggleAllUnits}
          />
        )
      }
    />
  );
}
