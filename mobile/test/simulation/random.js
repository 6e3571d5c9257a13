/** A seeded generator (mulberry32), so that a seed always replays the same run. */
export function createRandom(seed) {
  let state = Math.imul(seed, 0x9e3779b1);

  function nextFloat() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Returns an integer from 0 to `limit` - 1. */
  function nextInteger(limit) {
    return Math.floor(nextFloat() * limit);
  }

  return {
    nextInteger,
    nextBoolean: (probability = 0.5) => nextFloat() < probability,
    /** Returns undefined when `items` is empty. */
    pickItem: (items) => items[nextInteger(items.length)],
  };
}
