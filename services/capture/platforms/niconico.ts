import { parseDate } from "@/lib/parseDate";
import {
  combine,
  count,
  date,
  fetchProfileTags,
  getJson,
  htmlText,
  isAnother,
  isHost,
  numeric,
  parseCount,
  parseDuration,
  parseMarkup,
  profileInTags,
  profileLink,
  read,
  reasonFor,
  reasons,
  secureUrl,
  segmentsOf,
  shape,
  text,
  textAt,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { type Findings, type Platform, type PlatformLink, Unavailable } from "./platform";

const SITE = "https://www.nicovideo.jp";
const asGuest = { headers: { "X-Frontend-ID": "6", "X-Frontend-Version": "0" } };

/** Live broadcasts (lv), illustrations (im) and comics (mg) share the short host. */
const videoId = /^(?!lv|im|mg)([a-z]{2})?\d+$/;
const nameInTitle = /^(?!ニコニコ(?:動画)?$)(.+?)(?: - ニコニコ.*)?$/s;

const watchSchema = shape({
  data: shape({
    video: shape({
      id: text,
      title: text,
      description: htmlText,
      registeredAt: date,
      duration: numeric,
      count: shape({ view: count, comment: count, like: count }),
      thumbnail: shape({ ogp: secureUrl, player: secureUrl, largeUrl: secureUrl, url: secureUrl }),
    }),
    owner: shape({ nickname: text, iconUrl: secureUrl }),
    channel: shape({ name: text }),
  }),
});

export const niconico: Platform = {
  name: "niconico",
  wallTitle: /^(ログイン - )?ニコニコ(動画)?$/,
  match(url) {
    const [first = "", second = ""] = segmentsOf(url);
    if (isHost(url, "nico.ms")) return matchVideo(url, first);
    if (isHost(url, "ch.nicovideo.jp", "sp.ch.nicovideo.jp")) {
      return first && !second ? profileAt(`https://ch.nicovideo.jp/${first}`) : null;
    }
    if (!isHost(url, "nicovideo.jp", "sp.nicovideo.jp", "embed.nicovideo.jp")) return null;
    if (first === "user" && /^\d+$/.test(second)) return profileAt(`${SITE}/user/${second}`);
    return first === "watch" || first === "shorts" ? matchVideo(url, second) : null;
  },
};

function matchVideo(url: URL, id: string): PlatformLink | null {
  if (!videoId.test(id)) return null;
  const start = parseDuration(url.searchParams.get("from") ?? undefined);
  return {
    kind: "video",
    canonicalUrl: addressOf(id),
    embedUrl: `https://embed.nicovideo.jp/watch/${id}${start ? `?from=${start}` : ""}`,
    fetch: (http) => combine(fromWatchData(http, id), fromThumbInfo(http, id)),
  };
}

function profileAt(canonicalUrl: string): PlatformLink {
  return profileLink({
    canonicalUrl,
    fetch: async (http) => profileInTags(await fetchProfileTags(http, canonicalUrl), nameInTitle),
  });
}

const addressOf = (id: string) => `${SITE}/watch/${id}`;

/** An id of digits alone is an alias, which is answered with the video's own id. */
const isAnotherVideo = (found: string | undefined, id: string) =>
  /\D/.test(id) && isAnother(found, id);

async function fromThumbInfo(http: Http, id: string): Promise<Findings | null> {
  const response = await http.getText(`https://ext.nicovideo.jp/api/getthumbinfo/${id}`);
  const info = parseMarkup(response.text).querySelector("nicovideo_thumb_response");
  if (info?.getAttribute("status") === "fail") {
    throw new Unavailable(
      textAt(info, "code") === "COMMUNITY" ? reasons.needsLogin : reasons.videoGone,
    );
  }
  const ownId = textAt(info, "video_id");
  const title = textAt(info, "title");
  if (!title || isAnotherVideo(ownId, id)) return null;
  return {
    canonicalUrl: addressOf(ownId ?? id),
    title,
    text: textAt(info, "description"),
    authorName: textAt(info, "user_nickname, ch_name"),
    avatarUrl: read(secureUrl, textAt(info, "user_icon_url, ch_icon_url")),
    postedAt: parseDate(textAt(info, "first_retrieve")),
    durationSec: parseDuration(textAt(info, "length")),
    coverUrl: read(secureUrl, textAt(info, "thumbnail_url")),
    counts: {
      views: parseCount(textAt(info, "view_counter")),
      replies: parseCount(textAt(info, "comment_num")),
    },
    error: reasonFor({ notEmbeddable: textAt(info, "embeddable") === "0" }),
  };
}

/** Adds likes, a large cover and the description's line breaks, but is refused more often. */
async function fromWatchData(http: Http, id: string): Promise<Findings | null> {
  // The track id is any ten letters and the time.
  const address = `${SITE}/api/watch/v3_guest/${id}?actionTrackId=AAAAAAAAAA_${Date.now()}`;
  const answer = await getJson(http, address, watchSchema, asGuest);
  const { video, owner, channel } = answer?.data ?? {};
  if (!video?.title || isAnotherVideo(video.id, id)) return null;
  const { thumbnail } = video;
  return {
    canonicalUrl: addressOf(video.id ?? id),
    title: video.title,
    text: video.description,
    authorName: owner?.nickname ?? channel?.name,
    avatarUrl: owner?.iconUrl,
    postedAt: video.registeredAt,
    durationSec: video.duration,
    coverUrl: thumbnail?.ogp ?? thumbnail?.player ?? thumbnail?.largeUrl ?? thumbnail?.url,
    counts: { views: video.count?.view, replies: video.count?.comment, likes: video.count?.like },
  };
}
