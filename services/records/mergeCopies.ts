import { areDifferentPages, wouldLose } from "@/services/saving/compareCopies";

import { toCopy } from "./copyRecord";
import { greater, stampOf } from "./order";
import type { CopyRecord } from "./record";

const grades = { pending: 0, failed: 0, partial: 1, saved: 2 };

/** No change on a device lowers a copy's grade, so every edit outranks the copy that it replaced. */
const gradeOf = (copy: CopyRecord) => grades[copy.extendsSaved ? "saved" : copy.status];

export const hasContent = (copy: CopyRecord): boolean => grades[copy.status] > 0;

/** Of two versions of one item's copy, the later, unless it is of a lower grade. */
export function laterCopy(a: CopyRecord, b: CopyRecord): CopyRecord {
  return greater(a, b, [gradeOf, stampOf]);
}

/** True when `copy` has all that `other` has, and something besides. */
export function holdsMore(copy: CopyRecord, other: CopyRecord): boolean {
  const [a, b] = [toCopy(copy), toCopy(other)];
  return hasContent(copy) && wouldLose(a, b) && !wouldLose(b, a);
}

function betterCopy(a: CopyRecord, b: CopyRecord): CopyRecord {
  const fuller = greater(a, b, [gradeOf, (copy) => copy.files.length, stampOf]);
  const other = fuller === a ? b : a;
  return holdsMore(other, fuller) ? other : fuller;
}

/** Of two separate saves of one link, the better copy, made to outrank both. */
export function mergeTwinCopies(a: CopyRecord, b: CopyRecord): CopyRecord {
  const better = betterCopy(a, b);
  return {
    ...better,
    extendsSaved: better.status === "partial" && [a, b].map(gradeOf).includes(grades.saved),
    savedAt: Math.min(a.savedAt, b.savedAt),
    updatedAt: Math.max(a.updatedAt, b.updatedAt) + 1,
  };
}

/** Whether two items that share a present or former link are saves of the same thing. */
export function areTwins(a: CopyRecord, b: CopyRecord): boolean {
  if (!hasContent(a) || !hasContent(b)) return true;
  return a.canonicalUrl === b.canonicalUrl && !areDifferentPages(toCopy(a), toCopy(b));
}
