// A source category is a category as the file names it. The landlord includes or excludes each one.
import { once } from "es-toolkit";
import { inferCategory } from "../domain/inferCategory";
import { foldText } from "../domain/text";
import { t } from "../locales/i18n";

const MAINTENANCE_CATEGORY = /repair|maintenance|supplies|improvement|capital exp|capex|cleaning/;
const UNRELATED_CATEGORY = new RegExp(
  "\\b(rents?|income|revenue|late fees?|deposits?|mortgages?|loans?|interest|principal|escrow|" +
    "insurance|tax(es)?|utilit(y|ies)|gas (&|and) electric|water (&|and) sewer|recycling|" +
    "internet|(tele)?phone|hoa|dues|management|legal|accounting|admin|advertising|travel|" +
    "mileage|commissions?|bank (fees?|charges?)|transfers?|distributions?|contributions?|" +
    "depreciation|credit card|groceries|restaurants?|dining|food|meals|entertainment|payroll)\\b",
);
// Narrower than the category words, because "Rent a drain snake" is maintenance.
const UNRELATED_TITLE =
  /\b(rents?(?! (an?|the)\b)|mortgage|insurance|property tax(es)?|hoa|security deposit|transfer (to|from))\b/i;

/** @returns {{key: string, name: string, kind: "maintenance" | "unrelated" | "unknown"}} */
export function createSourceCategory(name) {
  const foldedName = foldText(name);
  return { key: `name:${foldedName}`, name, kind: classifyCategoryName(foldedName) };
}

function classifyCategoryName(foldedName) {
  if (MAINTENANCE_CATEGORY.test(foldedName)) return "maintenance";
  if (UNRELATED_CATEGORY.test(foldedName)) return "unrelated";
  return inferCategory(foldedName) ? "maintenance" : "unknown";
}

function createImpliedCategory(key, kind) {
  return { key, name: t(`importing.impliedCategory.${key}`), kind };
}

const getImpliedCategories = once(() => ({
  income: createImpliedCategory("income", "unrelated"),
  unrelated: createImpliedCategory("unrelated", "unrelated"),
  none: createImpliedCategory("none", "unknown"),
}));

/** Returns the category of a row for which the file names none. */
export function getTitleCategory(title) {
  const isUnrelated =
    UNRELATED_TITLE.test(title) &&
    !MAINTENANCE_CATEGORY.test(foldText(title)) &&
    !inferCategory(title);
  return getImpliedCategories()[isUnrelated ? "unrelated" : "none"];
}

/** Returns the category of money received that nothing in its row identifies as a refund. */
export function getIncomeCategory(sourceCategory) {
  return sourceCategory.kind === "unknown" ? getImpliedCategories().income : sourceCategory;
}

/** Returns a Map from key to each category of `entries`, with its row count and selection. */
export function summarizeCategories(entries, selections) {
  const categories = new Map();
  for (const { sourceCategory } of entries) {
    const { key, name, kind } = sourceCategory;
    if (!categories.has(key)) {
      const isSelected = selections[key] ?? kind !== "unrelated";
      categories.set(key, { key, name, isSelected, rowCount: 0 });
    }
    categories.get(key).rowCount += 1;
  }
  return categories;
}
