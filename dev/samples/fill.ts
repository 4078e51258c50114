import { millisecondsInMinute } from "date-fns/constants";

import { findDuplicate } from "@/db/duplicates";
import { type FeedFields, listFeeds } from "@/db/feeds";
import { createFeed, newFeedFields } from "@/services/library/feeds";
import { createLibrary, type Library } from "@/services/library/library";
import { acceptLink } from "@/services/saving/acceptLink";

import { type SampleFeed, sampleLinks } from "./links";

const feedOptions: Partial<Record<SampleFeed, Partial<FeedFields>>> = {
  "Gift ideas": { locked: true },
  Someday: { hiddenFromHome: true },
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
}
