import { useFormat } from "../../context/useFormat";
import { formatAmount, getCurrencySymbol } from "../../domain/money";
import TextField from "./TextField";

/** A TextField for money. Its value is text; `createAmountSchema` converts it to cents. */
export default function AmountField(textFieldProps) {
  const { languageTag, currency } = useFormat();
  return (
    <TextField
      prefix={getCurrencySymbol({ languageTag, currency })}
      placeholder={formatAmount(0, languageTag)}
      keyboardType="decimal-pad"
      {...textFieldProps}
    />
  );
}
