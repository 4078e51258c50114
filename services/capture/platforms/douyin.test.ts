import { reasons } from "@/services/capture/reading";
import { html, json, redirect, type Route } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { douyin } from "./douyin";

const handler = handlerOf(douyin);
const ID = "7600000000000000001";
const LINK = `https://www.douyin.com/video/${ID}`;
const SHARE_PAGE = `https://www.iesdouyin.com/share/video/${ID}`;
const SLIDES = "https://www.iesdouyin.com/web/api/v2/aweme/slidesinfo/";

const file = (name: string) => ({
  url_list: [`https://a.example/${name}`, `https://b.example/${name}`],
});
const video = {
  aweme_id: ID,
  desc: "退潮了",
  create_time: 1777888800,
  author: { nickname: "蕨", unique_id: "fern" },
  statistics: { digg_count: 12, play_count: 0 },
  video: { play_addr: file("video"), cover: file("cover"), duration: 7500 },
};
const photos = { ...video, images: [file("1"), file("2")] };

const sharePage = (videoInfoRes: object) => {
  const data = { loaderData: { "video_(id)/page": { videoInfoRes } } };
  return html(`<script>window._ROUTER_DATA = ${JSON.stringify(data)}</script>`);
};
const fetchPost = (post: object) =>
  handler.fetch(LINK, { [SLIDES]: json({ aweme_details: [post] }) });

test.each([
  `${SHARE_PAGE}/?region=CN`,
  `https://jingxuan.douyin.com/m/video/${ID}`,
  `https://www.douyin.com/user/MS4w?modal_id=${ID}`,
])("%s is the same video", (link) => {
  expect(handler.match(link)).toMatchObject({ kind: "video", canonicalUrl: LINK });
});

test("a short link is followed", async () => {
  const link = "https://v.douyin.com/a_b-c/";

  expect(await handler.resolve(link, { [link]: redirect(SHARE_PAGE) })).toBe(SHARE_PAGE);
});

test("a video keeps its caption, author, date, cover and file", async () => {
  expect(await fetchPost(video)).toMatchObject({
    text: "退潮了",
    authorName: "蕨",
    postedAt: 1777888800000,
    coverUrl: "https://a.example/cover",
    media: [{ type: "video", remoteUrl: "https://a.example/video", durationSec: 7.5 }],
  });
});

test("the view count, which is always zero, is left out", async () => {
  expect((await fetchPost(video))?.counts).toEqual({ likes: 12 });
});

test("a video names its official player", async () => {
  expect((await fetchPost(video))?.embedUrl).toContain(`open.douyin.com/player/video?vid=${ID}`);
});

test("a photo post keeps every photo, and not its music", async () => {
  expect(await fetchPost(photos)).toMatchObject({
    kind: "post",
    canonicalUrl: `https://www.douyin.com/note/${ID}`,
    media: [{ remoteUrl: "https://a.example/1" }, { remoteUrl: "https://a.example/2" }],
  });
});

test("the share page is visited again with the guest cookie that it set", async () => {
  const answer: Route = ({ headers }) =>
    headers.cookie === "ttwid=a"
      ? sharePage({ item_list: [video] })
      : { headers: { "set-cookie": "ttwid=a; Path=/" } };

  expect(await handler.fetch(LINK, { [SHARE_PAGE]: answer })).toMatchObject({ text: "退潮了" });
});

test("the site of selected videos gives details without the file", async () => {
  const data = { data: { storeState: { detail: { videoData: { result: { title: "潮池" } } } } } };
  const routes = {
    [`https://jingxuan.douyin.com/m/video/${ID}`]: html(
      `<script>window._SSR_DATA = ${JSON.stringify(data)}</script>`,
    ),
  };

  expect(await handler.fetch(LINK, routes)).toMatchObject({
    title: "潮池",
    error: reasons.noVideo,
  });
});

test("the player's own API gives at least the caption", async () => {
  const routes = {
    "https://open.douyin.com/api/douyin/v1/video/get_iframe_by_video": json({
      data: { video_title: "退潮了" },
    }),
  };

  expect(await handler.fetch(LINK, routes)).toMatchObject({
    text: "退潮了",
    error: reasons.noVideo,
  });
});

test("a deleted post is unavailable", async () => {
  const routes = {
    [SHARE_PAGE]: sharePage({ item_list: [], filter_list: [{ filter_reason: "deleted" }] }),
  };

  await expect(handler.fetch(LINK, routes)).rejects.toThrow(reasons.deleted);
});

test("a shared profile is kept under its lasting id, and opens in the app", () => {
  expect(handler.match("https://www.iesdouyin.com/share/user/7?sec_uid=MS4w")).toMatchObject({
    kind: "profile",
    canonicalUrl: "https://www.douyin.com/user/MS4w",
    deepLink: "snssdk1128://user/profile/7",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(video, fetchPost)).toEqual([]);
  expect(await crashesOnDamage(photos, fetchPost)).toEqual([]);
});
