import { reasons } from "@/services/capture/reading";
import { page } from "@/test/fakes/Fetcher";
import { html, redirect } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { rednote } from "./rednote";

const handler = handlerOf(rednote);
const ID = "6a0000000000000000000001";
const CANONICAL = `https://www.xiaohongshu.com/explore/${ID}`;
const TOKEN = "?xsec_token=abc=&xsec_source=app_share";
const LINK = CANONICAL + TOKEN;

const note = {
  noteId: ID,
  type: "normal",
  title: "潮池",
  desc: "退潮了 #赶海[话题]#",
  time: 1777888800000,
  user: { nickName: "蕨" },
  interactInfo: { likedCount: "1.2万", commentCount: "2" },
  imageList: [{ url: "http://img.example/1" }, { url: "", urlDefault: "http://img.example/2" }],
};
const stream = { h264: [], h265: [{ masterUrl: "http://video.example/1.mp4", duration: 7500 }] };
const videoNote = { ...note, type: "video", video: { media: { stream } } };

const withState = (source: string) => html(`<script>window.__INITIAL_STATE__=${source}</script>`);
const phonePage = (noteData: object) =>
  withState(JSON.stringify({ noteData: { data: { noteData } } }));
const fetchNote = (data: object) => handler.fetch(LINK, { [LINK]: phonePage(data) });

test.each([
  LINK,
  `https://www.rednote.com/discovery/item/${ID}`,
  `https://www.xiaohongshu.com/user/profile/5b0000000000000000000002/${ID}`,
])("%s is the same note", (link) => {
  expect(handler.match(link)?.canonicalUrl).toBe(CANONICAL);
});

test("a short link resolves to the note with its token", async () => {
  const routes = { "https://xhslink.com/a/abc": redirect(LINK), [LINK]: redirect("/404") };

  expect(await handler.resolve("http://xhslink.com/a/abc", routes)).toBe(LINK);
});

test("a note keeps its title, text, author, date, counts and every photo", async () => {
  expect(await fetchNote(note)).toMatchObject({
    kind: "post",
    title: "潮池",
    text: "退潮了 #赶海",
    authorName: "蕨",
    postedAt: note.time,
    counts: { likes: 12000, replies: 2 },
    media: [{ remoteUrl: "https://img.example/1" }, { remoteUrl: "https://img.example/2" }],
  });
});

test("a video note keeps its file, with the first picture as its cover", async () => {
  expect(await fetchNote(videoNote)).toMatchObject({
    kind: "video",
    coverUrl: "https://img.example/1",
    media: [{ remoteUrl: "https://video.example/1.mp4", durationSec: 7.5 }],
  });
});

test("the desktop page's JavaScript is read without changing the author's words", async () => {
  const desc = 'undefined is "new Map(1)"';
  const state = `{"a":undefined,"b":new Map([]),"c":new Date(),
    "note":{"noteDetailMap":{"${ID}":{"note":${JSON.stringify({ ...note, desc })}}}}}`;

  expect(await handler.fetch(LINK, { [LINK]: withState(state) })).toMatchObject({ text: desc });
});

test("the international site is tried when the first asks for a login", async () => {
  const routes = {
    [LINK]: redirect("/login"),
    [`https://www.rednote.com/explore/${ID}${TOKEN}`]: phonePage(note),
  };

  expect(await handler.fetch(LINK, routes)).toMatchObject({ title: "潮池" });
});

test("without a state, the tags give a preview and the slogan is left out", async () => {
  const meta = {
    "og:url": CANONICAL,
    "og:title": "潮池 - 小红书",
    "og:description": "口号",
    description: "退潮了",
  };

  expect(await handler.fetch(LINK, { [LINK]: page({ meta }) })).toMatchObject({
    title: "潮池",
    text: "退潮了",
    error: reasons.onlyPreview,
  });
});

test("a page with an empty note gives nothing", async () => {
  expect(await fetchNote({})).toBeNull();
});

test("a profile keeps its name and bio", async () => {
  const link = `https://www.xiaohongshu.com/user/profile/${ID}`;
  const state = { user: { userPageData: { basicInfo: { nickname: "蕨", desc: "看海" } } } };

  expect(await handler.fetch(link, { [link]: withState(JSON.stringify(state)) })).toEqual({
    authorName: "蕨",
    text: "看海",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(videoNote, fetchNote)).toEqual([]);
});
