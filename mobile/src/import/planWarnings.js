import { compact, uniq } from "es-toolkit";
import { MAX_NOTES_LENGTH, MAX_RECORD_COUNT, MAX_UNIT_COUNT } from "../domain/limits";
import { getCurrencySymbol } from "../domain/money";
import { rankHeader } from "./headerNames";

function listForeignCurrencyMarks(layouts, currency) {
  // English has no symbol of its own for some dollars and pesos, which are then warned about too.
  const ownMarks = `${currency} ${getCurrencySymbol({ languageTag: "en", currency })}`;
  return uniq(layouts.flatMap((layout) => layout.currencyMarks)).filter(
    (mark) => !ownMarks.includes(mark.toUpperCase()),
  );
}

/** The only cost column beside a quantity may be the price of one item. */
function mayHaveItemPrices({ columns, amountCandidates }) {
  return (
    amountCandidates.length === 1 &&
    columns.some(
      ({ header, values }) =>
        rankHeader(header, "quantity") >= 0 && values.some((value) => Number(value) !== 1),
    )
  );
}

/**
 * Lists what the landlord should know about the rows that are imported. Each `type` is a key of
 * `importing.warning` in the locale, and the other properties are its values.
 */
export function listWarnings(layouts, items, currency) {
  const noAmountCount = items.filter(({ entry }) => !entry.hasAmount).length;
  const longNotesCount = items.filter(({ entry }) => entry.hasShortenedNotes).length;
  const foreignMarks = listForeignCurrencyMarks(layouts, currency);

  return compact([
    layouts.some((layout) => layout.isInferred) && { type: "inferredColumns" },
    layouts.some(mayHaveItemPrices) && { type: "quantity" },
    noAmountCount > 0 && { type: "noAmount", count: noAmountCount },
    longNotesCount > 0 && { type: "longNotes", count: longNotesCount, maxLength: MAX_NOTES_LENGTH },
    foreignMarks.length > 0 && { type: "currency", marks: foreignMarks.join(", "), currency },
  ]);
}

/** Returns the account limit that importing `items` would exceed, or null. */
export function findExceededLimit(items, existing) {
  const newUnitCount = uniq(items.map((item) => item.unit)).filter((unit) => !unit.id).length;
  if (existing.units.size + newUnitCount > MAX_UNIT_COUNT) {
    return { type: "units", maxCount: MAX_UNIT_COUNT };
  }
  if (existing.records.size + items.length > MAX_RECORD_COUNT) {
    return { type: "records", maxCount: MAX_RECORD_COUNT };
  }
  return null;
}
