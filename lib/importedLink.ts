import type { ItemKind } from "./item";

/** One save, as an imported file describes it. */
export interface Entry {
  url: string;
  title?: string;
  author?: string;
  savedAt?: number;
  /** The file gave a saved date in a form that we cannot read for sure, such as 01/02/24. */
  hasUnclearDate?: boolean;
  postedAt?: number;
  isRead?: boolean;
  /** How far it has been read, from 0 to 1. */
  progress?: number;
  folders?: string[];
  /** The article, as untrusted HTML. */
  html?: string;
}

/** An entry with all that it needs to become an item. */
export interface ImportedLink extends Entry {
  kind: ItemKind;
  platform: string;
  canonicalUrl: string;
  savedAt: number;
  feedIds: string[];
}
