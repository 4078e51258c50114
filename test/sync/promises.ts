import assert from "node:assert/strict";

import type { Database } from "@/db/database";
import { findItem } from "@/db/items";
import { canShow } from "@/db/shownItems";
import { currentIdOf } from "@/db/sync/tombstones";

interface Save {
  itemId: string;
  mustBeKept: boolean;
  /** The locked feed that it was saved into, for as long as it must stay hidden. */
  lockedIn: string | null;
}

interface Actor {
  number: number;
  db: Database;
}

/**
 * What each save was promised. Only the user can release a promise, on a device that could have
 * heard of the save. That is traced here from the files alone, apart from how sync keeps track.
 */
export function createPromises(devices: number) {
  const saves: Save[] = [];
  const heardOf = Array.from({ length: devices }, () => new Set<Save>());
  const carriedBy = new WeakMap<Uint8Array, Save[]>();

  const savesOf = ({ number, db }: Actor, id: string) =>
    [...heardOf[number]!].filter((save) => currentIdOf(db, save.itemId) === id);

  return {
    gossip: (device: number) => ({
      onUpload: (bytes: Uint8Array) => void carriedBy.set(bytes, [...heardOf[device]!]),
      onDownload: (bytes: Uint8Array) =>
        carriedBy.get(bytes)?.forEach((save) => heardOf[device]!.add(save)),
    }),

    saved({ number }: Actor, itemId: string, lockedIn: string | null) {
      const save = { itemId, lockedIn, mustBeKept: true };
      saves.push(save);
      heardOf[number]!.add(save);
    },
    deleted(actor: Actor, id: string) {
      for (const save of savesOf(actor, id))
        Object.assign(save, { mustBeKept: false, lockedIn: null });
    },
    movedTo(actor: Actor, id: string, feedIds: string[]) {
      for (const save of savesOf(actor, id))
        if (!feedIds.includes(save.lockedIn!)) save.lockedIn = null;
    },
    openedFeed({ number }: Actor, feedId: string) {
      for (const save of heardOf[number]!) if (save.lockedIn === feedId) save.lockedIn = null;
    },

    assertNoneExposed({ number, db }: Actor) {
      for (const { itemId } of saves.filter((save) => save.lockedIn)) {
        assert(
          !canShow(db, "locked", currentIdOf(db, itemId)),
          `Device ${number} shows locked ${itemId}`,
        );
      }
    },
    assertNoneLost({ number, db }: Actor) {
      for (const { itemId } of saves.filter((save) => save.mustBeKept)) {
        const id = currentIdOf(db, itemId);
        const isKept = findItem(db, id)?.deletedAt === null && canShow(db, "unlocked", id);
        assert(isKept, `Device ${number} lost ${itemId}`);
      }
    },
  };
}

export type Promises = ReturnType<typeof createPromises>;
