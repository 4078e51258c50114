import { reasons } from "@/services/capture/reading";
import { html, json, redirect } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { tiktok } from "./index";

const handler = handlerOf(tiktok);
const SITE = "https://www.tiktok.com";
const ID = "7600000000000000001";
const LINK = `${SITE}/@fern/video/${ID}`;
const PAGE = `${SITE}/@i/video/${ID}`;

const author = { id: "7", uniqueId: "fern", nickname: "Fern", signature: "Tides" };
const video = {
  id: ID,
  desc: "Low tide at six",
  contents: [{ desc: "Low tide" }, { desc: "at six" }],
  createTime: "1777888800",
  author,
  stats: { diggCount: 12, commentCount: 2, shareCount: 1, playCount: 30 },
  video: { playAddr: "https://video.example/1", cover: "https://img.example/cover", duration: 37 },
};
const photo = (name: string) => ({
  imageURL: { urlList: [`https://a.example/${name}`, `https://b.example/${name}`] },
});
const photos = { ...video, imagePost: { title: "Finds", images: [photo("1"), photo("2")] } };
const embedded = {
  itemInfos: { id: ID, text: "Low tide", video: { urls: ["https://video.example/2"] } },
  authorInfos: { uniqueId: "fern" },
};

const withScript = (id: string, data: object) =>
  html(`<script id="${id}">${JSON.stringify(data)}</script>`);
const pageOf = (scope: object) =>
  withScript("__UNIVERSAL_DATA_FOR_REHYDRATION__", { __DEFAULT_SCOPE__: scope });
const postPage = (itemStruct: object) =>
  pageOf({ "webapp.video-detail": { itemInfo: { itemStruct } } });

const fetchPost = (post: object) => handler.fetch(LINK, { [PAGE]: postPage(post) });
const fetchEmbed = (videoData: object) =>
  handler.fetch(LINK, {
    [PAGE]: html("Please wait..."),
    [`${SITE}/embed/v2/${ID}`]: withScript("__FRONTITY_CONNECT_STATE__", {
      source: { data: { [`/embed/v2/${ID}`]: { videoData } } },
    }),
  });

test.each([
  `${LINK}?_t=a&is_from_webapp=1`,
  `${SITE}/@wrong/photo/${ID}`,
  `https://m.tiktok.com/v/${ID}.html`,
  `https://www.tiktokv.com/share/video/${ID}/`,
])("%s is kept under the post's own address", async (link) => {
  expect(await handler.fetch(link, { [PAGE]: postPage(video) })).toMatchObject({
    kind: "video",
    canonicalUrl: LINK,
  });
});

test.each(["https://vm.tiktok.com/abc/", `${SITE}/t/abc/`])("%s is a short link", async (link) => {
  expect(await handler.resolve(link, { [link]: redirect(LINK) })).toBe(LINK);
});

test("a video keeps its caption's lines, author, date, counts, cover and file", async () => {
  expect(await fetchPost(video)).toMatchObject({
    text: "Low tide\nat six",
    authorName: "Fern",
    postedAt: 1777888800000,
    counts: { likes: 12, replies: 2, reposts: 1, views: 30 },
    coverUrl: video.video.cover,
    media: [{ type: "video", remoteUrl: video.video.playAddr, durationSec: 37 }],
  });
});

test("the video is to be fetched with the cookie that its page set", async () => {
  const answer = { ...postPage(video), headers: { "set-cookie": "tt_chain_token=abc; Path=/" } };
  const post = await handler.fetch(LINK, { [PAGE]: answer });

  expect(post?.mediaHeaders).toEqual({ Referer: `${SITE}/`, Cookie: "tt_chain_token=abc" });
});

test("a video names its official player", async () => {
  expect(await fetchPost(video)).toMatchObject({ embedUrl: `${SITE}/player/v1/${ID}` });
});

test("a photo post keeps every photo once, and no video", async () => {
  expect(await fetchPost(photos)).toMatchObject({
    kind: "post",
    canonicalUrl: `${SITE}/@fern/photo/${ID}`,
    title: "Finds",
    media: [{ remoteUrl: "https://a.example/1" }, { remoteUrl: "https://a.example/2" }],
  });
});

test("a photo without an address makes the post partial", async () => {
  const post = await fetchPost({ ...video, imagePost: { images: [photo("1"), {}] } });

  expect(post?.error).toBe(reasons.someMedia);
});

test("a bot challenge is passed over for the embed", async () => {
  expect(await fetchEmbed(embedded)).toMatchObject({
    text: "Low tide",
    media: [{ remoteUrl: "https://video.example/2" }],
  });
});

test("oEmbed alone gives the caption and cover, and the id gives the date", async () => {
  const routes = {
    [`${SITE}/oembed`]: json({ title: "Low tide", thumbnail_url: video.video.cover }),
  };

  expect(await handler.fetch(LINK, routes)).toMatchObject({
    text: "Low tide",
    coverUrl: video.video.cover,
    postedAt: 1769512891000,
    error: reasons.noVideo,
  });
});

test("a page about another post is not kept", async () => {
  expect(await fetchPost({ ...video, id: "7600000000000000002" })).toBeNull();
});

test("a deleted post is unavailable", async () => {
  const routes = { [PAGE]: pageOf({ "webapp.video-detail": { statusCode: 10204 } }) };

  await expect(handler.fetch(LINK, routes)).rejects.toThrow(reasons.deleted);
});

test("a profile keeps its name, bio and app link", async () => {
  const link = `${SITE}/@fern`;
  const routes = { [link]: pageOf({ "webapp.user-detail": { userInfo: { user: author } } }) };

  expect(await handler.fetch(link, routes)).toMatchObject({
    authorName: "Fern",
    text: "Tides",
    deepLink: "snssdk1233://user/profile/7",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(video, fetchPost)).toEqual([]);
  expect(await crashesOnDamage(photos, fetchPost)).toEqual([]);
  expect(await crashesOnDamage(embedded, fetchEmbed)).toEqual([]);
});

test("a page that met a bot check is tried again under the link's handle", async () => {
  const findings = await handler.fetch(LINK, {
    [PAGE]: html("Please wait..."),
    [LINK]: postPage(photos),
  });

  expect(findings?.media).toHaveLength(2);
});
