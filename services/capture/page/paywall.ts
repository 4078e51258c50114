import { paywall } from "./notices";
import type { Page } from "./page";
import { shownText } from "./shown";

/** Publishers declare a paywall even when they serve the whole text. A preview is shorter. */
const PREVIEW_WORDS = 300;
const ENDING_LENGTH = 300;

/** An article about paywalls quotes their prompts. */
const hasPrompt = (text: string) =>
  paywall.wording.test(text.replace(/["“][^"“”]{0,200}["”]/g, ""));

/** Whether only the start of an article was served, or none of it. */
export function isCutByPaywall({ parsed, metadata, article }: Page): boolean {
  const isDeclared = metadata.isPaywalled === true;
  if (!article) return isDeclared;
  const isShort = article.wordCount < PREVIEW_WORDS;
  if (isDeclared && isShort) return true;
  return hasPrompt(isDeclared || isShort ? shownText(parsed) : article.text.slice(-ENDING_LENGTH));
}
