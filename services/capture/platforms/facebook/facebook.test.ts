import { reasons } from "@/services/capture/reading";
import { createFakeFetcher, page } from "@/test/fakes/Fetcher";
import { html, redirect } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { facebook } from "./index";

const handler = handlerOf(facebook);
const SITE = "https://www.facebook.com";
const LINK = `${SITE}/fern/posts/1204`;
const REEL = `${SITE}/reel/77/`;
const EMBED = `${SITE}/plugins/post.php`;
const AVATAR = "https://scontent.example/v/t39.30808-1/fern.jpg";
const PHOTO = "https://scontent.example/v/t39.30808-6/crab.jpg";
const OUTSIDE = "https://l.facebook.com/l.php?u=https%3A%2F%2Ftides.example%2Ftables";

const embed = (attachment: string, permalink = LINK) =>
  html(`<div><img src="${AVATAR}" aria-label="Fern Moss"><abbr data-utime="1777888800"></abbr>
    <div data-testid="post_message"><p>Low tide<span class="text_exposed_hide">...</span>
      <span class="text_exposed_show">with <a href="${SITE}/moss">Moss</a></span></p>
      <span class="text_exposed_hide">See more</span></div>
    ${attachment}
    <table><tr><td><span class="embeddedLikeButton"><div title="Like">1.3K</div></span></td>
      <td><a href="${permalink}?ref=embed_post"><div title="Comment">Comment</div></a></td>
      <td><div title="Share">4</div></td></tr></table></div>`);

const video = { hd_src: null, sd_src: "https://video.example/sd.mp4", original_width: 720 };
const player = (data: object) => `<video></video><img src="${PHOTO}"><span>Video unavailable</span>
  <script>start(${JSON.stringify({ videoData: [data] })})</script>`;

const fetchPost = (attachment = "") => handler.fetch(LINK, { [EMBED]: embed(attachment) });
const fetchReel = (data: object) => handler.fetch(REEL, { [EMBED]: embed(player(data), REEL) });

test.each([
  ["https://m.facebook.com/Fern/posts/low-tide/1204/?mibextid=a", LINK],
  [
    "https://de-de.facebook.com/story.php?id=7&story_fbid=1204&rdid=a",
    `${SITE}/permalink.php?story_fbid=1204&id=7`,
  ],
  [`${SITE}/groups/shore/permalink/1204/`, `${SITE}/groups/shore/posts/1204`],
  [`${SITE}/photo/?fbid=9&set=a.1`, `${SITE}/photo.php?fbid=9`],
  [REEL, `${SITE}/watch/?v=77`],
  ["https://fb.com/fern/videos/low-tide/77/", `${SITE}/watch/?v=77`],
  [`${SITE}/people/Fern-Moss/7/`, `${SITE}/profile.php?id=7`],
])("%s is %s", (link, canonicalUrl) => {
  expect(handler.match(link)).toMatchObject({ canonicalUrl });
});

test("a share link that lands on the login page still reaches the post that it names", async () => {
  const share = `${SITE}/share/p/abc/`;
  const fetcher = createFakeFetcher({
    [share]: redirect(`/login/?next=${encodeURIComponent(LINK)}`),
    [EMBED]: embed(""),
  });

  expect(await fetcher.fetchItem(share)).toMatchObject({ status: "saved", canonicalUrl: LINK });
});

test("a link out of Facebook is unwrapped", async () => {
  expect(await handler.resolve(OUTSIDE, {})).toBe("https://tides.example/tables");
});

test("a post keeps its unfolded text, author, date and counts", async () => {
  expect(await fetchPost()).toMatchObject({
    text: "Low tide with Moss",
    links: [],
    authorName: "Fern Moss",
    avatarUrl: AVATAR,
    postedAt: 1777888800000,
    counts: { likes: 1300, replies: undefined, reposts: 4 },
    media: [],
  });
});

test("a pfbid link is kept under the post's numeric address", async () => {
  expect(await handler.fetch(`${SITE}/fern/posts/pfbid0abc`, { [EMBED]: embed("") })).toMatchObject(
    { canonicalUrl: LINK },
  );
});

test("an embed of another post is not kept", async () => {
  expect(await handler.fetch(`${SITE}/fern/posts/9`, { [EMBED]: embed("") })).toBeNull();
});

test("an album that is cut short keeps the photos shown, and says so", async () => {
  expect(await fetchPost(`<img src="${PHOTO}" alt="A crab"><div>+12</div>`)).toMatchObject({
    media: [{ type: "image", remoteUrl: PHOTO, alt: "A crab" }],
    error: reasons.someMedia,
  });
});

test("a shared link is kept as a card, and its picture is not the post's", async () => {
  expect(
    await fetchPost(`<a href="${OUTSIDE}" aria-label="Tide tables"><img src="${PHOTO}"></a>`),
  ).toMatchObject({
    links: [{ url: "https://tides.example/tables", title: "Tide tables", imageUrl: PHOTO }],
    media: [],
  });
});

test("a reel keeps its file and cover, despite the hidden notice", async () => {
  expect(await fetchReel(video)).toMatchObject({
    kind: "video",
    coverUrl: PHOTO,
    media: [{ type: "video", remoteUrl: video.sd_src }],
    error: undefined,
  });
});

test("without the embed, a video's file comes from the player and its caption from the tags", async () => {
  const routes = {
    [`${SITE}/plugins/video.php`]: html(player(video)),
    [REEL]: page({ meta: { "og:title": "1.2M views · 3K reactions | Low tide | Fern Moss" } }),
  };

  expect(await handler.fetch(REEL, routes)).toMatchObject({
    text: "Low tide",
    counts: { views: 1200000, likes: 3000 },
    media: [{ remoteUrl: video.sd_src }],
  });
});

test("without the embed, a post keeps its preview", async () => {
  const meta = { "og:title": "Fern Moss", "og:description": "Low tide", "og:image": PHOTO };

  expect(await handler.fetch(LINK, { [LINK]: page({ meta }) })).toMatchObject({
    authorName: "Fern Moss",
    text: "Low tide",
    error: reasons.onlyPreview,
  });
});

test("a removed post is unavailable, and the login page is not kept for it", async () => {
  const routes = {
    [EMBED]: html("<p>This Facebook post is no longer available.</p>"),
    [LINK]: page({ meta: { "og:title": "Log in or sign up to view" } }),
  };

  await expect(handler.fetch(LINK, routes)).rejects.toThrow(reasons.deleted);
});

test("a profile keeps its name, own words and app link", async () => {
  const link = `${SITE}/fern`;
  const meta = {
    "og:title": "Fern Moss",
    "og:description": "Fern Moss. 1,204 likes · 30 talking about this. Tides",
    "al:ios:url": "fb://profile/7",
  };

  expect(await handler.fetch(link, { [link]: page({ meta }) })).toMatchObject({
    authorName: "Fern Moss",
    text: "Tides",
    deepLink: "fb://profile/7",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(video, fetchReel)).toEqual([]);
});
