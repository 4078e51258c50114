import type { Counts, ItemKind, MediaType } from "@/lib/item";

export interface RemoteMedia {
  type: MediaType;
  remoteUrl: string;
  /** Set when `remoteUrl` is an HLS playlist, whose parts must be joined into one file. */
  isHls?: boolean;
  /** Set when the video's sound is served apart, and must be joined to it. */
  audioUrl?: string;
  posterUrl?: string;
  width?: number;
  height?: number;
  durationSec?: number;
  alt?: string;
}

/** What a post and the post that it quotes have in common. Times are in milliseconds. */
export interface CapturedPost {
  text?: string;
  authorName?: string;
  /** Without a leading "@". */
  authorHandle?: string;
  avatarUrl?: string;
  contentWarning?: string;
  postedAt?: number;
  /** Its own pictures and videos, in order. Never an avatar or a video's poster. */
  media?: RemoteMedia[];
}

export interface CapturedQuote extends CapturedPost {
  sourceUrl?: string;
}

export interface CapturedLink {
  url: string;
  title?: string;
  description?: string;
  imageUrl?: string;
}

interface CapturedArticle {
  /** Sanitised, with absolute links. */
  cleanHtml: string;
  wordCount: number;
  siteName?: string;
}

/** All that a link gave, as plain data that still points at remote files. */
export interface Capture extends CapturedPost {
  kind: Exclude<ItemKind, "ownPost">;
  /** A platform's name, such as "Bluesky", or else the site's host. */
  platform: string;
  status: "saved" | "partial" | "failed";
  /** Why it is partial or failed, as a sentence for the user. */
  error?: string;
  /** The key for the duplicate check. Never fetched or opened. */
  canonicalUrl: string;
  title?: string;
  counts?: Counts;
  quotedItem?: CapturedQuote;
  links?: CapturedLink[];
  /** A video's or episode's cover, an article's lead photo, a link's preview or a profile's banner. */
  coverUrl?: string;
  /** The official player, with the link's start time. */
  embedUrl?: string;
  durationSec?: number;
  /** Opens a profile in the platform's own app. */
  deepLink?: string;
  /** The post has several slides, so its screen offers "See the whole post". */
  isCarousel?: boolean;
  isRightToLeft?: boolean;
  article?: CapturedArticle;
  /** The decoded page behind an article, from which its snapshot is made. */
  page?: { url: string; html: string };
  /** Headers that the hosts of this capture's files need. */
  mediaHeaders?: Record<string, string>;
}

/** What a link looks like before anything is fetched. */
export type LinkGuess = Pick<Capture, "kind" | "platform" | "canonicalUrl">;

export interface Fetcher {
  guess(url: string): LinkGuess;
  /**
   * Reads a link and writes nothing. A refusal resolves as a partial or failed capture. It rejects
   * only with an `HttpError` that is worth trying again.
   */
  fetchItem(url: string, signal?: AbortSignal): Promise<Capture>;
}
