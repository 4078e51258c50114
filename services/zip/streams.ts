import type JSZip from "jszip";

import { MB } from "@/lib/limits";
import { yieldToScreen } from "@/lib/yieldToScreen";
import type { Files } from "@/services/seams";

type ZipStream = JSZip.JSZipStreamHelper<Uint8Array>;

declare module "jszip" {
  // jszip documents this method, but its types leave it out.
  interface JSZipObject {
    internalStream(type: "uint8array"): ZipStream;
  }
}

const BLOCK_BYTES = MB;

export const isZip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);

function joinBytes(chunks: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let position = 0;
  for (const chunk of chunks) {
    joined.set(chunk, position);
    position += chunk.length;
  }
  return joined;
}

/**
 * Hands a stream to `take` in blocks, and stops if `take` throws. Left to itself, jszip would
 * freeze the screen: it schedules by `setImmediate`, which React Native runs without a break.
 */
function drain(
  stream: ZipStream,
  take: (block: Uint8Array) => void | Promise<void>,
): Promise<void> {
  let chunks: Uint8Array[] = [];
  let heldBytes = 0;
  let lastBlock = Promise.resolve();

  function handOver(): Promise<void> {
    const held = chunks;
    [chunks, heldBytes] = [[], 0];
    // Chunks can still come after a pause, so each block waits for the one before.
    return lastBlock.then(() => take(joinBytes(held)));
  }

  return new Promise((resolve, reject) => {
    stream.on("data", (chunk) => {
      chunks.push(chunk);
      heldBytes += chunk.length;
      if (heldBytes < BLOCK_BYTES) return;
      stream.pause();
      lastBlock = handOver().then(yieldToScreen);
      lastBlock.then(() => stream.resume(), reject);
    });
    stream.on("end", () => handOver().then(resolve, reject));
    stream.on("error", reject);
    stream.resume();
  });
}

/** Unpacks an entry into memory. A ZIP's own sizes can lie, so this counts as it goes. */
export async function unpack(
  entry: JSZip.JSZipObject,
  limit: { bytes: number; error: Error },
): Promise<Uint8Array> {
  const blocks: Uint8Array[] = [];
  let bytes = 0;
  await drain(entry.internalStream("uint8array"), (block) => {
    bytes += block.length;
    if (bytes > limit.bytes) throw limit.error;
    blocks.push(block);
  });
  return joinBytes(blocks);
}

/** Writes a stream to a file. `inspect` sees each block first, and may throw to stop it. */
export async function drainToFile(
  stream: ZipStream,
  { files, path }: { files: Files; path: string },
  inspect: (block: Uint8Array) => void,
): Promise<void> {
  const file = await files.open(path, "write");
  let position = 0;
  await drain(stream, async (block) => {
    inspect(block);
    await file.writeAt(position, block);
    position += block.length;
  }).finally(() => file.close());
}
