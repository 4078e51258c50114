import { findFiles, markOnDevice } from "@/db/sync/recordParts";
import { limits } from "@/lib/limits";
import type { Library } from "@/services/library/library";
import type { Files } from "@/services/seams";

/** Writes one file to its path. Resolves false when the file is not to be had. */
type WriteFile = (path: string) => Promise<boolean>;

/** A snapshot holds its page's styles too, so it may be larger than the page was. */
const SNAPSHOT_BYTES = 3 * limits.pageBytes;

export const folderOf = (path: string): string => path.slice(0, path.lastIndexOf("/"));

function findMissing({ db }: Library, paths: readonly string[]) {
  return findFiles(db, paths).filter((file) => !file.isOnDevice);
}

/** A page from outside is sealed again, so that it can run nothing and call nobody. */
export async function makeSafe(files: Files, path: string): Promise<boolean> {
  if (!path.endsWith(".html")) return true;
  if (((await files.size(path)) ?? 0) > SNAPSHOT_BYTES) return false;
  const { resealSnapshot } = await import("@/services/snapshot/resealSnapshot");
  await files.write(path, await resealSnapshot(new TextDecoder().decode(await files.read(path))));
  return true;
}

async function receiveFolder(library: Library, paths: string[], write: WriteFile) {
  // Asked again, since other work may have had its turn in the folder first.
  const missing = findMissing(library, paths);
  const received: string[] = [];
  for (const { path } of missing) {
    if ((await write(path)) && (await makeSafe(library.files, path))) received.push(path);
  }
  const owners = [...new Set(missing.map((file) => file.itemId))];
  if (received.length > 0) library.commit(owners, (tx) => markOnDevice(tx, received));
  return received;
}

/**
 * Brings in those of `paths` that an item lists and this device lacks, and resolves to them.
 * `write` is called for no other path, so nothing from outside can replace a file.
 */
export async function receiveFiles(
  library: Library,
  paths: readonly string[],
  write: WriteFile,
): Promise<string[]> {
  const byFolder = new Map<string, string[]>();
  for (const { path } of findMissing(library, paths)) {
    const folder = folderOf(path);
    byFolder.set(folder, [...(byFolder.get(folder) ?? []), path]);
  }

  const received: string[] = [];
  for (const [folder, wanted] of byFolder) {
    received.push(
      ...(await library.folders.writeInto(folder, () => receiveFolder(library, wanted, write))),
    );
  }
  return received;
}
