import { pickBy } from "es-toolkit";

/**
 * Returns the entries of `fields` that differ from `initialRow`, the row as it was when the form
 * opened. Saving only those keeps an edit that another phone made to a different field meanwhile.
 */
export function pickChangedFields(fields, initialRow) {
  return pickBy(fields, (value, name) => value !== initialRow?.[name]);
}
