import { createPacer } from "@/lib/pacer";
import { Refusal } from "@/lib/Refusal";
import { countTowards, stepOf, type Task } from "@/lib/task";
import type { ListedFile, Manifest } from "@/services/export/format";
import type { Files } from "@/services/seams";
import {
  type Checksum,
  checksumOfFile,
  emptyChecksum,
  withBlock,
} from "@/services/storage/checksum";
import { hasRoom, STORAGE_FULL } from "@/services/storage/space";
import { drainToFile } from "@/services/zip/streams";

import { openPart, type Part } from "./openPart";
import { refusals } from "./refusals";
import type { Source } from "./sources";

interface Unpacking {
  files: Files;
  /** An empty scratch folder. */
  folder: string;
  sources: Source[];
}

/** Where each of an export's files lies, by its path in the export. */
export type Unpacked = Map<string, string>;

type Advance = (bytes: number) => void;

const placeOf = ({ folder }: Unpacking, { path }: ListedFile) => `${folder}/unpacked/${path}`;

async function takeInside(unpacking: Unpacking, part: Part, file: ListedFile, advance: Advance) {
  const entry = part.zip.file(file.path);
  if (!entry) throw refusals.damaged(part.name);

  let checksum = emptyChecksum;
  const target = { files: unpacking.files, path: placeOf(unpacking, file) };
  await drainToFile(entry.internalStream("uint8array"), target, (block) => {
    checksum = withBlock(checksum, block);
    if (checksum.bytes > file.bytes) throw refusals.damaged(part.name);
    advance(block.length);
  });
  return checksum;
}

async function takeBeside(unpacking: Unpacking, name: string, file: ListedFile, advance: Advance) {
  const source = unpacking.sources.find((candidate) => candidate.name === name);
  if (!source) throw refusals.missingFile(name);
  await source.copyTo(placeOf(unpacking, file));
  return checksumOfFile(unpacking.files, placeOf(unpacking, file), advance);
}

async function unpackPart(unpacking: Unpacking, part: Part, task: Task): Promise<void> {
  const bytes = part.manifest.files.reduce((total, file) => total + file.bytes, 0);
  if (!(await hasRoom(unpacking.files, bytes))) throw new Refusal(STORAGE_FULL);

  const advance = countTowards(task, bytes);
  const rest = createPacer();
  for (const file of part.manifest.files) {
    const found: Checksum = file.besideAs
      ? await takeBeside(unpacking, file.besideAs, file, advance)
      : await takeInside(unpacking, part, file, advance);
    const isIntact = found.bytes === file.bytes && found.crc32 === file.crc32;
    if (!isIntact) throw refusals.damaged(file.besideAs ?? part.name);
    await rest();
  }
}

function requireEveryPart(manifests: Manifest[]): void {
  if (manifests.length === 0) throw refusals.notAnExport();
  for (let part = 1; ; part += 1) {
    const manifest = manifests.find((candidate) => candidate.part === part);
    if (!manifest) throw refusals.missingPart(part);
    if (manifest.isLastPart) return;
  }
}

/** Unpacks and verifies a whole export, one ZIP at a time. It does not touch the library. */
export async function unpackExport(unpacking: Unpacking, task: Task): Promise<Unpacked> {
  const { files, folder, sources } = unpacking;
  const zips = sources.length === 1 ? sources : sources.filter(({ name }) => /\.zip$/i.test(name));

  const manifests: Manifest[] = [];
  for (const [index, source] of zips.entries()) {
    const part = await openPart(files, source, `${folder}/part.zip`);
    if (manifests.some(({ exportId }) => exportId !== part.manifest.exportId))
      throw refusals.mixed();
    manifests.push(part.manifest);
    await unpackPart(unpacking, part, stepOf(task, index / zips.length, (index + 1) / zips.length));
  }
  requireEveryPart(manifests);

  const listed = manifests.flatMap((manifest) => manifest.files);
  return new Map(listed.map((file) => [file.path, placeOf(unpacking, file)]));
}
