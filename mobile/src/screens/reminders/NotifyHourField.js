import { clamp } from "es-toolkit";
import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, useWindowDimensions } from "react-native";
import Chip from "../../components/common/Chip";
import ChipRow from "../../components/common/ChipRow";
import Sheet from "../../components/common/Sheet";
import FieldFrame from "../../components/fields/FieldFrame";
import PickerBox from "../../components/fields/PickerBox";
import { useFormat } from "../../context/useFormat";
import { formatNotifyHour, NOTIFY_HOURS } from "../../domain/notifyHour";
import { t } from "../../locales/i18n";

// Three columns, and fewer with large text.
const COLUMN_WIDTH_PERCENT = 30;

export default function NotifyHourField({ control }) {
  const { field } = useController({ control, name: "notifyHour" });
  const { languageTag } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const flexBasis = `${COLUMN_WIDTH_PERCENT * clamp(useWindowDimensions().fontScale, 1, 2)}%`;
  const label = t("reminders.alertTime");

  function selectHour(hour) {
    field.onChange(hour);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label}>
      <PickerBox
        label={label}
        icon="time-outline"
        valueText={formatNotifyHour(field.value, languageTag)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ChipRow role="radiogroup" aria-label={label} isWrapped>
            {NOTIFY_HOURS.map((hour) => (
              <Chip
                key={hour}
                role="radio"
                label={formatNotifyHour(hour, languageTag)}
                isSelected={hour === field.value}
                onPress={() => selectHour(hour)}
                style={[styles.chip, { flexBasis }]}
              />
            ))}
          </ChipRow>
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, maxWidth: "100%", gap: 1, paddingHorizontal: 0 },
});
