import { Parser } from "htmlparser2";

import { type Entries, type Fields, toEntry, toFields } from "./entry";

const SLICE_LENGTH = 64 * 1024;
const isHeading = (tag: string) => /^h[1-6]$/.test(tag);
const isList = (tag: string) => ["dl", "ol", "ul"].includes(tag);

/** A list's folder is the heading before it. A browser's `<H1>` only names the whole file. */
function createAnchorParser(onAnchor: (fields: Fields) => void): Parser {
  const folders: (string | undefined)[] = [];
  let heading: { tag: string; text: string } | null = null;
  let attributes: Record<string, string> | null = null;
  let text = "";

  function endAnchor() {
    if (!attributes) return;
    onAnchor(toFields(Object.entries({ ...attributes, title: text, folder: folders.at(-1) })));
    attributes = null;
  }

  function startList(tag: string) {
    const isFileTitle = tag === "dl" && heading?.tag === "h1";
    folders.push(heading && !isFileTitle ? heading.text : folders.at(-1));
    heading = null;
  }

  return new Parser({
    onopentag(tag, written) {
      if (isList(tag)) startList(tag);
      if (tag !== "a" && !isHeading(tag)) return;
      endAnchor();
      text = "";
      if (tag === "a") attributes = written;
    },
    ontext(more) {
      text += more;
    },
    onclosetag(tag) {
      if (tag === "a") endAnchor();
      else if (isHeading(tag)) heading = { tag, text };
      else if (isList(tag)) folders.pop();
    },
  });
}

export function looksLikeHtml(text: string): boolean {
  return /^\s*<([!?]|(html|head|body|meta|title|h[1-6]|dl|dt|ol|ul|li|a|p|div|table)[\s>])/i.test(
    text,
  );
}

/** Bookmarks as browsers, Pocket and many others write them: one anchor for each save. */
export function* readHtml(html: string): Entries {
  const anchors: Fields[] = [];
  const parser = createAnchorParser((fields) => anchors.push(fields));
  for (let start = 0; start < html.length; start += SLICE_LENGTH) {
    parser.write(html.slice(start, start + SLICE_LENGTH));
    if (start + SLICE_LENGTH >= html.length) parser.end();
    for (const fields of anchors.splice(0)) yield toEntry(fields);
  }
}
