import type { RemoteMedia } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  asBrowser,
  best,
  getJson,
  imageAt,
  jsonAfter,
  list,
  numeric,
  optional,
  type Read,
  read,
  reasons,
  secureUrl,
  shape,
  text,
  throwIfRefused,
  valuesOf,
  videoAt,
  withQuery,
} from "@/services/capture/reading";
import type { Http, RequestOptions } from "@/services/http/http";

import {
  authorOf,
  hasId,
  mediaHeaders,
  type Post,
  SITE,
  statusFields,
  toFindings,
  userSchema,
} from "./post";

const GUEST_GATE = "https://visitor.passport.weibo.cn/visitor/genvisitor2";
const refusals = { 0: reasons.deleted, [-100]: reasons.needsLogin };

const sizeSchema = shape({ url: secureUrl, width: numeric, height: numeric, mime: text });
const pictureFields = { pic_id: text, largest: sizeSchema, large: sizeSchema };
const cardFields = {
  object_type: text,
  page_pic: secureUrl,
  media_info: shape({
    stream_url: secureUrl,
    duration: numeric,
    playback_list: list(shape({ play_info: sizeSchema })),
  }),
};
/** A picture or a video. */
const attachmentSchema = shape({ ...pictureFields, ...cardFields });
const fields = {
  ...statusFields,
  text_raw: text,
  pic_ids: list(text),
  pic_infos: valuesOf(shape(pictureFields)),
  page_info: shape(cardFields),
  mix_media_info: shape({ items: list(shape({ data: attachmentSchema })) }),
};
const statusSchema = shape(fields);
const showSchema = shape({ ...fields, ok: numeric, retweeted_status: statusSchema });
const longTextSchema = shape({ data: shape({ longTextContent: text }) });
const guestSchema = shape({ data: shape({ sub: text, subp: text }) });
const profileSchema = shape({ data: shape({ user: userSchema }) });

type Status = Read<typeof statusSchema>;
type Attachment = Read<typeof attachmentSchema>;

/** The site hands every logged-out visitor a guest cookie, and answers few requests without it. */
async function enterAsGuest(http: Http): Promise<RequestOptions> {
  const answer = await optional(
    http.getText(GUEST_GATE, {
      method: "POST",
      headers: { "Content-Type": "application/x-www-form-urlencoded" },
      body: "cb=visitor_gray_callback&tid=",
    }),
  );
  const { sub, subp } =
    read(guestSchema, jsonAfter(answer?.text ?? "", "visitor_gray_callback"))?.data ?? {};
  const headers = { "User-Agent": asBrowser.headers["User-Agent"], Referer: `${SITE}/` };
  return { headers: sub && subp ? { ...headers, Cookie: `SUB=${sub}; SUBP=${subp}` } : headers };
}

export async function fromDesktop(http: Http, id: string): Promise<Findings | null> {
  const asGuest = await enterAsGuest(http);
  const status = await getJson(http, `${SITE}/ajax/statuses/show?id=${id}`, showSchema, asGuest);
  throwIfRefused(status?.ok, refusals);
  if (!status || !hasId(status, id)) return null;

  const { retweeted_status: quoted, page_info, ...repost } = status;
  if (!quoted) return toFindings(await toPost(http, status, asGuest), undefined);
  // A repost carries the video card of the post that it quotes.
  return toFindings(
    await toPost(http, repost, asGuest),
    await toPost(http, { page_info, ...quoted }, asGuest),
  );
}

async function toPost(http: Http, status: Status, asGuest: RequestOptions): Promise<Post> {
  const rest = await fetchLongText(http, status, asGuest);
  const media = attachmentsOf(status).flatMap(toMedia);
  return {
    status,
    text: rest?.longTextContent ?? status.text_raw,
    media,
    isTextCut: status.isLongText === true && !rest,
    lacksVideo:
      status.page_info?.object_type === "video" && !media.some(({ type }) => type === "video"),
  };
}

async function fetchLongText(http: Http, { isLongText, mblogid }: Status, asGuest: RequestOptions) {
  if (!isLongText || !mblogid) return undefined;
  const address = withQuery(`${SITE}/ajax/statuses/longtext`, { id: mblogid });
  return (await optional(getJson(http, address, longTextSchema, asGuest)))?.data;
}

function attachmentsOf({
  mix_media_info: mixed,
  pic_ids: order = [],
  pic_infos,
  page_info,
}: Status): Attachment[] {
  if (mixed?.items?.length) return mixed.items.flatMap((item) => item.data ?? []);
  const pictures = order.flatMap((id) => pic_infos?.find((picture) => picture.pic_id === id) ?? []);
  return page_info?.object_type === "video" ? [...pictures, page_info] : pictures;
}

function toMedia({
  large,
  largest = large,
  media_info: video,
  page_pic,
}: Attachment): RemoteMedia[] {
  if (!video) return imageAt(largest?.url, { width: largest?.width, height: largest?.height });
  // The list can also hold a sheet of pictures for the seek bar.
  const files = video.playback_list?.flatMap(({ play_info: file }) =>
    file?.url && !file.mime?.startsWith("image/") ? file : [],
  );
  const { url = video.stream_url, width, height } = best(files, (file) => file.width) ?? {};
  return videoAt(url, { posterUrl: page_pic, width, height, durationSec: video.duration });
}

export async function fetchProfile(
  http: Http,
  query: Record<string, string>,
): Promise<Findings | null> {
  const address = withQuery(`${SITE}/ajax/profile/info`, query);
  const user = (await getJson(http, address, profileSchema, await enterAsGuest(http)))?.data?.user;
  if (!user?.screen_name) return null;
  return {
    ...authorOf(user),
    canonicalUrl: user.id && `${SITE}/u/${user.id}`,
    text: user.description,
    mediaHeaders,
  };
}
