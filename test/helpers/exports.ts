import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import { pathToFileURL } from "node:url";

import { buf as crc32 } from "crc-32";
import JSZip from "jszip";

import { limits } from "@/lib/limits";
import type { Task } from "@/lib/task";
import { exportToFolder } from "@/services/export/exportLibrary";
import type { Manifest } from "@/services/export/format";
import type { Library } from "@/services/library/library";
import { restoreLibrary } from "@/services/restore/restoreLibrary";
import { pickedSources } from "@/services/restore/sources";
import type { PickedFile } from "@/services/seams";
import { createNodeOutsideFolder } from "@/test/fakes/OutsideFolder";

import type { TestItem, TestLibrary } from "./library";
import { unwatched } from "./task";
import { temporaryFolder } from "./temporaryFolder";

type Content = string | Uint8Array;

/** Writes a file into an item's folder, and gives its row. */
export async function storeFile({ files }: Library, id: string, name: string, content: Content) {
  const path = `items/${id}/${name}`;
  await files.write(path, content);
  return { path, bytes: Buffer.byteLength(content), remoteUrl: null, isOnDevice: true };
}

export async function addPhoto(
  library: TestLibrary,
  content: Content = "pixels",
  item: TestItem = {},
) {
  const id = library.newId();
  const file = await storeFile(library, id, "photo.jpg", content);
  library.addItem({ ...item, id, files: [file], media: [{ localPath: file.path }] });
  return { id, path: file.path };
}

/** Makes a few small files split an export. `jest.restoreAllMocks` undoes it. */
export function limitPartsTo(most: { bytes?: number; files?: number }) {
  return jest.replaceProperty(limits, "exportPart", { ...limits.exportPart, ...most } as never);
}

/** Exports to a new folder, and gives the paths of the files there. */
export async function exportFiles(library: Library): Promise<string[]> {
  const root = temporaryFolder();
  const folder = createNodeOutsideFolder(root, library.files);
  const { name } = await exportToFolder(library, "unlocked", folder, unwatched);
  return readdirSync(join(root, name)).map((file) => join(root, name, file));
}

export const asPicked = (path: string): PickedFile => ({
  uri: pathToFileURL(path).href,
  name: basename(path),
  bytes: null,
});

export function restoreFiles(library: Library, paths: string[], task: Task = unwatched) {
  return restoreLibrary(library, pickedSources(library.files, paths.map(asPicked)), task);
}

export async function textInZip(path: string, name: string): Promise<string> {
  return (await JSZip.loadAsync(readFileSync(path))).file(name)!.async("string");
}

/** Rewrites a text file in an export, and keeps its checksum right. */
export async function editInZip(path: string, name: string, edit: (text: string) => string) {
  const manifest: Manifest = JSON.parse(await textInZip(path, "tuckaway.json"));
  const content = Buffer.from(edit(await textInZip(path, name)));
  const listed = manifest.files.find((file) => file.path === name);
  Object.assign(listed ?? {}, { bytes: content.length, crc32: crc32(content) >>> 0 });

  const zip = await JSZip.loadAsync(readFileSync(path));
  zip.file("tuckaway.json", JSON.stringify(manifest)).file(name, content);
  writeFileSync(path, await zip.generateAsync({ type: "uint8array" }));
}
