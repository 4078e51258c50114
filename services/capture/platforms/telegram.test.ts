import { reasons } from "@/services/capture/reading";
import { html } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { telegram } from "./telegram";

const handler = handlerOf(telegram);
const LINK = "https://t.me/tides/60";

/** In these parts of a post, "~" stands for the prefix that its classes share. */
function fetchPost(parts: Record<string, string>, link = LINK) {
  const markup = `<div class="~" data-post="Tides/60">${Object.values(parts).join("")}</div>`;
  return handler.fetch(link, { [link]: html(markup.replaceAll("~", "tgme_widget_message")) });
}

const painted = (name: string) => `style="background-image:url('https://cdn.example/${name}')"`;
const post = {
  author: '<a class="~_owner_name">Tide Times</a>',
  text: `<div class="~_text js-message_text"><i class="emoji" ${painted("emoji.png")}>🌊</i> Low tide<br>at six</div>`,
  reactions:
    '<span class="tgme_reaction"><i>🔥</i>1.2K</span><span class="tgme_reaction"><i>👍</i>3</span>',
  footer:
    '<span class="~_views">5.83M</span><a class="~_date"><time datetime="2026-05-04T10:20:30+00:00"></time></a>',
};
const player = (
  video: string,
) => `<a class="~_video_player"><i class="~_video_thumb" ${painted("poster.jpg")}></i>
  ${video}<time class="message_video_duration">1:05</time></a>`;
const richPost = {
  reply: `<a class="~_reply" href="https://t.me/tides/59"><i class="~_reply_thumb" ${painted("thumb.jpg")}></i>
    <div class="~_text js-message_reply_text">Any crabs?</div></a>`,
  ...post,
  album: `<div class="~_grouped"><a class="~_photo_wrap" href="https://t.me/tides/61?single" ${painted("crab.jpg")}></a>
    ${player('<video class="js-message_video" src="https://cdn.example/wave.mp4?token=a"></video>')}</div>`,
  card: '<a class="~_link_preview" href="https://tides.example/may"><div class="link_preview_title">May tides</div></a>',
};

test.each([
  "https://t.me/s/Tides/60",
  "https://telegram.me/tides/60?single",
  "https://t.me/tides/4/60",
])("%s is the same post", (link) => {
  expect(handler.match(link)?.canonicalUrl).toBe(LINK);
});

test.each(["https://t.me/c/1234/60", "https://t.me/+AbCd", "https://t.me/joinchat/AbCd"])(
  "the private link %s is left to be a card",
  (link) => {
    expect(handler.match(link)).toBeNull();
  },
);

test("a post keeps its channel, text, date and counts", async () => {
  expect(await fetchPost(post)).toMatchObject({
    text: "🌊 Low tide\nat six",
    authorName: "Tide Times",
    authorHandle: "Tides",
    postedAt: Date.parse("2026-05-04T10:20:30Z"),
    counts: { likes: 1203, views: 5_830_000 },
    media: [],
    error: undefined,
  });
});

test("an album keeps its photo, its video, its link card and the post that it answers", async () => {
  expect(await fetchPost(richPost)).toMatchObject({
    text: "🌊 Low tide\nat six",
    media: [
      { remoteUrl: "https://cdn.example/crab.jpg" },
      { remoteUrl: "https://cdn.example/wave.mp4?token=a", durationSec: 65 },
    ],
    links: [{ url: "https://tides.example/may", title: "May tides" }],
    quotedItem: { text: "Any crabs?", sourceUrl: "https://t.me/tides/59" },
  });
});

test("a link to one item of an album is the whole album", async () => {
  expect((await fetchPost(richPost, "https://t.me/tides/61"))?.canonicalUrl).toBe(LINK);
});

test("a video that is too big keeps its poster, as a partial save", async () => {
  expect(await fetchPost({ ...post, video: player("Media is too big") })).toMatchObject({
    media: [{ type: "image", remoteUrl: "https://cdn.example/poster.jpg" }],
    error: reasons.noVideo,
  });
});

test("a deleted post is unavailable", async () => {
  await expect(fetchPost({ error: '<div class="~_error">Post not found</div>' })).rejects.toThrow(
    reasons.deleted,
  );
});

const fetchProfile = (markup: string) =>
  handler.fetch("https://t.me/s/tides", {
    "https://t.me/tides": html(`<div class="tgme_page">${markup}</div>`),
  });

test("a channel keeps its name and description", async () => {
  const markup =
    '<div class="tgme_page_title"><span>Tide Times</span><i>✔</i></div><div class="tgme_page_description">Daily</div>';

  expect(await fetchProfile(markup)).toMatchObject({ authorName: "Tide Times", text: "Daily" });
});

test("a name that nobody has is unavailable", async () => {
  await expect(fetchProfile("")).rejects.toThrow(reasons.noProfile);
});

test("no damaged part makes the handler throw", async () => {
  expect(await crashesOnDamage(richPost, fetchPost)).toEqual([]);
});
