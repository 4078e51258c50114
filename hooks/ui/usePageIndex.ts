import { useState } from "react";

/** Which page shows. It stays on the same entry when others come and go around it. */
export function usePageIndex<Entry>(
  entries: Entry[],
  keyOf: (entry: Entry) => string,
  startKey: string | undefined,
): [index: number, turnTo: (index: number) => void] {
  const [place, setPlace] = useState({ index: 0, key: startKey });

  function keyAt(index: number) {
    const entry = entries[index];
    return entry === undefined ? undefined : keyOf(entry);
  }

  function locate() {
    const hasMoved = place.key !== undefined && keyAt(place.index) !== place.key;
    const found = hasMoved ? entries.findIndex((entry) => keyOf(entry) === place.key) : -1;
    return found >= 0 ? found : Math.max(0, Math.min(place.index, entries.length - 1));
  }

  const index = locate();
  if (index !== place.index || keyAt(index) !== place.key) setPlace({ index, key: keyAt(index) });
  return [index, (next) => setPlace({ index: next, key: undefined })];
}
