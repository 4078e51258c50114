import { type Copy, type ItemFile, readCopy, replaceCopy } from "@/db/copies";
import { stampAfter } from "@/db/stamps";
import { limits } from "@/lib/limits";
import { replaceImageSources } from "@/services/html/images";
import type { Library } from "@/services/library/library";
import type { Images } from "@/services/seams";

import { itemFolder } from "./itemFolders";

/** Null if it cannot be made, as on a full disk, which is when people come to free space. */
async function smallCopyOf(
  library: Library,
  images: Images,
  id: string,
  picture: string,
): Promise<ItemFile | null> {
  const path = `${itemFolder(id)}/${library.newId()}.jpg`;
  try {
    await images.shrink(picture, path, limits.thumbnailEdge);
    return {
      path,
      bytes: (await library.files.size(path)) ?? 0,
      remoteUrl: null,
      isOnDevice: true,
    };
  } catch {
    return null;
  }
}

function textAndThumbnail(
  { content, article, files }: Copy,
  small: ItemFile | null,
  now: number,
): Copy {
  const { quotedItem, links } = content;
  const thumbnailPath = small?.path ?? content.thumbnailPath;
  const keptPaths = [thumbnailPath, article?.snapshotHtmlPath];
  return {
    content: {
      ...content,
      mediaMode: "textThumb",
      thumbnailPath,
      authorAvatarPath: null,
      quotedItem: quotedItem && { ...quotedItem, authorAvatarPath: null, media: [] },
      links: links && links.map((link) => ({ ...link, imagePath: null })),
      updatedAt: stampAfter(content.updatedAt, now),
    },
    media: [],
    article: article && {
      ...article,
      cleanHtml: replaceImageSources(article.cleanHtml, () => null),
    },
    files: [...files, ...(small ? [small] : [])].filter((file) => keptPaths.includes(file.path)),
  };
}

/** Leaves a save as if "Text and thumbnail" had been chosen for it. */
export async function removeMedia(library: Library, images: Images, id: string): Promise<void> {
  await library.folders.writeInto(itemFolder(id), async () => {
    const content = readCopy(library.db, id)?.content;
    if (content?.kind === "ownPost") throw new Error("An own post always keeps its media.");
    const picture = content?.thumbnailPath;
    const small = picture ? await smallCopyOf(library, images, id, picture) : null;

    library.commit([id], (tx, now) => {
      const copy = readCopy(tx, id);
      if (copy) replaceCopy(tx, id, textAndThumbnail(copy, small, now));
    });
  });
  await library.folders.tidy();
}
