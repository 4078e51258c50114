import type { Element } from "domhandler";

import { yieldToScreen } from "@/lib/yieldToScreen";
import type { ParsedPage } from "@/services/html/parsePage";

import { copyRegion } from "./copyRegion";
import { tidyFigures } from "./figures";
import { locateArticle } from "./locateArticle";
import { measureText } from "./measureText";
import { dropStandIns } from "./pictures";
import { runReadability } from "./runReadability";

/** Readability's own default. A short article must ask for less, or it is padded with furniture. */
const EXPECTED_LENGTH = 500;
/** A choice with less than this share of the prose that surely is the article has lost the rest. */
const MIN_KEPT_SHARE = 0.7;

interface FoundBody {
  /** The article, as a tree of its own. */
  body: Element;
  /** The element of the page in which its text begins. */
  start?: Element;
  /** The element of the page that holds all its text. */
  container?: Element;
}

export async function findBody(page: ParsedPage): Promise<FoundBody> {
  const measures = measureText(page.tree);
  const place = locateArticle(page, measures);

  function tidyCopyOf(region: Element | undefined): Element {
    const copy = copyRegion(region ? [region] : page.tree.children, {
      place,
      measures,
      baseUrl: page.baseUrl,
    });
    dropStandIns(copy);
    tidyFigures(copy);
    return copy;
  }

  const region = tidyCopyOf(place.region);
  await yieldToScreen();
  const chosen = runReadability(region, Math.min(EXPECTED_LENGTH, place.prose * MIN_KEPT_SHARE));

  const chosenProse = measureText(chosen).paragraphs.reduce((sum, { length }) => sum + length, 0);
  const isCut = place.isCertain && chosenProse < place.prose * MIN_KEPT_SHARE;
  return {
    body: isCut ? tidyCopyOf(place.text) : chosen,
    start: place.blocks[0],
    container: place.text,
  };
}
