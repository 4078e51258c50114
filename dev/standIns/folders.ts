import { element, showDialog } from "@/dev/dialog";
import type { LocalSources, OutsideFolder, OutsideFolders, PickedPlace } from "@/services/seams";

import { askDisk, copy, diskUrl } from "./disk";
import { files } from "./files";

const exists = async (url: string) => (await askDisk("details", url)) !== null;

/** The bookmark names a link to the folder, kept beside the profile's files. */
export async function askForFolder(title: string): Promise<PickedPlace | null> {
  const input = element("input", { type: "text" });
  const field = element("label", {}, "Path on this computer", input);
  const choice = await showDialog(title, [field], ["Choose", "Cancel"]);
  const name = input.value.split(/[/\\]/).findLast(Boolean);
  if (choice !== "Choose" || !name) return null;

  const bookmark = crypto.randomUUID();
  await askDisk("link", diskUrl(bookmark), { argument: input.value });
  if (await exists(diskUrl(bookmark))) return { bookmark, name };
  return askForFolder(`There is no folder at ${input.value}`);
}

function openFolder(folder: string): OutsideFolder {
  const urlOf = (name: string) => diskUrl(`${folder}/${name}`);
  return {
    list: () => askDisk("list", diskUrl(folder)),
    upload: (path, name) => copy(files.uri(path), urlOf(name)),
    remove: (name) => askDisk("remove", urlOf(name)),
    child: async (name) => openFolder(`${folder}/${name}`),
    async download(name, path) {
      if (!(await exists(urlOf(name)))) return false;
      await files.copyIn(urlOf(name), path);
      return true;
    },
  };
}

export const outsideFolders: OutsideFolders = {
  openChosen: async (bookmark) => ((await exists(diskUrl(bookmark))) ? openFolder(bookmark) : null),
  openICloud: async () => openFolder("icloud"),
};

export const localSources: LocalSources = {
  async listAlbums() {
    const album = await askForFolder("Choose a folder to stand in for an album");
    return album && [album];
  },
  async listFiles(bookmark) {
    if (!(await exists(diskUrl(bookmark)))) return null;
    const names = await askDisk("list", diskUrl(bookmark));
    return names.map((name) => ({ name, uri: diskUrl(`${bookmark}/${name}`) }));
  },
  readDetails: async ({ uri }) =>
    (await askDisk("details", uri)) ?? { modifiedAt: null, size: null },
};
