import type { Capture, CapturedPost } from "@/services/capture/capture";

export type Outcome = Partial<Omit<Capture, "status">> & { status: Capture["status"] | "pending" };

function postFields({ text, authorName, authorHandle, postedAt, media = [] }: CapturedPost) {
  return {
    text,
    authorName,
    authorHandle,
    postedAt: postedAt && new Date(postedAt).toISOString(),
    media: media.map(({ type, remoteUrl }) => ({ type, remoteUrl })),
  };
}

/** Every line has the same keys. What is unknown is null. */
export function toLine(outcome: Outcome): string {
  const { kind, platform, status, canonicalUrl, title, quotedItem, error, article } = outcome;
  const { likes, reposts, replies, views } = outcome.counts ?? {};
  const fields = {
    kind,
    platform,
    status,
    canonicalUrl,
    title,
    ...postFields(outcome),
    counts: { likes, reposts, replies, views },
    quotedItem: quotedItem && { sourceUrl: quotedItem.sourceUrl, ...postFields(quotedItem) },
    error,
    cleanHtml: article?.cleanHtml,
  };
  return JSON.stringify(fields, (_key, value: unknown) => value ?? null);
}
