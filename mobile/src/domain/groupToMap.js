/** Does what `Map.groupBy` does, which Hermes lacks. Keys are in order of first appearance. */
export function groupToMap(items, getKey) {
  const groups = new Map();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}
