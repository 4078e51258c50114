import type { Capture } from "@/services/capture/capture";
import type { Http } from "@/services/http/http";

/**
 * What a handler read. The Fetcher fills in the rest from the matched link. Setting `error`
 * makes the save partial.
 */
export type Findings = Partial<Omit<Capture, "platform" | "status">>;

/** A link that a platform recognises. */
export interface PlatformLink {
  kind: Capture["kind"];
  canonicalUrl: string;
  /** Known from the link alone, so they survive a fetch that fails. */
  embedUrl?: string;
  deepLink?: string;
  /**
   * Only the path's shape matched, on a host that could be anything. If `fetch` finds nothing,
   * the link is read as an ordinary page.
   */
  isTentative?: boolean;
  /**
   * Resolves null when no route gave the item: the Fetcher then keeps the page's metadata as a
   * partial save. Throws `Unavailable` when the platform says why there is nothing to keep.
   */
  fetch(http: Http): Promise<Findings | null>;
}

/** A short link. The Fetcher reads the address that it leads to, which may be on any site. */
export interface ShortLink {
  kind: Capture["kind"];
  resolve(http: Http): Promise<string>;
}

export interface Platform {
  name: string;
  /** Hosts match exactly: netflix.com is not x.com. */
  match(url: URL): PlatformLink | ShortLink | null;
  /** Titles of the platform's login pages and empty shells, whose metadata is not the item's. */
  wallTitle?: RegExp;
}

/** The item is deleted, private or behind a login. The message is a sentence for the user. */
export class Unavailable extends Error {}

/** The reason given when a platform serves nothing, and does not say why. */
export function notShownBy({ name }: Platform): string {
  return `${name} didn't show this. It may be private, deleted or behind a login.`;
}
