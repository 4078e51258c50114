import type { RemoteMedia } from "@/services/capture/capture";
import {
  asBrowser,
  asGallery,
  asVideo,
  best,
  count,
  date,
  firstFound,
  identifier,
  imageAt,
  isHost,
  list,
  literalAfter,
  metaTag,
  numeric,
  parseCount,
  parseJson,
  parseTags,
  profileLink,
  type Read,
  read,
  reasons,
  secureUrl,
  selectAll,
  shape,
  shortLinkTo,
  text,
  toSeconds,
  valuesOf,
} from "@/services/capture/reading";
import type { Http, RequestOptions } from "@/services/http/http";

import type { Findings, Platform, PlatformLink } from "./platform";

const SITE = "https://www.xiaohongshu.com";
const INTERNATIONAL_SITE = "https://www.rednote.com";

const notePath =
  /^\/(?:explore|discovery\/item|search_result|user\/profile\/\w+)\/([\da-f]{24})\/?$/;
const profilePath = /^\/user\/profile\/([\da-f]{24})\/?$/;

const filesSchema = list(
  shape({ masterUrl: secureUrl, width: numeric, height: numeric, duration: numeric }),
);
const photoSchema = shape({
  url: secureUrl,
  urlDefault: secureUrl,
  width: numeric,
  height: numeric,
});
const noteSchema = shape({
  noteId: text,
  type: text,
  title: text,
  desc: text,
  time: date,
  user: shape({ nickName: text, nickname: text, avatar: secureUrl }),
  interactInfo: shape({ likedCount: count, commentCount: count, shareCount: count }),
  imageList: list(photoSchema),
  video: shape({
    media: shape({ stream: shape({ h264: filesSchema, h265: filesSchema, av1: filesSchema }) }),
  }),
});
/** The phone page has the note under `noteData`, and the desktop page under `note`. */
const stateSchema = shape({
  noteData: shape({ data: shape({ noteData: noteSchema }) }),
  note: shape({ noteDetailMap: valuesOf(shape({ note: noteSchema })) }),
  user: shape({
    userPageData: shape({
      basicInfo: shape({ nickname: text, redId: identifier, desc: text, imageb: secureUrl }),
    }),
  }),
});

type Note = Read<typeof noteSchema>;

export const rednote: Platform = {
  name: "RedNote",
  wallTitle: /^(小红书|rednote)( - .*)?$/i,
  match(url) {
    if (isHost(url, "xhslink.com", "xhslink.cn", "r.rednote.com")) {
      return shortLinkTo(rednote, "post", url);
    }
    if (!isHost(url, "xiaohongshu.com", "rednote.com")) return null;
    return matchNote(url) ?? matchProfile(url);
  },
};

function matchNote(url: URL): PlatformLink | null {
  const id = url.pathname.match(notePath)?.[1];
  if (!id) return null;
  return {
    kind: "post",
    canonicalUrl: `${SITE}/explore/${id}`,
    fetch: (http) =>
      fromEitherSite(http, url, (html) => noteInState(html, id) ?? noteInTags(html, id)),
  };
}

function matchProfile(url: URL): PlatformLink | null {
  const id = url.pathname.match(profilePath)?.[1];
  if (!id) return null;
  return profileLink({
    canonicalUrl: `${SITE}/user/profile/${id}`,
    deepLink: `xhsdiscover://user/${id}`,
    fetch: (http) => fromEitherSite(http, url, profileInState, asBrowser),
  });
}

/** The link's own site goes first. Its query stays whole, since no page is served without its token. */
function fromEitherSite(
  http: Http,
  url: URL,
  readPage: (html: string) => Findings | null,
  options?: RequestOptions,
): Promise<Findings | null> {
  const sites = isHost(url, "rednote.com")
    ? [INTERNATIONAL_SITE, SITE]
    : [SITE, INTERNATIONAL_SITE];
  const routes = sites.map((site) => async () => {
    const page = await http.getText(site + url.pathname + url.search, options);
    return readPage(page.text);
  });
  return firstFound(...routes);
}

/** The state is JavaScript. Outside its strings, `undefined` becomes null and `new Map(…)` a list. */
function stateIn(html: string): Read<typeof stateSchema> {
  const script = literalAfter(html, "window.__INITIAL_STATE__");
  const json = script?.replace(/"[^"\\]*(?:\\.[^"\\]*)*"?|undefined|new \w+\(|\)/g, (token) => {
    if (token.startsWith('"')) return token;
    if (token === "undefined") return "null";
    return token === ")" ? "]" : "[";
  });
  return read(stateSchema, parseJson(json)) ?? {};
}

function noteInState(html: string, id: string): Findings | null {
  const state = stateIn(html);
  const desktopNotes = state.note?.noteDetailMap?.map((entry) => entry.note) ?? [];
  const note = [state.noteData?.data?.noteData, ...desktopNotes].find(
    (each) => each?.noteId === id,
  );
  if (!note) return null;
  const { user, interactInfo: counts } = note;
  return {
    title: note.title,
    // A hashtag is written "#name[话题]#".
    text: note.desc?.replaceAll("[话题]#", ""),
    authorName: user?.nickName ?? user?.nickname,
    avatarUrl: user?.avatar,
    postedAt: note.time,
    counts: {
      likes: counts?.likedCount,
      replies: counts?.commentCount,
      reposts: counts?.shareCount,
    },
    ...(note.type === "video" ? videoOf(note) : asGallery(note.imageList, toPhoto)),
  };
}

function toPhoto({ url, urlDefault, ...size }: Read<typeof photoSchema>): RemoteMedia[] {
  return imageAt(urlDefault ?? url, size);
}

function videoOf({ video, imageList = [] }: Note): Findings {
  const { h264, h265, av1 } = video?.media?.stream ?? {};
  // In the order of how many phones can play them.
  const files = [h264, h265, av1].find((each) => each?.length);
  const { masterUrl, duration, ...size } = best(files, (file) => file.width) ?? {};
  const [cover] = imageList.flatMap(toPhoto);
  return asVideo(masterUrl, {
    ...size,
    posterUrl: cover?.remoteUrl,
    durationSec: toSeconds(duration),
  });
}

function noteInTags(html: string, id: string): Findings | null {
  const tags = parseTags(html);
  const title = metaTag(tags, "og:title")?.match(/^(.+) - (?:小红书|rednote)$/is)?.[1];
  if (!title || !metaTag(tags, "og:url")?.includes(id)) return null;
  const photos = selectAll(tags, 'meta[name="og:image"]');
  return {
    title,
    // "og:description" is the site's slogan.
    text: metaTag(tags, "description"),
    media: photos.flatMap((tag) => imageAt(read(secureUrl, tag.getAttribute("content")))),
    counts: {
      likes: parseCount(metaTag(tags, "og:xhs:note_like")),
      replies: parseCount(metaTag(tags, "og:xhs:note_comment")),
    },
    error: reasons.onlyPreview,
  };
}

function profileInState(html: string): Findings | null {
  const user = stateIn(html).user?.userPageData?.basicInfo;
  if (!user?.nickname) return null;
  return {
    authorName: user.nickname,
    authorHandle: user.redId,
    text: user.desc,
    avatarUrl: user.imageb,
  };
}
