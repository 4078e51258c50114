import { listImports } from "@/db/imports";
import { nextDueJob } from "@/db/jobs";
import { feedIdsOf } from "@/db/memberships";
import { cancelImport } from "@/services/import/runImports";
import { deleteItem, moveToFeeds, purgeItems } from "@/services/library/items";
import { importInto } from "@/test/helpers/imports";

import { createHousehold } from "./devices";
import { finishFetch, saveLink } from "./edits";

const sourceUrl = "https://example.com/post";

test("one link saved on two devices becomes one item, with the lowest id and all feeds", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  const feeds = [phone.addFeed(), tablet.addFeed()];
  phone.addItem({ id: "b", sourceUrl, feeds: [feeds[0]!] });
  tablet.addItem({ id: "a", sourceUrl, feeds: [feeds[1]!] });

  await syncBoth();

  expect([phone.homeItems(), tablet.homeItems()]).toEqual([["a"], ["a"]]);
  expect(feedIdsOf(phone.db, "a").sort()).toEqual(feeds.sort());
});

test("the merged item has the better copy, though the other is later and has the lower id", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  const { path } = await phone.addPhoto({ sourceUrl });
  tablet.addItem({ id: "0", sourceUrl, mediaMode: "textThumb", updatedAt: tablet.now() });

  await syncBoth();

  expect(phone.item("0").media).toMatchObject([{ localPath: path }]);
  expect(await phone.storedFiles()).toEqual([path]);
});

test("a short link that is pending here joins the item that it led to elsewhere", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  finishFetch(phone, saveLink(phone, "https://short.example/x"), { canonicalUrl: sourceUrl });
  saveLink(tablet, "https://short.example/x");

  await syncBoth();

  expect(tablet.homeItems().map((id) => tablet.item(id).status)).toEqual(["saved"]);
});

test("two different articles that claim one canonical URL both stay", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  phone.addItem({ canonicalUrl: sourceUrl, article: { text: "All about owls" } });
  tablet.addItem({ canonicalUrl: sourceUrl, article: { text: "Baking rye bread" } });

  await syncBoth();

  expect([phone.homeItems().length, tablet.homeItems().length]).toEqual([2, 2]);
});

test("two different link cards that claim one canonical URL both stay", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  phone.addItem({ canonicalUrl: sourceUrl, kind: "link", title: "Copper kettle" });
  tablet.addItem({ canonicalUrl: sourceUrl, kind: "link", title: "Linen apron" });

  await syncBoth();

  expect([phone.homeItems().length, tablet.homeItems().length]).toEqual([2, 2]);
});

test("a pending save that merges into another device's is still fetched at once", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  tablet.addItem({ id: "0", sourceUrl, status: "pending" });
  saveLink(phone, sourceUrl);

  await syncBoth();

  expect(nextDueJob(phone.db, phone.now())).toMatchObject({ itemId: "0", importId: null });
});

test("cancelling an import spares a link that another device saved too", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  await importInto(phone, sourceUrl);
  tablet.addItem({ id: "z", sourceUrl, status: "pending" });
  await syncBoth();

  await cancelImport(phone, listImports(phone.db)[0].id);
  await syncBoth();

  expect(tablet.homeItems()).toHaveLength(1);
});

test("a change made to a duplicate after it merged elsewhere reaches the survivor", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  const feed = phone.addFeed();
  phone.addItem({ id: "b", sourceUrl });
  tablet.addItem({ id: "a", sourceUrl });
  await phone.sync();
  await tablet.sync();

  moveToFeeds(phone, "b", [feed]);
  await syncBoth();

  expect(tablet.feedItems(feed)).toEqual(["a"]);
});

test("deleting one save of a link does not delete another that it had not heard of", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  phone.addItem({ id: "a", sourceUrl });
  tablet.addItem({ id: "b", sourceUrl });
  await phone.sync();
  await tablet.sync();

  deleteItem(phone, "a");
  await purgeItems(phone, ["a"]);
  await syncBoth();

  expect([phone.homeItems(), tablet.homeItems()]).toEqual([["a"], ["a"]]);
});

test("deleting a merged item removes it from a device that knew only the duplicate", async () => {
  const { phone, tablet, syncBoth } = createHousehold();
  phone.addItem({ id: "a", sourceUrl });
  tablet.addItem({ id: "b", sourceUrl });
  await tablet.sync();
  await phone.sync();

  await purgeItems(phone, ["a"]);
  await syncBoth();

  expect(tablet.homeItems()).toEqual([]);
});
