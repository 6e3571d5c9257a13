/** The amount that a record adds to any total. Every total in the app and its exports uses it. */
export function getSignedCents(record) {
  // Subtraction avoids negative zero, which Intl formats with a minus sign.
  return record.isRefund ? 0 - record.costCents : record.costCents;
}

export function sumCents(records) {
  return records.reduce((totalCents, record) => totalCents + getSignedCents(record), 0);
}

/** Returns a Map from `getKey(record)` to the total of the records with that key. */
export function sumCentsBy(records, getKey) {
  const totals = new Map();
  for (const record of records) {
    const key = getKey(record);
    totals.set(key, (totals.get(key) ?? 0) + getSignedCents(record));
  }
  return totals;
}

/** Returns the records dated from `start` to `end`, inclusive. */
export function filterByDateRange(records, { start, end }) {
  return records.filter((record) => record.date >= start && record.date <= end);
}
