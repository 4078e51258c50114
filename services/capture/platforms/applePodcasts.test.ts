import { html, json } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { applePodcasts } from "./applePodcasts";

const handler = handlerOf(applePodcasts);
const SHOW = "https://podcasts.apple.com/gb/podcast/tide-talk/id100";
const LINK = `${SHOW}?i=2002`;
const LOOKUP = "https://itunes.apple.com/lookup";

const show = {
  trackId: 100,
  collectionName: "Tide Talk",
  artistName: "Fern",
  artworkUrl600: "https://cdn.example/show.jpg",
};
const episode = {
  trackId: 2002,
  trackName: "Low tide",
  collectionName: "Tide Talk",
  description: "On crabs.",
  releaseDate: "2026-05-04T10:20:30Z",
  trackTimeMillis: 90_000,
  artworkUrl600: "https://cdn.example/cover.jpg",
  episodeUrl: "https://cdn.example/2.mp3",
};

const fetchEpisode = (listed: object) =>
  handler.fetch(LINK, { [LOOKUP]: json({ results: [show, { trackId: 2003 }, listed] }) });

test.each([`${LINK}&uo=4&r=30`, "https://itunes.apple.com/us/podcast/id100?mt=2&i=2002"])(
  "%s is the same episode",
  (link) => {
    expect(handler.match(link)).toMatchObject({
      kind: "episode",
      canonicalUrl: "https://podcasts.apple.com/podcast/id100?i=2002",
    });
  },
);

test("the player starts where the link does", () => {
  expect(handler.match(`${LINK}&r=30`)?.embedUrl).toBe(
    "https://embed.podcasts.apple.com/gb/podcast/tide-talk/id100?i=2002&r=30",
  );
});

test("an episode keeps its details, cover and audio", async () => {
  expect(await fetchEpisode(episode)).toEqual({
    title: "Low tide",
    text: "On crabs.",
    authorName: "Tide Talk",
    postedAt: Date.parse("2026-05-04T10:20:30Z"),
    durationSec: 90,
    coverUrl: episode.artworkUrl600,
    media: [{ type: "audio", remoteUrl: episode.episodeUrl, durationSec: 90 }],
  });
});

test("an episode for subscribers is partial", async () => {
  expect((await fetchEpisode({ ...episode, episodeUrl: undefined }))?.error).toMatch(
    /isn't public/,
  );
});

test("an episode too old to be listed is read from its page", async () => {
  const model = {
    title: "Low tide",
    playAction: { episodeOffer: { streamUrl: episode.episodeUrl } },
  };
  const data = [
    { data: { headerButtonItems: [{ $kind: "share", modelType: "EpisodeLockup", model }] } },
  ];
  const routes = {
    [LINK]: html(`<script id="serialized-server-data">${JSON.stringify({ data })}</script>`),
  };

  expect(await handler.fetch(LINK, routes)).toMatchObject({
    title: "Low tide",
    media: [{ remoteUrl: episode.episodeUrl }],
  });
});

test("a removed episode is not replaced by another of its show", async () => {
  expect(await fetchEpisode({ ...episode, trackId: 2001 })).toBeNull();
});

test("a show is kept as a profile", async () => {
  expect(await handler.fetch(SHOW, { [LOOKUP]: json({ results: [show] }) })).toMatchObject({
    authorName: "Tide Talk",
    avatarUrl: show.artworkUrl600,
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(episode, fetchEpisode)).toEqual([]);
});
