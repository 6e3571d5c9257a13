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

/** A null `status` or `category` matches every record. */
export function filterTimeline(records, { status, category }) {
  return records.filter(
    (record) =>
      (status === null || record.status === status) &&
      (category === null || record.category === category),
  );
}
