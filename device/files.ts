import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";

import type { Files, OpenFile } from "@/services/seams";

import { joinUri } from "./uris";

/** A folder of its own, so that a web view that may read it cannot reach the database. */
const uri = (path: string): string => joinUri(Paths.document.uri, `library/${path}`);

export const fileAt = (path: string): File => new File(uri(path));

/** The file at a path, once the folders that lead to it exist. */
export function makeWayFor(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export async function removeUri(target: string): Promise<void> {
  const { exists, isDirectory } = Paths.info(target);
  if (exists) (isDirectory ? new Directory(target) : new File(target)).delete();
}

function toOpenFile(handle: FileHandle): OpenFile {
  return {
    async readAt(position, length) {
      handle.offset = position;
      return handle.readBytes(length);
    },
    async writeAt(position, bytes) {
      handle.offset = position;
      handle.writeBytes(bytes);
    },
    close: async () => handle.close(),
  };
}

export const files: Files = {
  uri,
  read: async (path) => fileAt(path).bytes(),
  write: async (path, content) => makeWayFor(path).write(content),
  move: async (from, to) => fileAt(from).move(makeWayFor(to), { overwrite: true }),
  copyIn: async (from, to) => new File(from).copy(makeWayFor(to), { overwrite: true }),
  remove: (path) => removeUri(uri(path)),
  freeBytes: async () => Paths.availableDiskSpace,
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async list(path) {
    const folder = new Directory(uri(path));
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  async open(path, mode) {
    if (mode === "read") return toOpenFile(fileAt(path).open(FileMode.ReadOnly));
    const file = makeWayFor(path);
    file.create({ overwrite: true });
    return toOpenFile(file.open(FileMode.ReadWrite));
  },
};
