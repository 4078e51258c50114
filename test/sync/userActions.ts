import { listFeeds } from "@/db/feeds";
import { findJob } from "@/db/jobs";
import { items } from "@/db/schema";
import { purge } from "@/db/sync/tombstones";
import { deleteFeed, editFeed, moveFeed } from "@/services/library/feeds";
import { deleteItem, moveToFeeds, saveProgress, undeleteItem } from "@/services/library/items";
import { refetchItems } from "@/services/saving/refetch";

import { editText, failFetch, finishFetch, saveLink } from "./edits";
import type { Promises } from "./promises";
import type { SimulatedDevice } from "./simulatedDevice";

/** Few, so that devices often save the same one. The short link leads to the first. */
const LINKS = ["https://example.com/a", "https://example.com/b", "https://example.com/short"];

/** What a user can do on a device. `pick` chooses among its items, feeds and the links. */
export function userActions(device: SimulatedDevice, promises: Promises, pick: number) {
  const among = <Value>(values: Value[], digit: number) =>
    values[Math.floor(pick / 10 ** digit) % values.length];
  const held = device.db.select().from(items).orderBy(items.id).all();
  const item = among(held, 0);
  const feed = among(listFeeds(device.db).slice(1), 1);
  const feedIds = feed && pick % 4 > 0 ? [feed.id] : [];
  const lockedIn = feed?.locked ? (feedIds[0] ?? null) : null;

  function fetchAs(status: "saved" | "partial" | "failed") {
    if (!item?.sourceUrl) return;
    if (!findJob(device.db, item.id)) refetchItems(device, [item.id]);
    if (status === "failed") return failFetch(device, item.id);
    const picture = `items/${item.id}/${device.newId()}.jpg`;
    device.contents.set(picture, Buffer.from(`content of ${item.id}`));
    const canonicalUrl = item.sourceUrl.replace("short", "a");
    finishFetch(device, item.id, { status, canonicalUrl, text: "A post" }, picture);
    // A real fetch ends its turn in the folder with a sweep.
    void device.folders.writeInto(`items/${item.id}`, async () => {});
  }

  return {
    saveLink() {
      const id = saveLink(device, among(LINKS, 2)!, feedIds);
      if (!held.some((other) => other.id === id)) promises.saved(device, id, lockedIn);
    },
    writePost() {
      const id = device.newId();
      device.addItem({ id, kind: "ownPost", text: `content of ${id}`, feeds: feedIds });
      promises.saved(device, id, lockedIn);
    },
    fetchWhole: () => fetchAs("saved"),
    fetchPart: () => fetchAs("partial"),
    fetchNothing: () => fetchAs("failed"),
    refetch: () => item && refetchItems(device, [item.id]),
    edit: () =>
      item?.kind === "ownPost" && editText(device, item.id, `content of ${item.id}, ${pick}`),
    read: () => item && saveProgress(device, item.id, pick / 1000),
    restore: () => item?.deletedAt && undeleteItem(device, item.id),
    move() {
      if (!item) return;
      promises.movedTo(device, item.id, feedIds);
      moveToFeeds(device, item.id, feedIds);
    },
    delete() {
      if (!item) return;
      promises.deleted(device, item.id);
      if (item.deletedAt === null) deleteItem(device, item.id);
      if (among([true, false], 2)) device.commit([item.id], (tx, now) => purge(tx, item.id, now));
    },
    addFeed: () => device.addFeed({ locked: pick % 2 === 0 }),
    renameFeed: () => feed && editFeed(device, "unlocked", feed.id, { name: `Feed ${pick}` }),
    moveFeed: () => feed && moveFeed(device, feed.id, -1),
    lockFeed: () => feed && editFeed(device, "unlocked", feed.id, { locked: true }),
    unlockFeed() {
      if (!feed?.locked) return;
      promises.openedFeed(device, feed.id);
      editFeed(device, "unlocked", feed.id, { locked: false });
    },
    deleteFeed() {
      if (!feed) return;
      promises.openedFeed(device, feed.id);
      deleteFeed(device, "unlocked", feed.id);
    },
  };
}

export type ActionName = keyof ReturnType<typeof userActions>;
