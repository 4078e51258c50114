import { string } from "yup";

import { limits } from "./limits";

export const INVALID_LINK = "Not a valid link";

/** Null unless the address, resolved against `base`, is an http or https one. */
export function parseWebUrl(address: string, base?: string): URL | null {
  try {
    const url = new URL(address, base);
    return url.protocol === "http:" || url.protocol === "https:" ? url : null;
  } catch {
    return null;
  }
}

// yup's own url() accepts ftp: and refuses "?a[]=1", so the URL parser decides.
const linkSchema = string()
  .required()
  .max(limits.urlLength)
  // U+FFFD stands for a character that was lost in decoding, so the address is lost too.
  .matches(/^https?:\/\/(?![/\\])[^\s\p{Cc}\ufffd]+$/u)
  .test((link) => parseWebUrl(link) !== null);

const HOST = "(?:[\\p{L}\\p{N}-]{1,63}\\.){1,10}[a-z]{2,24}(?::\\d+)?";
/** Without a scheme, only "www.…" and "host.tld/…" count: "notes.txt" is not a link. */
const BARE_START = `(?:www\\.${HOST}|${HOST}/)`;
/** A link ends at white space, invisible marks, quotes, angle brackets or full-width punctuation. */
const REST =
  '[^\\s\\p{Cc}\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufffc<>"`“”‘’«»…，。；：！？、【】《》「」『』（）]*';

const bareLink = new RegExp(`^${BARE_START}`, "iu");
const linkInText = new RegExp(
  `(?:https?://|(?<![\\p{L}\\p{N}@./:_-])(?=[a-z\\d])${BARE_START})${REST}`,
  "giu",
);

/**
 * Checks a value that should be one whole link. It is given back as written, but with a scheme,
 * and with scheme and host in lower case.
 */
export function toLink(value: string): string | null {
  const written = value.trim();
  const whole = bareLink.test(written) ? written.replace(/^([^/?#]+)\/?/, "https://$1/") : written;
  const link = whole.replace(
    /^(https?:\/\/)([^/?#]*@)?([^/?#]*)/i,
    (_start, scheme: string, login = "", host: string) =>
      scheme.toLowerCase() + login + host.toLowerCase(),
  );
  return linkSchema.isValidSync(link) ? link : null;
}

const openers: Record<string, string> = { ")": "(", "]": "[", "}": "{" };

/** Cuts at the first bracket that the link did not open, then drops the sentence's punctuation. */
function withoutSurroundings(candidate: string): string {
  const open: string[] = [];
  let end = candidate.length;
  for (const { 0: bracket, index } of candidate.matchAll(/[()[\]{}]/g)) {
    if (!(bracket in openers)) open.push(bracket);
    else if (open.pop() !== openers[bracket]) {
      end = index;
      break;
    }
  }
  while (end > 0 && ".,;:!?'*|([".includes(candidate.charAt(end - 1))) end -= 1;
  return candidate.slice(0, end);
}

/** The valid links in shared, pasted or typed text, in order and each once. */
export function findLinks(text: string): string[] {
  const links = new Set<string>();
  // Links that only a comma, a semicolon, a bar or a bracket keeps apart are still two.
  const spaced = text.replace(/([,;|([])(?=https?:\/\/)/gi, "$1 ");
  for (const [candidate] of spaced.matchAll(linkInText)) {
    const link = toLink(withoutSurroundings(candidate));
    if (link) links.add(link);
  }
  return [...links];
}

/** A link's host as people say it, without "www.". */
export function siteOf(link: string): string {
  return parseWebUrl(link)?.hostname.replace(/^www\./, "") ?? "";
}
