import { useWatch } from "react-hook-form";
import RowList from "../../../components/common/RowList";
import ChipField from "../../../components/fields/ChipField";
import SwitchField from "../../../components/fields/SwitchField";
import { EXPENSE_TYPES } from "../../../domain/recordOptions";
import { getDeductibleForType } from "../../../domain/taxTreatment";
import { t } from "../../../locales/i18n";

export default function TaxFields({ form: { control, setValue } }) {
  const [expenseType, taxDeductible] = useWatch({
    control,
    name: ["expenseType", "taxDeductible"],
  });

  return (
    <>
      <ChipField
        control={control}
        name="expenseType"
        label={t("quickLog.expenseType")}
        hint={expenseType === "improvement" && t("quickLog.improvementHint")}
        options={EXPENSE_TYPES.map((value) => ({ value, label: t(`expenseType.${value}`) }))}
        isWrapped
        onSelect={(nextType) =>
          setValue("taxDeductible", getDeductibleForType({ expenseType, taxDeductible }, nextType))
        }
      />
      <RowList>
        <SwitchField control={control} name="taxDeductible" label={t("quickLog.deductible")} />
        <SwitchField
          control={control}
          name="isRefund"
          label={t("recordCard.refund")}
          hint={t("quickLog.refundHint")}
        />
      </RowList>
    </>
  );
}
