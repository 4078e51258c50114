import { readPage } from "./readPage";
import { sealPage } from "./sealPage";

/**
 * Makes a snapshot from an archive or a sync folder as safe as one made here. One that was made
 * here comes back unchanged.
 */
export async function resealSnapshot(html: string): Promise<string> {
  return sealPage(await readPage(html));
}
