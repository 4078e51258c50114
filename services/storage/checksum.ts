import { buf as crc32 } from "crc-32";

import { createPacer } from "@/lib/pacer";
import type { Files, OpenFile } from "@/services/seams";

const BLOCK_BYTES = 256 * 1024;

export interface Checksum {
  bytes: number;
  crc32: number;
}

export const emptyChecksum: Checksum = { bytes: 0, crc32: 0 };

export function withBlock(before: Checksum, block: Uint8Array): Checksum {
  return { bytes: before.bytes + block.length, crc32: crc32(block, before.crc32) >>> 0 };
}

async function checksumOf(readAt: OpenFile["readAt"], advance: (bytes: number) => void) {
  const rest = createPacer();
  let checksum = emptyChecksum;
  for (;;) {
    const block = await readAt(checksum.bytes, BLOCK_BYTES);
    if (block.length === 0) return checksum;
    checksum = withBlock(checksum, block);
    advance(block.length);
    await rest();
  }
}

export function checksumOfBytes(
  content: Uint8Array,
  advance: (bytes: number) => void,
): Promise<Checksum> {
  return checksumOf(async (start, length) => content.subarray(start, start + length), advance);
}

export async function checksumOfFile(
  files: Files,
  path: string,
  advance: (bytes: number) => void = () => {},
): Promise<Checksum> {
  const file = await files.open(path, "read");
  return checksumOf((start, length) => file.readAt(start, length), advance).finally(() =>
    file.close(),
  );
}
