import type { Counts } from "@/lib/item";

import { count, oneOrMany, type Read, shape, text } from "./fields";

/** JSON-LD's `interactionStatistic`. */
export const interactions = oneOrMany(
  shape({ interactionType: text, userInteractionCount: count }),
);

export function toCounts(counters: Read<typeof interactions> = []): Counts {
  const countOf = (action: string) =>
    counters.find((counter) => counter.interactionType?.endsWith(action))?.userInteractionCount;
  return {
    likes: countOf("LikeAction"),
    reposts: countOf("ShareAction"),
    replies: countOf("CommentAction"),
    views: countOf("WatchAction"),
  };
}
