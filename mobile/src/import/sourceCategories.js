// A source category is a category as the file names it. The landlord includes or excludes each one.
import { once } from "es-toolkit";
import { inferCategory } from "../domain/inferCategory";
import { foldText } from "../domain/text";
import { t } from "../locales/i18n";

const MAINTENANCE_CATEGORY = /repair|maintenance|supplies|improvement|capital exp|capex|cleaning/;
const UNRELATED_CATEGORY = new RegExp(
  "\\b(rents?|income|revenue|late fees?|deposits?|mortgages?|loans?|interest|principal|escrow|" +
    "insurance|tax(es)?(?! year)|utilit(y|ies)|gas (&|and) electric|water (&|and) sewer|recycling|" +
    "internet|(tele)?phone|hoa|dues|management|legal|accounting|admin|advertising|travel|" +
    "mileage|commissions?|bank (fees?|charges?)|transfers?|distributions?|contributions?|" +
    "depreciation|credit card|groceries|restaurants?|dining|food|meals|entertainment|payroll|" +
    "(kalt|warm)?mieten?|mieteinnahmen?|kaution|nebenkosten|hausgeld|darlehen|zinsen|grundsteuer|" +
    "versicherung(en)?|alquiler|renta|hipoteca|seguros?|impuestos?|loyers?|assurances?|impots?)\\b",
);
// Narrower than the category words, because "Rent carpet cleaner" is maintenance.
const UNRELATED_TITLE = new RegExp(
  "\\b(rents?(?! [a-z])|rent (payment|income|received|for|from)|mortgage|insurance|" +
    "property tax(es)?|hoa|security deposit|transfer (to|from))\\b",
  "i",
);

function createImpliedCategory(key, kind) {
  return { key, name: t(`importing.impliedCategory.${key}`), kind };
}

const getImpliedCategories = once(() => ({
  income: createImpliedCategory("income", "unrelated"),
  unrelated: createImpliedCategory("unrelated", "unrelated"),
  none: createImpliedCategory("none", "unknown"),
}));

function isMaintenanceText(foldedText) {
  return MAINTENANCE_CATEGORY.test(foldedText) || inferCategory(foldedText) !== null;
}

function classifyCategoryName(foldedName) {
  if (UNRELATED_CATEGORY.test(foldedName) && !MAINTENANCE_CATEGORY.test(foldedName)) {
    return "unrelated";
  }
  return isMaintenanceText(foldedName) ? "maintenance" : "unknown";
}

/** @returns {{key: string, name: string, kind: "maintenance" | "unrelated" | "unknown"}} */
export function createSourceCategory(name) {
  if (!name) return getImpliedCategories().none;
  const foldedName = foldText(name);
  return { key: `name:${foldedName}`, name, kind: classifyCategoryName(foldedName) };
}

/** Lets the title of a row decide when its category says nothing, as "Uncategorized" does. */
export function refineSourceCategory(sourceCategory, title) {
  const isUnrelated =
    sourceCategory.kind === "unknown" &&
    UNRELATED_TITLE.test(title) &&
    !isMaintenanceText(foldText(title));
  return isUnrelated ? getImpliedCategories().unrelated : sourceCategory;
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
