import { type FeedView, HOME_FEED_ID, sortDirs, sortFields } from "@/lib/feed";
import { itemKinds } from "@/lib/item";
import { createTestLibrary } from "@/test/helpers/library";

import { feedVideos, openingVideos } from "./videos";

const home: FeedView = {
  id: HOME_FEED_ID,
  kinds: itemKinds,
  sortField: "savedAt",
  sortDir: "desc",
};
const video = (localPath: string) => ({ type: "video", localPath }) as const;
const sorts = sortFields.flatMap((sortField) =>
  sortDirs.map((sortDir) => ({ sortField, sortDir })),
);

test.each(sorts)("by $sortField $sortDir, the feed goes on after any of its videos", (sort) => {
  const { db, addItem } = createTestLibrary();
  for (const postedAt of [300, null, 100, 300, null])
    addItem({ postedAt, media: [video("a.mp4")] });
  const feed = { ...home, ...sort };
  const { videos } = feedVideos(db, "locked", feed, null);

  const following = videos.map((start) => {
    const { next } = openingVideos(db, "locked", feed, start);
    return feedVideos(db, "locked", feed, next).videos;
  });

  expect(following).toEqual([1, 2, 3, 4, 5].map((from) => videos.slice(from)));
});

test("a post gives each of its kept videos", () => {
  const { db, addItem } = createTestLibrary();
  addItem({ media: [video("a.mp4"), { localPath: "b.jpg" }, { type: "video" }, video("c.mp4")] });

  const { videos } = feedVideos(db, "locked", home, null);

  expect(videos.map(({ path }) => path)).toEqual(["a.mp4", "c.mp4"]);
});

test("a locked item's video cannot be started at", () => {
  const { db, addItem, addFeed } = createTestLibrary();
  const itemId = addItem({ feeds: [addFeed({ locked: true })], media: [video("a.mp4")] });

  expect(openingVideos(db, "locked", home, { itemId, path: "a.mp4" }).videos).toEqual([]);
});
