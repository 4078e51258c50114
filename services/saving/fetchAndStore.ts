import { readCopy } from "@/db/copies";
import { findItemByUrl } from "@/db/items";
import type { FetchJob } from "@/db/jobs";
import { createFetcher } from "@/services/capture/fetcher";
import { createHttp } from "@/services/http/createHttp";
import type { Library } from "@/services/library/library";
import { createDownloads } from "@/services/media/downloads";
import type { Device } from "@/services/seams";
import { itemFolder } from "@/services/storage/itemFolders";

import { makeCopy } from "./makeCopy";
import type { Notice } from "./notices";
import { giveUp } from "./retries";
import { storeFetched } from "./storeFetched";

interface SavingParts extends Pick<Device, "transport" | "images"> {
  library: Library;
  notify: (notice: Notice) => void;
}

/** One job from end to end: read the link, keep its files, and store it all in one transaction. */
export async function fetchAndStore(
  parts: SavingParts,
  job: FetchJob,
  signal: AbortSignal,
): Promise<void> {
  const { library, transport, images, notify } = parts;
  const { itemId } = job;
  const previous = readCopy(library.db, itemId);
  const link = previous?.content.sourceUrl;

  function leaveAsItIs(reason: string) {
    library.commit([itemId], (tx) => giveUp(tx, job, reason));
    if (job.fallbackStatus === "saved") notify({ type: "copyKept", itemId, reason });
  }

  if (!previous || !link) return leaveAsItIs("This item has no link.");
  const capture = await createFetcher(transport).fetchItem(link, signal);
  if (capture.status === "failed") return leaveAsItIs(capture.error ?? "The link gave nothing.");

  const folder = itemFolder(itemId);
  await library.folders.writeInto(folder, async () => {
    const downloads = createDownloads({
      ...library,
      images,
      http: createHttp(transport, { link, signal }),
      headers: capture.mediaHeaders,
      folder,
      reusable: previous.files,
    });
    const copy = await makeCopy({ downloads, newId: library.newId }, previous.content, capture);
    if (signal.aborted) throw new Error("The save was interrupted.");
    if (downloads.ranOutOfSpace()) notify({ type: "storageFull" });

    const twin = findItemByUrl(library.db, capture.canonicalUrl);
    const touched = [itemId, twin?.id ?? itemId];
    const outcome = library.commit(touched, (tx, now) => storeFetched(tx, job, copy, now));
    if (outcome === "worse")
      leaveAsItIs(copy.content.error ?? "The original has changed or lost content.");
  });
  // A merge may have freed files in the other item's folder.
  await library.folders.tidy();
}
