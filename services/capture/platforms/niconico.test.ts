import { reasons } from "@/services/capture/reading";
import { page } from "@/test/fakes/Fetcher";
import { json } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { niconico } from "./niconico";

const handler = handlerOf(niconico);
const LINK = "https://www.nicovideo.jp/watch/sm1204";

const thumb = `<video_id>sm1204</video_id><title>潮 &amp; 蟹</title>
  <thumbnail_url>http://img.example/small</thumbnail_url>
  <first_retrieve>2026-05-04T19:00:00+09:00</first_retrieve><length>75:03</length>
  <view_counter>30</view_counter><comment_num>2</comment_num><ch_name>海辺</ch_name>`;
const watchData = {
  video: {
    id: "sm1204",
    title: "潮",
    description: "蟹<br>海老",
    count: { view: 30, like: 12 },
    thumbnail: { ogp: "https://img.example/large" },
  },
  owner: { nickname: "シダ" },
};

const fetchThumbInfo = (status: string, body: string) =>
  handler.fetch(LINK, {
    "https://ext.nicovideo.jp/api/getthumbinfo/sm1204": {
      headers: { "content-type": "text/xml; charset=utf-8" },
      body: `<?xml version="1.0"?><nicovideo_thumb_response status="${status}">${body}</nicovideo_thumb_response>`,
    },
  });
const fetchWatchData = (data: object) =>
  handler.fetch(LINK, { "https://www.nicovideo.jp/api/watch/v3_guest/sm1204": json({ data }) });

test.each([
  "https://sp.nicovideo.jp/watch/sm1204?ref=share",
  "https://www.nicovideo.jp/shorts/sm1204",
  "https://nico.ms/sm1204",
])("%s is the same video", (link) => {
  expect(handler.match(link)).toMatchObject({ kind: "video", canonicalUrl: LINK });
});

test("a live broadcast is not a video", () => {
  expect(handler.match("https://nico.ms/lv1204")).toBeNull();
});

test("the player starts at the link's time", () => {
  expect(handler.match(`${LINK}?from=90`)?.embedUrl).toBe(
    "https://embed.nicovideo.jp/watch/sm1204?from=90",
  );
});

test("a video keeps its title, channel, date, length, cover and counts", async () => {
  expect(await fetchThumbInfo("ok", `<thumb>${thumb}</thumb>`)).toMatchObject({
    title: "潮 & 蟹",
    authorName: "海辺",
    postedAt: Date.UTC(2026, 4, 4, 10),
    durationSec: 4503,
    coverUrl: "https://img.example/small",
    counts: { views: 30, replies: 2 },
  });
});

test("the watch data adds likes, a large cover and line breaks", async () => {
  expect(await fetchWatchData(watchData)).toMatchObject({
    text: "蟹\n海老",
    coverUrl: "https://img.example/large",
    counts: { likes: 12 },
  });
});

test("a video that may not be embedded says so", async () => {
  const video = await fetchThumbInfo("ok", `<thumb>${thumb}<embeddable>0</embeddable></thumb>`);

  expect(video?.error).toBe(reasons.notEmbeddable);
});

test("a deleted video is unavailable", async () => {
  await expect(fetchThumbInfo("fail", "<error><code>DELETED</code></error>")).rejects.toThrow(
    reasons.videoGone,
  );
});

test("a profile keeps its name", async () => {
  const link = "https://www.nicovideo.jp/user/7";
  const routes = { [link]: page({ meta: { "og:title": "シダ - ニコニコ" } }) };

  expect(await handler.fetch(`${link}/video`, routes)).toEqual({ authorName: "シダ" });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(watchData, fetchWatchData)).toEqual([]);
});
