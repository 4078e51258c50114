import { millisecondsInMinute } from "date-fns/constants";

import { findDuplicate } from "@/db/duplicates";
import { type FeedFields, listFeeds } from "@/db/feeds";
import { findItem } from "@/db/items";
import { findTombstone } from "@/db/sync/tombstones";
import { createFeed, newFeedFields } from "@/services/library/feeds";
import { createLibrary, type Library } from "@/services/library/library";
import { acceptLink } from "@/services/saving/acceptLink";

import { type SampleFeed, sampleLinks } from "./links";

const feedOptions: Partial<Record<SampleFeed, Partial<FeedFields>>> = {
  "Gift ideas": { locked: true },
  Someday: { hiddenFromHome: true },
};

const ownPost = {
  id: "sample-post",
  richText: [
    "<h2>North, in September</h2>",
    "<p>Night train on the <b>12th</b>, then the slow ferry.</p>",
    "<ul><li>Book the hut by the lake</li>",
    '<li>Ask Edda about <a href="https://journal.example/the-last-keeper">the logbooks</a></li></ul>',
    "<blockquote><p><i>Write it the same day.</i></p></blockquote>",
  ].join(""),
};

function findOrCreateFeed(library: Library, name: SampleFeed): string {
  const existing = listFeeds(library.db).find((feed) => feed.name === name);
  return existing?.id ?? createFeed(library, { ...newFeedFields, ...feedOptions[name], name });
}

/** The library with its clock set back, further for each place down Home. */
function backdated(library: Library, place: number): Library {
  const then = library.now() - (place + 1) ** 2 * 20 * millisecondsInMinute;
  return createLibrary(library.db, { ...library, now: () => then });
}

async function addOwnPost(library: Library): Promise<void> {
  const { publishDraft } = await import("@/services/ownPosts/publish");
  if (findItem(library.db, ownPost.id) ?? findTombstone(library.db, ownPost.id)) return;
  const feedIds = [findOrCreateFeed(library, "Travel")];
  publishDraft(library, {
    ...ownPost,
    itemId: null,
    feedIds,
    media: [],
    links: [],
    updatedAt: library.now(),
  });
}

/** Queues each sample that is not in the library yet. The app's own queue then fetches them. */
export async function fillSampleLibrary(library: Library): Promise<void> {
  const { guessLink } = await import("@/services/capture/guessLink");
  const { platforms } = await import("@/services/capture/platforms");

  for (const [place, { url, feed }] of sampleLinks.entries()) {
    const guess = guessLink(url, platforms);
    if (findDuplicate(library.db, guess.canonicalUrl)) continue;
    const feedIds = feed ? [findOrCreateFeed(library, feed)] : [];
    acceptLink(backdated(library, place), "locked", { ...guess, url, feedIds, mediaMode: "full" });
  }
  await addOwnPost(backdated(library, 2.5));
}
