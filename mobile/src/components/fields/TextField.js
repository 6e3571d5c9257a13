import { useController } from "react-hook-form";
import FieldFrame from "./FieldFrame";
import TextBox from "./TextBox";

/** A form's text field. With `onNext`, the return key reads "next" and keeps the keyboard open. */
export default function TextField({ control, name, label, hint, onNext, ...textBoxProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const nextKeyProps = onNext && {
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: onNext,
  };

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <TextBox
        ref={ref}
        label={label}
        accessibilityHint={error?.message}
        value={value}
        isInvalid={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...nextKeyProps}
        {...textBoxProps}
      />
    </FieldFrame>
  );
}
