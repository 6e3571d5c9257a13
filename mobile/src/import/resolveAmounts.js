import { partition } from "es-toolkit";
import { getIncomeCategory } from "./sourceCategories";

const DECISIVE_SHARE = 0.9;

/** Rent and refunds are expected to have the opposite sign, so only the other rows are evidence. */
function detectExpenseSign(entries) {
  const nonZeroEntries = entries.filter((entry) => entry.signedCents !== 0);
  const expenses = nonZeroEntries.filter(
    (entry) => !entry.mentionsRefund && entry.sourceCategory.kind !== "unrelated",
  );
  const [negatives, positives] = partition(expenses, (entry) => entry.signedCents < 0);
  const isDecided =
    expenses.length > 0 &&
    Math.max(negatives.length, positives.length) >= DECISIVE_SHARE * expenses.length;

  return {
    sign: negatives.length > positives.length ? "negative" : "positive",
    ambiguousEntry: isDecided
      ? undefined
      : (negatives[0] ?? nonZeroEntries.find((entry) => entry.signedCents < 0)),
  };
}

function applyExpenseSign(entry, sign) {
  const spentCents = sign === "negative" ? 0 - entry.signedCents : entry.signedCents;
  const expenseCents = spentCents - entry.creditCents;
  // A negative cost in a repair log is a refund, but money received in a statement is mostly rent.
  const isStatementCredit = sign === "negative" || entry.creditCents > 0;
  const isIncome = expenseCents < 0 && isStatementCredit && !entry.mentionsRefund;
  const sourceCategory = isIncome ? getIncomeCategory(entry.sourceCategory) : entry.sourceCategory;
  return { expenseCents, ...entry, sourceCategory };
}

/**
 * Gives each entry its `expenseCents`, which is negative for a refund. Each layout has its own
 * sign convention, and one question covers those whose rows do not settle it.
 *
 * @param {object[][]} entriesByLayout
 * @param {"positive" | "negative" | undefined} answer The sign of an expense.
 */
export function resolveAmounts(entriesByLayout, answer) {
  const detections = entriesByLayout.map(detectExpenseSign);
  const undecided = detections.find((detection) => detection.ambiguousEntry);

  return {
    question: undecided && {
      type: "expenseSign",
      rowNumber: undecided.ambiguousEntry.row.rowNumber,
      title: undecided.ambiguousEntry.fields.title,
      cents: undecided.ambiguousEntry.signedCents,
      defaultAnswer: undecided.sign,
    },
    entries: entriesByLayout.flatMap((entries, index) => {
      const { sign, ambiguousEntry } = detections[index];
      return entries.map((entry) => applyExpenseSign(entry, (ambiguousEntry && answer) ?? sign));
    }),
  };
}
