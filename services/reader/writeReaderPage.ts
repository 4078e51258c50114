import { readArticle } from "@/db/copies";
import type { ShownItem } from "@/db/shownItems";
import type { Library } from "@/services/library/library";
import { SCRATCH_FOLDER } from "@/services/storage/itemFolders";

import type { ReaderLook } from "./look";
import { readerHtml } from "./readerHtml";

/**
 * Writes an item's Reader page and gives its path. It must be a file, or the web view could not load
 * the pictures beside it. The caller removes it.
 */
export async function writeReaderPage(
  { db, files, newId }: Library,
  item: ShownItem,
  look: ReaderLook,
): Promise<string> {
  const path = `${SCRATCH_FOLDER}/reader-${newId()}.html`;
  const cleanHtml = readArticle(db, item.id)?.cleanHtml ?? "";
  await files.write(path, readerHtml({ item, cleanHtml, look, nonce: newId() }));
  return path;
}
