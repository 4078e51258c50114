import { millisecondsInHour } from "date-fns/constants";

import { forgetBatch, isFailedAttempt, requeueBatch } from "@/db/sync/batches";
import { applyAll } from "@/services/records/applyAll";
import { applyRecord } from "@/services/records/applyRecord";
import { sortedBy } from "@/services/records/order";

import { enterBatch, sight, type Sighting } from "./ledger";
import type { Pass } from "./pass";
import type { Arrival, Listing } from "./SyncStore";

/** How long the device that saved a pending item has to fetch it before this one tries. */
const FETCH_HEAD_START_MS = millisecondsInHour;

type Reception = "merged" | "incomplete" | "unreadable" | "discarded";

async function receiveBatch({ library, store }: Pass, arrival: Arrival): Promise<Reception> {
  const values = await arrival.read();
  if (!values && isFailedAttempt(library.db, arrival.id)) {
    await store.delete(arrival.id);
    return "discarded";
  }
  if (!values) return "incomplete";

  // Loaded only now, so that a launch with nothing to receive does not pay for the HTML parser.
  const { checkRecord } = await import("@/services/records/checkRecord");

  const sightings: Sighting[] = [];
  const refused = await applyAll(library, values, (tx, value, now) => {
    const record = checkRecord(value);
    const applied = record && applyRecord(tx, record, { now, fetchAt: now + FETCH_HEAD_START_MS });
    if (applied) sightings.push(sight(tx, record, applied.record));
    return applied;
  });

  // It stays out of the ledger, so it is never removed, and a later version of the app reads it.
  if (refused > 0) return "unreadable";
  library.commit([], (tx) => enterBatch(tx, arrival.id, sightings));
  return "merged";
}

/** Merges what has reached the store, and queues again whatever has vanished from it. */
export async function receiveRecords(pass: Pass, { arrived, gone }: Listing): Promise<Reception[]> {
  const receptions: Reception[] = [];
  for (const arrival of sortedBy(arrived, ({ id }) => id)) {
    await pass.breathe();
    receptions.push(await receiveBatch(pass, arrival));
  }
  // Only now: a batch is usually gone because one that has just been read replaced it.
  for (const id of gone) {
    await pass.breathe();
    requeueBatch(pass.library.db, id);
    forgetBatch(pass.library.db, id);
  }
  return receptions;
}
