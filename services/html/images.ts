import render from "dom-serializer";
import type { Element } from "domhandler";
import { removeElement } from "domutils";

import { ancestorsOf, elementsNamed, isBlank, isNamed, names } from "./nodes";
import { buildTree } from "./treeBuilder";

const WRAPPERS = names("a div figure p span");
const CAPTION = names("figcaption");

/** The sources of the pictures in sanitised HTML, in order and each once. */
export function imageSources(cleanHtml: string): string[] {
  const images = elementsNamed(buildTree(cleanHtml), "img");
  return [...new Set(images.flatMap((image) => image.attribs.src ?? []))];
}

/** Gives each picture a new source. Null removes it, with the figure or link that held only it. */
export function replaceImageSources(
  cleanHtml: string,
  replace: (src: string) => string | null,
): string {
  const tree = buildTree(cleanHtml);
  for (const image of elementsNamed(tree, "img")) {
    const source = image.attribs.src ? replace(image.attribs.src) : null;
    if (source === null) removeImage(image);
    else image.attribs.src = source;
  }
  return render(tree, { encodeEntities: "utf8" });
}

function removeImage(image: Element): void {
  const ancestors = ancestorsOf(image);
  removeElement(image);
  for (const ancestor of ancestors) {
    const isLeftEmpty = ancestor.children.every(
      (child) => isNamed(child, CAPTION) || isBlank(child),
    );
    if (!WRAPPERS.has(ancestor.name) || !isLeftEmpty) return;
    removeElement(ancestor);
  }
}
