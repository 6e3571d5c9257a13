import { t } from "../locales/i18n";

/** Returns text such as "Deductible repair" or "Improvement, not deductible". */
export function describeTaxTreatment({ expenseType, taxDeductible }) {
  return taxDeductible
    ? t(`taxTreatment.deductible.${expenseType}`)
    : t("taxTreatment.notDeductible", { type: t(`expenseType.${expenseType}`) });
}

/** Choosing "improvement" turns `taxDeductible` off, and leaving it turns it back on. */
export function getDeductibleForType({ expenseType, taxDeductible }, nextType) {
  if (nextType === expenseType) return taxDeductible;
  if (nextType === "improvement") return false;
  return expenseType === "improvement" || taxDeductible;
}
