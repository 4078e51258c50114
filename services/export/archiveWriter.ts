import JSZip from "jszip";

import { limits } from "@/lib/limits";
import type { Files } from "@/services/seams";
import { checksumOfBytes, checksumOfFile } from "@/services/storage/checksum";
import { drainToFile } from "@/services/zip/streams";

import {
  FORMAT,
  FORMAT_VERSION,
  type ListedFile,
  type Manifest,
  MANIFEST_PATH,
  numbered,
} from "./format";

/** More than a file's two ZIP headers and its lines in the manifest take. */
const OVERHEAD_BYTES = 1024;

export interface ArchiveTarget extends Pick<Manifest, "exportId" | "exportedAt"> {
  files: Files;
  /** Where each ZIP is put together. */
  workPath: string;
  /** How every file's name starts. */
  name: string;
  /** Takes a finished file away. `isOnlyFile` says that it is the whole export. */
  deliver: (path: string, name: string, isOnlyFile: boolean) => Promise<void>;
  /** Hears of each byte twice: when it is read, and when it is written. */
  advance: (bytes: number) => void;
}

/** Fills one ZIP after another, so that memory never holds more than one. */
export interface ArchiveWriter {
  addText(path: string, text: string): Promise<void>;
  /** Adds a file of the app's folder under its own path. Resolves false if it is not there. */
  addFile(path: string): Promise<boolean>;
  finish(): Promise<void>;
}

const emptyPart = () => ({
  zip: new JSZip(),
  listed: new Array<ListedFile>(),
  bytes: OVERHEAD_BYTES,
});

export function createArchiveWriter(target: ArchiveTarget): ArchiveWriter {
  const { files, workPath, name, exportId, exportedAt, deliver, advance } = target;
  const most = limits.exportPart;
  let current = emptyPart();
  let part = 1;
  let filesBeside = 0;

  async function closePart(isLastPart: boolean) {
    const { zip, listed } = current;
    const manifest: Manifest = {
      ...{ format: FORMAT, version: FORMAT_VERSION, exportId, exportedAt, part, isLastPart },
      files: listed,
    };
    zip.file(MANIFEST_PATH, JSON.stringify(manifest, null, 2));

    // Media is compressed already, and deflating in JavaScript is slow.
    const stream = zip.generateInternalStream({ type: "uint8array", compression: "STORE" });
    await drainToFile(stream, { files, path: workPath }, (block) => advance(block.length));

    const isOnlyFile = isLastPart && part === 1 && filesBeside === 0;
    const zipName = isOnlyFile ? `${name}.zip` : `${name}-part-${numbered(part)}.zip`;
    current = emptyPart();
    part += 1;
    await deliver(workPath, zipName, isOnlyFile);
  }

  async function makeRoom(bytes: number) {
    // The manifest is a file too.
    const isFull = current.listed.length + 1 >= most.files;
    if (isFull || current.bytes + bytes + OVERHEAD_BYTES > most.bytes) await closePart(false);
    current.bytes += bytes + OVERHEAD_BYTES;
  }

  async function putInside(path: string, content: Uint8Array) {
    current.listed.push({ path, ...(await checksumOfBytes(content, advance)) });
    current.zip.file(path, content, { createFolders: false });
  }

  async function putBeside(path: string) {
    filesBeside += 1;
    const besideAs = `${name}-file-${numbered(filesBeside)}${/\.\w+$/.exec(path)?.[0] ?? ""}`;
    const checksum = await checksumOfFile(files, path, advance);
    await deliver(path, besideAs, false);
    advance(checksum.bytes);
    current.listed.push({ path, ...checksum, besideAs });
  }

  return {
    async addText(path, text) {
      const content = new TextEncoder().encode(text);
      await makeRoom(content.length);
      await putInside(path, content);
    },
    async addFile(path) {
      const bytes = await files.size(path);
      if (bytes === null) return false;
      const fits = bytes + 2 * OVERHEAD_BYTES <= most.bytes;
      await makeRoom(fits ? bytes : 0);
      try {
        await (fits ? putInside(path, await files.read(path)) : putBeside(path));
        return true;
      } catch (error) {
        // The library stays in use, so a re-fetch may have replaced the file meanwhile.
        if ((await files.size(path)) === null) return false;
        throw error;
      }
    },
    finish: () => closePart(true),
  };
}
