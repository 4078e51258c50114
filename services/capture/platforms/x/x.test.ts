import { reasons } from "@/services/capture/reading";
import { page } from "@/test/fakes/Fetcher";
import { html, json } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { x } from "./index";

const handler = handlerOf(x);
const LINK = "https://x.com/fern/status/20";
const EMBED = "https://cdn.syndication.twimg.com/tweet-result?id=20&lang=en&token=6dq1a2xwd93";

const fetchPost = (post: object, otherRoutes = {}) =>
  handler.fetch(LINK, { [EMBED]: json(post), ...otherRoutes });

const post = {
  id_str: "20",
  text: "Salt &amp; sand https://t.co/aaa https://t.co/bbb",
  created_at: "2026-05-04T10:20:30.000Z",
  user: {
    name: "Fern",
    screen_name: "fern",
    profile_image_url_https: "https://pbs.example/f_normal.jpg",
  },
  entities: {
    urls: [{ url: "https://t.co/aaa", expanded_url: "https://tides.example/may" }],
    media: [{ url: "https://t.co/bbb" }],
  },
  favorite_count: 12,
  conversation_count: 3,
};
const variants = [
  { content_type: "application/x-mpegURL", url: "https://video.example/all.m3u8" },
  { content_type: "video/mp4", bitrate: 900, url: "https://video.example/large.mp4" },
  { content_type: "video/mp4", bitrate: 200, url: "https://video.example/small.mp4" },
];
const richPost = {
  ...post,
  mediaDetails: [
    {
      type: "video",
      media_url_https: "https://pbs.example/poster.jpg",
      video_info: { duration_millis: 4500, variants },
    },
  ],
  card: { url: "https://t.co/aaa", binding_values: { title: { string_value: "May tides" } } },
  quoted_tweet: {
    id_str: "19",
    text: "Any crabs?",
    user: { screen_name: "moss" },
    mediaDetails: [
      { type: "photo", media_url_https: "https://pbs.example/crab.jpg", ext_alt_text: "A crab" },
    ],
  },
};

test.each([
  `${LINK}?s=20&t=abc`,
  "https://mobile.twitter.com/old_name/statuses/20/photo/1",
  "https://www.x.com/i/web/status/20",
])("%s is the same post", (link) => {
  expect(handler.match(link)?.canonicalUrl).toBe("https://x.com/i/status/20");
});

test.each(["https://x.com/home", "https://netflix.com/fern/status/20"])(
  "%s is neither a post nor a profile",
  (link) => {
    expect(handler.match(link)).toBeNull();
  },
);

test("a post keeps its author, date, counts and text with real links", async () => {
  expect(await fetchPost(post)).toMatchObject({
    text: "Salt & sand https://tides.example/may",
    authorName: "Fern",
    authorHandle: "fern",
    avatarUrl: "https://pbs.example/f_400x400.jpg",
    postedAt: Date.parse("2026-05-04T10:20:30Z"),
    counts: { likes: 12, replies: 3 },
    error: undefined,
  });
});

test("a post keeps its best video, its link card and a quoted photo", async () => {
  expect(await fetchPost(richPost)).toMatchObject({
    media: [{ type: "video", remoteUrl: "https://video.example/large.mp4", durationSec: 4.5 }],
    links: [{ url: "https://tides.example/may", title: "May tides" }],
    quotedItem: {
      sourceUrl: "https://x.com/moss/status/19",
      media: [{ remoteUrl: "https://pbs.example/crab.jpg?name=large", alt: "A crab" }],
    },
  });
});

const longPost = { ...post, text: "The tide", note_tweet: { id: "abc" } };
const notes = ["A reply", 'The tide is "out".\nCome down.'];

test.each([
  [
    "JavaScript",
    notes.map((text) => `{__typename:"NoteTweet",text:${JSON.stringify(text)}}`).join(),
  ],
  [
    "escaped JSON",
    JSON.stringify(JSON.stringify(notes.map((text) => ({ __typename: "NoteTweet", text })))),
  ],
])("a long post's whole text is read from its page's %s", async (_form, script) => {
  const findings = await fetchPost(longPost, { [LINK]: html(`<script>${script}</script>`) });

  expect(findings).toMatchObject({ text: notes[1], error: undefined });
});

test("a long post whose page is refused is partial", async () => {
  expect(await fetchPost(longPost)).toMatchObject({ text: "The tide", error: reasons.textCut });
});

test("when the embed is empty, oEmbed gives the text", async () => {
  const markup = "<blockquote><p>Low tide</p>&mdash; Fern <a>May 4, 2026</a></blockquote>";
  const routes = {
    "https://publish.twitter.com/oembed": json({
      url: LINK,
      author_url: "https://x.com/fern",
      html: markup,
    }),
  };

  expect(await fetchPost({}, routes)).toMatchObject({
    text: "Low tide",
    authorHandle: "fern",
    postedAt: Date.parse("2026-05-04"),
    error: reasons.noMedia,
  });
});

test.each([
  [reasons.deleted, { text: { text: "This post was deleted." } }],
  [reasons.needsLogin, {}],
])("a tombstone says: %s", async (reason, tombstone) => {
  await expect(fetchPost({ __typename: "TweetTombstone", tombstone })).rejects.toThrow(reason);
});

test("a profile keeps its name and bio", async () => {
  const link = "https://x.com/fern";
  const meta = { "og:title": "Fern (@Fern) on X", "og:description": "Tides" };

  expect(await handler.fetch(link, { [link]: page({ meta }) })).toMatchObject({
    authorName: "Fern",
    authorHandle: "Fern",
    text: "Tides",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(richPost, fetchPost)).toEqual([]);
});
