/** An open file, for content too large to hold in memory. */
export interface OpenFile {
  /** Gives fewer bytes than asked for at the end of the file. */
  readAt(position: number, length: number): Promise<Uint8Array>;
  writeAt(position: number, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's own file folder. Paths are relative to it, because iOS moves the folder on updates.
 * Calls that write create the parent folders. No write is atomic, and a full disk rejects like
 * any other failure.
 */
export interface Files {
  /** The address that image, video and web views load. The path "" is the folder itself. */
  uri(path: string): string;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  read(path: string): Promise<Uint8Array>;
  write(path: string, content: Uint8Array | string): Promise<void>;
  /** Mode "write" starts an empty file. */
  open(path: string, mode: "read" | "write"): Promise<OpenFile>;
  /** Replaces any file at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Copies in a file that a picker returned. */
  copyIn(uri: string, to: string): Promise<void>;
  /** Removes a file, or a folder with its content. Nothing there is not an error. */
  remove(path: string): Promise<void>;
  /** The names in a folder; none if it does not exist. */
  list(folder: string): Promise<string[]>;
  freeBytes(): Promise<number>;
}
