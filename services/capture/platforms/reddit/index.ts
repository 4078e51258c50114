import type { Findings, Platform, PlatformLink } from "@/services/capture/platforms/platform";
import {
  asBrowser,
  bioAndAvatarIn,
  filesOnly,
  firstFound,
  getJson,
  getTags,
  imageAt,
  isHost,
  isWithin,
  metaTag,
  optional,
  profileLink,
  read,
  shape,
  shortLinkTo,
  text,
  webUrl,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { fromEmbed } from "./embed";
import { fromPage } from "./page";
import { isDeletedTitle, type PostAddress, postUrl, postUrlIn, subredditOf } from "./post";

const sharePath = /^\/(r|u|user)\/[\w-]+\/s\/\w+/;
const postPath =
  /^(?:\/(r|u|user)\/([\w.-]+))?\/(?:comments|gallery)\/([a-z\d]+)(?:\/[^/]*\/([a-z\d]+))?/i;
const profilePath = /^\/(?:u|user)\/([\w-]+)(?:\/(?:overview|submitted|comments))?\/?$/;

const NO_COMMENT = "The post was kept, but not the comment that the link points to.";

const oEmbedSchema = shape({ title: text, author_name: text, html: text });

export const reddit: Platform = {
  name: "Reddit",
  wallTitle:
    /^(Reddit( - (The heart of the internet|Dive into anything|Please wait.*))?|Blocked|Welcome to Reddit)$/i,
  match(url) {
    if (isHost(url, "redd.it")) {
      const id = url.pathname.match(/^\/([a-z\d]+)\/?$/i)?.[1];
      return id ? postLink({ id: id.toLowerCase() }) : null;
    }
    if (!isWithin(url, "reddit.com")) return null;
    if (sharePath.test(url.pathname)) return shortLinkTo(reddit, "post", url);

    const picture = url.pathname === "/media" && read(webUrl, url.searchParams.get("url"));
    if (picture) {
      const findings = { media: imageAt(picture), mediaHeaders: filesOnly };
      return { kind: "post", canonicalUrl: picture, fetch: async () => findings };
    }

    const [, section, name, id, comment] = url.pathname.match(postPath) ?? [];
    if (!id) return matchProfile(url);
    const link = postLink({ id: id.toLowerCase(), subreddit: subredditOf(section, name) });
    return comment ? asCommentLink(link) : link;
  },
};

function postLink(post: PostAddress): PlatformLink {
  return {
    kind: "post",
    // Many links do not name the subreddit, so it is taken from the post once that is read.
    canonicalUrl: postUrl({ id: post.id }),
    fetch: (http) =>
      firstFound(
        () => fromEmbedWithCaption(http, post),
        () => fromPage(http, post),
        () => fromOEmbed(http, post),
      ),
  };
}

function asCommentLink(link: PlatformLink): PlatformLink {
  return {
    ...link,
    async fetch(http) {
      const post = await link.fetch(http);
      return post && { ...post, error: post.error ?? NO_COMMENT };
    },
  };
}

/** The embed is the surer route, but it leaves out the words under a picture, video or link. */
async function fromEmbedWithCaption(http: Http, post: PostAddress): Promise<Findings | null> {
  const embed = await fromEmbed(http, post);
  if (!embed || embed.text) return embed;
  const page = await optional(fromPage(http, post));
  return page?.text ? { ...embed, text: page.text, links: page.links } : embed;
}

async function fromOEmbed(http: Http, post: PostAddress): Promise<Findings | null> {
  const address = withQuery("https://www.reddit.com/oembed", { url: postUrl(post) });
  const embed = await getJson(http, address, oEmbedSchema);
  if (!embed?.title || isDeletedTitle(embed.title)) return null;
  return {
    canonicalUrl: postUrlIn(embed.html ?? "", post),
    title: embed.title,
    authorHandle: embed.author_name,
    error: "Reddit showed only the title of this post.",
  };
}

function matchProfile(url: URL): PlatformLink | null {
  const name = url.pathname.match(profilePath)?.[1];
  if (!name) return null;
  return profileLink({
    canonicalUrl: `https://www.reddit.com/user/${name.toLowerCase()}/`,
    handle: name,
    fetch: (http) => fetchProfile(http, name),
  });
}

async function fetchProfile(http: Http, name: string): Promise<Findings | null> {
  const tags = await getTags(http, `https://www.reddit.com/user/${name}/`, asBrowser);
  const isShown = metaTag(tags, "og:title")?.toLowerCase().includes(`u/${name.toLowerCase()}`);
  return isShown ? bioAndAvatarIn(tags) : null;
}
