/** Frees a statement once the running code yields. A prepared query cannot outlive an `await`. */
export function finalizeAfterUse<Statement extends { finalizeSync(): void }>(
  statement: Statement,
): Statement {
  queueMicrotask(() => {
    try {
      statement.finalizeSync();
    } catch {
      // The statement is freed. SQLite only repeats the error that running it already threw.
    }
  });
  return statement;
}
