import fc from "fast-check";

import { HOME_FEED_ID, sortDirs, sortFields } from "@/lib/feed";
import { itemKinds, itemStatuses } from "@/lib/item";
import { deleteFeed } from "@/services/library/feeds";
import { deleteItem } from "@/services/library/items";
import { allPages, createTestLibrary } from "@/test/helpers/library";

import { putDraft, showDrafts } from "./drafts";
import {
  countFreedIntoHome,
  countHiddenByKinds,
  countInFeed,
  countLeavingOtherFeeds,
  coverPaths,
  feedPage,
  videoPage,
} from "./feedPages";
import { findKnownUrls } from "./imports";
import { searchExcerpt, searchPage } from "./search";
import { countOnShelf, shelfPage } from "./shelves";
import { showArticle, showItem } from "./shownItems";
import { largestItemIds, storageShares } from "./storageUse";
import { countWaiting } from "./sync/queue";
import { feedVideos, openingVideos } from "./videos";

const FEEDS = 4;
const sometimes = fc.nat(3).map((roll) => roll === 3);

const anyWorld = fc.record({
  feeds: fc.array(
    fc.record({ locked: sometimes, hiddenFromHome: sometimes, isDeleted: sometimes }),
    { minLength: FEEDS, maxLength: FEEDS },
  ),
  items: fc
    .array(
      fc.record({
        kind: fc.constantFrom("post", "video", "article"),
        status: fc.constantFrom(...itemStatuses),
        // Few distinct times, so that pages break in the middle of ties.
        savedAt: fc.nat(5),
        postedAt: fc.option(fc.nat(5), { freq: 2 }),
        inFeeds: fc.uniqueArray(fc.nat(FEEDS - 1), { maxLength: 3 }),
        isDeleted: sometimes,
      }),
      { minLength: 60, maxLength: 140, size: "max" },
    )
    .map((items) => items.map((item, index) => ({ ...item, id: `item-${1000 + index}` }))),
  view: fc.record({
    kinds: fc.constantFrom(itemKinds, ["post", "video"]),
    sortField: fc.constantFrom(...sortFields),
    sortDir: fc.constantFrom(...sortDirs),
  }),
});

const blankDraft = { richText: "", feedIds: [], media: [], links: [], updatedAt: 1 };

function build({ feeds, items, view }) {
  const library = createTestLibrary({ now: () => 10 });
  const feedIds = feeds.map(({ locked, hiddenFromHome }) =>
    library.addFeed({ locked, hiddenFromHome }),
  );
  for (const { inFeeds, isDeleted, ...item } of items) {
    const path = `items/${item.id}/cover.jpg`;
    library.addItem({
      ...item,
      updatedAt: 1,
      article: { text: "kelp" },
      embedHtml: "<iframe></iframe>",
      thumbnailPath: path,
      files: [{ path, bytes: 100, remoteUrl: null, isOnDevice: true }],
      feeds: inFeeds.map((index) => feedIds[index]),
    });
    if (item.savedAt === 0)
      putDraft(library.db, { ...blankDraft, id: item.id, itemId: item.id }, []);
    if (isDeleted) deleteItem(library, item.id);
  }
  feeds.forEach((feed, index) => feed.isDeleted && deleteFeed(library, "unlocked", feedIds[index]));

  const views = feedIds
    .map((id, index) => ({ ...view, id, index }))
    .filter(({ index }) => !feeds[index].isDeleted);
  return { db: library.db, views: [{ ...view, id: HOME_FEED_ID }, ...views] };
}

const feedsOf = (item, { feeds }) =>
  item.inFeeds.map((index) => feeds[index]).filter((feed) => !feed.isDeleted);
const isLocked = (item, world) => feedsOf(item, world).some((feed) => feed.locked);

/** The answer of every read that a screen makes, while locked. */
function readEverything({ db, views }, ids) {
  return {
    feeds: views.map((view) => [
      allPages((cursor) => feedPage(db, "locked", view, cursor)),
      allPages((cursor) => videoPage(db, "locked", view, cursor)),
      countInFeed(db, "locked", view.id),
      countHiddenByKinds(db, "locked", view),
      countLeavingOtherFeeds(db, "locked", view.id),
      countFreedIntoHome(db, "locked", view.id),
      coverPaths(db, "locked", view, 3),
      feedVideos(db, "locked", view, null),
    ]),
    shelves: ["unread", "attention", "deleted"].map((shelf) => [
      allPages((cursor) => shelfPage(db, "locked", shelf, cursor)),
      countOnShelf(db, "locked", shelf),
    ]),
    search: allPages((cursor) => searchPage(db, "locked", { query: "kelp", kinds: [] }, cursor)),
    storage: [storageShares(db, "locked"), largestItemIds(db, "locked")],
    waitingToSync: countWaiting(db, "locked"),
    importDuplicates: [
      ...findKnownUrls(
        db,
        "locked",
        ids.map((id) => `https://example.com/${id}`),
      ),
    ].filter(([, isShown]) => isShown),
    items: ids.map((id) => [
      showDrafts(db, "locked", id),
      openingVideos(db, "locked", views[0], { itemId: id, path: null }),
      showItem(db, "locked", id)?.id,
      showArticle(db, "locked", id),
      searchExcerpt(db, "locked", id, "kelp"),
    ]),
  };
}

/** What a feed should list, worked out without SQL. */
function expectedList(world, { index, kinds, sortField, sortDir }, access) {
  function isListed(item) {
    const feeds = feedsOf(item, world);
    const isInHome = feeds.length === 0 || feeds.some((feed) => !feed.hiddenFromHome);
    if (item.isDeleted || !kinds.includes(item.kind)) return false;
    if (access === "locked" && isLocked(item, world)) return false;
    return index === undefined ? isInHome : item.inFeeds.includes(index);
  }
  const ascending = (a, b) =>
    a[sortField] - b[sortField] || a.savedAt - b.savedAt || a.id.localeCompare(b.id);
  const undatedLast = (a, b) => (a[sortField] === null) - (b[sortField] === null);
  return world.items
    .filter(isListed)
    .sort((a, b) => undatedLast(a, b) || (sortDir === "asc" ? ascending(a, b) : ascending(b, a)))
    .map((item) => item.id);
}

test("while locked, every read answers as if the locked items did not exist", () => {
  const property = fc.property(anyWorld, (world) => {
    const ids = world.items.slice(0, 20).map((item) => item.id);
    const withoutLocked = { ...world, items: world.items.filter((item) => !isLocked(item, world)) };

    expect(readEverything(build(world), ids)).toEqual(readEverything(build(withoutLocked), ids));
  });
  fc.assert(property, { seed: 5, numRuns: 6, endOnFailure: true });
});

test("paging gives each visible item exactly once, in order", () => {
  const property = fc.property(anyWorld, fc.constantFrom("locked", "unlocked"), (world, access) => {
    const { db, views } = build(world);

    for (const view of views) {
      expect(allPages((cursor) => feedPage(db, access, view, cursor))).toEqual(
        expectedList(world, view, access),
      );
    }
  });
  fc.assert(property, { seed: 6, numRuns: 16, endOnFailure: true });
});
