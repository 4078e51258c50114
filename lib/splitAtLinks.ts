import { findLinks } from "./links";

interface TextPart {
  text: string;
  link?: string;
}

/** Cuts a text into parts that join back into it, with each link as a part of its own. */
export function splitAtLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let rest = text;
  for (const link of findLinks(text)) {
    // The text may lack the scheme and the slash after the host, or have the host in capitals.
    const address = link
      .replace(/^https?:\/\//, "")
      .replace(/[^\w\s]/g, "\\$&")
      .replace("/", "/?");
    const written = new RegExp(`(https?://)?${address}`, "i").exec(rest);
    if (!written) continue;
    parts.push({ text: rest.slice(0, written.index) }, { text: written[0], link });
    rest = rest.slice(written.index + written[0].length);
  }
  return [...parts, { text: rest }].filter((part) => part.text !== "");
}
