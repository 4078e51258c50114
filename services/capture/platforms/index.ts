import { applePodcasts } from "./applePodcasts";
import { bilibili } from "./bilibili";
import { bluesky } from "./bluesky";
import { douyin } from "./douyin";
import { facebook } from "./facebook";
import { instagram } from "./instagram";
import { linkedin } from "./linkedin";
import { mastodon } from "./mastodon";
import { naverBlog } from "./naverBlog";
import { niconico } from "./niconico";
import { pinterest } from "./pinterest";
import type { Platform } from "./platform";
import { reddit } from "./reddit";
import { rednote } from "./rednote";
import { snapchat } from "./snapchat";
import { spotify } from "./spotify";
import { substack } from "./substack";
import { telegram } from "./telegram";
import { threads } from "./threads";
import { tiktok } from "./tiktok";
import { tumblr } from "./tumblr";
import { twitch } from "./twitch";
import { vimeo } from "./vimeo";
import { vk } from "./vk";
import { weibo } from "./weibo";
import { x } from "./x";
import { youtube } from "./youtube";

/** A link goes to the first of these that knows it. */
export const platforms: Platform[] = [
  applePodcasts,
  bilibili,
  bluesky,
  douyin,
  facebook,
  instagram,
  linkedin,
  naverBlog,
  niconico,
  pinterest,
  reddit,
  rednote,
  snapchat,
  spotify,
  telegram,
  threads,
  tiktok,
  tumblr,
  twitch,
  vimeo,
  vk,
  weibo,
  x,
  youtube,
  // These live on any host and are known by a path's shape, so they come last.
  substack,
  mastodon,
];
