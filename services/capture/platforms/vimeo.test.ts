import { reasons } from "@/services/capture/reading";
import { page } from "@/test/fakes/Fetcher";
import { json } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { vimeo } from "./vimeo";

const handler = handlerOf(vimeo);
const LINK = "https://vimeo.com/1204";
const OEMBED = "https://vimeo.com/api/oembed.json";

const oEmbed = {
  video_id: 1204,
  title: "Tide pools",
  description: "Crabs",
  author_name: "Fern",
  author_url: "https://vimeo.com/fern",
  duration: 75,
  upload_date: "2026-05-04 06:00:00",
  thumbnail_url: "https://img.example/cover.jpg",
};
const videoObject = {
  "@type": "VideoObject",
  name: "Fern&#039;s pools",
  embedUrl: "https://player.vimeo.com/video/1204?h=abc123",
  uploadDate: "2026-05-04T06:00:00-04:00",
  duration: "PT00H01M15S",
  author: { name: "Fern", image: "https://img.example/fern.jpg" },
  interactionStatistic: [
    { interactionType: "http://schema.org/LikeAction", userInteractionCount: 3 },
  ],
};

const fetchOEmbed = (data: object) => handler.fetch(LINK, { [OEMBED]: json(data) });
const fetchPage = (data: object) => handler.fetch(LINK, { [LINK]: page({ jsonLd: [data] }) });

test.each([
  `${LINK}?share=copy`,
  "https://vimeo.com/channels/shore/1204",
  "https://vimeo.com/groups/shore/videos/1204",
  "https://vimeo.com/album/7/video/1204",
  "https://player.vimeo.com/video/1204",
])("%s is the same video", (link) => {
  expect(handler.match(link)).toMatchObject({ kind: "video", canonicalUrl: LINK });
});

test.each([`${LINK}/abc123`, "https://player.vimeo.com/video/1204?h=abc123"])(
  "the unlisted %s keeps its hash and start time",
  (link) => {
    expect(handler.match(`${link}#t=1m30s`)).toMatchObject({
      canonicalUrl: `${LINK}/abc123`,
      embedUrl: "https://player.vimeo.com/video/1204?h=abc123&playsinline=1&autoplay=1&dnt=1#t=90s",
    });
  },
);

test("oEmbed alone gives a video's details", async () => {
  expect(await fetchOEmbed(oEmbed)).toMatchObject({
    title: "Tide pools",
    text: "Crabs",
    authorHandle: "fern",
    durationSec: 75,
    coverUrl: oEmbed.thumbnail_url,
  });
});

test("the page alone gives details, avatar and counts", async () => {
  expect(await fetchPage(videoObject)).toMatchObject({
    title: "Fern's pools",
    avatarUrl: videoObject.author.image,
    durationSec: 75,
    counts: { likes: 3 },
  });
});

test("the date that names its zone wins", async () => {
  const video = await handler.fetch(LINK, {
    [OEMBED]: json(oEmbed),
    [LINK]: page({ jsonLd: videoObject }),
  });

  expect(video?.postedAt).toBe(Date.UTC(2026, 4, 4, 10));
});

test("a video that plays only on its owner's sites says so", async () => {
  expect(await fetchOEmbed({ ...oEmbed, domain_status_code: 403 })).toMatchObject({
    error: reasons.notEmbeddable,
  });
});

test("a hidden video gives no details", async () => {
  expect(await fetchOEmbed({ video_id: 1204, html: "<iframe></iframe>" })).toBeNull();
});

test("a profile keeps its name and bio", async () => {
  const link = "https://vimeo.com/fern";
  const meta = { "og:title": "Fern", "og:description": "Tides" };

  expect(await handler.fetch(link, { [link]: page({ meta }) })).toEqual({
    authorName: "Fern",
    authorHandle: "fern",
    text: "Tides",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(oEmbed, fetchOEmbed)).toEqual([]);
  expect(await crashesOnDamage(videoObject, fetchPage)).toEqual([]);
});
