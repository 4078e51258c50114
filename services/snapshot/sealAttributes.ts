import type { Element } from "domhandler";
import { escapeUTF8 } from "entities";

import { names } from "@/services/html/nodes";

import { sealCss } from "./css/sealCss";
import { KEPT_LINK } from "./keptLinks";

const DROPPED = names(`
  action archive attributionsrc autofocus autoplay charset codebase contenteditable data download
  dynsrc formaction http-equiv imagesrcset lowsrc manifest ping srcdoc srcset target xml:base`);
const ADDRESSES = names("background href poster src xlink:href");
/** SVG takes `url()` in these, as a style does. */
const STYLES = names(
  "style clip-path cursor fill filter marker-end marker-mid marker-start mask stroke",
);

const NAME_BUT_NO_HANDLER = /^(?!on)[a-z_][\w:.-]*$/;
const LINK = /^(?:https?:\/\/|mailto:|tel:|#)/i;
const LOCAL_FILE = new RegExp(`^(?:data:image/|#|${KEPT_LINK}$)`);

export const isLink = ({ name }: Element): boolean => name === "a" || name === "area";

function sealValue(element: Element, name: string, value: string): string | null {
  if (DROPPED.has(name) || !NAME_BUT_NO_HANDLER.test(name)) return null;
  if (STYLES.has(name)) return sealCss(value);
  if (ADDRESSES.has(name)) {
    const allowed = isLink(element) && name.endsWith("href") ? LINK : LOCAL_FILE;
    return allowed.test(value) ? value : null;
  }
  // Only scripts read these addresses, and styles often hide a picture until they are gone.
  return name.startsWith("data-") && value.includes("/") ? null : value;
}

/** The element's harmless attributes as markup, each after a space. */
export function sealAttributes(element: Element): string {
  let markup = "";
  for (const [name, written] of Object.entries(element.attribs)) {
    const value = sealValue(element, name, written);
    if (value !== null) markup += ` ${name}="${escapeUTF8(value)}"`;
  }
  return markup;
}
