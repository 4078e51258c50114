import { readSettings } from "@/db/settings";
import { listBatches } from "@/db/sync/batches";
import { createPacer } from "@/lib/pacer";
import type { Library } from "@/services/library/library";

import { sendAndCompact } from "./compact";
import {
  noteLostMedia,
  receiveMedia,
  removeReleasedMedia,
  removeStrayMedia,
  sendMedia,
} from "./media";
import type { Pass } from "./pass";
import { receiveRecords } from "./receiveRecords";
import type { SyncStore } from "./SyncStore";

/** A quick sync lists the cloud's media only if records arrived, so it costs what the change does. */
export type Depth = "quick" | "full";

interface SyncOutcome {
  /** The store lists files that have not reached this device whole. */
  awaitsFiles: boolean;
  /** Some records are damaged, or come from a newer version of the app. */
  metUnreadable: boolean;
}

interface SyncParts {
  library: Library;
  store: SyncStore;
  signal?: AbortSignal;
}

function startPass({ library, store, signal }: SyncParts): Pass {
  const pace = createPacer();
  async function breathe() {
    await pace();
    if (signal?.aborted) throw new Error("Sync was stopped.");
  }
  return { library, store, breathe };
}

/**
 * Brings the library and the store into step. It rejects when the store refuses. Wherever it is
 * cut off, nothing is lost, and the next sync carries on.
 */
export async function syncOnce(parts: SyncParts, depth: Depth): Promise<SyncOutcome> {
  const pass = startPass(parts);
  const { db } = pass.library;

  const listing = await pass.store.list(new Set(listBatches(db).map((batch) => batch.id)));
  const receptions = await receiveRecords(pass, listing);
  // Removal comes before any write, since it is what frees a full cloud.
  await removeReleasedMedia(pass);
  await sendAndCompact(pass);

  const { syncMedia } = readSettings(db);
  let outstanding = 0;
  if (syncMedia && (depth === "full" || receptions.includes("merged") || listing.gone.length > 0)) {
    const inStore = await listing.mediaIds();
    await removeStrayMedia(pass, inStore);
    await noteLostMedia(pass, inStore);
    outstanding = await receiveMedia(pass, inStore);
  }
  if (syncMedia) await sendMedia(pass);

  return {
    awaitsFiles: outstanding > 0 || receptions.includes("incomplete"),
    metUnreadable: receptions.includes("unreadable"),
  };
}
