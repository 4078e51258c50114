import type { Database } from "@/db/database";
import { yieldToScreen } from "@/lib/yieldToScreen";
import type { Library } from "@/services/library/library";

import type { Applied } from "./applyRecord";
import { reuseFiles } from "./reuseFiles";

/** A transaction ends by time, not by count, so it suits short posts and long articles alike. */
const TRANSACTION_MS = 24;

/** Gives null for a value that it refuses. */
type Apply<Value> = (tx: Database, value: Value, now: number) => Applied | null;

function applySome<Value>(library: Library, values: readonly Value[], apply: Apply<Value>) {
  const end = performance.now() + TRANSACTION_MS;
  const results: (Applied | null)[] = [];
  // Filled during the transaction, since a merge finds duplicates. It is announced only afterwards.
  const touched: string[] = [];

  library.commit(touched, (tx, now) => {
    for (const value of values) {
      const result = apply(tx, value, now);
      results.push(result);
      if (result) touched.push(...[result.record, ...result.replaced].map(({ id }) => id));
      if (performance.now() >= end) return;
    }
  });
  if (results.some((result) => result?.altersVisibility)) library.commit("everything", () => {});
  return results;
}

/** Applies the values in short transactions, with the screen running between. Resolves to how many were refused. */
export async function applyAll<Value>(
  library: Library,
  values: readonly Value[],
  apply: Apply<Value>,
): Promise<number> {
  const results = applySome(library, values, apply);
  while (results.length < values.length) {
    await yieldToScreen();
    results.push(...applySome(library, values.slice(results.length), apply));
  }
  const applied = results.filter((result) => result !== null);
  await reuseFiles(library, applied);
  return results.length - applied.length;
}
