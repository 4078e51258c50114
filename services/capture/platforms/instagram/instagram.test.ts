import { reasons } from "@/services/capture/reading";
import { page } from "@/test/fakes/Fetcher";
import { html, redirect } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { instagram } from "./index";

const handler = handlerOf(instagram);
const LINK = "https://www.instagram.com/p/DTidePool_1/";
const EMBED = `${LINK}embed/captioned/`;
const PROFILE = "https://www.instagram.com/fern/";

const contextScript = (context: object | null) =>
  `<script>start(${JSON.stringify({ contextJSON: context && JSON.stringify(context) })})</script>`;

const embed = (type: string, data?: object) =>
  html(`<div class="Embed" data-media-type="${type}" data-permalink="${LINK}">
    <a class="Avatar"><img src="https://img.example/fern.jpg"></a><span class="UsernameText">fern</span>
    <img class="EmbeddedMediaImage" srcset="https://img.example/small.jpg 320w,
      https://img.example/whole.jpg?a=1&amp;oe=2 1080w,https://img.example/square.jpg 1080w">
    <div class="SocialProof">1,204 likes</div>
    <div class="Caption"><a class="CaptionUsername">fern</a><br><br>Low tide<br>at six
      <div class="CaptionComments">View all 30 comments</div></div>
    </div>${contextScript(data ? { gql_data: { shortcode_media: data } } : null)}`);

const photo = {
  display_url: "https://img.example/1.jpg",
  accessibility_caption: "A crab",
  dimensions: { width: 1080, height: 1350 },
};
const video = {
  is_video: true,
  display_url: "https://img.example/2.jpg",
  video_url: "https://video.example/2.mp4",
};
const carousel = {
  shortcode: "DTidePool_1",
  owner: { username: "fern" },
  edge_media_to_caption: { edges: [{ node: { text: "Two finds" } }] },
  edge_sidecar_to_children: { edges: [{ node: photo }, { node: video }] },
};
const postPage = page({
  meta: {
    "og:url": LINK,
    "og:title": "Fern Moss on Instagram: &quot;Low tide&quot;",
    "og:description": "152K likes, 3 comments - fern on May 4, 2026: &quot;Low tide&quot;. ",
    "og:image": "https://img.example/square.jpg",
  },
});

const fetchCarousel = (data: object) =>
  handler.fetch(LINK, { [EMBED]: embed("GraphSidecar", data) });

test.each([
  `${LINK}?igsh=abc&img_index=2`,
  "https://instagram.com/reel/DTidePool_1",
  "https://www.instagram.com/fern/p/DTidePool_1/",
  "https://instagr.am/tv/DTidePool_1/",
])("%s is the same post", (link) => {
  expect(handler.match(link)?.canonicalUrl).toBe(LINK);
});

test.each(["reels/audio/1204/", "explore/", "accounts/login/"])(
  "/%s is neither a post nor a profile",
  (path) => {
    expect(handler.match(`https://www.instagram.com/${path}`)).toBeNull();
  },
);

test("a share link resolves to the post, though that leads on to a login page", async () => {
  const share = "https://www.instagram.com/share/p/Other/";
  const routes = { [share]: redirect(LINK), [LINK]: redirect("/accounts/login/") };

  expect(await handler.resolve(share, routes)).toBe(LINK);
});

test("a photo keeps its caption, author, counts and uncropped picture", async () => {
  expect(
    await handler.fetch(LINK, { [EMBED]: embed("GraphImage"), [LINK]: postPage }),
  ).toMatchObject({
    text: "Low tide\nat six",
    authorName: "Fern Moss",
    authorHandle: "fern",
    avatarUrl: "https://img.example/fern.jpg",
    counts: { likes: 1204, replies: 30 },
    media: [{ type: "image", remoteUrl: "https://img.example/whole.jpg?a=1&oe=2" }],
    mediaHeaders: { Referer: "https://www.instagram.com/" },
    error: undefined,
  });
});

test("a login wall on the post's page costs only the author's name", async () => {
  const routes = { [EMBED]: embed("GraphImage"), [LINK]: redirect("/accounts/login/") };

  expect(await handler.fetch(LINK, routes)).toMatchObject({
    authorName: undefined,
    authorHandle: "fern",
    error: undefined,
  });
});

test("a carousel keeps every slide in order, with alt text", async () => {
  expect(await fetchCarousel(carousel)).toMatchObject({
    isCarousel: true,
    media: [
      { type: "image", remoteUrl: photo.display_url, alt: "A crab", width: 1080 },
      { type: "video", remoteUrl: video.video_url, posterUrl: video.display_url },
    ],
  });
});

test("a reel whose file is withheld keeps its cover and says so", async () => {
  const routes = { [EMBED]: embed("GraphVideo", { ...video, video_url: undefined }) };

  expect(await handler.fetch(LINK, routes)).toMatchObject({
    kind: "video",
    coverUrl: video.display_url,
    media: [],
    error: reasons.noVideo,
  });
});

test("an embed of another post is not kept", async () => {
  expect(await fetchCarousel({ ...carousel, shortcode: "Other" })).toBeNull();
});

test("a post that may not be embedded is read from its tags", async () => {
  const routes = { [EMBED]: html('<div class="EmbedBrokenMedia"></div>'), [LINK]: postPage };

  expect(await handler.fetch(LINK, routes)).toMatchObject({
    text: "Low tide",
    authorHandle: "fern",
    counts: { likes: 152000, replies: 3 },
    error: reasons.onlyPreview,
  });
});

test("a removed post is unavailable", async () => {
  const routes = {
    [EMBED]: html('<div class="EmbedBrokenMedia"></div>'),
    [LINK]: page({ title: "Instagram" }),
  };

  await expect(handler.fetch(LINK, routes)).rejects.toThrow(reasons.deleted);
});

test("a private account's profile is not kept in place of its post", async () => {
  const meta = { "og:url": PROFILE, "og:title": "Fern (@fern) • Instagram photos and videos" };

  await expect(handler.fetch(LINK, { [LINK]: page({ meta }) })).rejects.toThrow(reasons.needsLogin);
});

test("a story keeps its author and says that it needs a login", async () => {
  expect(await handler.fetch("https://www.instagram.com/stories/fern/1204/", {})).toMatchObject({
    authorHandle: "fern",
    error: expect.stringContaining("logged in"),
  });
});

test.each([
  [PROFILE, page({ meta: { "og:title": "Fern Moss (@fern) • Instagram photos and videos" } })],
  [
    `${PROFILE}embed/`,
    html(contextScript({ context: { username: "fern", full_name: "Fern Moss" } })),
  ],
])("a profile is read from %s", async (address, answer) => {
  expect(await handler.fetch(PROFILE, { [address]: answer })).toMatchObject({
    authorName: "Fern Moss",
    authorHandle: "fern",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(carousel, fetchCarousel)).toEqual([]);
});
