import { sumBy } from "es-toolkit";
import { t } from "../locales/i18n";
import { splitCents } from "./money";
import { foldAddress } from "./unitAddress";

/** Returns the ids of the units at the address of `unitId` if there are several, or else of all. */
export function getDefaultSplitUnitIds(units, unitId) {
  const getAddressKey = (unit) => foldAddress(unit?.address);
  const addressKey = getAddressKey(units.find((unit) => unit.id === unitId));
  const unitsAtAddress = units.filter((unit) => addressKey && getAddressKey(unit) === addressKey);
  return (unitsAtAddress.length > 1 ? unitsAtAddress : units).map((unit) => unit.id);
}

/**
 * Returns `{unitId, costCents}` for each of `unitIds`. A unit in `fixedCentsByUnit` gets that
 * amount, and the others divide what remains of `totalCents` equally, exact to the cent.
 */
export function allocateShares(totalCents, unitIds, fixedCentsByUnit) {
  const flexibleIds = unitIds.filter((unitId) => fixedCentsByUnit[unitId] === undefined);
  const fixedCents = sumBy(unitIds, (unitId) => fixedCentsByUnit[unitId] ?? 0);
  const equalShares = splitCents(Math.max(0, totalCents - fixedCents), flexibleIds.length);

  return unitIds.map((unitId) => ({
    unitId,
    costCents: fixedCentsByUnit[unitId] ?? equalShares[flexibleIds.indexOf(unitId)],
  }));
}

/** Returns `notes` followed by a line that states the whole bill, if there is one. */
export function appendBillNote(notes, { totalCents, isRefund, unitCount, formatCents }) {
  if (totalCents === 0) return notes;
  const key = isRefund ? "quickLog.split.refundNote" : "quickLog.split.note";
  const billNote = t(key, { total: formatCents(totalCents), unitCount });
  return notes ? `${notes}\n${billNote}` : billNote;
}
