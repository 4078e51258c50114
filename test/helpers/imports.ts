import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import JSZip from "jszip";

import type { Access } from "@/db/visibility";
import { type ImportPlan, planImport } from "@/services/import/planImport";
import { readList } from "@/services/import/readList";
import { startImport } from "@/services/import/startImport";
import type { Library } from "@/services/library/library";
import type { PickedFile } from "@/services/seams";
import { createFakeFetcher } from "@/test/fakes/Fetcher";

import { unwatched } from "./task";
import { temporaryFolder } from "./temporaryFolder";

type Content = string | Uint8Array;

export const sample = (name: string): Buffer =>
  readFileSync(join(__dirname, "../fixtures/imports", name));

export const expected: Record<string, { links: string[]; skipped: number }> = JSON.parse(
  sample("expected.json").toString(),
);

export const numberedLinks = (count: number): string[] =>
  Array.from(
    { length: count },
    (_, index) => `https://site${index % 50}.example.com/story-${index}`,
  );

export function zipOf(files: Record<string, Content>): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, content);
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" });
}

export const listIn = (content: Content) =>
  readList(new Uint8Array(Buffer.from(content)), unwatched);

/** A file's result, in the form of `expected.json`. */
export async function linksIn(content: Content) {
  const { entries, skipped } = await listIn(content);
  return { links: entries.map((entry) => entry.url), skipped };
}

export async function planOf(
  { db }: Library,
  content: Content,
  access: Access = "locked",
): Promise<ImportPlan> {
  return planImport(
    { db, access, guess: createFakeFetcher().guess },
    await listIn(content),
    unwatched,
  );
}

/** Imports a file, with every folder as a feed. */
export async function importInto(library: Library, content: Content): Promise<void> {
  const plan = await planOf(library, content);
  await startImport(library, plan, { folders: plan.folders, mediaMode: "full" });
}

/** A file as the system's picker hands it over. */
export function pickedList(content: Content): PickedFile {
  const path = join(temporaryFolder(), "links.txt");
  writeFileSync(path, content);
  return { uri: pathToFileURL(path).href, name: "links.txt", bytes: content.length };
}
