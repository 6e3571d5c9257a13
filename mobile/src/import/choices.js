// What the landlord can change in the review. It is JSON, so an interrupted import can keep it.
// Each function that changes a choice returns the members to replace.
import { mapValues } from "es-toolkit";

export const DEFAULT_CHOICES = {
  fieldsByLayout: {},
  answers: {},
  excludedSheetNames: [],
  categorySelections: {},
  merges: { units: {}, contractors: {} },
};

/** What a column can be used for. */
export const COLUMN_FIELDS = [
  "date",
  "title",
  "amount",
  "unit",
  "property",
  "contractor",
  "category",
  "notes",
  "status",
  "expenseType",
  "taxDeductible",
  "isRefund",
  "partialAmount",
  "credit",
  "direction",
  "ignored",
];

const SHARED_FIELDS = ["notes", "partialAmount", "ignored"];

/** The column that had `field` goes to the notes, unless several columns can share that field. */
export function setColumnField(choices, layout, columnIndex, field) {
  const fields = layout.fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && !SHARED_FIELDS.includes(field) ? "notes" : currentField;
  });
  return { fieldsByLayout: { ...choices.fieldsByLayout, [layout.index]: fields } };
}

/** Returns undefined until the landlord answers `question`. */
export function getAnswer(question, choices) {
  return question.type === "amountColumn"
    ? choices.fieldsByLayout[question.layoutIndex]?.indexOf("amount")
    : choices.answers[question.type];
}

export function setAnswer(choices, layouts, question, answer) {
  return question.type === "amountColumn"
    ? setColumnField(choices, layouts[question.layoutIndex], answer, "amount")
    : { answers: { ...choices.answers, [question.type]: answer } };
}

/** Merges a source, together with those already merged into it, so that merges never chain. */
export function mergeSource(choices, collection, sourceKey, targetKey) {
  const merges = mapValues(choices.merges[collection], (key) =>
    key === sourceKey ? targetKey : key,
  );
  return { merges: { ...choices.merges, [collection]: { ...merges, [sourceKey]: targetKey } } };
}
