import { page } from "@/test/fakes/Fetcher";
import { html, json } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { spotify } from "./spotify";

const handler = handlerOf(spotify);
const ID = "0aBcDeFgHiJkLmNoPqRsTu";
const LINK = `https://open.spotify.com/episode/${ID}`;
const PLAYER = `https://open.spotify.com/embed/episode/${ID}`;
const OEMBED = "https://open.spotify.com/oembed";

const episode = {
  id: ID,
  title: "Low tide",
  subtitle: "Tide Talk",
  releaseDate: { isoString: "2026-05-04T10:20:30Z" },
  duration: 90_000,
  relatedEntityCoverArt: [300, 640].map((maxWidth) => ({
    maxWidth,
    url: `https://cdn.example/${maxWidth}`,
  })),
};

function fetchEpisode(entity: object, otherRoutes = {}) {
  const data = { props: { pageProps: { state: { data: { entity } } } } };
  return handler.fetch(LINK, {
    [PLAYER]: html(`<script id="__NEXT_DATA__">${JSON.stringify(data)}</script>`),
    ...otherRoutes,
  });
}

test.each([`${LINK}?si=abc&t=30`, `https://open.spotify.com/intl-de/episode/${ID}`, PLAYER])(
  "%s is the same episode",
  (link) => {
    expect(handler.match(link)).toMatchObject({ kind: "episode", canonicalUrl: LINK });
  },
);

test("the player starts where the link does", () => {
  expect(handler.match(`${LINK}?t=30`)?.embedUrl).toBe(`${PLAYER}?t=30`);
});

test("a short link that does not redirect is resolved by oEmbed", async () => {
  expect(
    await handler.resolve("https://spotify.link/abc", { [OEMBED]: json({ iframe_url: PLAYER }) }),
  ).toBe(PLAYER);
});

test("an episode keeps its title, show, date, length and largest cover", async () => {
  expect(await fetchEpisode(episode)).toEqual({
    title: "Low tide",
    authorName: "Tide Talk",
    postedAt: Date.parse("2026-05-04T10:20:30Z"),
    durationSec: 90,
    coverUrl: "https://cdn.example/640",
  });
});

test("the description comes from the page, without its stock opening", async () => {
  const meta = {
    "og:url": LINK,
    "og:description": "Listen to this episode from Tide Talk on Spotify. On crabs.",
  };

  expect((await fetchEpisode(episode, { [LINK]: page({ meta }) }))?.text).toBe("On crabs.");
});

test("oEmbed alone gives the title", async () => {
  expect(await handler.fetch(LINK, { [OEMBED]: json({ title: "Low tide" }) })).toEqual({
    title: "Low tide",
  });
});

test("a removed episode is not mistaken for the front page that is served for it", async () => {
  const meta = { "og:url": "https://open.spotify.com/", "og:title": "Spotify" };

  expect(await handler.fetch(LINK, { [LINK]: page({ meta }) })).toBeNull();
});

test("a show is kept as a profile", async () => {
  const routes = {
    [OEMBED]: json({ title: "Tide Talk", thumbnail_url: "https://cdn.example/show" }),
  };

  expect(await handler.fetch(`https://open.spotify.com/show/${ID}`, routes)).toEqual({
    authorName: "Tide Talk",
    avatarUrl: "https://cdn.example/show",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(episode, fetchEpisode)).toEqual([]);
});
