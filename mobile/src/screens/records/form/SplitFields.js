import { useFormState, useWatch } from "react-hook-form";
import Button from "../../../components/common/Button";
import Surface from "../../../components/common/Surface";
import ChipField from "../../../components/fields/ChipField";
import FieldRow from "../../../components/fields/FieldRow";
import SwitchRow from "../../../components/fields/SwitchRow";
import { useDevice } from "../../../context/DeviceContext";
import { previewShares } from "../../../domain/recordForm";
import { getDefaultSplitUnitIds } from "../../../domain/sharedCost";
import { t } from "../../../locales/i18n";
import FormSection from "./FormSection";
import ShareField from "./ShareField";

/** "Split between units". A typed share stays as typed, and the others divide the rest equally. */
export default function SplitFields({ form, units, registerSection }) {
  const { control, setValue, trigger } = form;
  const { decimalSeparator } = useDevice().locale;
  const { isSubmitted, errors } = useFormState({ control });
  const values = useWatch({ control });
  const { isSplit, typedShares } = values;

  if (units.length < 2 && !isSplit) return null;

  const shares = previewShares(values, { unitIds: units.map(({ id }) => id), decimalSeparator });

  function changeShares(nextShares) {
    setValue("typedShares", nextShares);
    if (isSubmitted) trigger();
  }

  function toggleSplit(isOn) {
    setValue("isSplit", isOn);
    setValue("splitUnitIds", isOn ? getDefaultSplitUnitIds(units, values.unitId) : []);
    changeShares({});
  }

  return (
    <FormSection ref={registerSection("splitUnitIds")}>
      <Surface>
        <SwitchRow
          label={t("quickLog.split.label")}
          hint={t("quickLog.split.hint")}
          value={isSplit}
          onChange={toggleSplit}
        />
        {isSplit && (
          <ChipField
            control={control}
            name="splitUnitIds"
            label={t("quickLog.split.units")}
            options={units.map(({ id, name }) => ({ value: id, label: name }))}
            isMultiple
            isWrapped
          />
        )}
        {shares.length > 0 && (
          <FormSection ref={registerSection("typedShares")}>
            <FieldRow>
              {shares.map(({ unitId, costCents }) => (
                <ShareField
                  key={unitId}
                  unitName={units.find(({ id }) => id === unitId).name}
                  costCents={costCents}
                  typedText={typedShares[unitId]}
                  error={errors.typedShares?.[unitId]?.message}
                  onChangeText={(text) => changeShares({ ...typedShares, [unitId]: text })}
                />
              ))}
            </FieldRow>
            {Object.keys(typedShares).length > 0 && (
              <Button
                label={t("quickLog.split.reset")}
                variant="secondary"
                isCompact
                onPress={() => changeShares({})}
              />
            )}
          </FormSection>
        )}
      </Surface>
    </FormSection>
  );
}
