import { bareCopy, type Copy, insertCopy, type ItemFile, readCopy, replaceCopy } from "@/db/copies";
import type { Database } from "@/db/database";
import {
  type Attachments,
  type Draft,
  type DraftFile,
  findDraft,
  pathsIn,
  readDraftFiles,
  removeDraft,
} from "@/db/drafts";
import { setDeleted, updateReading } from "@/db/items";
import { stampAfter } from "@/db/stamps";
import { Refusal } from "@/lib/Refusal";
import { sanitizeWithoutPictures } from "@/services/html/sanitize";
import { setMemberships } from "@/services/library/items";
import type { Library } from "@/services/library/library";
import { firstPicturePath } from "@/services/media/firstPicture";

import { isBlank, liveFeedIds, postIdOf } from "./drafts";
import { textOfLine, toRichLines } from "./richLines";

export const toItemFile = (file: DraftFile): ItemFile => ({
  ...file,
  remoteUrl: null,
  isOnDevice: true,
});

function wordsOf(draft: Draft) {
  // A pasted picture is only a web address, which the editor would fetch at every edit.
  const richText = sanitizeWithoutPictures(draft.richText);
  const text = toRichLines(richText).map(textOfLine).join("\n");
  return text ? { richText, text } : { richText: null, text: null };
}

/** Leaves out what was only on another device, if that device has since taken it from the post. */
function backedBy(files: ItemFile[], { media, links }: Attachments): Attachments {
  const known = (path: string | null) => (files.some((file) => file.path === path) ? path : null);
  return {
    media: media
      .filter((asset) => known(asset.localPath))
      .map((asset) => ({ ...asset, posterPath: known(asset.posterPath) })),
    links: links.map((link) => ({ ...link, imagePath: known(link.imagePath) })),
  };
}

function filesAtHand(db: Database, draft: Draft, postFiles: ItemFile[]): ItemFile[] {
  const isNew = ({ path }: DraftFile) => !postFiles.some((file) => file.path === path);
  return [...postFiles, ...readDraftFiles(db, draft.id).filter(isNew).map(toItemFile)];
}

function toCopy({ db, newId, now }: Library, draft: Draft, previous: Copy | null): Copy {
  const files = filesAtHand(db, draft, previous?.files ?? []);
  const { media, links } = backedBy(files, findDraft(db, draft.id) ?? draft);
  if (isBlank({ ...draft, media, links })) throw new Refusal("Write or attach something first.");

  const savedAt = previous?.content.savedAt ?? now();
  const { content } = bareCopy({
    ...wordsOf(draft),
    kind: "ownPost",
    status: "saved",
    platform: "",
    mediaMode: "full",
    links: links.length > 0 ? links : null,
    thumbnailPath: firstPicturePath(media),
    savedAt,
    postedAt: savedAt,
    updatedAt: stampAfter(previous?.content.updatedAt ?? 0, now()),
  });
  const used = pathsIn({ media, links });
  return {
    content,
    media: media.map((asset) => ({ ...asset, id: newId(), syncEnabled: true })),
    article: null,
    files: files.filter((file) => used.includes(file.path)),
  };
}

/** Turns a draft into its post in one transaction, and gives the post's id. */
export function publishDraft(library: Library, draft: Draft): string {
  const id = postIdOf(draft);
  const previous = readCopy(library.db, id);
  if (draft.itemId !== null && !previous) throw new Refusal("This post has been deleted for good.");
  const copy = toCopy(library, draft, previous);

  library.commit([id], (tx, now) => {
    if (previous) {
      replaceCopy(tx, id, copy);
      // Another device may have deleted the post during the edit.
      setDeleted(tx, id, false, now);
    } else {
      insertCopy(tx, id, copy);
      updateReading(tx, id, { readAt: now }, now);
    }
    setMemberships(tx, id, liveFeedIds(tx, draft), now);
    removeDraft(tx, draft.id);
  });
  return id;
}
