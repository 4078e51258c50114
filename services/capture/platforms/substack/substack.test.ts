import { page } from "@/test/fakes/Fetcher";
import { html, json } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { substack } from "./index";

const handler = handlerOf(substack);
const LINK = "https://fern.substack.com/p/low-tide";
const NOTE = "https://substack.com/@fern/note/c-77";

const fetchPost = (post: object, otherRoutes = {}) =>
  handler.fetch(LINK, {
    "https://fern.substack.com/api/v1/posts/low-tide": json(post),
    ...otherRoutes,
  });

function fetchNote(comment: object) {
  const preloads = JSON.stringify({ feedData: { feedItem: { comment } } });
  return handler.fetch(NOTE, {
    [NOTE]: html(`<script>window._preloads = JSON.parse(${JSON.stringify(preloads)})</script>`),
  });
}

const post = {
  id: 5,
  slug: "low-tide",
  canonical_url: "https://tides.example/p/low-tide",
  audience: "everyone",
  title: "Low tide",
  post_date: "2026-05-04T10:20:30.000Z",
  publishedBylines: [{ name: "Fern", handle: "fern" }, { name: "Moss" }],
  reaction_count: 12,
  body_html:
    '<p onclick="steal()">At six.</p><img src="https://cdn.example/crab.jpg" alt="A crab"><p class="button-wrapper">Subscribe now</p>',
};
const note = {
  id: 77,
  body: "Low tide",
  name: "Fern",
  restacks: 3,
  attachments: [
    { type: "image", imageUrl: "https://cdn.example/crab.jpg", imageWidth: 800 },
    { type: "comment", comment: { id: 76, body: "Any crabs?", handle: "moss" } },
    { type: "post", post: { canonical_url: LINK, title: "Low tide" } },
  ],
};

test.each([
  `${LINK}?r=abc&triedRedirect=true`,
  `${LINK}/comments`,
  "https://open.substack.com/pub/fern/p/low-tide?r=abc",
])("%s is the same article", (link) => {
  expect(handler.match(link)).toMatchObject({
    kind: "article",
    canonicalUrl: LINK,
    isTentative: false,
  });
});

test("another site with the same shape of address gives nothing", async () => {
  const link = "https://blog.example/p/low-tide";
  const routes = { [link]: page({ jsonLd: { "@type": "NewsArticle", headline: "Low tide" } }) };

  expect(await handler.fetch(link, routes)).toBeNull();
});

test("an article keeps its title, writers, date and pictures, under its own domain", async () => {
  expect(await fetchPost(post)).toMatchObject({
    canonicalUrl: post.canonical_url,
    title: "Low tide",
    authorName: "Fern, Moss",
    postedAt: Date.parse("2026-05-04T10:20:30Z"),
    media: [{ alt: "A crab" }],
    error: undefined,
  });
});

test("an article's body loses its scripts and its subscribe buttons", async () => {
  expect((await fetchPost(post))?.article?.cleanHtml).toBe(
    '<p>At six.</p><img src="https://cdn.example/crab.jpg" alt="A crab">',
  );
});

test("an article's page is kept for the snapshot", async () => {
  const findings = await fetchPost(post, { [post.canonical_url]: html("<h1>Low tide</h1>") });

  expect(findings?.page).toEqual({ url: post.canonical_url, html: "<h1>Low tide</h1>" });
});

test("the page's data gives the article when the API is refused", async () => {
  const routes = {
    [LINK]: html(`<script id="preloads-json">${JSON.stringify({ post })}</script>`),
  };

  expect(await handler.fetch(LINK, routes)).toMatchObject({ title: "Low tide", text: "At six." });
});

test("a link from an email is read by its post's id", async () => {
  const routes = { "https://substack.com/api/v1/posts/by-id/5": json({ post }) };

  const findings = await handler.fetch(
    "https://substack.com/app-link/post?post_id=5&token=abc",
    routes,
  );

  expect(findings?.canonicalUrl).toBe(post.canonical_url);
});

test("a paid article keeps its preview, as a partial save", async () => {
  expect(await fetchPost({ ...post, audience: "only_paid" })).toMatchObject({
    text: "At six.",
    error: expect.stringMatching(/for subscribers/),
  });
});

test("a podcast is an episode with its recording", async () => {
  expect(await fetchPost({ ...post, podcast_url: "https://cdn.example/1.mp3" })).toMatchObject({
    kind: "episode",
    media: [{ type: "audio" }, { type: "image" }],
  });
});

test("a note keeps its picture, the note that it quotes and the post that it shares", async () => {
  expect(await fetchNote(note)).toMatchObject({
    text: "Low tide",
    authorName: "Fern",
    counts: { reposts: 3 },
    media: [{ width: 800 }],
    quotedItem: { text: "Any crabs?", authorHandle: "moss" },
    links: [{ url: LINK }],
  });
});

test("the API gives a note when its page is refused", async () => {
  const routes = {
    "https://substack.com/api/v1/reader/comment/77": json({ item: { comment: note } }),
  };

  expect((await handler.fetch(NOTE, routes))?.text).toBe("Low tide");
});

test("a profile keeps its name and bio", async () => {
  const routes = {
    "https://substack.com/api/v1/user/fern/public_profile": json({ name: "Fern", bio: "Tides" }),
  };

  expect(await handler.fetch("https://substack.com/@fern", routes)).toMatchObject({
    authorName: "Fern",
    text: "Tides",
  });
});

test("no damaged field of an article makes the handler throw", async () => {
  expect(await crashesOnDamage(post, fetchPost)).toEqual([]);
});

test("no damaged field of a note makes the handler throw", async () => {
  expect(await crashesOnDamage(note, fetchNote)).toEqual([]);
});

test("an article opens with its subtitle", async () => {
  const findings = await fetchPost({ ...post, subtitle: "Rocks & weed" });

  expect(findings?.article?.cleanHtml).toMatch(/^<p>Rocks &amp; weed<\/p>/);
});
