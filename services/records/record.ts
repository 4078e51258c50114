// The one portable form of the library, which sync and export both write. It is a public promise
// (docs/formats/sync.md), so it is spelled out here and does not follow the tables.

import { array, type InferType, number, object, string } from "yup";

import { HOME_FEED_ID, sortDirs, sortFields } from "@/lib/feed";
import { itemKinds, itemStatuses, mediaModes, mediaTypes } from "@/lib/item";
import { limits } from "@/lib/limits";

import {
  amount,
  filePath,
  flag,
  id,
  measure,
  optionalAppLink,
  optionalWebUrl,
  setOf,
  share,
  size,
  text,
  time,
  webUrl,
} from "./fields";

export const RECORD_VERSION = 1;

const choice = <Value extends string>(values: readonly Value[]) =>
  string().required().oneOf(values);
const version = number().required().oneOf([RECORD_VERSION]);

const media = object({
  type: choice(mediaTypes),
  remoteUrl: optionalWebUrl,
  localPath: filePath.nullable(),
  posterPath: filePath.nullable(),
  width: measure,
  height: measure,
  durationSec: measure,
  alt: text,
});

const quotedItem = object({
  sourceUrl: optionalWebUrl,
  text,
  authorName: text,
  authorHandle: text,
  authorAvatarPath: filePath.nullable(),
  contentWarning: text,
  postedAt: time.nullable(),
  media: array(media).required().max(limits.mediaPerItem),
});

const linkPreview = object({
  url: webUrl,
  title: text,
  description: text,
  imagePath: filePath.nullable(),
});

const article = object({
  wordCount: size,
  siteName: text,
  // Files are sealed on arrival by this extension, so no other may be opened as a page.
  snapshotHtmlPath: filePath.matches(/\.html$/).nullable(),
  text: string().defined(),
  cleanHtml: string().defined(),
});

const file = object({ path: filePath, bytes: size, remoteUrl: optionalWebUrl });

const copy = object({
  kind: choice(itemKinds),
  status: choice(itemStatuses),
  /** It is partial, but replaced a saved copy and holds all that it did. */
  extendsSaved: flag,
  savedAt: time,
  postedAt: time.nullable(),
  sourceUrl: webUrl.nullable(),
  canonicalUrl: webUrl.nullable(),
  platform: string().defined(),
  mediaMode: choice(mediaModes),
  title: text,
  text,
  richText: text,
  isRightToLeft: flag,
  contentWarning: text,
  authorName: text,
  authorHandle: text,
  authorAvatarPath: filePath.nullable(),
  quotedItem: quotedItem.nullable(),
  links: array(linkPreview).nullable().defined(),
  counts: object({ likes: amount, reposts: amount, replies: amount, views: amount }).nullable(),
  thumbnailPath: filePath.nullable(),
  embedHtml: text,
  durationSec: measure,
  deepLink: optionalAppLink,
  isCarousel: flag,
  error: text,
  media: array(media.shape({ id, syncEnabled: flag }))
    .required()
    .max(limits.mediaPerItem),
  article: article.nullable(),
  files: setOf(file, ({ path }) => path),
  updatedAt: time,
});

const membership = object({ feedId: id.notOneOf([HOME_FEED_ID]), isMember: flag, updatedAt: time });
const deletion = object({ deletedAt: time.nullable(), updatedAt: time });

/** The ids of the duplicates that were merged into this item. */
const formerIds = setOf(id, String);

export const itemSchema = object({
  version,
  type: choice(["item"]),
  id,
  formerIds,
  formerUrls: setOf(webUrl, String),
  copy,
  reading: object({ readAt: time.nullable(), progress: share, updatedAt: time }),
  deletion,
  memberships: setOf(membership, ({ feedId }) => feedId),
});

export const tombstoneSchema = object({
  version,
  type: choice(["tombstone"]),
  id,
  formerIds,
  deletedAt: time,
});

const lockClaim = object({ deviceId: id, claimedAt: time, isLifted: flag });

export const feedSchema = object({
  version,
  type: choice(["feed"]),
  id,
  options: object({
    name: string()
      .required()
      .test((name) => [...name].length <= limits.feedNameLength),
    kinds: setOf(choice(itemKinds), String).min(1),
    sortField: choice(sortFields),
    sortDir: choice(sortDirs),
    hiddenFromHome: flag,
    updatedAt: time,
  }),
  /** The feed is locked while any claim is not lifted. */
  lockClaims: setOf(lockClaim, ({ deviceId }) => deviceId),
  placing: object({ position: size, updatedAt: time }),
  deletion,
});

export type ItemRecord = InferType<typeof itemSchema>;
export type TombstoneRecord = InferType<typeof tombstoneSchema>;
export type FeedRecord = InferType<typeof feedSchema>;
export type CopyRecord = ItemRecord["copy"];

/** What is known of an item: itself, or that it is gone for good. */
export type ItemState = ItemRecord | TombstoneRecord;
export type LibraryRecord = ItemState | FeedRecord;
