import { MB } from "@/lib/limits";
import type { SyncPlace } from "@/lib/syncPlace";
import type { Device, OutsideFolder } from "@/services/seams";
import { inScratchFolder } from "@/services/storage/scratch";
import type { SyncStore } from "@/services/sync/SyncStore";

import { checkedFolder } from "./checkedFolder";
import { fromJsonLines, toJsonLines } from "./jsonLines";
import { mediaFolder } from "./mediaFolder";

const RECORDS_FOLDER = "tuckaway-records-v1";
const MEDIA_FOLDER = "tuckaway-media-v1";

/** Several times the largest batch that the app writes. */
const MOST_BATCH_BYTES = 64 * MB;

/** The store over a folder, laid out as docs/formats/sync.md says. */
export async function createFolderStore(
  device: Pick<Device, "files" | "newId">,
  root: OutsideFolder,
): Promise<SyncStore> {
  const { files } = device;
  const batches = checkedFolder(device, await root.child(RECORDS_FOLDER), "jsonl");
  const media = mediaFolder(device, await root.child(MEDIA_FOLDER));

  const withScratchFile = <Result>(work: (path: string) => Promise<Result>) =>
    inScratchFolder(device, (folder) => work(`${folder}/batch.jsonl`));

  const readBatch = (id: string) =>
    withScratchFile(async (path) => {
      if (!(await batches.read(id, path))) return null;
      const isTooLarge = ((await files.size(path)) ?? 0) > MOST_BATCH_BYTES;
      // One value that is no record marks the batch as unreadable, where null would mean "not yet".
      return isTooLarge ? [null] : fromJsonLines(await files.read(path));
    });

  return {
    async list(cursor) {
      const ids = await batches.listIds();
      const unread = [...ids].filter((id) => !cursor.has(id));
      return {
        arrived: unread.map((id) => ({ id, read: () => readBatch(id) })),
        gone: [...cursor].filter((id) => !ids.has(id)),
        mediaIds: media.listIds,
      };
    },
    put: ({ id, records }) =>
      withScratchFile(async (path) => {
        await files.write(path, await toJsonLines(records));
        await batches.write(id, path);
      }),
    putMedia: media.write,
    getMedia: media.read,
    delete: (id) => (id.startsWith("items/") ? media : batches).remove(id),
  };
}

/** Null when the user is signed out of iCloud, or the chosen folder cannot be opened. */
export async function openFolderStore(
  device: Pick<Device, "outsideFolders" | "files" | "newId">,
  place: SyncPlace,
): Promise<SyncStore | null> {
  const { outsideFolders } = device;
  const root = await (place.type === "iCloud"
    ? outsideFolders.openICloud?.()
    : outsideFolders.openChosen(place.bookmark));
  return root ? createFolderStore(device, root) : null;
}
