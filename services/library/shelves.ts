import type { Cursor } from "@/db/paging";
import { type Shelf, shelfPage } from "@/db/shelves";
import type { Access } from "@/db/visibility";
import { yieldToScreen } from "@/lib/yieldToScreen";

import type { Library } from "./library";

/** Acts on all that the user can see on a shelf, a page at a time. */
export async function forAllOnShelf(
  library: Library,
  access: Access,
  shelf: Shelf,
  act: (library: Library, ids: string[]) => unknown,
): Promise<void> {
  let cursor: Cursor | null = null;
  do {
    const page = shelfPage(library.db, access, shelf, cursor);
    await act(
      library,
      page.refs.map((ref) => ref.id),
    );
    await yieldToScreen();
    cursor = page.next;
  } while (cursor);
}
