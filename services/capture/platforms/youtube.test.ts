import { reasons } from "@/services/capture/reading";
import { page } from "@/test/fakes/Fetcher";
import { html, json } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { youtube } from "./youtube";

const handler = handlerOf(youtube);
const LINK = "https://www.youtube.com/watch?v=Tide_pool-1";
const OEMBED = "https://www.youtube.com/oembed";

const oEmbed = {
  title: "Tide pools",
  author_name: "Fern",
  author_url: "https://www.youtube.com/@fern",
  thumbnail_url: "https://img.example/small.jpg",
};
const player = {
  playabilityStatus: { status: "OK", playableInEmbed: true },
  videoDetails: {
    videoId: "Tide_pool-1",
    title: "Tide pools",
    shortDescription: "Crabs\nand more",
    lengthSeconds: "75",
    viewCount: "1204",
    author: "Fern",
    thumbnail: { thumbnails: [{ url: "https://img.example/large.jpg", width: 1280 }] },
  },
  microformat: {
    playerMicroformatRenderer: { publishDate: "2026-05-04T03:00:00-07:00", likeCount: "12" },
  },
};
const owner = {
  videoOwnerRenderer: { thumbnail: { thumbnails: [{ url: "https://img.example/fern.jpg" }] } },
};

const watchPage = (data: object) =>
  html(`<script>var ytInitialPlayerResponse = ${JSON.stringify(data)};
    var ytInitialData = ${JSON.stringify(owner)};</script>`);
const fetchVideo = (data: object) =>
  handler.fetch(LINK, { [LINK]: watchPage(data), [OEMBED]: json(oEmbed) });

test.each([
  "https://youtu.be/Tide_pool-1?si=abc",
  "https://m.youtube.com/watch?feature=share&v=Tide_pool-1&list=PL1",
  "https://music.youtube.com/watch?v=Tide_pool-1",
  "https://youtube.com/shorts/Tide_pool-1",
  "https://www.youtube.com/live/Tide_pool-1",
  "https://www.youtube-nocookie.com/embed/Tide_pool-1",
])("%s is the same video", (link) => {
  expect(handler.match(link)).toMatchObject({ kind: "video", canonicalUrl: LINK });
});

test.each(["&t=90", "&t=90s", "#t=1m30s"])("%s starts the player at 90 seconds", (time) => {
  expect(handler.match(LINK + time)?.embedUrl).toBe(
    "https://www.youtube.com/embed/Tide_pool-1?playsinline=1&autoplay=1&start=90",
  );
});

test.each(["playlist", "embed/videoseries"])("/%s is a playlist", (path) => {
  expect(handler.match(`https://www.youtube.com/${path}?list=PL1`)).toMatchObject({
    canonicalUrl: "https://www.youtube.com/playlist?list=PL1",
    embedUrl: expect.stringContaining("/embed/videoseries?list=PL1"),
  });
});

test("a video keeps its description, date, length, counts and largest cover", async () => {
  expect(await fetchVideo(player)).toEqual({
    title: "Tide pools",
    text: "Crabs\nand more",
    authorName: "Fern",
    authorHandle: "fern",
    avatarUrl: "https://img.example/fern.jpg",
    postedAt: Date.UTC(2026, 4, 4, 10),
    durationSec: 75,
    coverUrl: "https://img.example/large.jpg",
    counts: { views: 1204, likes: 12 },
  });
});

test("a bot check on the watch page leaves what oEmbed gave", async () => {
  expect(await fetchVideo({ playabilityStatus: { status: "LOGIN_REQUIRED" } })).toEqual({
    title: "Tide pools",
    authorName: "Fern",
    authorHandle: "fern",
    coverUrl: oEmbed.thumbnail_url,
  });
});

test("a video that may not be embedded keeps its details and says so", async () => {
  const routes = { [LINK]: watchPage(player), [OEMBED]: { status: 401 } };

  expect(await handler.fetch(LINK, routes)).toMatchObject({
    title: "Tide pools",
    error: reasons.notEmbeddable,
  });
});

test("a private video is unavailable", async () => {
  await expect(handler.fetch(LINK, { [OEMBED]: { status: 403 } })).rejects.toThrow(
    reasons.videoGone,
  );
});

test("a channel is kept under its id", async () => {
  const link = "https://www.youtube.com/@fern";
  const meta = { "og:title": "Fern", "og:url": "https://www.youtube.com/channel/UCfern" };

  expect(await handler.fetch(`${link}/videos`, { [link]: page({ meta }) })).toMatchObject({
    canonicalUrl: meta["og:url"],
    authorName: "Fern",
    authorHandle: "fern",
  });
});

test("no damaged field of the watch page makes the handler throw", async () => {
  const fetchWith = (data: object) => handler.fetch(LINK, { [LINK]: watchPage(data) });

  expect(await crashesOnDamage(player, fetchWith)).toEqual([]);
});

test("no damaged field of oEmbed makes the handler throw", async () => {
  const fetchWith = (data: object) => handler.fetch(LINK, { [OEMBED]: json(data) });

  expect(await crashesOnDamage(oEmbed, fetchWith)).toEqual([]);
});
