import { File } from "expo-file-system";

import type { LocalSources } from "@/services/seams";

import { isAlbum, listAlbumFiles, listAlbums } from "./albums";
import { systemFolders } from "./systemFolders";

export const localSources: LocalSources = {
  listAlbums,
  async listFiles(bookmark) {
    if (isAlbum(bookmark)) return listAlbumFiles(bookmark);
    const uri = await systemFolders.locate(bookmark);
    return uri ? systemFolders.listFiles(uri) : null;
  },
  async readDetails({ uri, modifiedAt }) {
    const isInPhotosApp = uri.startsWith("ph:");
    if (isInPhotosApp) return { modifiedAt: modifiedAt ?? null, size: null };
    const file = new File(uri);
    return { modifiedAt: modifiedAt ?? file.lastModified, size: file.size };
  },
};
