import { Document, Element, Text } from "domhandler";
import { appendChild } from "domutils";
import { decodeHTML, decodeHTMLAttribute } from "entities";
import { Parser } from "htmlparser2";

/** Deeper elements become siblings, as in a browser, so that any code may recurse over a tree. */
const MAX_TREE_DEPTH = 200;

/** Builds a tree of elements and text from markup that arrives in pieces. */
export interface TreeBuilder {
  tree: Document;
  /** Every element so far, in document order. */
  elements: Element[];
  /** The elements whose end tag is still to come, outermost first. */
  open: Element[];
  write(markup: string): void;
  end(): void;
}

function isCode(element: Element | undefined): boolean {
  return element?.name === "script" || element?.name === "style";
}

/** `onUnclosed` is told of each element that ends without an end tag of its own. */
export function createTreeBuilder(onUnclosed?: (element: Element) => void): TreeBuilder {
  const tree = new Document([]);
  const elements: Element[] = [];
  const open: Element[] = [];
  let text = "";

  function append(node: Element | Text): void {
    appendChild(open[Math.min(open.length, MAX_TREE_DEPTH) - 1] ?? tree, node);
  }

  function endText(): void {
    if (!text) return;
    const hasEntities = text.includes("&") && !isCode(open.at(-1));
    append(new Text(hasEntities ? decodeHTML(text) : text));
    text = "";
  }

  function onopentag(name: string, attributes: Record<string, string>): void {
    endText();
    for (const key in attributes) {
      const value = attributes[key];
      if (value?.includes("&")) attributes[key] = decodeHTMLAttribute(value);
    }
    const element = new Element(name, attributes);
    append(element);
    elements.push(element);
    open.push(element);
  }

  function onclosetag(_name: string, isImplied: boolean): void {
    endText();
    const element = open.pop();
    if (element && isImplied) onUnclosed?.(element);
  }

  // The parser is far quicker when it need not watch for entities, so they are decoded above.
  const parser = new Parser(
    { onopentag, onclosetag, ontext: (piece) => (text += piece), onend: endText },
    { decodeEntities: false },
  );

  return { tree, elements, open, write: (markup) => parser.write(markup), end: () => parser.end() };
}

/** Parses a short piece of HTML in one go. */
export function buildTree(html: string): Document {
  const builder = createTreeBuilder();
  builder.write(html);
  builder.end();
  return builder.tree;
}
