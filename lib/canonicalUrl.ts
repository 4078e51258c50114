import { toASCII } from "punycode/";

const trackingParameter =
  /^(utm_\w*|fbclid|si|gclid|dclid|gbraid|wbraid|msclkid|twclid|yclid|igshid|mc_cid|mc_eid|_hsenc|_hsmi|mkt_tok)(=|$)/i;

/** "%7e" and "~" are the same character, and so are "%e8" and "%E8". */
function withPlainEscapes(text: string): string {
  return text.replace(/%[\da-f]{2}/gi, (escape) => {
    const character = String.fromCharCode(parseInt(escape.slice(1), 16));
    return /[\w.~-]/.test(character) ? character : escape.toUpperCase();
  });
}

/** The key under which two links to one page meet. It is never fetched or opened. */
export function canonicalUrl(link: string): string {
  const url = new URL(link);
  // The phone's URL parser leaves international hosts as they are.
  const host = toASCII(url.hostname.toLowerCase()).replace(/\.$/, "");
  const port = url.port && `:${url.port}`;
  const query = url.search
    .slice(1)
    .split("&")
    .filter((parameter) => parameter !== "" && !trackingParameter.test(parameter))
    .join("&");
  // A fragment is a place within the page, unless the site routes by it.
  const route = /^#[!/]./.test(url.hash) ? url.hash : "";
  return `${url.protocol}//${host}${port}${withPlainEscapes(url.pathname + (query && `?${query}`) + route)}`;
}
