import type { Element } from "domhandler";

/** Classes such as "tag-social", "has-sidebar" and "md:hidden" do not say what the element is. */
const QUALIFIER = /(?:^| )(?:(?:tag|category|has|no|with)[-_]|[\w-]+:)\S*/g;
const WORD = /[A-Z]?[a-z]+|[A-Z]+(?![a-z])/g;

const known = new WeakMap<Element["attribs"], string[]>();

/** The words by which a page's authors name an element: "shareBar__item" gives share, bar, item. */
function labelsOf({ attribs }: Element): string[] {
  let labels = known.get(attribs);
  if (!labels) {
    const { class: classes = "", id = "", role = "", itemprop = "" } = attribs;
    const written = `${classes.replace(QUALIFIER, "")} ${id} ${role} ${itemprop}`;
    labels = written.match(WORD)?.map((word) => word.toLowerCase()) ?? [];
    known.set(attribs, labels);
  }
  return labels;
}

export function isLabelled(element: Element, words: Set<string>): boolean {
  return labelsOf(element).some((label) => words.has(label));
}
