import { reasons } from "@/services/capture/reading";
import { html, json, redirect } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { bilibili } from "./bilibili";

const handler = handlerOf(bilibili);
const LINK = "https://www.bilibili.com/video/BV1Tide4Pool";
const API = "https://api.bilibili.com/x/web-interface";

const video = {
  bvid: "BV1Tide4Pool",
  aid: 1204,
  title: "潮池",
  desc: "-",
  pic: "http://img.example/cover.jpg",
  pubdate: 1777888800,
  duration: 100,
  owner: { name: "蕨", face: "https://img.example/fern.jpg" },
  stat: { view: 30, like: 12, reply: 2, share: 1 },
  pages: [
    { page: 1, part: "海葵", duration: 60 },
    { page: 2, part: "螃蟹", duration: 40 },
  ],
};

const fetchVideo = (data: object, link = LINK) =>
  handler.fetch(link, { [`${API}/view`]: json({ code: 0, data }) });

test.each([
  `${LINK}/?spm_id_from=333&p=1`,
  "https://m.bilibili.com/video/BV1Tide4Pool",
  "https://www.bilibili.com/festival/spring?bvid=BV1Tide4Pool",
])("%s is the same video", (link) => {
  expect(handler.match(link)).toMatchObject({ kind: "video", canonicalUrl: LINK });
});

test("a short link is followed over https", async () => {
  expect(await handler.resolve("http://b23.tv/abc", { "https://b23.tv/abc": redirect(LINK) })).toBe(
    LINK,
  );
});

test("the player opens the link's part at its start time", () => {
  expect(handler.match(`${LINK}?p=2&t=12.5`)?.embedUrl).toBe(
    "https://player.bilibili.com/player.html?bvid=BV1Tide4Pool&p=2&danmaku=0&t=12",
  );
});

test("a video keeps its details, without the dash that stands for no description", async () => {
  expect(await fetchVideo(video)).toEqual({
    canonicalUrl: LINK,
    title: "潮池",
    authorName: "蕨",
    avatarUrl: video.owner.face,
    postedAt: 1777888800000,
    durationSec: 60,
    coverUrl: "https://img.example/cover.jpg",
    counts: { views: 30, likes: 12, replies: 2, reposts: 1 },
  });
});

test("a later part is an item of its own", async () => {
  expect(await fetchVideo(video, `${LINK}?p=2`)).toMatchObject({
    canonicalUrl: `${LINK}?p=2`,
    title: "潮池 · 螃蟹",
    durationSec: 40,
  });
});

test("an old av link is kept under the video's BV id", async () => {
  expect(await fetchVideo(video, "https://www.bilibili.com/video/av1204")).toMatchObject({
    canonicalUrl: LINK,
  });
});

test("the page is read when the API refuses", async () => {
  const routes = {
    [`${API}/view`]: html("<title>出错啦!</title>", 412),
    [LINK]: html(
      `<script>window.__INITIAL_STATE__=${JSON.stringify({ videoData: video })};</script>`,
    ),
  };

  expect(await handler.fetch(LINK, routes)).toMatchObject({ title: "潮池" });
});

test("a deleted video is unavailable", async () => {
  await expect(handler.fetch(LINK, { [`${API}/view`]: json({ code: -404 }) })).rejects.toThrow(
    reasons.videoGone,
  );
});

test("a profile keeps its name and bio", async () => {
  const routes = { [`${API}/card?mid=7`]: json({ data: { card: { name: "蕨", sign: "看海" } } }) };

  expect(await handler.fetch("https://space.bilibili.com/7/video", routes)).toEqual({
    authorName: "蕨",
    text: "看海",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(video, fetchVideo)).toEqual([]);
});
