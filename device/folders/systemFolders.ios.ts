import AsyncStorage from "@react-native-async-storage/async-storage";
import { errorCodes, pickDirectory } from "@react-native-documents/picker";
import { Directory, File } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";

import { fileAt, files } from "@/device/files";
import { joinUri, nameInUri, toFilePath } from "@/device/uris";
import { folderAccess } from "@/modules/folder-access";
import type { OutsideFolder } from "@/services/seams";

import { openICloud } from "./iCloud.ios";
import { nullOn } from "./nullOn";
import { placeholderOf, realNames } from "./placeholders";
import type { SystemFolders } from "./systemFolders";

/** Feeds and settings keep their first bookmark. Its renewals are kept here. */
async function resolveBookmark(bookmark: string): Promise<string | undefined> {
  const key = `renewed-bookmark:${bookmark}`;
  const newest = (await AsyncStorage.getItem(key)) ?? bookmark;
  const folder = await folderAccess?.open(newest).catch(() => null);
  if (folder?.renewed) await AsyncStorage.setItem(key, folder.renewed);
  return folder?.uri;
}

/** The legacy call works off the JS thread, but its access check misreads a path with #, ? or %. */
async function listNames(uri: string): Promise<string[]> {
  if (/[#?%]/.test(toFilePath(uri))) return new Directory(uri).list().map(({ name }) => name);
  return readDirectoryAsync(uri);
}

function open(uri: string): OutsideFolder {
  const fileNamed = (name: string) => new File(joinUri(uri, name));
  return {
    list: async () => realNames(await listNames(uri)),
    upload: async (path, name) => fileAt(path).copy(fileNamed(name), { overwrite: true }),
    async download(name, path) {
      const file = fileNamed(name);
      if (!file.exists) {
        // This fails for a file that the cloud does not have either.
        await folderAccess?.startDownload(file.uri).catch(() => {});
        return false;
      }
      await files.copyIn(file.uri, path);
      return true;
    },
    async remove(name) {
      for (const file of [name, placeholderOf(name)].map(fileNamed)) if (file.exists) file.delete();
    },
    async child(name) {
      const folder = new Directory(joinUri(uri, name));
      folder.create({ idempotent: true });
      return open(folder.uri);
    },
  };
}

export const systemFolders: SystemFolders = {
  open,
  openICloud,
  // expo-file-system's own picker makes no bookmark, so its access would end with the process.
  async pick() {
    const picked = await pickDirectory({ requestLongTermAccess: true }).catch(
      nullOn(errorCodes.OPERATION_CANCELED),
    );
    if (!picked) return null;
    if (picked.bookmarkStatus === "error") throw new Error(picked.bookmarkError);
    return { bookmark: picked.bookmark, name: nameInUri(picked.uri) };
  },
  async locate(bookmark) {
    const uri = await resolveBookmark(bookmark);
    return uri && new Directory(uri).exists ? uri : null;
  },
  async listFiles(uri) {
    const names = await listNames(uri);
    return names.map((name) => ({ name, uri: joinUri(uri, name) }));
  },
};
