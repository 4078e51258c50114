import { reasons } from "@/services/capture/reading";
import { html, json, type Route } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { weibo } from "./index";

const handler = handlerOf(weibo);
const LINK = "https://weibo.com/7000001/TidePool1";
const MID = "5000000000000001";
const MOBILE = "https://m.weibo.cn/statuses";
const DESKTOP = "https://weibo.com/ajax/statuses";

const user = { id: 7000001, screen_name: "蕨", description: "看海" };
const status = {
  mid: MID,
  created_at: "Mon May 04 18:00:00 +0800 2026",
  user,
  attitudes_count: 12,
  reposts_count: "100万+",
};
const mobilePost = { ...status, bid: "TidePool1", text: "退潮了" };
const mobileRepost = {
  ...mobilePost,
  pics: [{ large: { url: "https://img.example/1.jpg", geo: { width: "800" } } }],
  retweeted_status: {
    user,
    bid: "TidePool2",
    text: "螃蟹",
    page_info: { type: "video", urls: { mp4_hd_mp4: "http://video.example/1.mp4" } },
  },
};
const desktopPost = { ...status, ok: 1, mblogid: "TidePool1", text_raw: "退潮了 \u200b" };
const picture = (id: string) => ({ pic_id: id, largest: { url: `https://img.example/${id}.jpg` } });
const videoCard = {
  object_type: "video",
  media_info: {
    playback_list: [{ play_info: { url: "https://video.example/1.mp4", width: 720 } }],
  },
};
const desktopRepost = {
  ...desktopPost,
  page_info: videoCard,
  retweeted_status: { user, text_raw: "螃蟹" },
};

const fetchMobile = (data: object, otherRoutes = {}) =>
  handler.fetch(LINK, { [`${MOBILE}/show`]: json({ ok: 1, data }), ...otherRoutes });
const fetchDesktop = (data: object) => handler.fetch(LINK, { [`${DESKTOP}/show`]: json(data) });

test.each([
  `${LINK}?refer_flag=1`,
  "https://m.weibo.cn/status/TidePool1",
  `https://m.weibo.cn/detail/${MID}`,
  `https://share.api.weibo.cn/share/1,${MID}.html`,
  `https://weibo.com/tv/show/1034:1?mid=${MID}`,
])("%s is kept under the post's own address", async (link) => {
  const routes = { [`${MOBILE}/show`]: json({ data: mobilePost }) };

  expect(await handler.fetch(link, routes)).toMatchObject({ canonicalUrl: LINK });
});

test("a post keeps its author, text, date and counts", async () => {
  expect(await fetchMobile(mobilePost)).toMatchObject({
    text: "退潮了",
    authorName: "蕨",
    postedAt: Date.UTC(2026, 4, 4, 10),
    counts: { likes: 12, reposts: 1000000 },
    mediaHeaders: { Referer: "https://weibo.com/" },
  });
});

test("emoji become their names, and a wrapped link its address", async () => {
  const text =
    '<img alt="[笑]"><a href="https://weibo.cn/sinaurl?u=https%3A%2F%2Ftides.example%2F">网页链接</a>';

  expect(await fetchMobile({ ...mobilePost, text })).toMatchObject({
    text: "[笑] https://tides.example/",
  });
});

test("a repost keeps its photo, and the quoted post with its video", async () => {
  expect(await fetchMobile(mobileRepost)).toMatchObject({
    media: [{ type: "image", width: 800 }],
    quotedItem: {
      sourceUrl: "https://weibo.com/7000001/TidePool2",
      text: "螃蟹",
      media: [{ type: "video", remoteUrl: "https://video.example/1.mp4" }],
    },
  });
});

test("a long text is fetched whole", async () => {
  const routes = { [`${MOBILE}/extend`]: json({ data: { longTextContent: "退潮了<br />快来" } }) };

  expect(await fetchMobile({ ...mobilePost, isLongText: true }, routes)).toMatchObject({
    text: "退潮了\n快来",
    error: undefined,
  });
});

test("a long text whose rest is refused makes the post partial", async () => {
  expect(await fetchMobile({ ...mobilePost, isLongText: true })).toMatchObject({
    text: "退潮了",
    error: reasons.textCut,
  });
});

test("the notice in place of a deleted quote is not kept", async () => {
  expect(
    await fetchMobile({ ...mobilePost, retweeted_status: { text: "已删除", user: null } }),
  ).toMatchObject({ quotedItem: undefined, error: reasons.noQuote });
});

test("the desktop site is asked with the guest cookie that it hands out", async () => {
  const routes: Record<string, Route> = {
    "https://visitor.passport.weibo.cn/visitor/genvisitor2": html(
      'window.visitor_gray_callback && visitor_gray_callback({"data":{"sub":"a","subp":"b"}});',
    ),
    [`${DESKTOP}/show`]: ({ headers }) =>
      json(headers.cookie === "SUB=a; SUBP=b" ? desktopPost : { ok: -100 }),
  };

  expect(await handler.fetch(LINK, routes)).toMatchObject({ text: "退潮了" });
});

test("desktop photos keep the author's order", async () => {
  const post = {
    ...desktopPost,
    pic_ids: ["b", "a"],
    pic_infos: { a: picture("a"), b: picture("b") },
  };

  expect(await fetchDesktop(post)).toMatchObject({
    media: [{ remoteUrl: "https://img.example/b.jpg" }, { remoteUrl: "https://img.example/a.jpg" }],
  });
});

test("a desktop post of photos and videos keeps both", async () => {
  const mix_media_info = { items: [{ data: videoCard }, { data: picture("a") }] };

  expect(await fetchDesktop({ ...desktopPost, mix_media_info })).toMatchObject({
    media: [{ type: "video" }, { type: "image" }],
  });
});

test("a desktop repost's video belongs to the quoted post", async () => {
  expect(await fetchDesktop(desktopRepost)).toMatchObject({
    media: [],
    quotedItem: { media: [{ type: "video" }] },
  });
});

test("a deleted post is unavailable", async () => {
  await expect(fetchDesktop({ ok: 0 })).rejects.toThrow(reasons.deleted);
});

test("a profile is kept under its id", async () => {
  const routes = { "https://weibo.com/ajax/profile/info": json({ data: { user } }) };

  expect(await handler.fetch("https://weibo.com/n/蕨", routes)).toMatchObject({
    canonicalUrl: "https://weibo.com/u/7000001",
    authorName: "蕨",
    text: "看海",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(mobileRepost, fetchMobile)).toEqual([]);
  expect(await crashesOnDamage(desktopRepost, fetchDesktop)).toEqual([]);
});
