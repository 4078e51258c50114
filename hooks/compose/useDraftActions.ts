import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { Draft } from "@/db/drafts";
import { useAttempt } from "@/hooks/app/useAttempt";
import { useFeedback } from "@/hooks/app/useFeedback";
import { useServices } from "@/hooks/app/useServices";
import { useItemFeeds } from "@/hooks/item/useItemFeeds";
import { useDiscardGuard } from "@/hooks/ui/useDiscardGuard";
import { discardDraft, postIdOf } from "@/services/ownPosts/drafts";
import type { Services } from "@/services/services";

import type { DraftForm } from "./useDraft";

interface DraftActions {
  isPosting: boolean;
  post: () => void;
  discard: () => void;
  cancel: () => void;
}

async function publish({ device, library }: Services, draft: Draft) {
  const { publishDraft } = await import("@/services/ownPosts/publish");
  const id = publishDraft(library, draft);
  if (draft.links.length === 0) return;
  void import("@/services/ownPosts/linkPreviews").then(({ previewPostLinks }) =>
    previewPostLinks({ ...device, library }, id),
  );
}

/** The three ways out of a draft. */
export function useDraftActions(form: DraftForm, onDiscarded: () => void): DraftActions {
  const { draft } = form;
  const isEdit = draft.itemId !== null;
  const navigation = useNavigation();
  const services = useServices();
  const { ask, toast } = useFeedback();
  const attempt = useAttempt();
  const leave = useDiscardGuard(form.isUnsaved);
  const { mayMoveTo } = useItemFeeds(postIdOf(draft));
  const [isPosting, setPosting] = useState(false);

  async function post() {
    if (!(await mayMoveTo(draft.feedIds))) return;
    setPosting(true);
    const isPosted = await attempt(
      "Couldn't post. This device's storage may be full.",
      async () => {
        await publish(services, draft);
        form.stopSaving();
        toast({ message: isEdit ? "Saved" : "Posted", outcome: "success" });
        leave();
      },
    );
    setPosting(isPosted);
  }

  async function discard() {
    const isSure = await ask({
      icon: "trash-outline",
      title: isEdit ? "Discard changes?" : "Discard this draft?",
      message: isEdit ? "The post stays as it was." : "Its text and attachments will be removed.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (!isSure) return;
    if (await attempt("Couldn't discard it", () => discardDraft(services.library, draft.id)))
      onDiscarded();
  }

  function cancel() {
    if (form.holdsWork && !form.isUnsaved) toast({ message: "Kept as a draft" });
    navigation.goBack();
  }

  return { isPosting, post, discard, cancel };
}
