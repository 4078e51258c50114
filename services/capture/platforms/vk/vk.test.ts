import { reasons } from "@/services/capture/reading";
import { page } from "@/test/fakes/Fetcher";
import { html, json, redirect } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { vk } from "./index";

const handler = handlerOf(vk);
const LINK = "https://vk.com/wall-7_1204";
const PAGE = "https://m.vk.com/wall-7_1204";
const VIDEO = "https://vk.com/video-7_9";

const groups = [{ id: 7, name: "Берег", screen_name: "shore", description: "Приливы" }];
const profiles = [{ id: 7, first_name: "Вера", last_name: "Мох" }];
const post = {
  id: 1204,
  owner_id: -7,
  from_id: -7,
  date: 1777888800,
  text: "Отлив &amp; [id7|Вера]",
  likes: { count: 12 },
};
const size = (type: string) => ({ type, width: 0, url: `https://img.example/${type}.jpg` });
const repost = {
  ...post,
  attachments: [
    { type: "photo", photo: { sizes: [size("x"), size("w"), size("z")] } },
    { type: "link", link: { url: "https://tides.example/", title: "Таблицы" } },
  ],
  copy_history: [{ id: 3, owner_id: 7, from_id: 7, text: "Краб" }],
};

const pageWith = (method: string, response: object) =>
  html(`<script>start(${JSON.stringify({ apiPrefetchCache: [{ method, response }] })})</script>`);
const wallPage = (item: object) => pageWith("wall.getById", { items: [item], groups, profiles });
const fetchPost = (item: object) => handler.fetch(LINK, { [PAGE]: wallPage(item) });

test.each([
  ["https://m.vk.ru/wall-7_1204?trackcode=a", LINK],
  ["https://vk.com/shore?w=wall-7_1204", LINK],
  ["https://vk.com/shore?w=wall-7_1204&z=video-7_9%2Fabc", VIDEO],
  ["https://vkvideo.ru/clip-7_9", VIDEO],
])("%s is %s", (link, canonicalUrl) => {
  expect(handler.match(link)).toMatchObject({ canonicalUrl });
});

test("a community's post keeps its author, plain text, date and counts", async () => {
  expect(await fetchPost(post)).toMatchObject({
    text: "Отлив & Вера",
    authorName: "Берег",
    authorHandle: "shore",
    postedAt: 1777888800000,
    counts: { likes: 12 },
  });
});

test("a repost keeps its largest photo, its link and the quoted post", async () => {
  expect(await fetchPost(repost)).toMatchObject({
    media: [{ remoteUrl: "https://img.example/w.jpg" }],
    links: [{ url: "https://tides.example/", title: "Таблицы" }],
    quotedItem: { sourceUrl: "https://vk.com/wall7_3", authorName: "Вера Мох", text: "Краб" },
  });
});

test("a video in a post is kept as a link, and the post is partial", async () => {
  const attachments = [{ type: "video", video: { id: 9, owner_id: -7 } }];

  expect(await fetchPost({ ...post, attachments })).toMatchObject({
    links: [{ url: VIDEO }],
    error: reasons.someMedia,
  });
});

test("a page that came without its data is asked for again", async () => {
  const answers = [html("<div></div>")];

  expect(
    await handler.fetch(LINK, { [PAGE]: () => answers.pop() ?? wallPage(post) }),
  ).toMatchObject({ authorName: "Берег" });
});

test("a bot check is waited out", async () => {
  await expect(handler.fetch(LINK, { [PAGE]: redirect("/challenge.html") })).rejects.toMatchObject({
    isTemporary: true,
  });
});

test("a deleted post is unavailable", async () => {
  await expect(fetchPost({ ...post, is_deleted: true })).rejects.toThrow(reasons.deleted);
});

test("a video keeps its title and cover", async () => {
  const response = { title: "Отлив", thumbnail_url: "https://img.example/cover.jpg" };
  const routes = { "https://api.vk.com/method/video.getOembed": json({ response }) };

  expect(await handler.fetch(VIDEO, routes)).toMatchObject({
    title: "Отлив",
    coverUrl: response.thumbnail_url,
  });
});

test("a video plays with the hash that VK gives for it", async () => {
  const response = {
    title: "Отлив",
    html: '<iframe src="https://vk.ru/video_ext.php?oid=-7&amp;id=9&amp;hash=abc">',
  };
  const routes = { "https://api.vk.com/method/video.getOembed": json({ response }) };

  expect(await handler.fetch(VIDEO, routes)).toMatchObject({
    embedUrl: "https://vk.com/video_ext.php?oid=-7&id=9&hash=abc",
  });
});

test.each([
  ["data", pageWith("groups.getById", { groups })],
  ["tags", page({ meta: { "og:title": "Берег | VK", "og:description": "Приливы" } })],
])("a profile is read from its page's %s", async (_source, answer) => {
  expect(await handler.fetch("https://vk.com/shore", { "https://m.vk.com/shore": answer })).toEqual(
    { authorName: "Берег", authorHandle: "shore", text: "Приливы" },
  );
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(repost, fetchPost)).toEqual([]);
});
