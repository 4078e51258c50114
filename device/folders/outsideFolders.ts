import type { OutsideFolders } from "@/services/seams";

import { systemFolders } from "./systemFolders";

export const outsideFolders: OutsideFolders = {
  openICloud: systemFolders.openICloud,
  async openChosen(bookmark) {
    const uri = await systemFolders.locate(bookmark);
    return uri ? systemFolders.open(uri) : null;
  },
};
