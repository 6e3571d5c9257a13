import { useWatch } from "react-hook-form";
import AmountField from "../../../components/fields/AmountField";
import DateField from "../../../components/fields/DateField";
import FieldRow from "../../../components/fields/FieldRow";
import { useAppStore } from "../../../context/StoreContext";
import { t } from "../../../locales/i18n";

function getCostLabel({ isRefund, isSplit }) {
  if (isRefund) return t("quickLog.refundAmount");
  return t(isSplit ? "quickLog.wholeBill" : "quickLog.cost");
}

export default function CostAndDateFields({ control }) {
  const costLabel = useWatch({ control, compute: getCostLabel });
  const date = useWatch({ control, name: "date" });
  // A full date fits the field only without the icon.
  const hasIcon = useAppStore((state) => state.today === date);

  return (
    <FieldRow>
      <AmountField control={control} name="cost" label={costLabel} returnKeyType="done" />
      <DateField control={control} name="date" label={t("quickLog.date")} hasIcon={hasIcon} />
    </FieldRow>
  );
}
