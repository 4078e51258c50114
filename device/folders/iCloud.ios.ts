import { CloudStorage, CloudStorageErrorCode, CloudStorageScope } from "react-native-cloud-storage";

import { files, makeWayFor } from "@/device/files";
import { toFilePath } from "@/device/uris";
import type { OutsideFolder } from "@/services/seams";

import { nullOn } from "./nullOn";
import { placeholderOf, realNames } from "./placeholders";

/** Hidden from the Files app. Every call names it: without a scope, `downloadFile` copies nothing. */
const scope = CloudStorageScope.AppData;
const binary = { mimeType: "application/octet-stream" };
const { DIRECTORY_NOT_FOUND, FILE_NOT_DOWNLOADABLE, FILE_NOT_FOUND } = CloudStorageErrorCode;

function openFolder(folder: string): OutsideFolder {
  const at = (name: string) => `${folder}/${name}`;
  const bothFormsOf = (name: string) => [at(name), at(placeholderOf(name))];
  return {
    list: async () => realNames(await CloudStorage.readdir(at(""), scope)),
    upload: (path, name) =>
      CloudStorage.uploadFile(at(name), toFilePath(files.uri(path)), binary, scope),
    async download(name, path) {
      await files.remove(path);
      const copied = await CloudStorage.downloadFile(
        at(name),
        toFilePath(makeWayFor(path).uri),
        scope,
      ).then(() => true, nullOn(FILE_NOT_FOUND, FILE_NOT_DOWNLOADABLE));
      if (copied) return true;
      // This only starts the download, for a later sync to find.
      await Promise.allSettled(
        bothFormsOf(name).map((form) => CloudStorage.triggerSync(form, scope)),
      );
      return false;
    },
    async remove(name) {
      for (const form of bothFormsOf(name)) {
        if (await CloudStorage.exists(form, scope)) await CloudStorage.unlink(form, scope);
      }
    },
    async child(name) {
      await CloudStorage.mkdir(at(name), scope);
      return openFolder(at(name));
    },
  };
}

export async function openICloud(): Promise<OutsideFolder | null> {
  if (!(await CloudStorage.isCloudAvailable())) return null;
  // With iCloud Drive off for this app, the user is signed in but there is no container.
  const hasContainer = await CloudStorage.exists("/", scope).catch(nullOn(DIRECTORY_NOT_FOUND));
  return hasContainer ? openFolder("") : null;
}
