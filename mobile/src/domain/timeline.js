import { groupBy } from "es-toolkit";
import { getMonthKey } from "./calendarDate";
import { sumCents } from "./totals";

/**
 * Flattens records into list items: a heading with the total for each month, then its records.
 * `sortedRecords` must be newest first.
 */
export function buildTimelineItems(sortedRecords) {
  const recordsByMonth = groupBy(sortedRecords, (record) => getMonthKey(record.date));

  return Object.entries(recordsByMonth).flatMap(([monthKey, records]) => [
    { type: "month", key: monthKey, totalCents: sumCents(records) },
    ...records.map((record, index) => ({
      type: "record",
      key: record.id,
      record,
      isFirst: index === 0,
      isLast: index === records.length - 1,
    })),
  ]);
}

/** Returns the records whose values equal `fields`. A null value matches every record. */
export function filterByFields(records, fields) {
  const conditions = Object.entries(fields).filter(([, value]) => value !== null);
  return records.filter((record) => conditions.every(([name, value]) => record[name] === value));
}
