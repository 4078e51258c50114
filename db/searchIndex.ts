import { sql } from "drizzle-orm";

import { toIndexText } from "@/lib/search/words";

import type { Copy, ItemContent } from "./copies";
import type { Database } from "./database";

/** What search covers. A match in the heading ranks above one in the body. */
export function searchedText(
  item: ItemContent,
  article: Copy["article"],
): { heading: string[]; body: string[] } {
  const quote = item.quotedItem;
  const heading = [item.title, item.authorName, item.authorHandle, article?.siteName];
  const body = [
    article?.text ?? item.text,
    item.contentWarning,
    ...[quote?.text, quote?.authorName, quote?.authorHandle],
    ...(item.links ?? []).flatMap((link) => [link.title, link.url]),
    item.platform,
    item.sourceUrl,
  ];
  const isPresent = (text: string | null | undefined): text is string => Boolean(text);
  return { heading: heading.filter(isPresent), body: body.filter(isPresent) };
}

export function indexItem(tx: Database, itemId: string, { content, article }: Copy): void {
  const { heading, body } = searchedText(content, article);
  tx.run(sql`
    insert or replace into search (rowid, kind, heading, body)
    select seq, kind, ${toIndexText(heading.join("\n"))}, ${toIndexText(body.join("\n"))}
    from items where id = ${itemId}
  `);
}
