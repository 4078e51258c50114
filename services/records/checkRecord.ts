import { object, string } from "yup";

import { namedPaths } from "@/db/copies";
import { HOME_FEED_ID } from "@/lib/feed";
import { imageSources, replaceImageSources } from "@/services/html/images";
import { sanitizeHtml } from "@/services/html/sanitize";

import { toCopy } from "./copyRecord";
import {
  type CopyRecord,
  type FeedRecord,
  feedSchema,
  itemSchema,
  type LibraryRecord,
  tombstoneSchema,
} from "./record";

const schemas = { item: itemSchema, feed: feedSchema, tombstone: tombstoneSchema };
const typed = object({
  type: string()
    .required()
    .oneOf(["item", "feed", "tombstone"] as const),
});

/** A copy that could name any path could show a locked item's pictures. */
function namesOnlyItsOwnFiles(copy: CopyRecord): boolean {
  const own = new Set(copy.files.map((file) => file.path));
  return namedPaths(toCopy(copy)).every((path) => own.has(path));
}

function withSafeHtml(copy: CopyRecord): CopyRecord {
  const own = new Set(copy.files.map((file) => file.path));
  function safe(html: string): string {
    const clean = sanitizeHtml(html);
    if (imageSources(clean).every((source) => own.has(source))) return clean;
    return replaceImageSources(clean, (source) => (own.has(source) ? source : null));
  }

  const { richText, article } = copy;
  return {
    ...copy,
    richText: richText && safe(richText),
    article: article && { ...article, cleanHtml: safe(article.cleanHtml) },
  };
}

/** Home's sort and kinds can change, and nothing else. */
function altersHome({ id, options, lockClaims, deletion }: FeedRecord): boolean {
  const isAsMade = options.name === "Home" && !options.hiddenFromHome && lockClaims.length === 0;
  return id === HOME_FEED_ID && !(isAsMade && deletion.deletedAt === null);
}

function check(value: unknown): LibraryRecord | null {
  const { type } = typed.validateSync(value, { strict: true });
  const record = schemas[type].validateSync(value, { stripUnknown: true });
  if (record.type === "feed") return altersHome(record) ? null : record;

  const hasLowestId = record.formerIds.every((formerId) => record.id < formerId);
  if (!hasLowestId) return null;
  if (record.type === "tombstone") return record;
  return namesOnlyItsOwnFiles(record.copy) ? { ...record, copy: withSafeHtml(record.copy) } : null;
}

/** A record from a sync folder or an archive, made safe to store. Null when it is not one of ours. */
export function checkRecord(value: unknown): LibraryRecord | null {
  try {
    return check(value);
  } catch {
    // It has the wrong shape, or HTML that is too complex to read.
    return null;
  }
}
