import { useState } from "react";
import { useController } from "react-hook-form";
import { useAppStore } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { t } from "../../locales/i18n";
import DatePickerOverlay from "./DatePickerOverlay";
import FieldFrame from "./FieldFrame";
import PickerBox from "./PickerBox";

/** A form's field for a calendar date. `onSelect` runs only for the user's own choice. */
export default function DateField({ control, name, label, hasIcon, onSelect }) {
  const { field, fieldState } = useController({ control, name });
  const { formatFullDate } = useFormat();
  const today = useAppStore((state) => state.today);
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date) {
    field.onChange(date);
    onSelect?.(date);
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        icon="calendar-outline"
        hasIcon={hasIcon}
        valueText={field.value === today ? t("common.today") : formatFullDate(field.value)}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerOverlay
          title={label}
          value={field.value}
          onChange={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
