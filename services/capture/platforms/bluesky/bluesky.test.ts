import { reasons } from "@/services/capture/reading";
import { json } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { bluesky } from "./index";

const handler = handlerOf(bluesky);
const API = "https://public.api.bsky.app/xrpc";
const LINK = "https://bsky.app/profile/fern.example/post/3kabc";

const fetchPost = (post: object, otherRoutes = {}) =>
  handler.fetch(LINK, {
    [`${API}/app.bsky.feed.getPostThread`]: json({ thread: { post } }),
    ...otherRoutes,
  });

const author = {
  did: "did:plc:fern",
  handle: "fern.example",
  displayName: "Fern",
  avatar: "https://cdn.example/fern.jpg",
};
const post = {
  uri: "at://did:plc:fern/app.bsky.feed.post/3kabc",
  author,
  record: { text: "Low tide at six", createdAt: "2026-05-04T10:20:30.000Z" },
  likeCount: 12,
  repostCount: 3,
  replyCount: 0,
};
const video = {
  cid: "bafy",
  playlist: "https://video.example/playlist.m3u8",
  thumbnail: "https://video.example/poster.jpg",
};
const linkFacet = (byteStart: number, byteEnd: number, uri: string) => ({
  index: { byteStart, byteEnd },
  features: [{ uri }],
});
const richPost = {
  ...post,
  labels: [{ val: "graphic-media" }],
  record: {
    text: "🌊 tides.example/tab... or the map",
    facets: [
      linkFacet(5, 25, "https://tides.example/tables/may"),
      linkFacet(29, 36, "https://maps.example/bay"),
    ],
  },
  embed: {
    media: {
      images: [
        {
          fullsize: "https://cdn.example/1.jpg",
          alt: "A crab",
          aspectRatio: { width: 800, height: 600 },
        },
      ],
    },
    record: {
      record: {
        $type: "app.bsky.embed.record#viewRecord",
        uri: "at://did:plc:moss/app.bsky.feed.post/3kdef",
        author: { did: "did:plc:moss", handle: "moss.example" },
        value: { text: "Any crabs?" },
        embeds: [video],
      },
    },
  },
};

test.each([`${LINK}?ref_src=embed`, "https://bsky.app/profile/Fern.Example/post/3kabc/"])(
  "%s is the same post",
  (link) => {
    expect(handler.match(link)).toMatchObject({ kind: "post", canonicalUrl: LINK });
  },
);

test.each(["https://bsky.app/profile/fern.example/feed/tides", "https://notbsky.app/profile/fern"])(
  "%s is neither a post nor a profile",
  (link) => {
    expect(handler.match(link)).toBeNull();
  },
);

test("a post keeps its author, text, date and counts, under its author's DID", async () => {
  expect(await fetchPost(post)).toMatchObject({
    canonicalUrl: "https://bsky.app/profile/did:plc:fern/post/3kabc",
    text: "Low tide at six",
    authorName: "Fern",
    authorHandle: "fern.example",
    avatarUrl: author.avatar,
    postedAt: Date.parse("2026-05-04T10:20:30Z"),
    counts: { likes: 12, reposts: 3, replies: 0 },
    error: undefined,
  });
});

test("a post keeps its photo and its warning beside a quoted video", async () => {
  expect(await fetchPost(richPost)).toMatchObject({
    contentWarning: "Graphic media",
    media: [{ type: "image", remoteUrl: "https://cdn.example/1.jpg", alt: "A crab", width: 800 }],
    quotedItem: {
      text: "Any crabs?",
      sourceUrl: "https://bsky.app/profile/did:plc:moss/post/3kdef",
      media: [{ remoteUrl: video.playlist, isHls: true, posterUrl: video.thumbnail }],
    },
  });
});

test("a shortened link is made whole, and a link behind words becomes a card", async () => {
  expect(await fetchPost(richPost)).toMatchObject({
    text: "🌊 https://tides.example/tables/may or the map",
    links: [{ url: "https://maps.example/bay", title: "the map" }],
  });
});

test("a gallery keeps every photo", async () => {
  const items = [1, 2, 3, 4, 5].map((n) => ({ fullsize: `https://cdn.example/${n}.jpg` }));

  expect((await fetchPost({ ...post, embed: { items } }))?.media).toHaveLength(5);
});

test("a video is the uploaded file on its author's server", async () => {
  const service = [{ type: "AtprotoPersonalDataServer", serviceEndpoint: "https://pds.example" }];

  const findings = await fetchPost(
    { ...post, embed: video },
    { "https://plc.directory/did:plc:fern": json({ service }) },
  );

  expect(findings?.media).toEqual([
    {
      type: "video",
      remoteUrl: "https://pds.example/xrpc/com.atproto.sync.getBlob?did=did:plc:fern&cid=bafy",
      posterUrl: video.thumbnail,
    },
  ]);
});

test("a post whose quote is gone says so", async () => {
  const embed = { record: { $type: "app.bsky.embed.record#viewNotFound" } };

  expect(await fetchPost({ ...post, embed })).toMatchObject({
    quotedItem: undefined,
    error: reasons.noQuote,
  });
});

test("another post than the requested one is refused", async () => {
  expect(await fetchPost({ ...post, uri: "at://did:plc:fern/app.bsky.feed.post/3k" })).toBeNull();
});

test("a deleted post is unavailable", async () => {
  const routes = { [`${API}/app.bsky.feed.getPostThread`]: json({ error: "NotFound" }, 400) };

  await expect(handler.fetch(LINK, routes)).rejects.toThrow(reasons.deleted);
});

test("a profile keeps its name, bio and avatar", async () => {
  const routes = {
    [`${API}/app.bsky.actor.getProfile`]: json({ ...author, description: "Tides" }),
  };

  expect(await handler.fetch("https://bsky.app/profile/fern.example", routes)).toMatchObject({
    canonicalUrl: "https://bsky.app/profile/did:plc:fern",
    authorName: "Fern",
    avatarUrl: author.avatar,
    text: "Tides",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(richPost, fetchPost)).toEqual([]);
});
