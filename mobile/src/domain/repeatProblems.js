import { groupBy } from "es-toolkit";
import { addCalendarMonths } from "./calendarDate";
import { filterByDateRange, sumCents } from "./totals";

const MIN_REPAIR_COUNT = 3;

function isUnplannedRepair(record) {
  return record.expenseType === "repair" && !record.reminderId && record.category !== "other";
}

/**
 * Returns each category with at least 3 repairs in the 12 months to `today`, most frequent first.
 * A refund lowers the cost but does not count as a repair.
 */
export function findRepeatProblems(unitRecords, today) {
  const range = { start: addCalendarMonths(today, -12), end: today };
  const repairs = filterByDateRange(unitRecords, range).filter(isUnplannedRepair);

  return Object.entries(groupBy(repairs, (record) => record.category))
    .map(([category, records]) => ({
      category,
      records,
      repairCount: records.filter((record) => !record.isRefund).length,
      totalCents: sumCents(records),
    }))
    .filter((problem) => problem.repairCount >= MIN_REPAIR_COUNT)
    .sort((first, second) => second.repairCount - first.repairCount);
}
