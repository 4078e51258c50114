import { reasons } from "@/services/capture/reading";
import { html, redirect } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf, inAttribute } from "@/test/helpers/platforms";

import { tumblr } from "./index";

const handler = handlerOf(tumblr);
const ID = "765000000000000001";
const PROFILE = "https://www.tumblr.com/fern";
const LINK = `${PROFILE}/${ID}`;

const pageWith = (state: object) =>
  html(`<script id="___INITIAL_STATE___">${JSON.stringify(state)}</script>`);
const fetchPost = (post: object) =>
  handler.fetch(LINK, {
    [LINK]: pageWith({ PeeprRoute: { initialTimeline: { objects: [post] } } }),
  });
const legacyAnswer = (post: object) =>
  html(`var tumblr_api_read = ${JSON.stringify({ posts: [post] })};`);
const fetchLegacyPost = (post: object) =>
  handler.fetch(LINK, { "https://fern.tumblr.com/api/read/json": legacyAnswer(post) });

const file = (name: string, width = 500) => ({ url: `https://media.example/${name}`, width });
const post = {
  objectType: "post",
  id: ID,
  blogName: "fern",
  blog: { title: "Fern" },
  timestamp: 1777890030,
  likeCount: 12,
  reblogCount: 3,
  content: [{ type: "text", text: "Low tide" }],
};
const videoBlock = {
  type: "video",
  provider: "tumblr",
  media: file("wave.mp4"),
  poster: [file("poster.jpg")],
};
const reblog = {
  ...post,
  trail: [
    {
      blog: { name: "moss" },
      content: [
        { type: "image", altText: "A crab", media: [file("small.jpg"), file("large.jpg", 1280)] },
        videoBlock,
        { type: "text", text: "Any crabs?" },
        { type: "video", provider: "youtube", url: "https://youtu.be/abc" },
      ],
      layout: [{ display: [{ blocks: [1] }, { blocks: [0] }] }],
    },
  ],
};
const legacyPost = {
  id: ID,
  "unix-timestamp": 1777890030,
  "note-count": "15",
  tumblelog: { name: "fern", title: "Fern" },
  photos: [{ "photo-url-1280": "https://media.example/1.jpg" }],
  "photo-caption": `<p>Low tide</p><figure data-npf="${inAttribute(videoBlock)}"><video></video></figure>
    <img src="https://media.example/s.jpg" srcset="https://media.example/s.jpg 500w, https://media.example/l.jpg 1280w">`,
};

test.each([
  `${LINK}/low-tide?source=share`,
  `https://fern.tumblr.com/post/${ID}/low-tide`,
  `https://fern.tumblr.com/image/${ID}`,
  `https://tumblr.com/blog/view/fern/${ID}`,
])("%s is the same post", (link) => {
  expect(handler.match(link)?.canonicalUrl).toBe(LINK);
});

test("a post keeps its author, text, date and counts", async () => {
  expect(await fetchPost(post)).toMatchObject({
    text: "Low tide",
    authorName: "Fern",
    authorHandle: "fern",
    postedAt: 1777890030000,
    counts: { likes: 12, reposts: 3 },
  });
});

test("a reblog keeps its trail, with media in the layout's order", async () => {
  expect(await fetchPost(reblog)).toMatchObject({
    text: "moss:\n\nAny crabs?\n\nLow tide",
    media: [
      { remoteUrl: "https://media.example/wave.mp4" },
      { remoteUrl: "https://media.example/large.jpg", alt: "A crab" },
    ],
    links: [{ url: "https://youtu.be/abc" }],
  });
});

test("the older API gives every photo and video when the page does not", async () => {
  const findings = await fetchLegacyPost(legacyPost);

  expect(findings?.media?.map((media) => media.remoteUrl)).toEqual([
    "https://media.example/1.jpg",
    "https://media.example/wave.mp4",
    "https://media.example/l.jpg",
  ]);
});

test("a post on a custom domain is known by its blog's name", async () => {
  const routes = { "https://fern.example/api/read/json": legacyAnswer(legacyPost) };

  expect(await handler.fetch(`https://fern.example/post/${ID}`, routes)).toMatchObject({
    canonicalUrl: LINK,
    text: "Low tide",
  });
});

test("a hidden blog needs a login", async () => {
  const routes = { [LINK]: redirect("https://www.tumblr.com/login_required/fern") };

  await expect(handler.fetch(LINK, routes)).rejects.toThrow(reasons.needsLogin);
});

test("a profile keeps its title and description", async () => {
  const data = { name: "fern", title: "Fern", description: "<p>Tides</p>" };
  const routes = { [PROFILE]: pageWith({ queries: { queries: [{ state: { data } }] } }) };

  expect(await handler.fetch("https://fern.tumblr.com/", routes)).toMatchObject({
    authorName: "Fern",
    text: "Tides",
  });
});

test("no damaged field of the page makes the handler throw", async () => {
  expect(await crashesOnDamage(reblog, fetchPost)).toEqual([]);
});

test("no damaged field of the older API makes the handler throw", async () => {
  expect(await crashesOnDamage(legacyPost, fetchLegacyPost)).toEqual([]);
});
