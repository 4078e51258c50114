import {
  forgetReleased,
  missingPaths,
  type PathPage,
  releasedPaths,
  setStored,
  storedPaths,
  unsentPaths,
} from "@/db/sync/files";
import { findFiles } from "@/db/sync/recordParts";
import { purgedAmong } from "@/db/sync/tombstones";
import { receiveFiles } from "@/services/records/receiveFiles";
import { hasRoom } from "@/services/storage/space";

import { sendAndCompact } from "./compact";
import type { Pass } from "./pass";

const RECORDS_EVERY_MS = 15_000;

/** Media can take hours, and a new save should not wait behind it. Await the result between files. */
function givingWayToRecords(pass: Pass): () => Promise<void> {
  const { now } = pass.library;
  let sentAt = now();
  return async () => {
    await pass.breathe();
    if (now() - sentAt < RECORDS_EVERY_MS) return;
    await sendAndCompact(pass);
    sentAt = now();
  };
}

async function eachPage(
  pass: Pass,
  readPage: PathPage,
  work: (paths: string[]) => Promise<void> | void,
) {
  let after: string | undefined = "";
  while (after !== undefined) {
    await pass.breathe();
    const paths = readPage(pass.library.db, after);
    if (paths.length > 0) await work(paths);
    after = paths.at(-1);
  }
}

/** Runs with "Sync media" off too, since it may have been on when the files were saved. */
export function removeReleasedMedia(pass: Pass): Promise<void> {
  return eachPage(pass, releasedPaths, async (paths) => {
    for (const path of paths) {
      await pass.breathe();
      await pass.store.delete(path);
      forgetReleased(pass.library.db, path);
    }
  });
}

/** Removes files of purged items that turned up afterwards, such as a provider's duplicates. */
export async function removeStrayMedia(pass: Pass, inStore: ReadonlySet<string>): Promise<void> {
  const { db } = pass.library;
  const itemIdOf = (path: string) => path.split("/")[1] ?? "";
  const purged = purgedAmong(db, new Set([...inStore].map(itemIdOf)));
  for (const path of inStore) {
    if (!purged.has(itemIdOf(path)) || findFiles(db, [path]).length > 0) continue;
    await pass.breathe();
    await pass.store.delete(path);
  }
}

/** Marks as unsent the files that the store was thought to hold and does not. */
export function noteLostMedia(pass: Pass, inStore: ReadonlySet<string>): Promise<void> {
  return eachPage(pass, storedPaths, (paths) => {
    const lost = paths.filter((path) => !inStore.has(path));
    setStored(pass.library.db, lost, false);
  });
}

async function upload({ library, store }: Pass, path: string): Promise<void> {
  try {
    await store.putMedia(path, path);
    setStored(library.db, [path], true);
  } catch (error) {
    // A file can be deleted at any moment, and that is no refusal.
    if ((await library.files.size(path)) !== null) throw error;
  }
}

export function sendMedia(pass: Pass): Promise<void> {
  const giveWay = givingWayToRecords(pass);
  return eachPage(pass, unsentPaths, async (paths) => {
    for (const path of paths) {
      await giveWay();
      await upload(pass, path);
    }
  });
}

/** Resolves to how many files the store lists but could not give yet, or that did not fit. */
export async function receiveMedia(pass: Pass, inStore: ReadonlySet<string>): Promise<number> {
  const { db, files } = pass.library;
  const giveWay = givingWayToRecords(pass);

  async function download(path: string): Promise<boolean> {
    await giveWay();
    const [file] = findFiles(db, [path]);
    return (
      file !== undefined && (await hasRoom(files, file.bytes)) && pass.store.getMedia(path, path)
    );
  }

  let outstanding = 0;
  await eachPage(pass, missingPaths, async (paths) => {
    const offered = paths.filter((path) => inStore.has(path));
    const received = await receiveFiles(pass.library, offered, download);
    setStored(db, received, true);
    outstanding += offered.length - received.length;
  });
  return outstanding;
}
