import type { Counts } from "@/lib/item";
import { parseDate } from "@/lib/parseDate";
import { count } from "@/services/capture/reading";

export const SITE = "https://www.tiktok.com";
export const mediaHeaders = { Referer: `${SITE}/` };

export const statsFields = {
  diggCount: count,
  commentCount: count,
  shareCount: count,
  playCount: count,
};

export function countsOf(stats: Partial<Record<keyof typeof statsFields, number>> = {}): Counts {
  return {
    likes: stats.diggCount,
    replies: stats.commentCount,
    reposts: stats.shareCount,
    views: stats.playCount,
  };
}

/** TikTok goes by the id alone, so "i" can stand for a handle that is not known. */
export function addressOf(handle: string | undefined, type: "video" | "photo", id: string): string {
  return `${SITE}/@${handle?.toLowerCase() || "i"}/${type}/${id}`;
}

/** An id's high bits are the second in which it was made, shortly before the post appeared. */
export function dateOf(id: string): number | undefined {
  return parseDate(Number(BigInt(id) >> 32n));
}
