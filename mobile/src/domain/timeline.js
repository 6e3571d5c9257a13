import { getMonthKey } from "./calendarDate";
import { getSignedCents } from "./totals";

/**
 * Flattens records into list items: a heading with the total for each month, then its records.
 * `sortedRecords` must be newest first.
 */
export function buildTimelineItems(sortedRecords) {
  const items = [];
  let heading = null;
  sortedRecords.forEach((record, index) => {
    const isFirst = index === 0 || items.at(-1).isLast;
    if (isFirst) {
      heading = { type: "month", key: getMonthKey(record.date), totalCents: 0 };
      items.push(heading);
    }
    heading.totalCents += getSignedCents(record);
    const isLast = !sortedRecords[index + 1]?.date.startsWith(heading.key);
    items.push({ type: "record", key: record.id, record, isFirst, isLast });
  });
  return items;
}

/** Returns the records whose values equal `fields`. A null value matches every record. */
export function filterByFields(records, fields) {
  const conditions = Object.entries(fields).filter(([, value]) => value !== null);
  return records.filter((record) => conditions.every(([name, value]) => record[name] === value));
}
