import { isTag, type ChildNode, type Element } from "domhandler";

import { siteOf } from "@/lib/links";
import { isAmong } from "@/services/capture/page/title";
import { HEADINGS, holds, isNamed, names, setChildren, textOf } from "@/services/html/nodes";

import { isAdvertLabel, isDateline, isLeadIn, isSignOff, isTeaser, type Line } from "./lines";

const NEVER_DROPPED = names("blockquote code figcaption figure img math pre table");
const LISTS = names("ol ul");
const MAX_TITLE_LENGTH = 300;
const OPENING_LINES = 5;
const CLOSING_LINES = 4;
/** Past this share of the text, the links are what the article is about. */
const MAX_TEASER_SHARE = 0.3;

const lengthOf = (lines: Line[]) => lines.reduce((sum, { text }) => sum + text.length, 0);

/** Drops the lines that sites put among an article's paragraphs, and that no markup sets apart. */
export function dropLeftovers(body: Element, pageUrl: string, titles: string[]): void {
  const all = body.children.filter(isTag).map((element) => ({ element, text: textOf(element) }));
  const lines = all.filter(({ element }) => !holds(element, NEVER_DROPPED));

  const leftovers = new Set([
    ...openingMatter(lines, titles),
    ...lines.filter(isAdvertLabel),
    ...lines.slice(1).slice(-CLOSING_LINES).filter(isSignOff),
    ...teasers(lines, siteOf(pageUrl)),
  ]);
  const last = all.findLastIndex((line) => !leftovers.has(line) && !isClosingMatter(line));
  const closing = last < 0 ? [] : all.slice(last + 1);

  const dropped = new Set<ChildNode>([...leftovers, ...closing].map(({ element }) => element));
  setChildren(
    body,
    body.children.filter((child) => !dropped.has(child)),
  );
}

/** The Reader shows the title and the date itself. */
function openingMatter(lines: Line[], titles: string[]): Line[] {
  const isTitle = ({ text }: Line) => text.length <= MAX_TITLE_LENGTH && isAmong(text, titles);
  return lines.slice(0, OPENING_LINES).filter((line) => isDateline(line) || isTitle(line));
}

/** Links to the site's other stories, each with the line that announces it. */
function teasers(lines: Line[], site: string): Line[] {
  const found = lines.flatMap((line, index) => {
    if (!isTeaser(line, site)) return [];
    const before = lines[index - 1];
    if (!before || before.element !== line.element.prev) return [line];
    const isListHeading = isNamed(line.element, LISTS) && isNamed(before.element, HEADINGS);
    return isListHeading || isLeadIn(before) ? [before, line] : [line];
  });
  return lengthOf(found) > lengthOf(lines) * MAX_TEASER_SHARE ? [] : found;
}

/** Such as a heading whose comments or links are gone. */
function isClosingMatter(line: Line): boolean {
  const { element, text } = line;
  if (holds(element, NEVER_DROPPED)) return false;
  const isBareHeading = isNamed(element, HEADINGS) && !/[^.]\.$/.test(text);
  return text === "" || isBareHeading || isLeadIn(line);
}
