import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** A new empty folder. Under Jest it is removed when the run ends. */
export function temporaryFolder(): string {
  return mkdtempSync(join(process.env.TEST_FOLDER ?? tmpdir(), "folder-"));
}
