import { memoize, uniq, uniqBy } from "es-toolkit";
import { foldText } from "../domain/text";
import { t } from "../locales/i18n";
import { getNameKey } from "./matchNames";
import { isMonthName } from "./parseDateCell";

const GENERIC_WORD =
  /^((sheet|table|tabelle|feuil|hoja)\d*|q\d|fy\d*|(19|20)\d\d|repairs?|maintenance|expenses?|costs?|log|data|transactions?|summary|all|and|tax|year)$/;

/** Whether a sheet name or heading could name a unit, unlike "Sheet1" or "Repairs March 2026". */
function isSpecificName(name) {
  const text = foldText(name ?? "").replace(/\b(sheet|table) \d+|\d{4}[-/]\d+/g, "");
  const words = text.split(/[\s&,:_-]+/).filter(Boolean);
  const isMonthAndYear = words.length === 2 && isMonthName(words[0]) && /^\d\d$/.test(words[1]);
  return !isMonthAndYear && words.some((word) => !GENERIC_WORD.test(word) && !isMonthName(word));
}

function hasUnit(entry) {
  return entry.unitName !== "" || entry.propertyName !== "";
}

/** Maps each entry with no unit to the nearest one above it that has one, as merged cells imply. */
function findEntriesAbove(entries) {
  const entriesAbove = new Map();
  let previousEntry;
  for (const entry of entries) {
    if (hasUnit(entry)) previousEntry = entry;
    else if (previousEntry && previousEntry.row.sheetName === entry.row.sheetName) {
      entriesAbove.set(entry, previousEntry);
    }
  }
  return entriesAbove;
}

function createUnitQuestion(includedEntries, entriesAbove) {
  const entries = includedEntries.filter((entry) => !hasUnit(entry));
  if (entries.length === 0) return undefined;
  const nameSources = ["sheetName", "heading"]
    .map((source) => ({ source, names: uniq(entries.map((entry) => entry.row[source])) }))
    .filter(({ names }) => names.every(isSpecificName))
    // A single heading is the title of the file.
    .filter(({ source, names }) => source === "sheetName" || names.length > 1);
  const isSheetPerUnit = nameSources.some(
    ({ source, names }) => source === "sheetName" && names.length > 1,
  );

  return {
    type: "unit",
    rowNumber: entries[0].row.rowNumber,
    rowCount: entries.length,
    hasOtherRows: entries.length < includedEntries.length,
    nameSources,
    hasRowAbove: entries.every((entry) => entriesAbove.has(entry)),
    defaultAnswer: isSheetPerUnit
      ? { source: "sheetName" }
      : { source: "name", name: t("importing.defaultUnitName") },
  };
}

/** "Upper" on the sheets "Alder" and "Birch" is two units if each sheet is a property. */
function createSheetQuestion(entries) {
  const getUnitKey = memoize(getNameKey);
  const candidates = uniqBy(
    entries.filter((entry) => entry.row.sheetName && entry.unitName && !entry.propertyName),
    (entry) => `${entry.row.sheetName}\n${getUnitKey(entry.unitName)}`,
  ).filter((entry) => isSpecificName(entry.row.sheetName));

  const sheetNamesByUnit = new Map();
  for (const { unitName, row } of candidates) {
    const otherSheetName = sheetNamesByUnit.get(getUnitKey(unitName));
    if (otherSheetName) {
      const sheetNames = [otherSheetName, row.sheetName];
      return { type: "sheetUnits", unitName, sheetNames, defaultAnswer: "same" };
    }
    sheetNamesByUnit.set(getUnitKey(unitName), row.sheetName);
  }
  return undefined;
}

/**
 * Returns `getUnit(entry)`, which gives `{name, address}` or null for a row to leave out, and the
 * questions that `includedEntries` raise. A row with a property and no unit belongs to a unit named
 * after the property.
 *
 * `answers.unit` is `{source: "sheetName" | "heading" | "rowAbove" | "none"}` or
 * `{source: "name", name, address?}`. `answers.sheetUnits` is "same" or "separate".
 */
export function resolveUnits(entries, includedEntries, answers) {
  const entriesAbove = findEntriesAbove(entries);
  const unitQuestion = createUnitQuestion(includedEntries, entriesAbove);
  const sheetQuestion = createSheetQuestion(includedEntries);
  const answer = answers.unit ?? unitQuestion?.defaultAnswer ?? { source: "none" };
  const isSheetProperty = sheetQuestion && answers.sheetUnits === "separate";

  function getUnit(entry) {
    const { unitName, propertyName, row } = entry;
    if (hasUnit(entry)) {
      const address = propertyName || (isSheetProperty ? row.sheetName : "");
      return { name: unitName || propertyName, address };
    }
    if (answer.source === "none") return null;
    if (answer.source === "name") return { name: answer.name, address: answer.address ?? "" };
    if (answer.source === "rowAbove") {
      return entriesAbove.has(entry) ? getUnit(entriesAbove.get(entry)) : null;
    }
    return row[answer.source] && { name: row[answer.source], address: "" };
  }

  return { getUnit, questions: [unitQuestion, sheetQuestion] };
}
