import { useState } from "react";
import { useDispatch } from "react-redux";

import { countFreedIntoHome, countLeavingOtherFeeds } from "@/db/feedPages";
import type { Feed, FeedFields } from "@/db/feeds";
import { useAttempt } from "@/hooks/app/useAttempt";
import { useFeedback } from "@/hooks/app/useFeedback";
import { useServices } from "@/hooks/app/useServices";
import { useAccess } from "@/hooks/locks/useAccess";
import { useDiscardGuard } from "@/hooks/ui/useDiscardGuard";
import { pluralize } from "@/lib/format";
import {
  createFeed,
  deleteFeed,
  editFeed,
  type FeedErrors,
  feedErrors,
  newFeedFields,
} from "@/services/library/feeds";
import { feedChosen } from "@/store/viewSlice";

export interface FeedForm {
  fields: FeedFields;
  errors: FeedErrors;
  change: (changes: Partial<FeedFields>) => void;
  save: () => Promise<void>;
  remove: () => Promise<void>;
}

/** The feed editor's state, for an existing feed or a new one. */
export function useFeedForm(feed: Feed | undefined): FeedForm {
  const { library } = useServices();
  const { ask } = useFeedback();
  const access = useAccess();
  const attempt = useAttempt();
  const dispatch = useDispatch();

  // Only what the user touched is saved, so that a change synced in meanwhile is not undone.
  const [changes, setChanges] = useState<Partial<FeedFields>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const close = useDiscardGuard(Object.keys(changes).length > 0);
  const fields = { ...(feed ?? newFeedFields), ...changes };
  const errors = feedErrors(fields);

  async function confirmLock(): Promise<boolean> {
    const leaving =
      feed && fields.locked && !feed.locked
        ? countLeavingOtherFeeds(library.db, access, feed.id)
        : 0;
    if (leaving === 0) return true;
    return ask({
      icon: "lock-closed",
      title: "Lock this feed?",
      message: `${pluralize(leaving, "item")} will also leave your other feeds until you unlock.`,
      confirmLabel: "Lock",
    });
  }

  async function save() {
    setShowsErrors(true);
    if (errors.name || errors.kinds || !(await confirmLock())) return;
    await attempt("Couldn't save the feed", () => {
      if (feed) editFeed(library, access, feed.id, changes);
      else dispatch(feedChosen(createFeed(library, fields)));
      close();
    });
  }

  function deletionNote({ id, locked, localFolderBookmark }: Feed): string {
    if (localFolderBookmark) return "The folder and its files are not touched.";
    if (!locked) return "Its items are not deleted. Those in no other feed stay in Home.";
    const freed = pluralize(countFreedIntoHome(library.db, access, id), "item");
    return `Its items are not deleted, but they lose this lock. ${freed} will appear in Home.`;
  }

  async function remove() {
    if (!feed) return;
    const isSure = await ask({
      icon: "trash-outline",
      title: "Delete this feed?",
      message: deletionNote(feed),
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isSure) return;
    await attempt("Couldn't delete the feed", () => {
      deleteFeed(library, access, feed.id);
      close();
    });
  }

  return {
    fields,
    errors: showsErrors ? errors : {},
    change: (more) => setChanges((earlier) => ({ ...earlier, ...more })),
    save,
    remove,
  };
}
