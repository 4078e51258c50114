import { type Element, Text } from "domhandler";
import { textContent } from "domutils";

import { parseWebUrl } from "@/lib/links";

import type { PageUsage } from "./css/pageUsage";
import type { FlatCss, SheetLoader } from "./css/sheetLoader";
import { type CssPiece, splitCss } from "./css/splitCss";
import type { KeptLinks, Rewrite } from "./wantedFiles";

const filesIn = (css: FlatCss) => css.filter((piece) => typeof piece !== "string");

function joinCss(css: CssPiece[], links: KeptLinks): string {
  const write = (piece: CssPiece) => {
    if (typeof piece === "string") return piece;
    return links.has(piece.url) ? `url("${links.get(piece.url)}")` : "none";
  };
  return css.map(write).join("");
}

/** Sites load a sheet as a preload or for print, and switch it on from `onload`. */
function linkedSheet({ attribs }: Element, baseUrl: string): CssPiece[] {
  const rel = attribs.rel?.toLowerCase().split(/\s+/) ?? [];
  const isSheet = rel.includes("stylesheet") || (attribs.as === "style" && "onload" in attribs);
  const isOff = rel.includes("alternate") || "disabled" in attribs;
  const url = isSheet && !isOff && attribs.href && parseWebUrl(attribs.href, baseUrl)?.href;
  return url ? [{ url, role: "sheet" }] : [];
}

/** Turns a `<style>` or a `<link>` to a sheet into a `<style>` that needs only kept files. */
export async function rewriteSheet(
  element: Element,
  baseUrl: string,
  usage: PageUsage,
  loader: SheetLoader,
): Promise<Rewrite[]> {
  const media = "onload" in element.attribs ? undefined : element.attribs.media;
  if (media === "print") return [];
  const css = await loader.flatten(
    element.name === "link"
      ? linkedSheet(element, baseUrl)
      : splitCss(textContent(element), baseUrl, usage),
  );
  if (css.length === 0) return [];

  function apply(links: KeptLinks) {
    element.name = "style";
    element.attribs = media ? { media } : {};
    element.children = [new Text(joinCss(css, links))];
  }
  return [{ files: filesIn(css), apply }];
}

/** A background set on one element is often the page's lead photo, so it counts as a picture. */
export function rewriteStyleAttribute(
  { attribs }: Element,
  baseUrl: string,
  usage: PageUsage,
): Rewrite[] {
  if (!attribs.style?.includes("(")) return [];
  const css = splitCss(attribs.style, baseUrl, usage).map((piece) =>
    typeof piece === "string" ? piece : { url: piece.url, role: "picture" as const },
  );
  return [{ files: filesIn(css), apply: (links) => (attribs.style = joinCss(css, links)) }];
}
