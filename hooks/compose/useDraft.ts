import { useRef, useState } from "react";

import { type Attachments, canShowDraft, type Draft } from "@/db/drafts";
import { useServices } from "@/hooks/app/useServices";
import { useWatched } from "@/hooks/app/useWatched";
import { useLibraryRead } from "@/hooks/data/useLibraryRead";
import { createWatched } from "@/lib/watched";
import { holdsWork, isBlank, reviseDraft } from "@/services/ownPosts/drafts";

type Typed = Partial<Pick<Draft, "richText" | "feedIds">>;

export interface DraftForm {
  draft: Draft;
  canShow: boolean;
  isBlank: boolean;
  holdsWork: boolean;
  /** The last change could not be stored, and is only on screen. */
  isUnsaved: boolean;
  change: (fields: Typed) => void;
  showAttachments: (stored: Attachments) => void;
  /** Once the draft is posted, a late word from the editor must not store it again. */
  stopSaving: () => void;
}

/** A draft as it is being written. Each change is stored at once, so a kill loses nothing. */
export function useDraft(start: Draft): DraftForm {
  const { library } = useServices();
  // Watched, since two changes can come between renders, and the second must build on the first.
  const [shown] = useState(() => createWatched(start));
  const draft = useWatched(shown);
  const [isUnsaved, setUnsaved] = useState(false);
  const isSaving = useRef(true);
  const canShow = useLibraryRead(["list", "draft", draft.id, draft.feedIds], (db, access) =>
    canShowDraft(db, access, draft),
  );

  function change(fields: Typed) {
    if (!isSaving.current) return;
    const changed = { ...shown.get(), ...fields };
    const { richText, feedIds } = changed;
    shown.set(changed);
    try {
      reviseDraft(library, changed, () => ({ richText, feedIds }));
      setUnsaved(false);
    } catch {
      setUnsaved(true);
    }
  }

  return {
    draft,
    canShow,
    isBlank: isBlank(draft),
    holdsWork: holdsWork(library.db, draft),
    isUnsaved,
    change,
    showAttachments: ({ media, links }) => shown.set({ ...shown.get(), media, links }),
    stopSaving: () => void (isSaving.current = false),
  };
}
