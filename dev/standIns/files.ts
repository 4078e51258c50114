import type { Files } from "@/services/seams";

import { askDisk, copy, diskUrl, readBlob } from "./disk";

const onDisk = (path: string) => `files/${path}`;
const uri = (path: string): string => diskUrl(onDisk(path));

const toBlob = (content: Uint8Array | string) => new Blob([content.slice()]);
const toBytes = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export const files: Files = {
  uri,
  size: async (path) => (await askDisk("details", uri(path)))?.size ?? null,
  read: (path) => readBlob(uri(path)).then(toBytes),
  write: (path, content) => askDisk("write", uri(path), { body: toBlob(content) }),
  move: (from, to) => askDisk("move", uri(from), { argument: onDisk(to) }),
  copyIn: (from, to) => copy(from, uri(to)),
  remove: (path) => askDisk("remove", uri(path)),
  list: (folder) => askDisk("list", uri(folder)),
  freeBytes: () => askDisk("freeBytes", uri("")),
  async open(path, mode) {
    if (mode === "write") await files.write(path, "");
    return {
      readAt: (position, length) =>
        readBlob(uri(path), { range: `bytes=${position}-${position + length - 1}` }).then(toBytes),
      writeAt: (position, bytes) =>
        askDisk("writeAt", uri(path), { argument: String(position), body: toBlob(bytes) }),
      close: async () => {},
    };
  },
};
