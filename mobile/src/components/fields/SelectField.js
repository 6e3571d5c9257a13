import { useController } from "react-hook-form";
import FieldFrame from "./FieldFrame";
import SelectBox from "./SelectBox";

export default function SelectField({ control, name, label, ...selectBoxProps }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <SelectBox
        label={label}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
        {...selectBoxProps}
      />
    </FieldFrame>
  );
}
