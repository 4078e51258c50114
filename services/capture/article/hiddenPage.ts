import { cloneNode, Document } from "domhandler";

import { elementsIn, elementsNamed, names, pathOf, setChildren } from "@/services/html/nodes";
import type { ParsedPage } from "@/services/html/parsePage";

import { isFurniture, isUnseen } from "./furniture";

const LANDMARKS = names("article h1 main");

/**
 * Some pages hide all their content behind a dialog, or until their scripts have run, or offer it
 * only in `<noscript>`. This gives that content as a page of its own, or null if there is none.
 */
export function hiddenPageIn(page: ParsedPage): ParsedPage | null {
  const landmark = page.elements.find(({ name }) => LANDMARKS.has(name));
  const cover =
    landmark && pathOf(landmark).find((outer) => outer.name === "noscript" || isUnseen(outer));
  if (!cover || cover.name === "dialog" || isFurniture(cover)) return null;

  const tree = new Document([]);
  setChildren(tree, cloneNode(cover, true).children);
  return {
    ...page,
    tree,
    elements: elementsIn(tree, () => true),
    headlines: elementsNamed(tree, "h1"),
  };
}
