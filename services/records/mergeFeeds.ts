import type { LockClaim } from "@/db/schema";

import { greater, later, mergeByKey } from "./order";
import type { FeedRecord } from "./record";

export function isLocked({ lockClaims }: Pick<FeedRecord, "lockClaims">): boolean {
  return lockClaims.some((claim) => !claim.isLifted);
}

function laterClaim(a: LockClaim, b: LockClaim): LockClaim {
  return greater(a, b, [(claim) => claim.claimedAt, (claim) => Number(claim.isLifted)]);
}

/** The same result in either order, and merging either side in again changes nothing. */
export function mergeFeeds(a: FeedRecord, b: FeedRecord): FeedRecord {
  const lockClaims = mergeByKey(a.lockClaims, b.lockClaims, (claim) => claim.deviceId, laterClaim);
  const deletion = later(a.deletion, b.deletion);
  // A deletion lifts every claim that it has heard of, so one that stands was made meanwhile.
  const isRevived = deletion.deletedAt !== null && isLocked({ lockClaims });
  return {
    ...a,
    options: later(a.options, b.options),
    lockClaims,
    placing: later(a.placing, b.placing),
    deletion: isRevived ? { deletedAt: null, updatedAt: deletion.updatedAt + 1 } : deletion,
  };
}
