import { createWatched } from "./watched";

test("listeners hear a change, but not the same value again", () => {
  const online = createWatched(false);
  const listener = jest.fn();
  online.subscribe(listener);

  online.set(true);
  online.set(true);

  expect(listener.mock.calls).toEqual([[true]]);
});
