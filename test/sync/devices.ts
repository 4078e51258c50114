import { millisecondsInDay } from "date-fns/constants";

import { writeSettings } from "@/db/settings";
import { syncOnce } from "@/services/sync/syncOnce";
import { createMemoryCloud, createMemorySyncStore, type MemoryCloud } from "@/test/fakes/SyncStore";
import { createTestLibrary, type TestItem } from "@/test/helpers/library";

/** Devices that share a cloud in memory. Time moves a second at each look, so no two edits tie. */
export function createHousehold({ syncMedia = false } = {}) {
  const cloud = createMemoryCloud();
  let time = Date.UTC(2026, 0, 1);

  function addDevice({ clockError = 0 } = {}) {
    const library = createTestLibrary({ now: () => (time += 1000) + clockError });
    writeSettings(library.db, { syncMedia });

    return {
      ...library,
      sync: (to: MemoryCloud = cloud) =>
        syncOnce({ library, store: createMemorySyncStore(library.files, to) }, "full"),
      async addPhoto({ media: [asset] = [], ...item }: TestItem = {}) {
        const id = library.newId();
        const path = `items/${id}/photo.jpg`;
        await library.files.write(path, "a photo");
        const files = [{ path, bytes: 7, remoteUrl: null, isOnDevice: true }];
        library.addItem({ ...item, id, files, media: [{ ...asset, localPath: path }] });
        return { id, path };
      },
    };
  }

  const [phone, tablet] = [addDevice(), addDevice()];

  return {
    cloud,
    phone,
    tablet,
    addDevice,
    passDays: (days: number) => void (time += days * millisecondsInDay),
    cloudText: () => [...cloud.batches.values()].join(),
    /** Syncs until each of the two has heard the other's answer. */
    async syncBoth() {
      for (const device of [phone, tablet, phone, tablet]) await device.sync();
    },
  };
}
