import { isTag, type Element } from "domhandler";

import { isUnseen } from "@/services/capture/article/furniture";
import { textOf } from "@/services/html/nodes";

import { paywall, speaksAs } from "./notices";
import type { Page } from "./page";
import { shownText } from "./shown";

/** Publishers declare a paywall even when they serve the whole text. A preview is shorter. */
const PREVIEW_WORDS = 300;
const ENDING_LENGTH = 300;

/** How the text ends on the page, where any prompt that the Reader leaves out still stands. */
function endingOf(container: Element | undefined): string {
  const blocks = container?.children.filter((child) => !isTag(child) || !isUnseen(child)) ?? [];
  return blocks.map(textOf).join(" ").slice(-ENDING_LENGTH);
}

/** Whether only the start of an article was served, or none of it. */
export function isCutByPaywall({ parsed, metadata, article }: Page): boolean {
  const isDeclared = metadata.isPaywalled === true;
  if (!article) return isDeclared;
  const isShort = article.wordCount < PREVIEW_WORDS;
  if (isDeclared && isShort) return true;
  if (speaksAs(paywall, endingOf(article.container))) return true;
  return (isDeclared || isShort) && speaksAs(paywall, shownText(parsed));
}
