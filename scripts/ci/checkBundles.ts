import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { array, object, string } from "yup";

const exportFolder = process.argv[2] ?? "dist";
const sourceMapSchema = object({ sources: array(string().required()).required() });

/** The project's paths in a bundle made by `expo export --source-maps`. */
function filesBundledFor(platform: string): string[] {
  const folder = join(exportFolder, "_expo/static/js", platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith(".map"))
    .map((name) =>
      sourceMapSchema.validateSync(JSON.parse(readFileSync(join(folder, name), "utf8"))),
    )
    .flatMap(({ sources }) => sources.map((path) => path.replace(/^\//, "")));
}

for (const platform of ["ios", "android"]) {
  const bundled = filesBundledFor(platform);

  test(`the ${platform} bundle holds its own device adapters`, () => {
    assert.ok(bundled.includes(`device/folders/systemFolders.${platform}.ts`));
  });

  test(`the ${platform} bundle holds no stand-in, sample or test`, () => {
    assert.deepEqual(
      bundled.filter((path) => /^(dev|test|scripts)\/|\.test\.tsx?$/.test(path)),
      [],
    );
  });

  test(`the ${platform} bundle holds the iCloud library only if it can use it`, () => {
    const hasLibrary = bundled.some((path) => path.includes("react-native-cloud-storage"));
    assert.equal(hasLibrary, platform === "ios");
  });
}
