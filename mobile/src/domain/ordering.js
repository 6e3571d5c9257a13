const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: "base" });

/** Orders rows by name with digits as numbers, so "Unit 2" precedes "Unit 10". */
export function compareByName(first, second) {
  return nameCollator.compare(first.name, second.name);
}

/** Orders ISO 8601 dates or instants, earliest first. */
export function compareIsoDates(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function compareRecordsNewestFirst(first, second) {
  return (
    compareIsoDates(second.date, first.date) || compareIsoDates(second.createdAt, first.createdAt)
  );
}

export function sortRecordsNewestFirst(records) {
  return [...records].sort(compareRecordsNewestFirst);
}

export function compareLargestTotalFirst(first, second) {
  return second.totalCents - first.totalCents;
}
