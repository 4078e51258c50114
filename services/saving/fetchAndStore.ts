import { type Copy, readCopy } from "@/db/copies";
import { findDuplicate } from "@/db/duplicates";
import { findItem } from "@/db/items";
import { type FetchJob, updateJob } from "@/db/jobs";
import type { Capture } from "@/services/capture/capture";
import { createFetcher } from "@/services/capture/fetcher";
import { createHttp } from "@/services/http/createHttp";
import { isTemporaryFailure } from "@/services/http/HttpError";
import { createDownloads } from "@/services/media/downloads";
import { isStorageFull } from "@/services/media/failures";
import type { Device } from "@/services/seams";
import { itemFolder } from "@/services/storage/itemFolders";

import type { Outcome } from "./attempt";
import { endJob, isRefetchOfSaved, type Reporter } from "./endJob";
import type { FetchedCopy } from "./fillGaps";
import { makeCopy } from "./makeCopy";
import { storeFetched } from "./storeFetched";

type SavingParts = Reporter & Pick<Device, "transport" | "images">;

/** The user or sync may change the media choice, or take away files that the new copy reuses. */
function isOutdated(basis: Copy, current: Copy | null): boolean {
  if (current?.content.mediaMode !== basis.content.mediaMode) return true;
  const onDevice = (copy: Copy) => copy.files.filter((file) => file.isOnDevice);
  const stillHeld = new Set(onDevice(current).map((file) => file.path));
  return onDevice(basis).some((file) => !stillHeld.has(file.path));
}

function store(parts: SavingParts, job: FetchJob, copy: FetchedCopy): void {
  const { library, notify } = parts;
  const { itemId } = job;
  const twin = findDuplicate(library.db, copy.content.canonicalUrl ?? "");
  const touched = [itemId, twin?.id ?? itemId];
  const result = library.commit(touched, (tx, now) => storeFetched(tx, job, copy, now));

  if (result === "worse") {
    endJob(parts, job, copy.content.error ?? "The original has changed or lost content.");
  } else if (isRefetchOfSaved(job)) {
    notify({ type: "copyUpdated", itemId });
  }
}

async function keepCapture(
  parts: SavingParts,
  job: FetchJob,
  capture: Capture,
  signal: AbortSignal,
): Promise<Outcome> {
  const { library, transport, images, notify } = parts;
  const { itemId } = job;
  const basis = readCopy(library.db, itemId);
  if (!basis?.content.sourceUrl) return "done";

  const downloads = createDownloads({
    ...library,
    images,
    http: createHttp(transport, { link: basis.content.sourceUrl, signal }),
    headers: capture.mediaHeaders,
    folder: itemFolder(itemId),
    reusable: basis.files,
  });
  const copy = await makeCopy({ downloads, newId: library.newId }, basis.content, capture);
  if (signal.aborted) throw new Error("The save was interrupted.");
  if (isOutdated(basis, readCopy(library.db, itemId))) {
    // The job stays, so it runs again.
    library.commit([itemId], (tx) => updateJob(tx, itemId, { isRunning: false }));
    return "done";
  }

  const problems = [...downloads.problems, ...downloads.pageAssetProblems];
  if (problems.some(isStorageFull)) notify({ type: "storageFull" });
  const linkKey = createFetcher(transport).guess(capture.canonicalUrl).canonicalUrl;
  store(parts, job, { ...copy, linkKey });
  return problems.some(isTemporaryFailure) ? "missedFiles" : "done";
}

/** One job from end to end: read the link, keep its files, and store it all in one transaction. */
export async function fetchAndStore(
  parts: SavingParts,
  job: FetchJob,
  signal: AbortSignal,
): Promise<Outcome> {
  const { library, transport } = parts;
  const link = findItem(library.db, job.itemId)?.sourceUrl;
  const capture = link ? await createFetcher(transport).fetchItem(link, signal) : null;
  if (!capture || capture.status === "failed") {
    endJob(parts, job, capture?.error ?? "The link gave nothing.");
    return "done";
  }

  const outcome = await library.folders.writeInto(itemFolder(job.itemId), () =>
    keepCapture(parts, job, capture, signal),
  );
  // A merge may have freed files in the other item's folder.
  await library.folders.tidy();
  return outcome;
}
