import { parseWebUrl } from "@/lib/links";
import { countWords } from "@/services/capture/article/countWords";
import type { ParsedPage } from "@/services/html/parsePage";

import { metaContents } from "./metaTags";
import { shownText } from "./shown";

const LONGEST_DELAY_SEC = 10;
const MOST_WORDS = 60;

/** Where a page that is only a `<meta http-equiv="refresh">` sends its visitors. */
export function refreshTarget(page: ParsedPage): string | undefined {
  const refresh = page.metas.find((meta) => meta["http-equiv"]?.toLowerCase() === "refresh");
  const [, delay, address] =
    refresh?.content?.match(/^\s*([\d.]+)\s*[;,]\s*(?:url\s*=\s*)?["']?([^"']+)/i) ?? [];
  const target = address ? parseWebUrl(address, page.baseUrl) : null;
  if (!target || target.href === page.url || Number(delay) > LONGEST_DELAY_SEC) return undefined;

  // An app that describes itself refreshes only to tell visitors to turn scripts on.
  const isApp = target.host === new URL(page.url).host && metaContents(page, "og:title").length > 0;
  return isApp || countWords(shownText(page)) > MOST_WORDS ? undefined : target.href;
}
