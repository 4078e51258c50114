import { readCopy, replaceCopy } from "@/db/copies";
import { type Draft, type DraftFile, findDraft } from "@/db/drafts";
import type { LinkPreview } from "@/lib/item";
import { openingOf } from "@/lib/openingOf";
import { createFetcher } from "@/services/capture/fetcher";
import { createHttp } from "@/services/http/createHttp";
import type { Library } from "@/services/library/library";
import { createDownloads } from "@/services/media/downloads";
import { firstPictureUrl } from "@/services/media/firstPicture";
import type { Device } from "@/services/seams";
import { itemFolder } from "@/services/storage/itemFolders";
import { inScratchFolder } from "@/services/storage/scratch";

import { withSizes } from "./attachments";
import { postIdOf, reviseDraft } from "./drafts";
import { toItemFile } from "./publish";

interface Parts extends Pick<Device, "transport" | "images"> {
  library: Library;
}

const isBare = (link: LinkPreview) => link.title === null && link.imagePath === null;

/** Null once the card has been removed or filled in. */
function withPreview(links: LinkPreview[], preview: LinkPreview): LinkPreview[] | null {
  const card = links.find((link) => link.url === preview.url && isBare(link));
  return card ? links.map((link) => (link === card ? preview : link)) : null;
}

/** Reads a link's title and picture, and hands them to `store`. It rejects when offline. */
async function fetchPreview(
  { library, transport, images }: Parts,
  { url, folder }: { url: string; folder: string },
  store: (preview: LinkPreview, files: DraftFile[]) => void,
): Promise<void> {
  const page = await createFetcher(transport).fetchItem(url);
  if (page.status === "failed") return;
  const description = page.text ? openingOf(page.text) : null;
  const title = page.title ?? page.contentWarning ?? description ?? page.authorName ?? null;

  // The picture is downloaded apart, so that the post's folder never waits on the network.
  await inScratchFolder(library, async (scratch) => {
    const http = createHttp(transport, { link: url });
    const downloads = createDownloads({
      ...library,
      images,
      http,
      headers: page.mediaHeaders,
      folder: scratch,
      reusable: [],
    });
    const picture = page.contentWarning ? null : await downloads.thumbnail(firstPictureUrl(page));

    await library.folders.writeInto(folder, async () => {
      const path = `${folder}/${library.newId()}.jpg`;
      if (picture) await library.files.move(picture, path);
      const imagePath = picture && path;
      store({ url, title, description, imagePath }, await withSizes(library.files, [imagePath]));
    });
  });
}

/** Fills in one of a draft's cards, and gives the draft as it then is, unless it is gone. */
export async function previewDraftLink(
  parts: Parts,
  draft: Draft,
  url: string,
): Promise<Draft | undefined> {
  const { library } = parts;
  await fetchPreview(parts, { url, folder: itemFolder(postIdOf(draft)) }, (preview, files) => {
    const links = withPreview(findDraft(library.db, draft.id)?.links ?? [], preview);
    if (links) reviseDraft(library, draft, () => ({ links }), files);
  });
  return findDraft(library.db, draft.id);
}

/** Fills in the cards that were posted before their previews came. One that fails stays as it is. */
export async function previewPostLinks(parts: Parts, id: string): Promise<void> {
  const { library } = parts;

  function store(preview: LinkPreview, newFiles: DraftFile[]) {
    const post = readCopy(library.db, id);
    const links = withPreview(post?.content.links ?? [], preview);
    if (!post || !links) return;
    // The smallest later stamp cannot outrank a real edit on another device.
    const content = { ...post.content, links, updatedAt: post.content.updatedAt + 1 };
    const files = [...post.files, ...newFiles.map(toItemFile)];
    library.commit([id], (tx) => replaceCopy(tx, id, { ...post, content, files }));
  }

  const bare = readCopy(library.db, id)?.content.links?.filter(isBare) ?? [];
  await Promise.allSettled(
    bare.map(({ url }) => fetchPreview(parts, { url, folder: itemFolder(id) }, store)),
  );
}
