import { reasons } from "@/services/capture/reading";
import { html } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { snapchat } from "./snapchat";

const handler = handlerOf(snapchat);
const SITE = "https://www.snapchat.com";
const ID = "W7_TidePool-AAAAAAAAAAAAQ";
const LINK = `${SITE}/spotlight/${ID}`;
const PROFILE = `${SITE}/@fern`;

const spotlight = {
  story: { storyId: { value: ID } },
  metadata: {
    description: "Low tide",
    engagementStats: { viewCount: "-1", shareCount: "4" },
    videoMetadata: {
      name: "Spotlight Snap",
      contentUrl: "https://cdn.example/video",
      thumbnailUrl: "https://cdn.example/cover",
      uploadDateMs: "1777888800000",
      durationMs: "7500",
      creator: { personCreator: { name: "Fern", username: "fern" } },
    },
  },
};
const unrelated = {
  story: { storyId: { value: "other" } },
  metadata: { ...spotlight.metadata, description: "Cats" },
};
const userProfile = { publicProfileInfo: { title: "Fern", username: "fern", bio: "Tides" } };
const snap = (id: string, snapMediaType: number) => ({
  snapId: { value: id },
  snapMediaType,
  snapUrls: { mediaUrl: `https://cdn.example/${id}` },
});

const fetchPage = (link: string, pageProps: object) =>
  handler.fetch(link, {
    [link]: html(`<script id="__NEXT_DATA__">${JSON.stringify({ props: { pageProps } })}</script>`),
  });
const fetchSpotlight = (...spotlightStories: object[]) =>
  fetchPage(LINK, { spotlightFeed: { spotlightStories } });

test.each([
  [`${PROFILE}/spotlight/${ID}?share_id=a&locale=en`, LINK],
  ["https://snapchat.com/add/Fern?share_id=a", PROFILE],
  ["https://story.snapchat.com/@fern", PROFILE],
])("%s is %s", (link, canonicalUrl) => {
  expect(handler.match(link)).toMatchObject({ canonicalUrl });
});

test("a Spotlight is picked out of the feed, with its caption, file and the counts shown", async () => {
  expect(await fetchSpotlight(unrelated, spotlight)).toMatchObject({
    kind: "video",
    text: "Low tide",
    authorHandle: "fern",
    postedAt: 1777888800000,
    counts: { views: undefined, reposts: 4 },
    media: [{ type: "video", remoteUrl: "https://cdn.example/video", durationSec: 7.5 }],
  });
});

test("a Spotlight that is not in the feed is unavailable", async () => {
  await expect(fetchSpotlight(unrelated)).rejects.toThrow(reasons.deleted);
});

test("a story link keeps only its own snap", async () => {
  const story = { snapList: [snap("other", 1), snap(ID, 0)] };

  expect(await fetchPage(`${SITE}/add/fern/${ID}`, { userProfile, story })).toMatchObject({
    authorName: "Fern",
    media: [{ type: "image", remoteUrl: `https://cdn.example/${ID}` }],
  });
});

test("a highlight keeps all its snaps", async () => {
  const curatedHighlights = [
    { highlightId: { value: ID }, snapList: [snap("a", 1), snap("b", 0)] },
  ];

  expect(await fetchPage(`${PROFILE}/highlight/${ID}`, { curatedHighlights })).toMatchObject({
    media: [{ type: "video" }, { type: "image" }],
  });
});

test("an expired story keeps its author and says so", async () => {
  expect(await fetchPage(`${SITE}/add/fern/${ID}`, { userProfile, story: null })).toMatchObject({
    authorName: "Fern",
    error: expect.stringContaining("expired"),
  });
});

test("a public profile keeps its name and bio", async () => {
  expect(await fetchPage(PROFILE, { userProfile })).toEqual({
    authorName: "Fern",
    authorHandle: "fern",
    text: "Tides",
  });
});

test("an ordinary account's avatar is its Bitmoji", async () => {
  const userInfo = { bitmoji3d: { avatarImage: { url: "https://cdn.example/fern" } } };

  expect(await fetchPage(PROFILE, { userProfile: { userInfo } })).toMatchObject({
    avatarUrl: "https://cdn.example/fern",
  });
});

test("an unknown handle is unavailable", async () => {
  await expect(handler.fetch(PROFILE, {})).rejects.toThrow(reasons.noProfile);
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(spotlight, fetchSpotlight)).toEqual([]);
});
