import { createOpaqueLister } from "./opaqueListing";

test("each opaque URI is paired with its real name", () => {
  const list = createOpaqueLister({ listUris: () => ["7", "3"], listNames: () => ["a", "b"] });

  expect(list("folder")).toEqual([
    { uri: "7", name: "a" },
    { uri: "3", name: "b" },
  ]);
});

test("names are not asked for again while no file is new", () => {
  const listNames = jest.fn(() => ["a"]);
  const list = createOpaqueLister({ listUris: () => ["7"], listNames });

  list("folder");
  list("folder");

  expect(listNames).toHaveBeenCalledTimes(1);
});

test("a folder that changes between the listings is refused, not mismatched", () => {
  const listUris = jest.fn().mockReturnValueOnce(["7", "3"]).mockReturnValue(["3", "9"]);
  const list = createOpaqueLister({ listUris, listNames: () => ["b", "c"] });

  expect(() => list("folder")).toThrow("The folder changed");
});
