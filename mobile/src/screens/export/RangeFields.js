import { isEqual } from "es-toolkit";
import Chip from "../../components/common/Chip";
import ChipRow from "../../components/common/ChipRow";
import DateField from "../../components/fields/DateField";
import FieldFrame from "../../components/fields/FieldFrame";
import FieldRow from "../../components/fields/FieldRow";
import { useDevice } from "../../context/DeviceContext";
import { getPresetRanges } from "../../domain/exportPresets";
import { t } from "../../locales/i18n";

/** The form's `start` and `end` fields, whose current values are `range`, and presets for both. */
export default function RangeFields({ control, setValue, range, today }) {
  const { haptics, locale } = useDevice();

  function selectRange({ start, end }) {
    haptics.notifySelection();
    setValue("start", start);
    setValue("end", end);
  }

  return (
    <>
      <FieldFrame label={t("export.period")}>
        <ChipRow role="radiogroup" aria-label={t("export.period")} isWrapped>
          {Object.entries(getPresetRanges(today, locale.regionCode)).map(([name, presetRange]) => (
            <Chip
              key={name}
              role="radio"
              label={t(`export.preset.${name}`)}
              isSelected={isEqual(presetRange, range)}
              onPress={() => selectRange(presetRange)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <FieldFrame error={range.start > range.end ? t("export.reversedRange") : undefined}>
        <FieldRow>
          <DateField control={control} name="start" label={t("export.start")} hasIcon={false} />
          <DateField control={control} name="end" label={t("export.end")} hasIcon={false} />
        </FieldRow>
      </FieldFrame>
    </>
  );
}
