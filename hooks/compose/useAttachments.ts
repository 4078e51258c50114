import { useState } from "react";

import type { Draft } from "@/db/drafts";
import { useAttempt } from "@/hooks/app/useAttempt";
import { useFeedback } from "@/hooks/app/useFeedback";
import { useServices } from "@/hooks/app/useServices";
import type { Media } from "@/lib/item";
import { Refusal } from "@/lib/Refusal";
import { attachLink, attachMedia, detachLink, detachMedia } from "@/services/ownPosts/attachments";
import type { PickedMedia } from "@/services/seams";
import type { Services } from "@/services/services";

import type { DraftForm } from "./useDraft";

export interface AttachmentActions {
  /** From the picker's opening until the last file is copied in. */
  isAttaching: boolean;
  /** The links whose previews are on their way. */
  loadingUrls: string[];
  pickMedia: () => void;
  removeMedia: (asset: Media) => void;
  addLink: (url: string) => void;
  removeLink: (url: string) => void;
}

async function loadPreview({ device, library }: Services, draft: Draft, url: string) {
  const { previewDraftLink } = await import("@/services/ownPosts/linkPreviews");
  return previewDraftLink({ ...device, library }, draft, url);
}

export function useAttachments({ draft, showAttachments }: DraftForm): AttachmentActions {
  const services = useServices();
  const { device, library, lock } = services;
  const { toast } = useFeedback();
  const attempt = useAttempt();
  const [isAttaching, setAttaching] = useState(false);
  const [loadingUrls, setLoadingUrls] = useState<string[]>([]);

  function tellWhyNot(error: unknown) {
    const message = error instanceof Refusal ? error.message : "A file couldn't be attached.";
    toast({ message, outcome: "failure" });
  }

  /** A file that fails costs only that file. */
  async function attachEach(files: PickedMedia[]) {
    for (const file of files) {
      await attachMedia({ ...device, library }, draft, file).then(showAttachments, tellWhyNot);
    }
  }

  async function pickMedia() {
    setAttaching(true);
    await lock.duringErrand(device.pickers.pickMedia).then(attachEach, tellWhyNot);
    setAttaching(false);
  }

  async function addLink(url: string) {
    const add = () => showAttachments(attachLink(library, draft, url));
    if (!(await attempt("Couldn't add the link", add))) return;
    setLoadingUrls((urls) => [...urls, url]);
    // Offline or refused, the card keeps its address.
    const previewed = await loadPreview(services, draft, url).catch(() => undefined);
    if (previewed) showAttachments(previewed);
    setLoadingUrls((urls) => urls.filter((other) => other !== url));
  }

  const remove = (detach: () => Draft) =>
    attempt("Couldn't remove it", () => {
      showAttachments(detach());
      return library.folders.tidy();
    });

  return {
    isAttaching,
    loadingUrls,
    pickMedia,
    addLink,
    removeMedia: (asset) => remove(() => detachMedia(library, draft, asset)),
    removeLink: (url) => remove(() => detachLink(library, draft, url)),
  };
}
