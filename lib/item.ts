export const itemKinds = [
  "post",
  "profile",
  "video",
  "article",
  "ownPost",
  "link",
  "episode",
] as const;
export type ItemKind = (typeof itemKinds)[number];

export const itemStatuses = ["pending", "saved", "partial", "failed"] as const;

/** `textThumb` keeps one small picture and no other media. */
export const mediaModes = ["full", "textThumb"] as const;
export type MediaMode = (typeof mediaModes)[number];

export const mediaTypes = ["image", "video", "audio", "document"] as const;
export type MediaType = (typeof mediaTypes)[number];

/** An unknown count is absent, never zero. */
export interface Counts {
  likes?: number;
  reposts?: number;
  replies?: number;
  views?: number;
}

/** A picture, video, recording or PDF. Paths are relative to the app's file folder. */
export interface Media {
  type: MediaType;
  /** Null for an own post's attachment. */
  remoteUrl: string | null;
  /** Null when the file could not be kept. */
  localPath: string | null;
  posterPath: string | null;
  width: number | null;
  height: number | null;
  durationSec: number | null;
  alt: string | null;
}

export interface QuotedItem {
  sourceUrl: string | null;
  text: string | null;
  authorName: string | null;
  authorHandle: string | null;
  authorAvatarPath: string | null;
  contentWarning: string | null;
  postedAt: number | null;
  media: Media[];
}

/** A link inside a post, shown as a card. */
export interface LinkPreview {
  url: string;
  title: string | null;
  description: string | null;
  imagePath: string | null;
}
