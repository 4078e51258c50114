import { millisecondsInHour } from "date-fns/constants";

import { findFeed, listFeeds } from "@/db/feeds";
import { HOME_FEED_ID } from "@/lib/feed";
import { deleteFeed, editFeed } from "@/services/library/feeds";
import { moveToFeeds, saveProgress } from "@/services/library/items";

import { createHousehold } from "./devices";
import { editText } from "./edits";

test("a save reaches the other device with its article and feeds", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  const cooking = phone.addFeed({ name: "Cooking" });
  const id = phone.addItem({ title: "Soup", article: { text: "Simmer gently" }, feeds: [cooking] });

  await syncBoth();

  expect(tablet.feedItems(cooking)).toEqual([id]);
  expect(tablet.item(id)).toMatchObject({ title: "Soup", wordCount: 2 });
});

test("the later of two edits wins, whichever syncs first", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  const id = phone.addItem({ kind: "ownPost" });
  await syncBoth();

  editText(tablet, id, "Earlier");
  editText(phone, id, "Later");
  await syncBoth();

  expect([phone.item(id).text, tablet.item(id).text]).toEqual(["Later", "Later"]);
});

test("an edit wins over the version it replaces, even on a slow clock", async () => {
  const { phone, addDevice } = createHousehold();
  const slow = addDevice({ clockError: -millisecondsInHour });
  const feed = phone.addFeed({ name: "Old" });
  await phone.sync();
  await slow.sync();

  editFeed(slow, "locked", feed, { name: "New" });
  await slow.sync();
  await phone.sync();

  expect(findFeed(phone.db, feed)?.name).toBe("New");
});

test("two edits with one stamp end the same on both devices", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  const id = phone.addItem({ kind: "ownPost", updatedAt: phone.now() + millisecondsInHour });
  await syncBoth();

  editText(phone, id, "A");
  editText(tablet, id, "B");
  await syncBoth();

  expect([phone.item(id).text, tablet.item(id).text]).toEqual(["B", "B"]);
});

test("a record that arrives late with an old stamp is still applied", async () => {
  const { phone, tablet, syncBoth, passDays } = createHousehold();
  const old = tablet.addItem();
  passDays(10);
  phone.addItem({ updatedAt: phone.now() });
  await phone.sync();

  await syncBoth();

  expect(phone.homeItems()).toContain(old);
});

test("a moved reading position does not overwrite an edit", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  const id = phone.addItem({ kind: "ownPost" });
  await syncBoth();

  editText(phone, id, "Edited");
  saveProgress(tablet, id, 0.5);
  await syncBoth();

  expect(phone.item(id)).toMatchObject({ text: "Edited", progress: 0.5 });
});

test("leaving one feed and joining another on two devices both count", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  const [first, second] = [phone.addFeed(), phone.addFeed()];
  const id = phone.addItem({ feeds: [first] });
  await syncBoth();

  moveToFeeds(phone, id, []);
  moveToFeeds(tablet, id, [first, second]);
  await syncBoth();

  expect([phone.feedItems(first), phone.feedItems(second)]).toEqual([[], [id]]);
});

test("a deleted feed goes from the other device, and its items stay", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  const feed = phone.addFeed({ hiddenFromHome: true });
  const id = phone.addItem({ feeds: [feed] });
  await syncBoth();

  deleteFeed(phone, "locked", feed);
  await syncBoth();

  expect(findFeed(tablet.db, feed)).toBeUndefined();
  expect(tablet.homeItems()).toEqual([id]);
});

test("Home's sort syncs", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  editFeed(phone, "locked", HOME_FEED_ID, { sortField: "postedAt" });

  await syncBoth();

  expect(listFeeds(tablet.db)).toMatchObject([{ isHome: true, sortField: "postedAt" }]);
});

test("a local feed never reaches the cloud", async () => {
  const { phone, cloud } = createHousehold();
  const feed = phone.addFeed({ localFolderBookmark: "holiday", localFolderName: "Holiday" });
  editFeed(phone, "locked", feed, { locked: true });

  await phone.sync();

  expect(cloud.batches.size).toBe(0);
});
