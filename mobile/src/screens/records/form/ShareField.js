import FieldFrame from "../../../components/fields/FieldFrame";
import TextBox from "../../../components/fields/TextBox";
import { useDevice } from "../../../context/DeviceContext";
import { useFormat } from "../../../context/useFormat";
import { formatPlainAmount, getCurrencySymbol } from "../../../domain/money";
import { t } from "../../../locales/i18n";

/** One unit's share: the calculated `costCents` until the landlord types another amount. */
export default function ShareField({ unitName, costCents, typedText, error, onChangeText }) {
  const calculatedText = formatPlainAmount(costCents, useDevice().locale.decimalSeparator);

  return (
    <FieldFrame label={unitName} error={error}>
      <TextBox
        label={t("quickLog.split.share", { name: unitName })}
        prefix={getCurrencySymbol(useFormat())}
        value={typedText ?? calculatedText}
        placeholder={calculatedText}
        isInvalid={Boolean(error)}
        keyboardType="decimal-pad"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={onChangeText}
      />
    </FieldFrame>
  );
}
