import { addPhoto, exportFiles, restoreFiles } from "@/test/helpers/exports";
import { createTestLibrary } from "@/test/helpers/library";

import { atEveryStep, faults } from "./atEveryStep";

let files: string[];
let paths: string[];

beforeAll(async () => {
  const old = createTestLibrary();
  const feeds = [old.addFeed({ locked: true })];
  await addPhoto(old, "crab", { feeds });
  await addPhoto(old, "fern", { feeds });
  [files, paths] = [await exportFiles(old), await old.storedFiles()];
});

describe.each(faults)("with %s at any step of a restore", (fault) => {
  test("every item that came back is whole, and locked", () =>
    atEveryStep(fault, {
      arrange() {},
      act: (library) => restoreFiles(library, files),
      check(library) {
        const items = library.homeItems("unlocked").map(library.item);
        expect(items.filter((item) => item.hasFilesElsewhere)).toEqual([]);
        expect(library.homeItems("locked")).toEqual([]);
      },
    }));

  test("restoring again finishes the work", () =>
    atEveryStep(fault, {
      arrange() {},
      act: (library) => restoreFiles(library, files),
      async check(library) {
        await restoreFiles(library, files);
        expect(await library.storedFiles()).toEqual(paths);
      },
    }));
});
