function withSortedKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === "object" && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(sortedBy(Object.entries(value), ([key]) => key)) : value;
}

/** The same text on every device, in whatever order the keys were written. */
const fingerprint = (value: unknown) => JSON.stringify(value, withSortedKeys);

export function isEqual<Value>(a: Value, b: Value | undefined): boolean {
  return a === b || (b !== undefined && fingerprint(a) === fingerprint(b));
}

/** The one that the first differing measure puts higher. A tie breaks the same way everywhere. */
export function greater<Value>(a: Value, b: Value, measures: ((value: Value) => number)[]): Value {
  const deciding = measures.find((measure) => measure(a) !== measure(b));
  const isFirst = deciding ? deciding(a) > deciding(b) : fingerprint(a) >= fingerprint(b);
  return isFirst ? a : b;
}

export const stampOf = (part: { updatedAt: number }): number => part.updatedAt;

/** The last writer wins. */
export function later<Part extends { updatedAt: number }>(a: Part, b: Part): Part {
  return greater(a, b, [stampOf]);
}

export function sortedBy<Value>(values: Iterable<Value>, keyOf: (value: Value) => string): Value[] {
  return [...values].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

export function union(a: readonly string[], b: readonly string[]): string[] {
  return [...new Set([...a, ...b])].sort();
}

/** Both lists as one, in the order of their keys. `merge` decides where both have a key. */
export function mergeByKey<Value>(
  a: readonly Value[],
  b: readonly Value[],
  keyOf: (value: Value) => string,
  merge: (fromA: Value, fromB: Value) => Value,
): Value[] {
  const merged = new Map(a.map((value) => [keyOf(value), value]));
  for (const value of b) {
    const other = merged.get(keyOf(value));
    merged.set(keyOf(value), other ? merge(other, value) : value);
  }
  return sortedBy(merged.values(), keyOf);
}
