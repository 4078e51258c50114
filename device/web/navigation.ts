import { parseWebUrl } from "@/lib/links";

/** iOS reports the app's folder both with and without /private in front. */
function withoutDetours(url: string): string {
  return url.replace(/\/?(#.*)?$/, "").replace("file:///private/", "file:///");
}

const isSamePage = (url: string, pageUrl: string) =>
  withoutDetours(url) === withoutDetours(pageUrl);

export function isLinkAway(url: string, pageUrl: string): boolean {
  return !isSamePage(url, pageUrl) && parseWebUrl(url) !== null;
}

/** A frame loads its own page. One that hosts a player may also load that player's frames. */
export function mayLoad(request: { url: string; isTopFrame?: boolean }, pageUrl: string): boolean {
  if (isSamePage(request.url, pageUrl)) return true;
  const isPlayerFrame = request.isTopFrame === false && pageUrl.startsWith("https:");
  return isPlayerFrame && /^(https|about|blob):/.test(request.url);
}
