import type { Document, Element } from "domhandler";

import { createPacer } from "@/lib/pacer";
import { createTreeBuilder } from "@/services/html/treeBuilder";

/** Unlike the tree that extraction reads, this one holds the page's styles and may be changed. */
export interface StyledPage {
  /** Browsers lay a page out by older rules when it has an old doctype, or none. */
  doctype: string;
  tree: Document;
  elements: Element[];
}

const CHUNK_LENGTH = 32 * 1024;
/** Parsing slows down with depth, so reading stops here. No page that saves comes near it. */
const MAX_OPEN_ELEMENTS = 20_000;

function doctypeOf(html: string): string {
  const start = html.slice(0, 4096).replace(/<!--[^]*?-->|<\?[^>]*>/g, "");
  return /^\s*(<!doctype[^<>]*>)/i.exec(start)?.[1] ?? "";
}

export async function readPage(html: string): Promise<StyledPage> {
  const { tree, elements, open, write, end } = createTreeBuilder();
  const pace = createPacer();
  for (let at = 0; at < html.length && open.length < MAX_OPEN_ELEMENTS; at += CHUNK_LENGTH) {
    write(html.slice(at, at + CHUNK_LENGTH));
    await pace();
  }
  end();
  return { doctype: doctypeOf(html), tree, elements };
}
