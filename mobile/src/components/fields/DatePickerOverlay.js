import { useDevice } from "../../context/DeviceContext";
import { usePalette } from "../../context/PaletteContext";
import { t } from "../../locales/i18n";
import Button from "../common/Button";
import Sheet from "../common/Sheet";

/** Shows the platform's date picker: its own dialog on Android, and in a sheet on iOS. */
export default function DatePickerOverlay({ title, value, onChange, onClose }) {
  const { DatePicker, presentation } = useDevice().datePicker;
  const { isDark, brandFill } = usePalette();
  const isDialog = presentation === "dialog";

  // The inline picker also reports a change of month or year, so it stays open until Done.
  function handleChange(date) {
    if (isDialog) onClose();
    onChange(date);
  }

  const picker = (
    <DatePicker
      value={value}
      isDark={isDark}
      accentColor={brandFill}
      onChange={handleChange}
      onDismiss={onClose}
    />
  );
  if (isDialog) return picker;

  return (
    <Sheet
      title={title}
      footer={<Button label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      {picker}
    </Sheet>
  );
}
