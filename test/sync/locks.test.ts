import { findFeed } from "@/db/feeds";
import { countWaiting } from "@/db/sync/queue";
import { deleteFeed, editFeed } from "@/services/library/feeds";
import { saveProgress } from "@/services/library/items";

import { createHousehold } from "./devices";

async function withSharedFeed({ locked }: { locked: boolean }) {
  const household = createHousehold();
  const feed = household.phone.addFeed({ locked });
  await household.syncBoth();
  return { ...household, feed };
}

test("a later rename does not undo a lock", async () => {
  const { phone, tablet, feed, syncBoth } = await withSharedFeed({ locked: false });

  editFeed(phone, "locked", feed, { locked: true });
  editFeed(tablet, "locked", feed, { name: "Gifts" });
  await syncBoth();

  expect(findFeed(phone.db, feed)).toMatchObject({ name: "Gifts", locked: true });
});

test("a lock beats a concurrent deletion of its feed", async () => {
  const { phone, tablet, feed, syncBoth } = await withSharedFeed({ locked: false });
  const id = phone.addItem({ feeds: [feed] });

  editFeed(phone, "locked", feed, { locked: true });
  deleteFeed(tablet, "locked", feed);
  await syncBoth();

  expect(tablet.homeItems()).toEqual([]);
  expect(tablet.feedItems(feed, "unlocked")).toEqual([id]);
});

test("a feed that a lock brought back stays when it is later unlocked", async () => {
  const { phone, tablet, feed, syncBoth } = await withSharedFeed({ locked: false });
  editFeed(phone, "locked", feed, { locked: true });
  deleteFeed(tablet, "locked", feed);
  await syncBoth();

  editFeed(phone, "unlocked", feed, { locked: false });
  await syncBoth();

  expect(findFeed(tablet.db, feed)?.locked).toBe(false);
});

test("a save into a locked feed outlives a deletion that had not heard of it", async () => {
  const { phone, tablet, feed, syncBoth } = await withSharedFeed({ locked: true });

  phone.addItem({ feeds: [feed] });
  deleteFeed(tablet, "unlocked", feed);
  await syncBoth();

  expect([phone.homeItems(), tablet.homeItems()]).toEqual([[], []]);
});

test("a save into a locked feed outlives an unlock that had not heard of it", async () => {
  const { phone, tablet, feed, syncBoth } = await withSharedFeed({ locked: true });

  phone.addItem({ feeds: [feed] });
  editFeed(tablet, "unlocked", feed, { locked: false });
  await syncBoth();

  expect([phone.homeItems(), tablet.homeItems()]).toEqual([[], []]);
});

test("an unlock that has heard of every save opens the feed everywhere", async () => {
  const { phone, tablet, feed, syncBoth } = await withSharedFeed({ locked: true });
  const id = phone.addItem({ feeds: [feed] });
  await syncBoth();

  editFeed(tablet, "unlocked", feed, { locked: false });
  await syncBoth();

  expect(phone.homeItems()).toEqual([id]);
});

test("an item stays hidden when the batch that locked its feed is late", async () => {
  const { phone, tablet, feed, cloud } = await withSharedFeed({ locked: false });
  editFeed(phone, "locked", feed, { locked: true });
  await phone.sync();
  const late = [...cloud.batches.keys()];
  const id = phone.addItem({ feeds: [feed] });
  await phone.sync();

  late.forEach((batch) => cloud.batches.delete(batch));
  await tablet.sync();

  expect([tablet.homeItems(), tablet.homeItems("unlocked")]).toEqual([[], [id]]);
});

test("a lock that arrives tells the screen to read everything again", async () => {
  const { phone, tablet, feed, syncBoth } = await withSharedFeed({ locked: false });
  const listener = jest.fn();
  tablet.changes.subscribe(listener);

  editFeed(phone, "locked", feed, { locked: true });
  await syncBoth();

  expect(listener).toHaveBeenCalledWith("everything");
});

test("the count of waiting changes leaves out locked items", async () => {
  const { phone, feed } = await withSharedFeed({ locked: true });
  const id = phone.addItem({ feeds: [feed] });
  await phone.sync();

  saveProgress(phone, id, 0.5);

  expect([countWaiting(phone.db, "locked"), countWaiting(phone.db, "unlocked")]).toEqual([0, 1]);
});
