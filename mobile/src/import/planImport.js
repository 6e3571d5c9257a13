import { compact, sortBy, uniq } from "es-toolkit";
import { sumCents } from "../domain/totals";
import { getAnswer } from "./choices";
import { createImportKeyFactory, findDuplicates } from "./duplicates";
import { createContractorMatcher, createTargetResolver, createUnitMatcher } from "./matchNames";
import { findExceededLimit, listWarnings } from "./planWarnings";
import { readEntries } from "./readEntries";
import { resolveAmounts } from "./resolveAmounts";
import { resolveDates } from "./resolveDates";
import { resolveUnits } from "./resolveUnits";
import { createSkippedRow } from "./skippedRows";
import { summarizeCategories } from "./sourceCategories";

/** The slow stage of planning, which depends on no choice other than `fieldsByLayout`. */
export function readLayouts(spreadsheet, fieldsByLayout, locale) {
  return spreadsheet.layouts.map((layout, index) => {
    const fields = fieldsByLayout[index] ?? layout.fields;
    const isInferred = layout.isInferred && !fieldsByLayout[index];
    return { ...layout, index, fields, isInferred, ...readEntries(layout, fields, locale) };
  });
}

function createAmountColumnQuestion({ index, amountCandidates }) {
  if (amountCandidates.length < 2) return undefined;
  return {
    type: "amountColumn",
    layoutIndex: index,
    columns: amountCandidates.map((column) => ({ index: column.index, header: column.header })),
    defaultAnswer: amountCandidates[0].index,
  };
}

/** Joins each entry to its record fields, unit and contractor. */
function createItems({ spreadsheet, entries, getDate, getUnit, choices, existing }) {
  const fileUnits = entries.map(getUnit);
  const matchUnit = createUnitMatcher(compact(fileUnits), existing.units);
  const matchContractor = createContractorMatcher(existing.contractors);
  const unitSources = fileUnits.map((unit) => unit && matchUnit(unit));
  const contractorSources = entries.map((entry) => matchContractor(entry.contractorName));
  const getUnitTarget = createTargetResolver(unitSources, existing.units, choices.merges.units);
  const getContractorTarget = createTargetResolver(
    contractorSources,
    existing.contractors,
    choices.merges.contractors,
  );
  const createImportKey = createImportKeyFactory();

  return entries.map((entry, index) => {
    const { fields, expenseCents, unitName, propertyName, row } = entry;
    const record = {
      date: getDate(entry),
      costCents: Math.abs(expenseCents),
      isRefund: expenseCents < 0,
      ...fields,
    };
    // The same row with no unit in another file may be for another unit, so its origin is the file.
    const origin =
      compact([unitName, propertyName]).join("@") ||
      compact([spreadsheet.byteCount, row.sheetName, spreadsheet.fileName]).join("@");
    record.importKey = createImportKey(record, origin);

    return {
      entry,
      record,
      unitSource: unitSources[index],
      unit: getUnitTarget(unitSources[index]),
      contractorSource: contractorSources[index],
      contractor: getContractorTarget(contractorSources[index]),
    };
  });
}

/** @param {[source: object | null, target: object | null][]} pairs One for each record. */
function summarizeSources(pairs) {
  const summaries = new Map();
  for (const [source, target] of pairs) {
    if (!source) continue;
    if (!summaries.has(source)) summaries.set(source, { source, target, recordCount: 0 });
    summaries.get(source).recordCount += 1;
  }
  return [...summaries.values()];
}

/**
 * Decides what importing would add, and why each other row is left out. Nothing is written. Each
 * unanswered question is planned with its `defaultAnswer`.
 *
 * @param {object} input
 * @param {object[]} input.layouts The result of `readLayouts`.
 * @param {{units: Map, contractors: Map, records: Map, currency: string}} input.existing
 */
export function planImport({ spreadsheet, layouts, choices, existing, locale }) {
  const { answers, excludedSheetNames } = choices;
  const amounts = resolveAmounts(
    layouts.map((layout) => layout.entries),
    answers.expenseSign,
  );
  const { entries } = amounts;
  const isSheetIncluded = (entry) => !excludedSheetNames.includes(entry.row.sheetName);
  const categories = summarizeCategories(
    entries.filter(isSheetIncluded),
    choices.categorySelections,
  );
  const isIncluded = (entry) =>
    isSheetIncluded(entry) && categories.get(entry.sourceCategory.key).isSelected;

  const { getDate, question: dateQuestion } = resolveDates(
    entries,
    answers.dateOrder,
    locale.languageTag,
  );
  const { getUnit, questions: unitQuestions } = resolveUnits(
    entries,
    entries.filter(isIncluded),
    answers,
  );
  // Excluded rows get keys too, so that a key does not depend on what is selected.
  const allItems = createItems({ spreadsheet, entries, getDate, getUnit, choices, existing });
  const duplicates = findDuplicates(allItems, [...existing.records.values()]);

  const items = [];
  const skippedRows = [spreadsheet, ...layouts].flatMap((part) => part.skippedRows);
  for (const item of allItems) {
    const { row, sourceCategory } = item.entry;
    if (!isSheetIncluded(item.entry)) skippedRows.push(createSkippedRow(row, "sheet"));
    else if (!isIncluded(item.entry)) {
      skippedRows.push({ ...createSkippedRow(row, "category"), categoryName: sourceCategory.name });
    } else if (duplicates.has(item)) skippedRows.push(createSkippedRow(row, "duplicate"));
    else if (!item.unit) skippedRows.push(createSkippedRow(row, "noUnit"));
    else items.push(item);
  }

  const questions = compact([
    ...layouts.map(createAmountColumnQuestion),
    ...unitQuestions,
    dateQuestion,
    amounts.question,
  ]);

  return {
    items,
    totalCents: sumCents(items.map((item) => item.record)),
    units: summarizeSources(items.map((item) => [item.unitSource, item.unit])),
    contractors: summarizeSources(items.map((item) => [item.contractorSource, item.contractor])),
    categories: [...categories.values()],
    sheetNames: uniq(entries.map((entry) => entry.row.sheetName)),
    skippedRows: sortBy(skippedRows, [
      (row) => spreadsheet.sheetNames.indexOf(row.sheetName),
      "rowNumber",
    ]),
    // A file that adds nothing needs no answers, but one that was given can still be changed.
    questions: questions.filter(
      (question) => items.length > 0 || getAnswer(question, choices) !== undefined,
    ),
    warnings: listWarnings(layouts, items, existing.currency),
    exceededLimit: findExceededLimit(items, existing),
  };
}
