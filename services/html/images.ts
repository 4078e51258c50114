import render from "dom-serializer";
import type { Element } from "domhandler";
import { existsOne, removeElement, textContent } from "domutils";

import { ancestorsOf, names } from "./nodes";
import { createTreeBuilder } from "./treeBuilder";

const WRAPPERS = names("a div figure p span");

function parse(cleanHtml: string) {
  const { tree, elements, write, end } = createTreeBuilder();
  write(cleanHtml);
  end();
  return { tree, images: elements.filter((element) => element.name === "img") };
}

/** The sources of the pictures in sanitised HTML, in order and each once. */
export function imageSources(cleanHtml: string): string[] {
  return [...new Set(parse(cleanHtml).images.flatMap((image) => image.attribs.src ?? []))];
}

/** Gives each picture a new source. Null removes it, with the figure or link that held only it. */
export function replaceImageSources(
  cleanHtml: string,
  replace: (src: string) => string | null,
): string {
  const { tree, images } = parse(cleanHtml);
  for (const image of images) {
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
    if (!WRAPPERS.has(ancestor.name) || hasMoreThanCaption(ancestor)) return;
    removeElement(ancestor);
  }
}

function hasMoreThanCaption({ children }: Element): boolean {
  return children.some((child) => {
    if ("name" in child && child.name === "figcaption") return false;
    return textContent(child).trim() !== "" || existsOne(({ name }) => name === "img", [child]);
  });
}
