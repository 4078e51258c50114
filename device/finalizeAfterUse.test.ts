import { finalizeAfterUse } from "./finalizeAfterUse";

jest.useFakeTimers();

test("a statement stays usable until the running code yields", () => {
  const statement = finalizeAfterUse({ finalizeSync: jest.fn() });
  expect(statement.finalizeSync).not.toHaveBeenCalled();

  jest.runAllTicks();

  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});

test("a failed statement's error is not thrown a second time", () => {
  finalizeAfterUse({
    finalizeSync() {
      throw new Error("UNIQUE constraint failed");
    },
  });

  expect(() => jest.runAllTicks()).not.toThrow();
});
