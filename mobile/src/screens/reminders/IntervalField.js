import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import FieldFrame from "../../components/fields/FieldFrame";
import SelectBox from "../../components/fields/SelectBox";
import TextBox from "../../components/fields/TextBox";
import { INTERVAL_UNITS } from "../../domain/reminderSchedule";
import { t } from "../../locales/i18n";
import { spacing } from "../../styles/tokens";

/** `intervalCount` and `intervalUnit` under one label. */
export default function IntervalField({ control }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: "intervalCount" });
  const { field: unitField } = useController({ control, name: "intervalUnit" });
  const unitOptions = INTERVAL_UNITS.map((unit) => ({
    value: unit,
    label: t(`reminderForm.intervalUnit.${unit}`, { count: Number(value) }),
  }));

  return (
    <FieldFrame label={t("reminderForm.interval")} error={error?.message}>
      <View style={styles.row}>
        <View style={styles.count}>
          <TextBox
            ref={ref}
            label={t("reminderForm.interval")}
            value={value}
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            isInvalid={Boolean(error)}
            onChangeText={onChange}
            onBlur={onBlur}
          />
        </View>
        <View style={styles.unit}>
          <SelectBox
            label={t("reminderForm.intervalUnitLabel")}
            options={unitOptions}
            value={unitField.value}
            onChange={unitField.onChange}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.gap },
  count: { width: 104 },
  unit: { flex: 1 },
});
