import { page } from "@/test/fakes/Fetcher";
import { json } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { naverBlog } from "./index";

const handler = handlerOf(naverBlog);
const LINK = "https://blog.naver.com/fern/1204";
const MOBILE = "https://m.blog.naver.com/fern/1204";
const DESKTOP = "https://blog.naver.com/PostView.naver?blogId=fern&logNo=1204";
const PICTURE = "https://img.example/%B0%D4.jpg";

const meta = { "og:url": LINK, "og:title": "조수 웅덩이", "naverblog:nickname": "고사리" };
const postPage = (content: string, date = "2026. 5. 4. 19:00") =>
  page({
    meta,
    body: `<p class="blog_date">${date}</p><div class="se-main-container">${content}</div>`,
  });

const fetchPost = (content: string, otherRoutes = {}) =>
  handler.fetch(LINK, { [MOBILE]: postPage(content), ...otherRoutes });

const video = {
  settings: { data: { vid: "V1", inkey: "K1" } },
  files: {
    videos: {
      list: [
        { source: "https://video.example/small.mp4", size: 1 },
        { source: "https://video.example/large.mp4", size: 9 },
      ],
    },
  },
};
const fetchVideoPost = ({ settings, files }: typeof video) =>
  fetchPost(`<script data-module='${JSON.stringify(settings)}'></script>`, {
    "https://apis.naver.com/rmcnmv/rmcnmv/vod/play/v2.0/V1?key=K1": json(files),
  });

afterEach(() => jest.restoreAllMocks());

test.each([
  `${MOBILE}?referrerCode=1`,
  `${DESKTOP}&trackingCode=a`,
  "https://m.blog.naver.com/PostView.nhn?logNo=1204&blogId=fern",
])("%s is the same article", (link) => {
  expect(handler.match(link)).toMatchObject({ kind: "article", canonicalUrl: LINK });
});

test("a post is kept as an article however short, dated in Korean time", async () => {
  expect(await fetchPost("<p>썰물</p><p>&#8203;</p>")).toMatchObject({
    title: "조수 웅덩이",
    authorName: "고사리",
    authorHandle: "fern",
    postedAt: Date.UTC(2026, 4, 4, 10),
    article: { cleanHtml: "<p>썰물</p>" },
    page: { url: MOBILE },
  });
});

test("a new post's relative time counts back from now", async () => {
  jest.spyOn(Date, "now").mockReturnValue(Date.UTC(2026, 4, 4, 12));
  const post = await handler.fetch(LINK, { [MOBILE]: postPage("썰물", "2시간 전") });

  expect(post?.postedAt).toBe(Date.UTC(2026, 4, 4, 10));
});

test.each([
  `<img src="${PICTURE}?type=w80_blur" data-lazy-src="${PICTURE}?type=w966">`,
  `<img src="${PICTURE}?type=w80_blur" data-lazy-src="">`,
  `<span thumburl="${PICTURE}?type="></span>`,
])("the sharp picture is kept for %s", async (markup) => {
  expect(await fetchPost(markup)).toMatchObject({
    media: [{ remoteUrl: `${PICTURE}?type=w966` }],
    article: { cleanHtml: `<img src="${PICTURE}?type=w966">` },
  });
});

test("code keeps its lines", async () => {
  const post = await fetchPost('<div class="__se_code_view">if tide:\n  wait()</div>');

  expect(post?.article?.cleanHtml).toBe("<pre>if tide:\n  wait()</pre>");
});

test("a video's largest file is kept, and a link stands in its place", async () => {
  expect(await fetchVideoPost(video)).toMatchObject({
    media: [{ type: "video", remoteUrl: "https://video.example/large.mp4" }],
    article: { cleanHtml: expect.stringContaining(`href="${MOBILE}"`) },
  });
});

test("the desktop page is read when the mobile one has no post", async () => {
  const routes = { [DESKTOP]: page({ body: '<div id="postViewArea">썰물</div>' }) };

  expect(await handler.fetch(LINK, routes)).toMatchObject({ text: "썰물" });
});

test("a private post's notice gives nothing", async () => {
  expect(
    await handler.fetch(LINK, { [MOBILE]: page({ body: "<p>비공개 글입니다.</p>" }) }),
  ).toBeNull();
});

test("an empty body gives nothing", async () => {
  expect(await fetchPost("")).toBeNull();
});

test("a blog keeps its name", async () => {
  const routes = {
    "https://m.blog.naver.com/fern": page({ meta: { "og:title": "고사리 : 네이버 블로그" } }),
  };

  expect(await handler.fetch("https://blog.naver.com/fern", routes)).toEqual({
    authorName: "고사리",
    authorHandle: "fern",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(video, fetchVideoPost)).toEqual([]);
});
