import { Text, type Element } from "domhandler";

import { parseWebUrl, siteOf } from "@/lib/links";
import { createElement, elementsNamed, names } from "@/services/html/nodes";

export const EMBEDS = names("audio embed iframe video");

/** Players and posts say so in their address. Other frames are adverts, trackers and buttons. */
const PLAYER = /embed|player|video|plugins\/post|\/v\//i;

/** Players that refuse to open on their own, each with the page that shows the same thing. */
const PAGES_OF_PLAYERS: [player: RegExp, page: string][] = [
  [
    /^https?:\/\/(?:www\.)?youtube(?:-nocookie)?\.com\/(?:embed|v)\/(?!videoseries)([\w-]+).*/,
    "https://www.youtube.com/watch?v=$1",
  ],
  [/^https?:\/\/player\.vimeo\.com\/video\/(\d+).*/, "https://vimeo.com/$1"],
];

/** The Reader loads nothing, so a video, a recording or a framed post becomes a link to it. */
export function linkToEmbed(embed: Element, baseUrl: string): Element | null {
  const { attribs } = elementsNamed(embed, "source")[0] ?? embed;
  const address = attribs["data-src"] || attribs["data-lazy-src"] || attribs.src;
  const url = address ? parseWebUrl(address, baseUrl) : null;
  const isFrame = embed.name === "iframe" || embed.name === "embed";
  if (!url || (isFrame && !PLAYER.test(url.host + url.pathname))) return null;

  const href = PAGES_OF_PLAYERS.reduce(
    (link, [player, page]) => link.replace(player, page),
    url.href,
  );
  const link = createElement("a", { href }, [new Text(`Open on ${siteOf(href)}`)]);
  return createElement("figure", {}, [createElement("figcaption", {}, [link])]);
}
