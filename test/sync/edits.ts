import { bareCopy, type ItemContent, readCopy, replaceCopy } from "@/db/copies";
import { findJob } from "@/db/jobs";
import type { Library } from "@/services/library/library";
import { acceptLink } from "@/services/saving/acceptLink";
import { giveUp } from "@/services/saving/endJob";
import { storeFetched } from "@/services/saving/storeFetched";

/** Saves a link, which stays pending. */
export function saveLink(library: Library, url: string, feedIds: string[] = []): string {
  const guess = { kind: "post", platform: "example.com", canonicalUrl: url } as const;
  return acceptLink(library, "locked", { ...guess, url, feedIds, mediaMode: "full" }).itemId;
}

/** Ends the item's fetch as the queue would. `picture` is the path of a file that it brought. */
export function finishFetch(
  library: Library,
  id: string,
  found: Partial<ItemContent>,
  picture?: string,
) {
  library.commit([id], (tx, now) => {
    const job = findJob(tx, id)!;
    const { content } = readCopy(tx, id)!;
    const copy = bareCopy({
      ...content,
      status: "saved",
      thumbnailPath: picture ?? null,
      ...found,
    });
    const remoteUrl = "https://example.com/picture.jpg";
    const files = picture ? [{ path: picture, bytes: 7, remoteUrl, isOnDevice: true }] : [];
    if (storeFetched(tx, job, { ...copy, files }, now) === "worse")
      giveUp(tx, id, "It has changed.");
  });
}

export function failFetch(library: Library, id: string) {
  library.commit([id], (tx) => giveUp(tx, id, "The page is gone."));
}

/** As the composer does. */
export function editText(library: Library, id: string, text: string) {
  library.commit([id], (tx, now) => {
    const copy = readCopy(tx, id)!;
    const updatedAt = Math.max(now, copy.content.updatedAt + 1);
    replaceCopy(tx, id, { ...copy, content: { ...copy.content, text, updatedAt } });
  });
}
