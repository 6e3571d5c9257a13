import { useState } from "react";
import OptionSheet from "../common/OptionSheet";
import PickerBox from "./PickerBox";

/** Picks one of `options` ({value, label, detail?, icon?}) in a sheet; not bound to a form. */
export default function SelectBox({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerBox label={label} valueText={selectedOption.label} onPress={() => setIsOpen(true)} />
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
