import { reasons } from "@/services/capture/reading";
import { page } from "@/test/fakes/Fetcher";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { twitch } from "./twitch";

const handler = handlerOf(twitch);
const LINK = "https://www.twitch.tv/videos/1204";
const CLIP = "https://clips.twitch.tv/ShyCrab-a_B";
const CHANNEL = "https://www.twitch.tv/fern";

const videoObject = {
  "@type": "VideoObject",
  name: "Tide pools",
  thumbnailUrl: ["https://img.example/cover.jpg"],
  uploadDate: "2026-05-04T10:00:00Z",
  duration: "PT75S",
  author: { name: "Fern" },
  interactionStatistic: { userInteractionCount: 30 },
};
const shell = page({
  meta: { "og:title": "Twitch", "og:image": "https://img.example/ttv-static-metadata/logo.jpg" },
});

const fetchVideo = (data: object) =>
  handler.fetch(LINK, { [LINK]: page({ jsonLd: { "@graph": [data] } }) });

test.each([
  ["https://m.twitch.tv/videos/1204?tt_medium=share", LINK],
  [`${CHANNEL}/v/1204`, LINK],
  ["https://player.twitch.tv/?video=v1204", LINK],
  [`${CHANNEL}/clip/ShyCrab-a_B?filter=clips`, CLIP],
  ["https://m.twitch.tv/clip/ShyCrab-a_B", CLIP],
  ["https://go.twitch.tv/Fern/about", CHANNEL],
])("%s is %s", (link, canonicalUrl) => {
  expect(handler.match(link)).toMatchObject({ canonicalUrl });
});

test.each([
  [`${LINK}?t=3723s`, "https://player.twitch.tv/?video=1204&time=1h2m3s"],
  [CLIP, "https://clips.twitch.tv/embed?clip=ShyCrab-a_B"],
])("%s plays at %s", (link, embedUrl) => {
  expect(handler.match(link)).toMatchObject({ embedUrl });
});

test("a broadcast keeps its title, channel, date, length, cover and views", async () => {
  expect(await fetchVideo(videoObject)).toEqual({
    title: "Tide pools",
    authorName: "Fern",
    postedAt: Date.UTC(2026, 4, 4, 10),
    durationSec: 75,
    coverUrl: "https://img.example/cover.jpg",
    counts: { views: 30 },
  });
});

test("the tags alone give the title and the channel", async () => {
  const meta = { "og:title": "Tides - day 2 - fern on Twitch" };

  expect(await handler.fetch(LINK, { [LINK]: page({ meta }) })).toMatchObject({
    title: "Tides - day 2",
    authorName: "fern",
  });
});

test("a clip behind the empty shell is named from its link, and has no logo for a cover", async () => {
  expect(await handler.fetch(`${CHANNEL}/clip/ShyCrab-a_B`, { [CLIP]: shell })).toEqual({
    title: "ShyCrab-a_B",
    authorHandle: "fern",
    error: reasons.noDetails,
  });
});

test("a channel keeps its name", async () => {
  const routes = { [CHANNEL]: page({ meta: { "og:title": "Fern - Twitch" } }) };

  expect(await handler.fetch(CHANNEL, routes)).toEqual({
    authorName: "Fern",
    authorHandle: "fern",
  });
});

test("a channel behind the empty shell keeps only its handle", async () => {
  expect(await handler.fetch(CHANNEL, { [CHANNEL]: shell })).toEqual({
    authorHandle: "fern",
    error: reasons.onlyHandle,
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(videoObject, fetchVideo)).toEqual([]);
});
