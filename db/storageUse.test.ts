import { deleteItem } from "@/services/library/items";
import { createTestLibrary, type TestItem, type TestLibrary } from "@/test/helpers/library";

import { largestItemIds, storageShares } from "./storageUse";

let library: TestLibrary;
beforeEach(() => {
  library = createTestLibrary();
});

function addSized(bytes: number, item: TestItem = {}): string {
  const file = { path: `items/${library.newId()}/a.jpg`, bytes, remoteUrl: null, isOnDevice: true };
  return library.addItem({ ...item, files: [file] });
}

test("storage is summed by kind, the largest first", () => {
  addSized(50, { kind: "post" });
  addSized(30, { kind: "video" });
  addSized(40, { kind: "video" });

  expect(storageShares(library.db, "locked")).toEqual([
    { holder: "video", bytes: 70 },
    { holder: "post", bytes: 50 },
  ]);
});

test("Recently deleted has a share of its own", () => {
  deleteItem(library, addSized(50));

  expect(storageShares(library.db, "locked")).toEqual([{ holder: "deleted", bytes: 50 }]);
});

test("the largest saves come first", () => {
  const [small, large] = [addSized(1), addSized(2)];

  expect(largestItemIds(library.db, "locked")).toEqual([large, small]);
});

test.each([storageShares, largestItemIds])("%p gives a locked item only once unlocked", (read) => {
  addSized(50, { feeds: [library.addFeed({ locked: true })] });

  expect(read(library.db, "locked")).toHaveLength(0);
  expect(read(library.db, "unlocked")).toHaveLength(1);
});
