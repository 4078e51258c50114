import { decodeHTML } from "entities";
import { Parser } from "htmlparser2";

import { BLOCKS, names } from "./nodes";

const PARAGRAPHS = names("blockquote figure h1 h2 h3 h4 h5 h6 hr p pre table");
const UNSEEN = names("annotation script style svg template title");

/**
 * The text as a browser lays it out: a line for each block and `<br>`, an empty line between
 * paragraphs, and white space collapsed outside `<pre>`.
 */
export function htmlToText(html: string): string {
  const pieces: string[] = [];
  /** What separates the last piece from the next one, if another comes. */
  let gap = "";
  let openPres = 0;
  let openUnseen = 0;

  function crossTag(name: string, step: 1 | -1): void {
    if (name === "pre") openPres += step;
    if (UNSEEN.has(name)) openUnseen += step;

    if (name === "br" && step === 1) gap = gap.includes("\n") ? "\n\n" : "\n";
    else if (PARAGRAPHS.has(name)) gap = "\n\n";
    else if (BLOCKS.has(name) && gap !== "\n\n") gap = "\n";
  }

  function add(text: string): void {
    if (!text) return;
    pieces.push(pieces.length > 0 ? gap + text : text);
    gap = "";
  }

  function ontext(written: string): void {
    if (openUnseen > 0) return;
    const text = decodeHTML(written);
    if (openPres > 0) return add(text);

    if (text !== text.trimStart()) gap ||= " ";
    add(text.trim().replace(/\s{2,}|[\t\n\r\u00a0]/g, " "));
    if (text !== text.trimEnd()) gap ||= " ";
  }

  new Parser(
    {
      ontext,
      onopentagname: (name) => crossTag(name, 1),
      onclosetag: (name) => crossTag(name, -1),
    },
    { decodeEntities: false },
  ).end(html);
  return pieces.join("").trimEnd();
}
