import type { Element } from "domhandler";

/** Classes such as "has-sidebar", "md:hidden" and "pt-[--nav]" do not say what the element is. */
const QUALIFIER =
  /(?:^|\s)(?:(?:tag|category|has|no|with|bg|border|overflow)[-_]|[^\s:[(]*[:[(])\S*/g;
const WORD = /[A-Z]?[a-z]+|[A-Z]+(?![a-z])/g;

const known = new WeakMap<Element["attribs"], string[]>();

/** The classes that say what an element is, and not how it looks or what it has. */
export function namingClassesOf({ attribs }: Element): string {
  return attribs.class?.replace(QUALIFIER, "") ?? "";
}

/** The words by which a page's authors name an element: "shareBar__item" gives share, bar, item. */
function labelsOf(element: Element): string[] {
  const { attribs } = element;
  let labels = known.get(attribs);
  if (!labels) {
    const { id = "", role = "", itemprop = "" } = attribs;
    const written = `${namingClassesOf(element)} ${id} ${role} ${itemprop}`;
    labels = written.match(WORD)?.map((word) => word.toLowerCase()) ?? [];
    known.set(attribs, labels);
  }
  return labels;
}

export function isLabelled(element: Element, words: Set<string>): boolean {
  return labelsOf(element).some((label) => words.has(label));
}
