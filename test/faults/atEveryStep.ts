import { eq } from "drizzle-orm";

import { draftFiles, itemFiles } from "@/db/schema";
import type { Files } from "@/services/seams";
import { SCRATCH_FOLDER } from "@/services/storage/itemFolders";
import { openNodeDatabase } from "@/test/fakes/Database";
import { createNodeFiles } from "@/test/fakes/Files";
import { createTestLibrary, type TestLibrary } from "@/test/helpers/library";
import { temporaryFolder } from "@/test/helpers/temporaryFolder";

export const faults = ["a kill", "a full disk"] as const;
type Fault = (typeof faults)[number];

/** Real SQLite and real files, on which every write fails once the steps run out. */
function createFailingStorage(fault: Fault) {
  const steps = { left: Infinity };
  function step() {
    steps.left -= 1;
    if (steps.left < 0) throw new Error(`Stopped by ${fault}`);
  }
  const asStep =
    <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
    async (...args: Args) => {
      step();
      return call(...args);
    };

  const db = openNodeDatabase(":memory:", {
    verbose: (statement) => /^\s*(insert|update|delete|commit)/i.test(String(statement)) && step(),
  });
  const real = createNodeFiles(temporaryFolder());
  const files: Files = {
    ...real,
    move: asStep(real.move),
    copyIn: asStep(real.copyIn),
    remove: fault === "a kill" ? asStep(real.remove) : real.remove,
    freeBytes: async () => (steps.left < 0 ? 0 : real.freeBytes()),
    async write(path, content) {
      if (steps.left === 0) await real.write(path, content.slice(0, content.length / 2));
      await asStep(real.write)(path, content);
    },
    async open(path, mode) {
      const file = await (mode === "write" ? asStep(real.open) : real.open)(path, mode);
      return { ...file, writeAt: asStep(file.writeAt) };
    },
  };
  return { db, files, steps };
}

/** No row names a missing or half-written file, and no file lacks a row. */
async function expectFilesToMatchRows(library: TestLibrary) {
  const { path, bytes, isOnDevice } = itemFiles;
  const rows = library.db
    .select({ path, bytes })
    .from(itemFiles)
    .where(eq(isOnDevice, true))
    .union(library.db.select({ path: draftFiles.path, bytes: draftFiles.bytes }).from(draftFiles));
  const stored = (await library.storedFiles()).map(async (path) => ({
    path,
    bytes: await library.files.size(path),
  }));
  expect(await Promise.all(stored)).toEqual(rows.orderBy(path).all());
}

interface Scenario<Arranged> {
  arrange(library: TestLibrary): Arranged | Promise<Arranged>;
  act(library: TestLibrary, arranged: Arranged): unknown;
  /** Runs after the restart. */
  check(library: TestLibrary, arranged: Arranged): unknown;
}

/** Runs a scenario once for each write that it makes, with the fault striking at that write. */
export async function atEveryStep<Arranged>(fault: Fault, scenario: Scenario<Arranged>) {
  for (let allowed = 0, hasStruck = true; hasStruck; allowed++) {
    const { steps, ...storage } = createFailingStorage(fault);
    const library = createTestLibrary(storage);
    const arranged = await scenario.arrange(library);

    steps.left = allowed;
    try {
      await scenario.act(library, arranged);
    } catch (error) {
      if (steps.left >= 0) throw error;
    }
    hasStruck = steps.left < 0;

    steps.left = Infinity;
    const restarted = createTestLibrary(storage);
    await restarted.files.remove(SCRATCH_FOLDER);
    await restarted.folders.tidy();
    await expectFilesToMatchRows(restarted);
    await scenario.check(restarted, arranged);
    await expectFilesToMatchRows(restarted);
  }
}
