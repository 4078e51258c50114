import { reasons } from "@/services/capture/reading";
import { page } from "@/test/fakes/Fetcher";
import { html, json, redirect } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf, inAttribute } from "@/test/helpers/platforms";

import { reddit } from "./index";

const handler = handlerOf(reddit);
const LINK = "https://www.reddit.com/r/tides/comments/abc12/";
const EMBED = "https://embed.reddit.com/r/tides/comments/abc12/";

function embed(record: object, content = "") {
  const post = { id: "t3_abc12", created_timestamp: 1777890030000, ...record };
  return html(`<shreddit-screenview-data data="${inAttribute({ post })}"></shreddit-screenview-data>
    <a href="https://www.reddit.com/user/fern/?utm_source=embed">fern</a>
    <a id="embed-title"><h1>Low tide</h1></a>${content}
    <faceplate-number number="12"></faceplate-number><a>View 3 comments</a>
    <img src="https://tracker.example/pixel.gif" hidden>`);
}
const fetchPost = (record: object, content?: string, otherRoutes = {}) =>
  handler.fetch(LINK, { [EMBED]: embed(record, content), ...otherRoutes });

const body = (markup: string) => `<div id="t3_abc12-post-rtjson-content">${markup}</div>`;
const gallery = `<gallery-carousel>
  <li><img src="https://preview.redd.it/low-tide-v0-one.jpg?width=640"></li>
  <li><img src="https://cf.preview.redd.it/low-tide-v0-two.png?width=640"></li>
</gallery-carousel>`;
const uploads = [
  { remoteUrl: "https://i.redd.it/one.jpg" },
  { remoteUrl: "https://i.redd.it/two.png" },
];

const file = (height: number) => ({
  source: { url: `https://packaged.example/${height}.mp4`, dimensions: { height } },
});
const video = {
  record: { type: "video", url: "https://v.redd.it/wave", nsfw: true },
  packaged: { playbackMp4s: { duration: 45, permutations: [file(720), file(360)] } },
};
const fetchVideo = ({ record, packaged }: { record: object; packaged: object }) =>
  fetchPost(
    record,
    `<shreddit-player src="https://v.redd.it/wave/HLSPlaylist.m3u8" packaged-media-json="${inAttribute(packaged)}"></shreddit-player>`,
  );

test.each([
  "https://old.reddit.com/r/Tides/comments/abc12/low_tide/?share_id=x",
  "https://www.reddit.com/user/fern/comments/abc12",
  "https://reddit.com/gallery/abc12",
  "https://redd.it/abc12",
])("%s is the same post", (link) => {
  expect(handler.match(link)?.canonicalUrl).toBe("https://www.reddit.com/comments/abc12/");
});

test("a share link is followed, even to a wall", async () => {
  const link = "https://www.reddit.com/r/tides/s/Xy12";

  expect(await handler.resolve(link, { [link]: redirect(LINK), [LINK]: { status: 403 } })).toBe(
    LINK,
  );
});

test("a text post keeps its title, body, author, date and counts", async () => {
  expect(
    await fetchPost({ type: "text" }, body("<p>At six.</p><p>Bring boots.</p>")),
  ).toMatchObject({
    title: "Low tide",
    text: "At six.\n\nBring boots.",
    authorHandle: "fern",
    postedAt: 1777890030000,
    counts: { likes: 12, replies: 3 },
    media: [],
    error: undefined,
  });
});

test("a gallery keeps each upload, and takes its caption from the post's page", async () => {
  const postPage = html(
    `<shreddit-post id="t3_abc12" post-title="Low tide">${body("Two crabs")}</shreddit-post>`,
  );

  expect(await fetchPost({ type: "gallery" }, gallery, { [LINK]: postPage })).toMatchObject({
    media: uploads,
    text: "Two crabs",
  });
});

test("a video is its largest file with sound", async () => {
  expect((await fetchVideo(video))?.media).toMatchObject([
    { remoteUrl: "https://packaged.example/720.mp4", durationSec: 45 },
  ]);
});

test("a video that is not packaged yet is its stream", async () => {
  expect((await fetchVideo({ ...video, packaged: {} }))?.media).toMatchObject([{ isHls: true }]);
});

test("a crosspost keeps the slides of an original in an unknown subreddit", async () => {
  const findings = await fetchPost(
    { type: "crosspost", url: "https://www.reddit.com/gallery/def34" },
    "",
    {
      "https://embed.reddit.com/r/_/comments/def34/": html(
        '<div id="canonical-url-updater" value="https://www.reddit.com/r/crabs/comments/def34/x/"></div>',
      ),
      "https://embed.reddit.com/r/crabs/comments/def34/": embed({ id: "t3_def34" }, gallery),
    },
  );

  expect(findings).toMatchObject({ media: uploads, error: undefined });
});

test("a link to a comment says that only the post was kept", async () => {
  const findings = await handler.fetch(`${LINK}comment/xyz9/`, { [EMBED]: embed({}) });

  expect(findings?.error).toMatch(/not the comment/);
});

test("when the embed and the page are blocked, oEmbed gives the title", async () => {
  const routes = {
    [EMBED]: { status: 403 },
    "https://www.reddit.com/oembed": json({ title: "Low tide" }),
  };

  expect(await handler.fetch(LINK, routes)).toMatchObject({
    title: "Low tide",
    error: expect.stringMatching(/only the title/),
  });
});

const deletedNotice = "<p>This post has been deleted.</p>";

test("a deleted post is unavailable", async () => {
  await expect(fetchPost({}, deletedNotice)).rejects.toThrow(reasons.deleted);
});

test("a post that only quotes the deletion notice is kept", async () => {
  expect((await fetchPost({}, body(deletedNotice)))?.text).toBe("This post has been deleted.");
});

test("a walled profile keeps the name from its link", async () => {
  const routes = { "https://www.reddit.com/user/Fern/": page({ title: "Reddit" }) };

  expect(await handler.fetch("https://reddit.com/u/Fern", routes)).toEqual({
    authorHandle: "Fern",
    error: reasons.onlyHandle,
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(video, fetchVideo)).toEqual([]);
});
