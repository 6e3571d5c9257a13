import { getMonthKey } from "./calendarDate";
import { getSignedCents } from "./totals";

/**
 * Flattens records into list items: a heading with the total for each month, then its records.
 * `sortedRecords` must be newest first.
 */
export function buildTimelineItems(sortedRecords) {
  const items = [];
  let heading = null;
  let lastItem = null;
  sortedRecords.forEach((record) => {
    const isFirst = heading === null || !record.date.startsWith(heading.key);
    if (isFirst) {
      heading = { type: "month", key: getMonthKey(record.date), totalCents: 0 };
      items.push(heading);
    } else {
      lastItem.isLast = false;
    }
    heading.totalCents += getSignedCents(record);
    lastItem = { type: "record", key: record.id, record, isFirst, isLast: true };
    items.push(lastItem);
  });
  return items;
}

/** Returns the records whose values equal `fields`. A null value matches every record. */
export function filterByFields(records, fields) {
  let matches = records;
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null) matches = matches.filter((record) => record[name] === value);
  }
  return matches;
}
