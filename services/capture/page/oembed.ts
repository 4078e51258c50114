import { parseWebUrl } from "@/lib/links";
import { numeric, shape, text, webUrl } from "@/services/capture/reading/fields";
import { getJson, optional } from "@/services/capture/reading/requests";
import type { ParsedPage } from "@/services/html/parsePage";
import type { Http } from "@/services/http/http";

import type { Statement } from "./statement";

const oembedSchema = shape({
  type: text,
  title: text,
  description: text,
  author_name: text,
  provider_name: text,
  thumbnail_url: webUrl,
  url: webUrl,
  duration: numeric,
});

/** What the oEmbed address that a page names says about it. Null if it cannot be had. */
export async function readOembed(
  { links, baseUrl }: ParsedPage,
  http: Http,
): Promise<Statement | null> {
  const href = links.find(({ type }) => type?.toLowerCase() === "application/json+oembed")?.href;
  const url = href && parseWebUrl(href, baseUrl);
  const oembed = url && (await optional(getJson(http, url.href, oembedSchema)));
  if (!oembed) return null;
  return {
    kind: oembed.type === "video" ? "video" : undefined,
    title: oembed.title,
    description: oembed.description,
    siteName: oembed.provider_name,
    authors: oembed.author_name ? [oembed.author_name] : [],
    imageUrl: (oembed.type === "photo" ? oembed.url : undefined) ?? oembed.thumbnail_url,
    durationSec: oembed.duration,
  };
}
