import type { LibraryRecord } from "@/services/records/record";

/** Records that travel together. A batch is written once, and is read whole or not at all. */
interface Batch {
  id: string;
  records: LibraryRecord[];
}

/** The ids of the batches that a device has read or written. A time would miss late arrivals. */
export type Cursor = ReadonlySet<string>;

export interface Arrival {
  id: string;
  /** The batch's records, unchecked. Null while it is still on its way or half-written. */
  read(): Promise<unknown[] | null>;
}

export interface Listing {
  /** The batches that are not in the cursor. */
  arrived: Arrival[];
  /** The ids in the cursor that the store no longer shows. This never means a deleted item. */
  gone: string[];
  /** The ids of all media. There may be very many, so they are listed only on request. */
  mediaIds(): Promise<Set<string>>;
}

/**
 * The user's own cloud. Any call rejects when the cloud refuses it. A media id is the file's path
 * in its record, and `path` is where the file is, or should go, in the app's file folder.
 */
export interface SyncStore {
  list(cursor: Cursor): Promise<Listing>;
  /** Resolves only once the whole batch is written. */
  put(batch: Batch): Promise<void>;
  putMedia(id: string, path: string): Promise<void>;
  /** Resolves false when the file has not arrived whole. */
  getMedia(id: string, path: string): Promise<boolean>;
  /** Removes a batch or a media file. Nothing there is not an error. */
  delete(id: string): Promise<void>;
}
