import type { Draft, DraftFile } from "@/db/drafts";
import { formatBytes } from "@/lib/format";
import type { Media } from "@/lib/item";
import { limits } from "@/lib/limits";
import { Refusal } from "@/lib/Refusal";
import type { Library } from "@/services/library/library";
import type { Files, Images, PickedMedia } from "@/services/seams";
import { itemFolder } from "@/services/storage/itemFolders";
import { hasRoom, STORAGE_FULL } from "@/services/storage/space";

import { postIdOf, reviseDraft } from "./drafts";

interface Parts {
  library: Library;
  images: Images;
}

const kinds = {
  image: { noun: "photo", maxBytes: limits.imageBytes, usualExtension: "jpg" },
  video: { noun: "video", maxBytes: limits.videoBytes, usualExtension: "mp4" },
};

export function withSizes(files: Files, paths: (string | null)[]): Promise<DraftFile[]> {
  const named = paths.filter((path) => path !== null);
  return Promise.all(named.map(async (path) => ({ path, bytes: (await files.size(path)) ?? 0 })));
}

async function refuseUnlessItFits(files: Files, { type, bytes }: PickedMedia): Promise<void> {
  const { noun, maxBytes } = kinds[type];
  if ((bytes ?? 0) > maxBytes)
    throw new Refusal(`A ${noun} can be at most ${formatBytes(maxBytes)}.`);
  if (!(await hasRoom(files, bytes ?? 0))) throw new Refusal(STORAGE_FULL);
}

async function copyIn(
  { library, images }: Parts,
  picked: PickedMedia,
  folder: string,
): Promise<Media> {
  const { type, name, durationSec } = picked;
  const extension = name.toLowerCase().match(/\.(\w{2,4})$/)?.[1] ?? kinds[type].usualExtension;
  const localPath = `${folder}/${library.newId()}.${extension}`;
  await library.files.copyIn(picked.uri, localPath);

  const posterPath = `${folder}/${library.newId()}.jpg`;
  // A video whose first frame cannot be drawn may still play.
  const poster =
    type === "video" ? await images.drawPoster(localPath, posterPath).catch(() => null) : null;
  const { width, height } = poster ?? picked;
  return {
    type,
    localPath,
    posterPath: poster && posterPath,
    // The picker gives zero for a size that it does not know.
    width: width || null,
    height: height || null,
    durationSec,
    remoteUrl: null,
    alt: null,
  };
}

function withOneMore(media: Media[], asset: Media): Media[] {
  if (media.length < limits.mediaPerItem) return [...media, asset];
  throw new Refusal(`A post can hold at most ${limits.mediaPerItem} photos and videos.`);
}

/** Copies a photo or video into the draft, since the picker's own file does not last. */
export async function attachMedia(parts: Parts, draft: Draft, picked: PickedMedia): Promise<Draft> {
  const { library } = parts;
  const folder = itemFolder(postIdOf(draft));
  await refuseUnlessItFits(library.files, picked);

  return library.folders.writeInto(folder, async () => {
    const asset = await copyIn(parts, picked, folder);
    const files = await withSizes(library.files, [asset.localPath, asset.posterPath]);
    return reviseDraft(
      library,
      draft,
      ({ media }) => ({ media: withOneMore(media, asset) }),
      files,
    );
  });
}

export function detachMedia(library: Library, draft: Draft, { localPath }: Media): Draft {
  return reviseDraft(library, draft, ({ media }) => ({
    media: media.filter((asset) => asset.localPath !== localPath),
  }));
}

/** The card shows its address until its preview arrives. */
export function attachLink(library: Library, draft: Draft, url: string): Draft {
  const card = { url, title: null, description: null, imagePath: null };
  return reviseDraft(library, draft, ({ links }) => ({
    links: links.some((link) => link.url === url) ? links : [...links, card],
  }));
}

export function detachLink(library: Library, draft: Draft, url: string): Draft {
  return reviseDraft(library, draft, ({ links }) => ({
    links: links.filter((link) => link.url !== url),
  }));
}
