import type { CapturedLink } from "@/services/capture/capture";
import { htmlToText } from "@/services/html/htmlToText";

import { toWebUrl } from "./addresses";
import { type Markup, selectAll } from "./markup";

interface Prose {
  text?: string;
  /** Links behind ordinary words, which plain text has no way to hold. */
  links: CapturedLink[];
}

const ellipsis = /(\.\.\.|…)$/;
const mentionOrTag = /^([@#$]|\/?[ru]\/)\S+$/;

/** Whether a link's label is its own address, whole or as "example.com/a-long-pa…". */
export function showsAddress(label: string, url: string): boolean {
  return (
    label.includes(".") && url.toLowerCase().includes(label.toLowerCase().replace(ellipsis, ""))
  );
}

/** A post's markup as plain text, with no link lost. Addresses that were cut are made whole. */
export function proseOf(element: Element | null | undefined): Prose {
  const links = new Map<string, CapturedLink>();
  for (const anchor of selectAll(element, "a")) {
    const url = toWebUrl(anchor.getAttribute("href") ?? undefined);
    const label = anchor.textContent?.trim();
    if (!url || !label || mentionOrTag.test(label)) continue;
    if (!showsAddress(label, url)) links.set(url, { url, title: label });
    else if (ellipsis.test(label)) anchor.textContent = url;
  }
  return { text: htmlToText(element?.innerHTML ?? "") || undefined, links: [...links.values()] };
}

export function proseAt(within: Markup, selector: string): Prose {
  return proseOf(within?.querySelector(selector));
}

/** The parts that are there, with an empty line between them. */
export function joinParagraphs(parts: (string | undefined)[]): string | undefined {
  return parts.filter(Boolean).join("\n\n") || undefined;
}

/** A poll's choices, one on each line. */
export function listChoices(choices: (string | null | undefined)[] = []): string {
  return choices.map((choice) => `○ ${choice ?? ""}`).join("\n");
}
