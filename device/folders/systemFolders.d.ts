import type { LocalFile, OutsideFolder, OutsideFolders, PickedPlace } from "@/services/seams";

export interface SystemFolders extends Pick<OutsideFolders, "openICloud"> {
  pick: () => Promise<PickedPlace | null>;
  /** The folder's URI. Null when it is gone or access was revoked. */
  locate(bookmark: string): Promise<string | null>;
  listFiles(uri: string): Promise<LocalFile[]>;
  open(uri: string): OutsideFolder;
}

/** Folders outside the app work differently on each system, so each has its own file. */
export const systemFolders: SystemFolders;
