import { page } from "@/test/fakes/Fetcher";
import { html } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf, inAttribute } from "@/test/helpers/platforms";

import { linkedin } from "./index";

const handler = handlerOf(linkedin);
const ID = "7400000000000000000";
const LINK = `https://www.linkedin.com/posts/fern_low-tide-activity-${ID}-a6YV`;
const CANONICAL = `https://www.linkedin.com/feed/update/urn:li:activity:${ID}/`;

const posting = {
  "@type": "SocialMediaPosting",
  "@id": LINK,
  articleBody: "Low tide",
  datePublished: "2026-05-04T10:20:30.000Z",
  author: { name: "Fern", url: "https://uk.linkedin.com/in/fern" },
  image: { url: "https://media.example/1.jpg" },
  commentCount: 3,
  interactionStatistic: [
    { interactionType: "http://schema.org/LikeAction", userInteractionCount: 12 },
  ],
};
const source = (bitrate: number) => ({
  src: `https://media.example/${bitrate}.mp4`,
  type: "video/mp4",
  "data-bitrate": bitrate,
});
const richPost = { jsonLd: posting, sources: [source(200), source(900)] };

const card = (sources: object) => `<article data-activity-urn="urn:li:activity:${ID}">
  <p data-test-id="main-feed-activity-embed-card__commentary">Low tide</p><a data-num-reactions="12"></a>
  <ul data-test-id="feed-images-content">
    <img data-delayed-url="https://media.example/1.jpg" alt="A crab"><img data-delayed-url="https://media.example/2.jpg">
  </ul>
  <div data-test-id="feed-reshare-content">
    <p data-test-id="feed-reshare-content__commentary">Any crabs?</p>
    <video data-sources="${inAttribute(sources)}"></video>
  </div>
</article>`;

const fetchPost = (jsonLd: object, body = "") =>
  handler.fetch(LINK, { [LINK]: page({ jsonLd, body }) });
const fetchRichPost = ({ jsonLd, sources }: typeof richPost) => fetchPost(jsonLd, card(sources));

test.each([
  `${LINK}?trk=share&rcm=abc`,
  `https://de.linkedin.com/feed/update/urn%3Ali%3Aactivity%3A${ID}`,
])("%s is the same post", (link) => {
  expect(handler.match(link)?.canonicalUrl).toBe(CANONICAL);
});

test("a short link is read from the page at which it stops", async () => {
  const link = "https://lnkd.in/abc";
  const exit = html(
    '<a data-tracking-control-name="external_url_click" href="https://tides.example/may"></a>',
  );

  expect(await handler.resolve(link, { [link]: exit })).toBe("https://tides.example/may");
});

test("a post keeps its author, text, date, picture and counts", async () => {
  expect(await fetchPost(posting)).toMatchObject({
    text: "Low tide",
    authorName: "Fern",
    authorHandle: "fern",
    postedAt: Date.parse("2026-05-04T10:20:30Z"),
    counts: { likes: 12, replies: 3 },
    media: [{ remoteUrl: "https://media.example/1.jpg" }],
  });
});

test("a post's own pictures are kept apart from the video that it reshares", async () => {
  expect(await fetchRichPost(richPost)).toMatchObject({
    media: [{ alt: "A crab" }, { remoteUrl: "https://media.example/2.jpg" }],
    quotedItem: { text: "Any crabs?", media: [{ remoteUrl: "https://media.example/900.mp4" }] },
  });
});

test("a video post without markup keeps the file that its JSON-LD names", async () => {
  const video = {
    "@type": "VideoObject",
    "@id": LINK,
    description: "Waves",
    contentUrl: "https://media.example/v.mp4",
    duration: "PT1M5S",
  };

  expect(await fetchPost(video)).toMatchObject({
    text: "Waves",
    media: [{ type: "video", durationSec: 65 }],
  });
});

test("a link by share id is known by its activity id once read", async () => {
  const link = "https://www.linkedin.com/feed/update/urn:li:share:7399999999999999999/";

  expect((await handler.fetch(link, { [link]: page({ jsonLd: posting }) }))?.canonicalUrl).toBe(
    CANONICAL,
  );
});

test("the embed gives the post when its page is walled", async () => {
  const routes = {
    [LINK]: { status: 999 },
    [`https://www.linkedin.com/embed/feed/update/urn:li:activity:${ID}`]: html(card([])),
  };

  expect(await handler.fetch(LINK, routes)).toMatchObject({
    text: "Low tide",
    counts: { likes: 12 },
    postedAt: 1764297485351,
  });
});

test("the sign-in wall gives nothing", async () => {
  expect(await handler.fetch(LINK, { [LINK]: page({ title: "Sign Up | LinkedIn" }) })).toBeNull();
});

test("a company keeps its name and description", async () => {
  const link = "https://www.linkedin.com/company/tide-co";
  const jsonLd = {
    "@graph": [{ "@type": "Organization", name: "Tide Co", description: "Tables" }],
  };

  expect(await handler.fetch(link, { [link]: page({ jsonLd }) })).toMatchObject({
    authorName: "Tide Co",
    authorHandle: "tide-co",
    text: "Tables",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(richPost, fetchRichPost)).toEqual([]);
});
