import { useEffect, useState } from "react";

import { useAttempt } from "@/hooks/app/useAttempt";
import { useFeedback } from "@/hooks/app/useFeedback";
import { useServices } from "@/hooks/app/useServices";
import { useDefaultFeedIds } from "@/hooks/feeds/useDefaultFeedIds";
import { useSettings } from "@/hooks/settings/useSettings";
import type { MediaMode } from "@/lib/item";
import { limits } from "@/lib/limits";
import { findLinks, INVALID_LINK } from "@/lib/links";
import type { Accepted } from "@/services/saving/acceptLink";
import { saveLinks } from "@/services/saving/saveLinks";
import type { Clipboard } from "@/services/seams";

interface SaveForm {
  text: string;
  setText: (text: string) => void;
  paste: () => void;
  error: string | undefined;
  links: string[];
  /** The links that the user has unticked, when the text holds several. */
  skipped: string[];
  setSkipped: (links: string[]) => void;
  feedIds: string[];
  setFeedIds: (ids: string[]) => void;
  mediaMode: MediaMode;
  setMediaMode: (mode: MediaMode) => void;
  isSaving: boolean;
  /** Resolves true once the links are in the library. */
  save: () => Promise<boolean>;
}

/** The links in a text, or the text itself if it has none. */
const linksOr = (text: string) => findLinks(text).join(" ") || text;

async function copiedLinks(clipboard: Clipboard): Promise<string> {
  return (await clipboard.mayHoldLink()) ? findLinks(await clipboard.read()).join(" ") : "";
}

function problemWith(links: string[], chosen: string[]): string | undefined {
  if (links.length === 0) return INVALID_LINK;
  if (links.length > limits.sharedLinks)
    return `For more than ${limits.sharedLinks} links, use Import in Settings`;
  return chosen.length === 0 ? "Choose at least one link" : undefined;
}

function receiptFor(accepted: Accepted[]): string {
  if (accepted.every((link) => link.wasAlreadySaved)) return "Already saved";
  return accepted.length === 1 ? "Saved" : `Saved ${accepted.length} links`;
}

/** The state of the save sheet. Without shared text, it starts from a link on the clipboard. */
export function useSaveForm(sharedText: string | undefined): SaveForm {
  const services = useServices();
  const { clipboard } = services.device;
  const { toast } = useFeedback();
  const attempt = useAttempt();

  const [text, setText] = useState(linksOr(sharedText ?? ""));
  const [skipped, setSkipped] = useState<string[]>([]);
  const [feedIds, setFeedIds] = useState(useDefaultFeedIds());
  const [mediaMode, setMediaMode] = useState(useSettings().defaultMediaMode);
  const [judgedText, setJudgedText] = useState(sharedText);
  const [isSaving, setSaving] = useState(false);

  useEffect(() => {
    if (sharedText !== undefined) return;
    void copiedLinks(clipboard).then((copied) => setText((typed) => typed || copied));
  }, [clipboard, sharedText]);

  const links = findLinks(text);
  const chosen = links.filter((link) => !skipped.includes(link));
  const problem = problemWith(links, chosen);

  async function save() {
    setJudgedText(text);
    if (problem) return false;
    setSaving(true);
    const isSaved = await attempt("Couldn't save. This device's storage may be full.", async () => {
      const accepted = await saveLinks(services, chosen, { feedIds, mediaMode });
      toast({ message: receiptFor(accepted), outcome: "success" });
    });
    setSaving(isSaved);
    return isSaved;
  }

  return {
    text,
    setText,
    paste: () => void clipboard.read().then((copied) => setText(linksOr(copied))),
    // Text is not called wrong while it is still being typed.
    error: text === judgedText ? problem : undefined,
    links: links.slice(0, limits.sharedLinks),
    skipped,
    setSkipped,
    feedIds,
    setFeedIds,
    mediaMode,
    setMediaMode,
    isSaving,
    save,
  };
}
