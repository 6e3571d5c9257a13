// Each selector returns the same value until a collection that it reads changes.
import { memoize } from "es-toolkit";
import { groupToMap } from "../domain/groupToMap";
import { compareByName, compareIsoDates } from "../domain/ordering";

function memoizeWeakly(derive) {
  return memoize(derive, { cache: new WeakMap() });
}

function createSelector(collection, deriveFromRows) {
  const derive = memoizeWeakly((rowsById) => deriveFromRows([...rowsById.values()]));
  return (state) => derive(state[collection]);
}

/** Every unit, archived or not, by name. */
export const selectUnits = createSelector("units", (units) => units.sort(compareByName));

export const selectActiveUnits = createSelector("units", (units) =>
  units.filter((unit) => !unit.archived).sort(compareByName),
);

export const selectContractors = createSelector("contractors", (contractors) =>
  contractors.sort(compareByName),
);

/** Unordered. */
export const selectRecords = createSelector("records", (records) => records);

/** A Map from unit id to unordered records. A unit with none has no entry. */
export const selectRecordsByUnit = createSelector("records", (records) =>
  groupToMap(records, (record) => record.unitId),
);

/** A Map from record id to attachments, oldest first. A record with none has no entry. */
export const selectAttachmentsByRecord = createSelector("attachments", (attachments) => {
  const groups = groupToMap(attachments, (attachment) => attachment.recordId);
  const compareByAge = (first, second) => compareIsoDates(first.createdAt, second.createdAt);
  groups.forEach((group) => group.sort(compareByAge));
  return groups;
});

const getReminderSelector = memoizeWeakly((units) =>
  createSelector("reminders", (reminders) =>
    reminders
      .filter((reminder) => !units.get(reminder.unitId).archived)
      .sort(
        (first, second) =>
          compareIsoDates(first.nextDue, second.nextDue) ||
          compareByName(units.get(first.unitId), units.get(second.unitId)),
      ),
  ),
);

/** The reminders of unarchived units, by due date and then by unit. */
export const selectReminders = (state) => getReminderSelector(state.units)(state);

/** The number of rows, files, deletions and settings that the server has not acknowledged. */
export const selectUnsentCount = (state) => state.unsentCount;

/** `[{collection, row, code, isOrphan}]`: refused rows and rows that lost their parent. */
export const selectFailedItems = (state) => state.failedItems;
