import { parseWebUrl } from "./links";

const playerHosts = new Set([
  "www.youtube.com",
  "www.youtube-nocookie.com",
  "player.vimeo.com",
  "player.twitch.tv",
  "clips.twitch.tv",
  "player.bilibili.com",
  "embed.nicovideo.jp",
  "open.spotify.com",
  "embed.podcasts.apple.com",
]);

/** These hosts also serve pages that anyone can write, so only the player's own path counts. */
const playerPages = [
  /^www\.tiktok\.com\/player\/v1\/\d+$/,
  /^open\.douyin\.com\/player\/video$/,
  /^vk\.com\/video_ext\.php$/,
];

function isPlayer({ hostname, pathname }: URL): boolean {
  return playerHosts.has(hostname) || playerPages.some((page) => page.test(hostname + pathname));
}

export function toEmbedHtml(playerUrl: string): string {
  return `<iframe src="${playerUrl.replaceAll("&", "&amp;").replaceAll('"', "%22")}"></iframe>`;
}

/**
 * The official player that an item's `embedHtml` names. That HTML may have come from a sync
 * folder or an archive, so it is never shown itself, and only a known player is accepted.
 */
export function playerUrlOf(embedHtml: string | null): URL | null {
  const source = embedHtml?.match(/ src="([^"]+)"/)?.[1];
  const url = source ? parseWebUrl(source.replaceAll("&amp;", "&")) : null;
  return url?.protocol === "https:" && isPlayer(url) ? url : null;
}
