import type { Capture } from "@/services/capture/capture";

export type PageKind = Capture["kind"];

/** What one source, such as Open Graph, JSON-LD or oEmbed, says about a page. */
export interface Statement {
  kind?: PageKind;
  title?: string;
  description?: string;
  siteName?: string;
  authors?: string[];
  /** A profile's own handle. */
  handle?: string;
  postedAt?: number;
  imageUrl?: string;
  /** The video or the recording itself. */
  fileUrl?: string;
  playerUrl?: string;
  durationSec?: number;
  isPaywalled?: boolean;
}
