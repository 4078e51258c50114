import assert from "node:assert/strict";
import { test } from "node:test";

import { buildSync } from "esbuild";

const ENTRY = "index.tsx";

/** Slow to load, so they are reached only through `await import()`. */
const heavyPackage =
  /^(@exodus\/bytes|@mozilla\/readability|htmlparser2|jszip|linkedom|mediabunny|papaparse|postcss-value-parser|xss)(\/|$)/;

/** Each file and package that loads at start-up, with the chain of imports that leads to it. */
function loadedAtStartup(platform: string): Map<string, string> {
  const { metafile } = buildSync({
    entryPoints: [ENTRY],
    resolveExtensions: [`.${platform}.ts`, ".tsx", ".ts", ".js"],
    external: ["*.css", "*.png", "*.sql", "*.ttf"],
    packages: "external",
    format: "esm",
    bundle: true,
    metafile: true,
    write: false,
  });

  const chains = new Map([[ENTRY, ENTRY]]);
  for (const [file, chain] of chains) {
    for (const { path, kind } of metafile.inputs[file]?.imports ?? []) {
      if (kind !== "dynamic-import" && !chains.has(path)) chains.set(path, `${chain} → ${path}`);
    }
  }
  return chains;
}

for (const platform of ["ios", "android"]) {
  test(`start-up on ${platform} loads no parser, ZIP or video-joining code`, () => {
    const loaded = loadedAtStartup(platform);
    const heavy = [...loaded].filter(([path]) => heavyPackage.test(path));

    assert.ok(loaded.has("expo-sqlite"), "The imports were not followed.");
    assert.deepEqual(
      heavy.map(([, chain]) => chain),
      [],
    );
  });
}
