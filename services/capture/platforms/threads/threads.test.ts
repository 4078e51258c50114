import { reasons } from "@/services/capture/reading";
import { page } from "@/test/fakes/Fetcher";
import { html, redirect } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { threads } from "./index";

const handler = handlerOf(threads);
const CODE = "DAAAAAAAAAA";
const PROFILE = "https://www.threads.com/@fern";
const LINK = `${PROFILE}/post/${CODE}`;

const pageWith = (data: object) =>
  html(
    `<script type="application/json" data-sjs>${JSON.stringify({ require: [[{ data }]] })}</script>`,
  );
const fetchPost = (media: object) => handler.fetch(LINK, { [LINK]: pageWith({ media }) });

const picture = (name: string) => ({
  candidates: [{ url: `https://cdn.example/${name}.jpg` }, { url: "https://cdn.example/crop.jpg" }],
});
const post = {
  code: CODE,
  caption: { text: "Low tide" },
  user: { username: "fern", full_name: "Fern" },
  taken_at: 1777890030,
  like_count: 12,
  text_post_app_info: { direct_reply_count: 1, repost_count: 3 },
};
const richPost = {
  ...post,
  carousel_media: [
    { image_versions2: picture("crab"), accessibility_caption: "A crab" },
    {
      media_type: 2,
      image_versions2: picture("poster"),
      video_versions: [{ url: "https://cdn.example/wave.mp4" }],
    },
  ],
  text_post_app_info: {
    link_preview_attachment: {
      url: "https://l.threads.com/?u=https%3A%2F%2Ftides.example%2Fmay",
      title: "May tides",
    },
    share_info: {
      quoted_post: {
        code: "DB",
        user: { username: "moss" },
        caption: null,
        image_versions2: picture("pool"),
      },
    },
  },
};

test.each([
  `${LINK}?xmt=abc`,
  `https://threads.net/@fern/post/${CODE}/low-tide`,
  `https://www.threads.net/t/${CODE}`,
])("%s is the same post", (link) => {
  expect(handler.match(link)?.canonicalUrl).toBe(`https://www.threads.com/t/${CODE}`);
});

test("a share link is followed", async () => {
  const link = "https://www.threads.com/share/abc/";

  expect(await handler.resolve(link, { [link]: redirect(LINK) })).toBe(LINK);
});

test("a post keeps its author, text, date and counts", async () => {
  expect(await fetchPost(post)).toMatchObject({
    text: "Low tide",
    authorName: "Fern",
    authorHandle: "fern",
    postedAt: 1777890030000,
    counts: { likes: 12, reposts: 3, replies: 1 },
    error: undefined,
  });
});

test("a carousel keeps every slide, its link and its quote", async () => {
  expect(await fetchPost(richPost)).toMatchObject({
    media: [
      { remoteUrl: "https://cdn.example/crab.jpg", alt: "A crab" },
      { type: "video", posterUrl: "https://cdn.example/poster.jpg" },
    ],
    isCarousel: true,
    links: [{ url: "https://tides.example/may", title: "May tides" }],
    quotedItem: { authorHandle: "moss", media: [{ remoteUrl: "https://cdn.example/pool.jpg" }] },
  });
});

test("a stranger's post on the page is never taken", async () => {
  expect(await fetchPost({ ...post, code: "DOther" })).toBeNull();
});

test("the embed gives a reply, not the post above it", async () => {
  const embed = html(`<a href="${LINK}"></a>
    <div class="OuterContainer"><a class="HeaderLink">moss</a></div>
    <div class="OuterContainer">
      <a class="HeaderLink">fern</a><span class="BodyTextContainer">Low tide</span>
      <div class="MediaContainer"><img src="https://cdn.example/1.jpg?a=1&amp;b=2"></div>
      <span class="ActionBarIcon"><span class="ActionBarCount">9.3K</span></span>
      <span class="ActionBarIcon"></span>
      <span class="ActionBarIcon"><span class="ActionBarCount">4</span></span>
    </div>`);

  expect(await handler.fetch(LINK, { [`${LINK}/embed`]: embed })).toMatchObject({
    text: "Low tide",
    authorHandle: "fern",
    postedAt: Date.parse("2024-09-17T01:34:42.137Z"),
    media: [{ remoteUrl: "https://cdn.example/1.jpg?a=1&b=2" }],
    counts: { likes: 9300, replies: undefined, reposts: 4 },
  });
});

test("a page with only tags gives the text, as a partial save", async () => {
  const meta = { "og:title": "Fern (@fern) on Threads", "og:description": "Low tide" };

  expect(await handler.fetch(LINK, { [LINK]: page({ meta }) })).toMatchObject({
    text: "Low tide",
    authorName: "Fern",
    error: reasons.noMedia,
  });
});

test("the login wall gives nothing", async () => {
  const meta = { "og:title": "Threads • Log in", "og:description": "Join Threads" };

  expect(await handler.fetch(LINK, { [LINK]: page({ meta }) })).toBeNull();
});

test.each([
  ["data", pageWith({ user: { ...post.user, biography: "Tides." } })],
  [
    "tags",
    page({
      meta: {
        "og:title": "Fern (@fern) • Threads, Say more",
        "og:description":
          "1.2K Followers • 80 Threads • Tides. See the latest conversations with @fern.",
      },
    }),
  ],
])("a profile's name and bio are read from its %s", async (_source, answer) => {
  expect(await handler.fetch(PROFILE, { [PROFILE]: answer })).toMatchObject({
    authorName: "Fern",
    text: "Tides.",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(richPost, fetchPost)).toEqual([]);
});
