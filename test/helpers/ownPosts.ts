import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import type { Draft } from "@/db/drafts";
import type { Access } from "@/db/visibility";
import type { Library } from "@/services/library/library";
import { attachMedia } from "@/services/ownPosts/attachments";
import { openDraft, reviseDraft } from "@/services/ownPosts/drafts";
import type { PickedMedia } from "@/services/seams";
import { createFakeImages } from "@/test/fakes/Images";

import { temporaryFolder } from "./temporaryFolder";

/** A real temporary file, as the media picker gives it. */
export function pickedPhoto(fields: Partial<PickedMedia> = {}): PickedMedia {
  const { name = "IMG_1.JPG" } = fields;
  const path = join(temporaryFolder(), name);
  writeFileSync(path, "pixels");
  return {
    uri: pathToFileURL(path).href,
    name,
    bytes: 6,
    type: "image",
    width: 800,
    height: 600,
    durationSec: null,
    ...fields,
  };
}

export const pickedVideo = () => pickedPhoto({ name: "IMG_2.MOV", type: "video", durationSec: 12 });

/** What the composer would open, for a new post unless `itemId` is given. */
export function opened(
  library: Library,
  itemId: string | null = null,
  access: Access = "unlocked",
) {
  return openDraft(library, access, { itemId, feedIds: [] })!;
}

export function written(
  library: Library,
  { itemId = null, ...fields }: Partial<Draft> = {},
): Draft {
  return reviseDraft(library, opened(library, itemId), () => ({
    richText: "<p>Low tide</p>",
    ...fields,
  }));
}

export function attached(library: Library, draft: Draft, picked = pickedPhoto()): Promise<Draft> {
  return attachMedia({ library, images: createFakeImages(library.files) }, draft, picked);
}
