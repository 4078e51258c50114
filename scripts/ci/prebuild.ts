import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

/** Generates the native projects in a temporary copy, since prebuild also edits package.json. */
export function prebuildCopy(): string {
  const copy = mkdtempSync(join(tmpdir(), "tuckaway-prebuild-"));
  process.on("exit", () => rmSync(copy, { recursive: true }));

  for (const path of ["app.json", "package.json", "assets", "modules", "plugins"]) {
    cpSync(path, join(copy, path), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(copy, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], { cwd: copy, stdio: "pipe" });
  return copy;
}
