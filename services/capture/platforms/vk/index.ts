import type { Findings, Platform, PlatformLink } from "@/services/capture/platforms/platform";
import {
  findDeep,
  getJson,
  isHost,
  type JsonObject,
  parseTags,
  profileInTags,
  profileLink,
  read,
  segmentsOf,
  shape,
  text,
  webUrl,
  withQuery,
  wrappedLink,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { answerTo, fetchPage, SITE } from "./page";
import { authorOf, fetchPost, ownerSchema } from "./post";

const HOSTS = ["vk.com", "m.vk.com", "vk.ru", "m.vk.ru", "vkvideo.ru", "m.vkvideo.ru"];

const itemName = /^(wall|video|clip|photo)(-?\d+_\d+)/;
const profilePath = /^\/([a-z\d][\w.]+)\/?$/i;
const sitePages =
  /\.(php|html)$|^(about|apps|audio|away|clips|feed|friends|games|groups|im|join|login|mail|music|search|settings|terms|video|(albums?|audios|market|topic|videos|wall)\d[\d_]*)$/;
const wallTitle = /^(VK|ВКонтакте|VK Видео|VK Video|VK\.com|Ошибка|Error)( \|.*)?$/;

const oEmbedSchema = shape({
  response: shape({ title: text, author_name: text, thumbnail_url: webUrl, html: text }),
});

export const vk: Platform = {
  name: "VK",
  wallTitle,
  match(url) {
    if (!isHost(url, ...HOSTS)) return null;
    if (url.pathname === "/away.php") return wrappedLink(url, "to");
    return matchItem(url) ?? matchArticle(url) ?? matchProfile(url);
  },
};

/** For what VK offers no data about, so that the page itself is read. */
const leaveToPage = async () => null;

function matchItem(url: URL): PlatformLink | null {
  // An item that was opened over another page is named in the query.
  const names = [url.searchParams.get("z"), url.searchParams.get("w"), segmentsOf(url).at(-1)];
  const [, type, id] = names.map((name) => name?.match(itemName)).find(Boolean) ?? [];
  if (!id) return null;
  if (type === "photo") {
    return { kind: "post", canonicalUrl: `${SITE}/photo${id}`, fetch: leaveToPage };
  }
  if (type === "wall") {
    return {
      kind: "post",
      canonicalUrl: `${SITE}/wall${id}`,
      fetch: (http) => fetchPost(http, id),
    };
  }
  return {
    kind: "video",
    canonicalUrl: `${SITE}/video${id}`,
    embedUrl: playerOf(id, hashIn(url.search)),
    fetch: (http) => fetchVideo(http, url, id),
  };
}

function matchArticle({ hostname, pathname }: URL): PlatformLink | null {
  if (!/^\/@.+-/.test(pathname) || hostname.endsWith("vkvideo.ru")) return null;
  return { kind: "article", canonicalUrl: SITE + pathname, fetch: leaveToPage };
}

function matchProfile({ pathname }: URL): PlatformLink | null {
  const handle = pathname.match(profilePath)?.[1]?.toLowerCase();
  if (!handle || sitePages.test(handle)) return null;
  return profileLink({
    canonicalUrl: `${SITE}/${handle}`,
    handle,
    fetch: (http) => fetchProfile(http, handle),
  });
}

const hashIn = (address: string | undefined) => address?.match(/[?&;]hash=(\w+)/)?.[1];

function playerOf(videoId: string, hash: string | undefined): string {
  const [owner, id] = videoId.split("_");
  return `${SITE}/video_ext.php?oid=${owner}&id=${id}${hash ? `&hash=${hash}` : ""}`;
}

async function fetchVideo(http: Http, link: URL, id: string): Promise<Findings | null> {
  // A video that is shared by link opens only with these.
  const keys = link.search.match(/\b(list|hash)=[^&]+/g)?.join("&");
  const url = `${SITE}/video${id}${keys ? `?${keys}` : ""}`;
  const address = withQuery("https://api.vk.com/method/video.getOembed", { v: "5.199", url });
  const video = (await getJson(http, address, oEmbedSchema))?.response;
  if (!video?.title) return null;
  return {
    title: video.title,
    authorName: video.author_name,
    coverUrl: video.thumbnail_url,
    embedUrl: playerOf(id, hashIn(video.html) ?? hashIn(link.search)),
  };
}

async function fetchProfile(http: Http, handle: string): Promise<Findings | null> {
  const html = await fetchPage(http, handle);
  const isThisGroup = ({ id, screen_name }: JsonObject) =>
    [screen_name, `club${id}`, `public${id}`].includes(handle);
  const group = read(ownerSchema, findDeep(answerTo("groups.getById", html), isThisGroup));
  if (group?.name) return { ...authorOf(group), text: group.description };

  const profile = profileInTags(parseTags(html), /^(.+?)(?: \| (?:VK|ВКонтакте))?$/);
  return profile?.authorName?.match(wallTitle) ? null : profile;
}
