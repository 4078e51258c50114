import { decodeHTMLAttribute, escapeAttribute } from "entities";
import { escapeHtml, FilterXSS } from "xss";

import { collapseSpaces, names } from "./nodes";

const TAGS = names(`
  a abbr b bdi bdo blockquote br caption cite code dd del details dfn div dl dt em figcaption figure
  h1 h2 h3 h4 h5 h6 hr i img ins kbd li mark ol p pre q rp rt ruby s samp small span strike strong
  sub summary sup table tbody td tfoot th thead tr tt u ul var
  address article aside footer header main section
  math menclose mfrac mi mmultiscripts mn mo mover mpadded mphantom mprescripts mroot mrow ms mspace
  msqrt mstyle msub msubsup msup mtable mtd mtext mtr munder munderover`);

const COMMON_ATTRIBUTES = ["dir", "id", "lang"];
const OWN_ATTRIBUTES: Record<string, string[]> = {
  a: ["href"],
  abbr: ["title"],
  img: ["src", "alt", "width", "height"],
  math: ["display"],
  ol: ["start", "type"],
  td: ["colspan", "rowspan"],
  th: ["colspan", "rowspan"],
};

/** Any other tag that is not allowed leaves its content behind. What these hold is not prose. */
const DROPPED_WHOLE = names(`
  annotation annotation-xml iframe noembed noframes script select style svg template textarea title`);

const allowList = Object.fromEntries(
  [...TAGS].map((tag) => [tag, [...COMMON_ATTRIBUTES, ...(OWN_ATTRIBUTES[tag] ?? [])]]),
);

const LINK = /^(?:https?:\/\/|mailto:|tel:|#)/i;
const WEB_IMAGE = /^https?:\/\//i;
const STORED_IMAGE = /^items(?:\/(?!\.+(?:\/|$))[\w.-]+){2}$/;

function isSafe(name: string, value: string): boolean {
  if (name === "href") return LINK.test(value);
  if (name === "src") return WEB_IMAGE.test(value) || STORED_IMAGE.test(value);
  return value !== "";
}

function onTagAttr(_tag: string, name: string, written: string, isAllowed: boolean): string {
  if (!isAllowed) return "";
  const value = collapseSpaces(decodeHTMLAttribute(written));
  return isSafe(name, value) ? `${name}="${escapeHtml(escapeAttribute(value))}"` : "";
}

/** The library takes the middle of "1 < 2 > 0" for a tag. A browser shows it, and so do we. */
function onIgnoreTag(_tag: string, markup: string): string {
  return /^<[a-z/!?]/i.test(markup) ? "" : escapeHtml(markup);
}

/**
 * Reduces untrusted HTML to what the Reader shows. Nothing in the result runs or styles anything,
 * and its pictures come from the web or an item's folder. Sanitising it again changes nothing.
 */
export function sanitizeHtml(html: string): string {
  // The library's own stripIgnoreTagBody shows "[removed]" and the code of an unclosed script.
  let dropping: string | null = null;

  function onTag(tag: string, markup: string, { isClosing = false }): string | undefined {
    if (dropping === null && !DROPPED_WHOLE.has(tag)) return undefined;
    if (isClosing && tag === dropping) dropping = null;
    else if (!isClosing && !markup.endsWith("/>")) dropping ??= tag;
    return "";
  }

  const filter = new FilterXSS({
    allowList,
    css: false,
    onTag,
    onTagAttr,
    onIgnoreTag,
    escapeHtml: (text) => (dropping === null ? escapeHtml(text) : ""),
  });
  const imageWithoutSource = /<img(?![^>]* src="[hi])[^>]*>/gi;
  return filter.process(html).replace(imageWithoutSource, "");
}

export function sanitizeWithoutPictures(html: string): string {
  return sanitizeHtml(html).replace(/<img[^>]*>/g, "");
}
