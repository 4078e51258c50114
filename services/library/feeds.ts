import { array, object, string, ValidationError } from "yup";

import {
  type Feed,
  type FeedFields,
  type FeedOptions,
  findFeed,
  insertFeed,
  listFeeds,
  setFeedDeleted,
  setFeedLock,
  setFeedOptions,
  setFeedPosition,
  setFeedSource,
} from "@/db/feeds";
import type { Access } from "@/db/visibility";
import { itemKinds } from "@/lib/item";
import { limits } from "@/lib/limits";

import type { Library } from "./library";

export const newFeedFields: FeedFields = {
  name: "",
  kinds: [...itemKinds],
  sortField: "savedAt",
  sortDir: "desc",
  locked: false,
  hiddenFromHome: false,
  localFolderBookmark: null,
  localFolderName: null,
};

const feedSchema = object({
  name: string()
    .trim()
    .required("Give the feed a name")
    .test(
      "length",
      `Use at most ${limits.feedNameLength} characters`,
      (name) => [...name].length <= limits.feedNameLength,
    ),
  kinds: array().min(1, "Choose at least one kind"),
});

export type FeedErrors = Partial<Record<"name" | "kinds", string>>;

/** What is wrong with each field, for the editor to show beside it. */
export function feedErrors(fields: FeedOptions): FeedErrors {
  try {
    feedSchema.validateSync(fields, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

/** Throws yup's `ValidationError` for a bad name or no kinds. */
function checkedOptions(fields: FeedOptions): FeedOptions {
  const { sortField, sortDir, hiddenFromHome } = fields;
  const { name } = feedSchema.validateSync(fields);
  const kinds = itemKinds.filter((kind) => fields.kinds.includes(kind));
  return { name, kinds, sortField, sortDir, hiddenFromHome };
}

function editableFeed({ db }: Library, access: Access, id: string): Feed {
  const feed = findFeed(db, id);
  if (!feed) throw new Error("This feed no longer exists.");
  if (feed.locked && access === "locked") throw new Error("Unlock this feed first.");
  return feed;
}

export function createFeed(library: Library, fields: FeedFields): string {
  const id = library.newId();
  const checked = { ...fields, ...checkedOptions(fields) };
  library.commit([], (tx, now) => insertFeed(tx, id, checked, now));
  return id;
}

/** Stamps only the groups that differ, so that a rename here cannot undo a lock set elsewhere. */
export function editFeed(
  library: Library,
  access: Access,
  id: string,
  changes: Partial<FeedFields>,
): void {
  const feed = editableFeed(library, access, id);
  const fixed = feed.isHome ? { name: feed.name, locked: false, hiddenFromHome: false } : {};
  const { locked, localFolderBookmark, localFolderName, ...rest } = {
    ...feed,
    ...changes,
    ...fixed,
  };
  const options = checkedOptions(rest);

  library.commit(locked === feed.locked ? [] : "everything", (tx, now) => {
    const optionsDiffer = JSON.stringify(options) !== JSON.stringify(checkedOptions(feed));
    if (optionsDiffer) setFeedOptions(tx, id, options, now);
    if (locked !== feed.locked) setFeedLock(tx, id, locked, now);
    if (feed.localFolderBookmark) setFeedSource(tx, id, { localFolderBookmark, localFolderName });
  });
}

/** The feed's items stay in the library. */
export function deleteFeed(library: Library, access: Access, id: string): void {
  if (editableFeed(library, access, id).isHome) throw new Error("Home can't be deleted.");
  library.commit("everything", (tx, now) => setFeedDeleted(tx, id, now));
}

/** Moves a feed up (-1) or down (1) among the user's feeds. Home stays first. */
export function moveFeed(library: Library, id: string, step: -1 | 1): void {
  library.commit([], (tx, now) => {
    const order = listFeeds(tx).filter((feed) => !feed.isHome);
    const from = order.findIndex((feed) => feed.id === id);
    if (from < 0 || !order[from + step]) return;
    order.splice(from + step, 0, ...order.splice(from, 1));
    order.forEach((feed, index) => {
      if (feed.position !== index + 1) setFeedPosition(tx, feed.id, index + 1, now);
    });
  });
}
