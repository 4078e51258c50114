import { extractArticle } from "@/services/capture/article/extractArticle";
import type { ParsedPage } from "@/services/html/parsePage";
import type { Http } from "@/services/http/http";

import { readJsonLd } from "./jsonLd";
import { combineMetadata, type Metadata } from "./metadata";
import { readMetaTags } from "./metaTags";
import { readOembed } from "./oembed";
import type { Page } from "./page";
import type { PageKind, Statement } from "./statement";

/** JSON-LD is the more exact about what a page is and who wrote it. Tags are written to be shown. */
function statementsOf(parsed: ParsedPage): Statement[] {
  const jsonLd = readJsonLd(parsed.jsonLd);
  const tags = readMetaTags(parsed);
  const isEmbeddedInArticle = tags.kind === "article" && jsonLd.kind !== "episode";
  const title = jsonLd.kind === "profile" ? jsonLd.title : undefined;
  const kind = isEmbeddedInArticle && !title ? "article" : jsonLd.kind;
  return [{ kind, title, authors: jsonLd.authors }, tags, jsonLd];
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
