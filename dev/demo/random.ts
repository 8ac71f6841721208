export interface Random {
  /** In [min, max). */
  nextFloat(min: number, max: number): number;
  /** In [min, max]. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickOne<T>(values: readonly T[]): T;
}

/** The element at `index` modulo the length of `values`. */
export function getCyclic<T>(values: readonly T[], index: number): T {
  const value = values[index % values.length];
  if (value === undefined) throw new RangeError(`No element at index ${index} of ${values.length} values`);
  return value;
}

/**
 * A Mulberry32 generator seeded with the FNV-1a hash of `keys`. Each record has a generator of its own, so any record
 * can be recomputed from its index and none has to stay in memory.
 */
export function createRandom(...keys: (string | number)[]): Random {
  let state = 0x811c9dc5;
  for (const character of keys.join('/')) state = Math.imul(state ^ character.charCodeAt(0), 0x01000193);

  function nextFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    nextFloat: (min, max) => min + nextFraction() * (max - min),
    nextInteger: (min, max) => min + Math.floor(nextFraction() * (max - min + 1)),
    nextBoolean: (probability) => nextFraction() < probability,
    pickOne: (values) => getCyclic(values, Math.floor(nextFraction() * values.length)),
  };
}
