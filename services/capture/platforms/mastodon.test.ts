import { reasons } from "@/services/capture/reading";
import { json } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { mastodon } from "./mastodon";

const handler = handlerOf(mastodon);
const LINK = "https://shore.example/@fern/111";

const fetchPost = (status: object) =>
  handler.fetch(LINK, { "https://shore.example/api/v1/statuses/111": json(status) });

const account = {
  acct: "fern",
  url: "https://shore.example/@fern",
  display_name: "Fern :crab:",
  avatar_static: "https://files.example/fern.png",
  emojis: [{ shortcode: "crab" }],
};
const post = {
  id: "111",
  url: LINK,
  account,
  content: '<p>Low tide</p><p><a href="https://shore.example/tags/sea">#<span>sea</span></a></p>',
  spoiler_text: "",
  created_at: "2026-05-04T10:20:30.000Z",
  favourites_count: 12,
  reblogs_count: 3,
  replies_count: 1,
};
const quoted = {
  url: "https://bog.example/@moss/9",
  account: { acct: "moss@bog.example" },
  content: "<p>Any crabs?</p>",
  media_attachments: [{ type: "gifv", url: "https://files.example/wave.mp4" }],
};
const richPost = {
  ...post,
  content: '<p class="quote-inline">RE: a link</p><p>Yes</p>',
  spoiler_text: "Claws",
  media_attachments: [
    {
      type: "image",
      url: "https://files.example/crab.jpg",
      description: "A crab",
      meta: { original: { width: 800, height: 600 } },
    },
  ],
  card: { url: "https://tides.example/may", title: "May tides" },
  poll: { options: [{ title: "Boil" }, { title: "Release" }] },
  quote: { state: "accepted", quoted_status: quoted },
};

test.each([
  `${LINK}/embed`,
  "https://shore.example/deck/@moss@bog.example/111",
  "https://shore.example/users/fern/statuses/111",
  "https://shore.example/ap/users/7/statuses/111",
])("%s may be the same post", (link) => {
  expect(handler.match(link)).toMatchObject({
    canonicalUrl: "https://shore.example/statuses/111",
    isTentative: true,
  });
});

test("a host whose API does not answer like Mastodon's gives nothing", async () => {
  expect(await fetchPost({ id: "111", error: "No such route" })).toBeNull();
});

test("a post keeps its author, text, date and counts", async () => {
  expect(await fetchPost(post)).toMatchObject({
    canonicalUrl: LINK,
    text: "Low tide\n\n#sea",
    authorName: "Fern",
    authorHandle: "fern@shore.example",
    postedAt: Date.parse("2026-05-04T10:20:30Z"),
    counts: { likes: 12, reposts: 3, replies: 1 },
    contentWarning: undefined,
    links: [],
  });
});

test("a post keeps its warning, photo, poll, link card and quote", async () => {
  expect(await fetchPost(richPost)).toMatchObject({
    text: "Yes\n\n○ Boil\n○ Release",
    contentWarning: "Claws",
    media: [{ type: "image", alt: "A crab", width: 800 }],
    links: [{ title: "May tides" }],
    quotedItem: {
      text: "Any crabs?",
      authorHandle: "moss@bog.example",
      media: [{ type: "video" }],
    },
  });
});

test("a boost is the boosted post, under its home address", async () => {
  expect(await fetchPost({ ...post, reblog: quoted })).toMatchObject({
    canonicalUrl: quoted.url,
    text: "Any crabs?",
  });
});

test("a file that the server has not copied comes from the author's server", async () => {
  const file = { type: "unknown", remote_url: "https://bog.example/wave.mp4" };

  expect((await fetchPost({ ...post, media_attachments: [file] }))?.media).toEqual([
    { type: "video", remoteUrl: file.remote_url },
  ]);
});

test("a deleted post is unavailable", async () => {
  await expect(fetchPost({ error: "Record not found" })).rejects.toThrow(reasons.deleted);
});

test("a profile keeps its name and bio", async () => {
  const routes = {
    "https://shore.example/api/v1/accounts/lookup?acct=fern": json({
      ...account,
      note: "<p>Tides</p>",
    }),
  };

  expect(await handler.fetch(account.url, routes)).toMatchObject({
    authorName: "Fern",
    avatarUrl: account.avatar_static,
    text: "Tides",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(richPost, fetchPost)).toEqual([]);
});
