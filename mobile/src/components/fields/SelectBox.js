import { useState } from "react";
import { t } from "../../locales/i18n";
import OptionSheet from "../common/OptionSheet";
import PickerBox from "./PickerBox";

/** Picks one of `options` ({value, label, detail?, icon?}) in a sheet; not bound to a form. */
export default function SelectBox({ label, options, value, onChange, ...pickerBoxProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerBox
        label={label}
        valueText={selectedOption?.label ?? t("common.choose")}
        isPlaceholder={!selectedOption}
        onPress={() => setIsOpen(true)}
        {...pickerBoxProps}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
