import { inferCategory } from "../domain/inferCategory";
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from "../domain/limits";
import { truncateCodePoints } from "../domain/text";
import { t } from "../locales/i18n";
import { parseBoolean, parseCategory, parseExpenseType, parseStatus } from "./parseKeywordCell";

function inferExpenseType(categoryName) {
  // "Home improvement" is the banks' name for any purchase at a hardware store.
  if (/capital|capex|(?<!home )improvement/i.test(categoryName)) return "improvement";
  if (/supplies/i.test(categoryName)) return "supplies";
  if (/repair/i.test(categoryName)) return "repair";
  return /maintenance|cleaning/i.test(categoryName) ? "maintenance" : "repair";
}

function shortenText(text, maxLength) {
  if (truncateCodePoints(text, maxLength) === text) return text;
  return `${truncateCodePoints(text, maxLength - 1).trimEnd()}…`;
}

/**
 * Returns the record fields that depend only on the text of a row.
 *
 * @param {(field: string) => string} getText Returns the text of the row's columns for a field.
 * @param {string[]} noteLines
 */
export function createRecordFields(getText, noteLines) {
  const categoryName = getText("category");
  const fullTitle =
    getText("title") || getText("contractor") || categoryName || t("importing.defaultTitle");
  const title = shortenText(fullTitle, MAX_TITLE_LENGTH);
  const fullNotes = (title === fullTitle ? noteLines : [fullTitle, ...noteLines]).join("\n");
  const notes = shortenText(fullNotes, MAX_NOTES_LENGTH);
  const expenseType = parseExpenseType(getText("expenseType")) ?? inferExpenseType(categoryName);

  return {
    hasShortenedNotes: notes !== fullNotes,
    fields: {
      title,
      notes: notes || null,
      category:
        parseCategory(categoryName) ??
        inferCategory(categoryName) ??
        inferCategory(title) ??
        "other",
      status: parseStatus(getText("status")) ?? "done",
      expenseType,
      taxDeductible: parseBoolean(getText("taxDeductible")) ?? expenseType !== "improvement",
    },
  };
}
