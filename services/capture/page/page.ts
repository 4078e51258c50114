import type { ExtractedArticle } from "@/services/capture/article/extractArticle";
import type { ParsedPage } from "@/services/html/parsePage";

import type { Metadata } from "./metadata";

/** All that was read from a page, before it is judged. */
export interface Page {
  /** The address that the user saved. */
  link: URL;
  /** Where it led. */
  url: URL;
  status: number;
  html: string;
  parsed: ParsedPage;
  metadata: Metadata;
  article: ExtractedArticle | null;
}
