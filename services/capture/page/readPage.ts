import { extractArticle } from "@/services/capture/article/extractArticle";
import type { ParsedPage } from "@/services/html/parsePage";
import type { Http } from "@/services/http/http";

import { readJsonLd } from "./jsonLd";
import { combineMetadata, type Metadata } from "./metadata";
import { readMetaTags } from "./metaTags";
import { readOembed } from "./oembed";
import type { Page } from "./page";
import type { PageKind, Statement } from "./statement";

/** In order of trust. Tags are written to be shown, but JSON-LD is more exact about who and when. */
function statementsOf(parsed: ParsedPage): Statement[] {
  const tags = readMetaTags(parsed);
  const jsonLd = readJsonLd(parsed.jsonLd);
  const { kind, authors, postedAt } = jsonLd;
  if (kind === "profile") return [jsonLd, tags];
  // An article's JSON-LD may describe only a video or a product that it shows.
  const isAboutAPart = tags.kind === "article" && (kind === "video" || kind === "link");
  return isAboutAPart ? [tags] : [{ kind, authors, postedAt }, tags, jsonLd];
}

const isComplete = ({ hasOwnTitle, authorName, imageUrl }: Metadata) =>
  hasOwnTitle && authorName !== undefined && imageUrl !== undefined;

/** Reads a page's metadata and its article. `kind` is given when the link has told it already. */
export async function readPage(
  parsed: ParsedPage,
  http: Http,
  kind: PageKind = "article",
): Promise<Pick<Page, "metadata" | "article">> {
  const statements = statementsOf(parsed);
  const metadata = combineMetadata(parsed, statements);
  const article = kind === "article" ? await extractArticle(parsed) : null;
  // oEmbed costs a request, so it is asked only for what is still missing.
  if (isComplete(metadata)) return { metadata, article };
  const oembed = await readOembed(parsed, http);
  return {
    metadata: oembed ? combineMetadata(parsed, [...statements, oembed]) : metadata,
    article,
  };
}
