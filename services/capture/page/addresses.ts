import { canonicalUrl } from "@/lib/canonicalUrl";

const LANGUAGE = "(/(ar|de|en|es|fr|it|ja|ko|nl|pl|pt|ru|sv|tr|uk|us|zh|[a-z]{2}[-_][a-z]{2}))?";

const homePath = new RegExp(`^${LANGUAGE}(/(index|default|home)(\\.\\w+)?)?/?$`, "i");
const indexPath = new RegExp(
  `^${LANGUAGE}/(blog|news|posts|articles|archives?|search)/?$` +
    "|/(tags?|category|categories)/[^/]+/?$|/page/\\d{1,3}/?$",
  "i",
);
const contentParameter = /[?&](p|v|page|post|title|story|id|(page|post|article|story|item)_?id)=/i;

/** Whether the query says which page this is, as in "/?p=12". */
export function isChosenByQuery(url: URL): boolean {
  return contentParameter.test(url.search);
}

/** A long number is likely to be an id, whatever its parameter is called. */
function mayBeChosenByQuery(url: URL): boolean {
  return isChosenByQuery(url) || /\d{4}/.test(new URL(canonicalUrl(url.href)).search);
}

export function isHomePage(url: URL): boolean {
  return homePath.test(url.pathname) && !mayBeChosenByQuery(url);
}

/** A page that lists others, judged by its address. */
export function isListing(url: URL): boolean {
  return isHomePage(url) || (indexPath.test(url.pathname) && !mayBeChosenByQuery(url));
}

const withoutEdition = (url: URL) => url.hostname.replace(/(^|\.)(www\d?|m|mobile|amp)\./, "$1");

/** A site's desktop, mobile and AMP hosts are one site. Other subdomains may be other people's. */
export function isSameSite(one: URL, other: URL): boolean {
  return withoutEdition(one) === withoutEdition(other);
}

export function isPartOfSite(url: URL, site: URL): boolean {
  return `.${withoutEdition(url)}`.endsWith(`.${withoutEdition(site)}`);
}
