import { playerUrlOf, toEmbedHtml } from "@/lib/embed";
import { isTentative, matchPlatform } from "@/services/capture/matchPlatform";

import { platforms } from "./index";

/** Mastodon is missing, because it may be on any host. */
const links = {
  X: "https://x.com/fern/status/1204",
  Bluesky: "https://bsky.app/profile/fern.example/post/3kabc",
  Threads: "https://threads.com/@fern/post/DTidePool_1",
  Reddit: "https://reddit.com/r/tides/comments/abc123/low_tide/",
  Tumblr: "https://tumblr.com/fern/700000000000000001",
  LinkedIn: "https://linkedin.com/in/fern",
  Pinterest: "https://pinterest.com/pin/1204/",
  Telegram: "https://t.me/fernmoss/1204",
  Instagram: "https://instagram.com/p/DTidePool_1/",
  Facebook: "https://facebook.com/fern/posts/1204",
  TikTok: "https://tiktok.com/@fern/video/7600000000000000001",
  Snapchat: "https://snapchat.com/@fern",
  YouTube: "https://youtube.com/watch?v=Tide_pool-1",
  Vimeo: "https://vimeo.com/1204",
  Twitch: "https://twitch.tv/videos/1204",
  Bilibili: "https://bilibili.com/video/BV1Tide4Pool",
  niconico: "https://nicovideo.jp/watch/sm1204",
  Weibo: "https://weibo.com/7000001/TidePool1",
  RedNote: "https://xiaohongshu.com/explore/6a0000000000000000000001",
  Douyin: "https://douyin.com/video/7600000000000000001",
  VK: "https://vk.com/wall-7_1204",
  "Naver Blog": "https://blog.naver.com/fern/1204",
  Substack: "https://substack.com/@fern/note/c-1204",
  "Apple Podcasts": "https://podcasts.apple.com/us/podcast/tides/id7?i=1204",
  Spotify: "https://open.spotify.com/episode/TidePool00000000000001",
};

function platformOf(link: string): string | undefined {
  const match = matchPlatform(platforms, link);
  return match && !isTentative(match) ? match.platform.name : undefined;
}

function lookAlikesOf(link: string): string[] {
  const { host } = new URL(link);
  const hosts = [
    `not${host}`,
    `${host}.shore.example`,
    `${host}@shore.example`,
    `shore.example/${host}`,
  ];
  return hosts.map((other) => link.replace(host, other));
}

test("every platform is listed once", () => {
  const names = platforms.map(({ name }) => name);

  expect(names.sort()).toEqual([...Object.keys(links), "Mastodon"].sort());
});

test.each(Object.entries(links))("a link to %s reaches its handler", (name, link) => {
  expect(platformOf(link)).toBe(name);
});

test.each(Object.entries(links))("hosts that only look like %s match nothing", (_name, link) => {
  expect(lookAlikesOf(link).filter(platformOf)).toEqual([]);
});

test("every player is one that the app accepts", () => {
  const players = Object.values(links).flatMap((address) => {
    const link = matchPlatform(platforms, address)?.link;
    return (link && "fetch" in link && link.embedUrl) || [];
  });

  expect(players).not.toEqual([]);
  expect(players.filter((player) => !playerUrlOf(toEmbedHtml(player)))).toEqual([]);
});
