interface DatabaseFile {
  bytes: Uint8Array;
  save(bytes: Uint8Array): void;
}

/** Chromium stores values over 64 KB in a later step, which a reload can interrupt. */
const BLOCK_WORDS = 8 * 1024;

function resultOf<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Two tabs would each write their own blocks, and so corrupt the file. */
function lockUntilTabCloses(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve());
    navigator.locks
      .request("library", { signal: AbortSignal.timeout(10_000) }, holdForever)
      .catch(() => reject(new Error("The preview is open in another tab. Close it and reload.")));
  });
}

function isSame(one: Int32Array, other: Int32Array): boolean {
  for (let at = 0; at < one.length; at++) if (one[at] !== other[at]) return false;
  return one.length === other.length;
}

/** Keeps the database's bytes in IndexedDB. A save writes the changed blocks, all or none. */
export async function openDatabaseFile(): Promise<DatabaseFile> {
  await lockUntilTabCloses();
  const opening = indexedDB.open("library");
  opening.onupgradeneeded = () => opening.result.createObjectStore("blocks");
  const storage = await resultOf(opening);
  const openBlocks = () => storage.transaction("blocks", "readwrite").objectStore("blocks");

  const stored = new Blob(await resultOf(openBlocks().getAll()));
  const buffer = await stored.arrayBuffer();
  // Comparing four bytes at a time keeps a save quick.
  let saved: Int32Array = new Int32Array(buffer);

  function save(bytes: Uint8Array): void {
    const words = new Int32Array(bytes.buffer);
    const blocks = openBlocks();
    for (let start = 0; start < words.length; start += BLOCK_WORDS) {
      const end = start + BLOCK_WORDS;
      const block = words.subarray(start, end);
      if (!isSame(block, saved.subarray(start, end))) blocks.put(block.slice(), start);
    }
    blocks.delete(IDBKeyRange.lowerBound(words.length));
    // An explicit commit goes through even if the page is reloaded at once.
    blocks.transaction.commit();
    saved = words;
  }

  return { bytes: new Uint8Array(buffer), save };
}
