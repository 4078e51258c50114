import { randomUUID } from "expo-crypto";
import { Directory, File } from "expo-file-system";
import { StorageAccessFramework } from "expo-file-system/legacy";

import { fileAt, files } from "@/device/files";
import { nameInUri } from "@/device/uris";
import type { LocalFile } from "@/services/seams";
import { SCRATCH_FOLDER } from "@/services/storage/itemFolders";

import { openContentFolder, type Provider } from "./contentFolder";
import { nullOn } from "./nullOn";
import { createOpaqueLister } from "./opaqueListing";
import type { SystemFolders } from "./systemFolders";

/** Device, SD and USB storage. Only its URIs hold names, and only it can be listed off the JS thread. */
const isOwnStorage = (uri: string) => uri.startsWith("content://com.android.externalstorage");

const listOpaque = createOpaqueLister({
  listUris: (folder) => new Directory(folder).list().map(({ uri }) => uri),
  listNames: (folder) => new Directory(folder).info().files ?? [],
});

async function listFiles(folder: string): Promise<LocalFile[]> {
  if (!isOwnStorage(folder)) return listOpaque(folder);
  const uris = await StorageAccessFramework.readDirectoryAsync(folder);
  return uris.map((uri) => ({ uri, name: nameInUri(uri) }));
}

const provider: Provider = {
  list: listFiles,
  hasFile: (uri) => new File(uri).exists,
  download: files.copyIn,
  remove: (uri) => new File(uri).delete(),
  createFolder: (parent, name) => new Directory(parent).createDirectory(name).uri,
  // A file can only be copied into a provider's folder under the name that it already has.
  async upload(path, folder, name) {
    const staging = `${SCRATCH_FOLDER}/${randomUUID()}`;
    try {
      await files.copyIn(files.uri(path), `${staging}/${name}`);
      await fileAt(`${staging}/${name}`).copy(new Directory(folder), { overwrite: true });
    } finally {
      await files.remove(staging);
    }
  },
};

/** Android keeps a lasting grant to a picked folder, so its URI is its bookmark. */
export const systemFolders: SystemFolders = {
  listFiles,
  open: (uri) => openContentFolder(uri, provider),
  locate: async (bookmark) => (new Directory(bookmark).exists ? bookmark : null),
  async pick() {
    const picked = await Directory.pickDirectoryAsync().catch(nullOn("ERR_PICKER_CANCELLED"));
    if (!picked) return null;
    const name = isOwnStorage(picked.uri) ? nameInUri(picked.uri) : "Cloud folder";
    return { bookmark: picked.uri, name };
  },
};
