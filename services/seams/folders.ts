import type { PickedPlace } from "./pickers";

/**
 * A flat folder outside the app, in iCloud or chosen by the user, that sync and export write to.
 * `path` is a path in the app's own file folder.
 */
export interface OutsideFolder {
  /** File names. A missing name or an empty list never proves a deletion. */
  list(): Promise<string[]>;
  /** Write each name once: some providers duplicate or garble a file that is written again. */
  upload(path: string, name: string): Promise<void>;
  /** Resolves false when the file has not reached this device. One that has may be half-written. */
  download(name: string, path: string): Promise<boolean>;
  /** Nothing there is not an error. */
  remove(name: string): Promise<void>;
  /** Opens a folder inside this one, creating it if needed. */
  child(name: string): Promise<OutsideFolder>;
}

export interface OutsideFolders {
  /** Null when the folder is gone or access was revoked. */
  openChosen(bookmark: string): Promise<OutsideFolder | null>;
  /** Absent where there is no iCloud. Resolves null when signed out. */
  openICloud?: () => Promise<OutsideFolder | null>;
}

export interface LocalFile {
  /** The address that image and video views load. */
  uri: string;
  name: string;
  /** Present when the listing gives it at no extra cost. */
  modifiedAt?: number;
}

export interface LocalFileDetails {
  modifiedAt: number | null;
  size: number | null;
}

/** Read-only access to the folders and photo albums behind local feeds. */
export interface LocalSources {
  /** Asks for photo access. Null when it is refused. */
  listAlbums(): Promise<PickedPlace[] | null>;
  /** The files of a folder or album. Null when it is gone or access was revoked. */
  listFiles(bookmark: string): Promise<LocalFile[] | null>;
  /** Slow on Android, where each call queries the provider on the JS thread. */
  readDetails(file: LocalFile): Promise<LocalFileDetails>;
}
