import { parseDate } from "@/lib/parseDate";
import type { CapturedLink, CapturedQuote, RemoteMedia } from "@/services/capture/capture";
import {
  attributeAt,
  audioAt,
  backgroundOf,
  distinctLinks,
  imageAt,
  isHost,
  joinParagraphs,
  linesAt,
  linkTo,
  listChoices,
  parseCount,
  parseDuration,
  parseMarkup,
  proseAt,
  read,
  reasonFor,
  reasons,
  selectAll,
  textAt,
  total,
  urlAt,
  videoAt,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { type Findings, type Platform, Unavailable } from "./platform";

/** Names have four characters or more, which leaves out private links: "/c/…" and "/+…". */
const channelPath = /^(?:\/s)?\/([a-z]\w{3,})(?:(?:\/\d+)?\/(\d+))?\/?$/i;
const ownPages =
  /^(joinchat|addstickers|addemoji|addlist|addtheme|share|proxy|socks|login|boost|invoice)$/;

/** Every class in a post's markup begins so. */
const POST = ".tgme_widget_message";
const PLAYERS = `${POST}_video_player, ${POST}_roundvideo_player`;

const ONLY_IN_APP = "Part of this post is only shown in Telegram's app.";

export const telegram: Platform = {
  name: "Telegram",
  wallTitle: /^Telegram($|: (Contact|View) @| Widget| Messenger| – )/,
  match(url) {
    if (!isHost(url, "t.me", "telegram.me", "telegram.dog")) return null;
    const [, name, number] = url.pathname.match(channelPath) ?? [];
    if (!name || ownPages.test(name)) return null;

    const channelUrl = `https://t.me/${name.toLowerCase()}`;
    if (number) {
      return {
        kind: "post",
        canonicalUrl: `${channelUrl}/${number}`,
        fetch: (http) => fetchPost(http, name, number),
      };
    }
    return {
      kind: "profile",
      canonicalUrl: channelUrl,
      deepLink: `tg://resolve?domain=${name}`,
      fetch: (http) => fetchProfile(http, name),
    };
  },
};

async function fetchPost(http: Http, name: string, number: string): Promise<Findings | null> {
  const response = await http.getText(`https://t.me/${name}/${number}?embed=1&mode=tme`);
  const page = parseMarkup(response.text);
  if (page.querySelector(`${POST}_error`)) throw new Unavailable(reasons.deleted);
  const post = selectAll(page, `${POST}[data-post]`).find((shown) => hasNumber(shown, number));
  if (!post) return null;

  const id = post.getAttribute("data-post") ?? "";
  const prose = proseAt(post, ".js-message_text");
  const body = joinParagraphs([prose.text, pollOf(post)]);
  const media = selectAll(post, `a${POST}_photo_wrap, ${PLAYERS}, audio`).flatMap(toMedia);
  const forwardedFrom = textAt(post, `${POST}_forwarded_from`);
  const reactions = selectAll(post, ".tgme_reaction");
  return {
    // Each item of an album has its own number, and they all show the same post.
    canonicalUrl: `https://t.me/${id.toLowerCase()}`,
    text: joinParagraphs([forwardedFrom, body]),
    authorName: textAt(post, `${POST}_owner_name`) ?? textAt(post, `${POST}_author_name`),
    authorHandle: id.split("/")[0],
    avatarUrl: urlAt(post, `${POST}_user_photo img`, "src"),
    postedAt: parseDate(attributeAt(post, `${POST}_date time`, "datetime")),
    counts: {
      likes: total(reactions.map((reaction) => parseCount(reaction.lastChild?.textContent ?? ""))),
      views: parseCount(textAt(post, `${POST}_views`)),
    },
    media,
    quotedItem: repliedTo(post),
    links: distinctLinks([...cardOf(post), ...prose.links]),
    error: !body && media.length === 0 ? ONLY_IN_APP : whatIsMissing(post),
  };
}

function hasNumber(post: Element, number: string): boolean {
  const albumItem = post.querySelector(`${POST}_grouped a[href$="/${number}?single"]`);
  return post.matches(`[data-post$="/${number}"]`) || albumItem !== null;
}

function whatIsMissing(post: Element): string | undefined {
  if (post.querySelector(`${POST}_document`)) return ONLY_IN_APP;
  return reasonFor({ noVideo: selectAll(post, PLAYERS).some((player) => !videoUrlOf(player)) });
}

/** A player may hold a second, blurred copy as its backdrop. */
const videoUrlOf = (player: Element) =>
  urlAt(player, ".js-message_video, .js-message_roundvideo", "src");

function toMedia(element: Element): RemoteMedia[] {
  if (element.matches("audio")) return audioAt(read(webUrl, element.getAttribute("src")));
  if (!element.matches(PLAYERS)) return imageAt(backgroundOf(element));

  const file = videoUrlOf(element);
  const posterUrl = backgroundOf(element.querySelector('[class*="video_thumb"]'));
  const durationSec = parseDuration(textAt(element, '[class*="video_duration"]'));
  // A large video comes as its poster alone.
  return file ? videoAt(file, { posterUrl, durationSec }) : imageAt(posterUrl);
}

function pollOf(post: Element): string | undefined {
  const question = textAt(post, `${POST}_poll_question`);
  const choices = selectAll(post, `${POST}_poll_option_text`);
  return question && `${question}\n${listChoices(choices.map((choice) => choice.textContent))}`;
}

function repliedTo(post: Element): CapturedQuote | undefined {
  const reply = post.querySelector(`a${POST}_reply`);
  if (!reply) return undefined;
  return {
    sourceUrl: read(webUrl, reply.getAttribute("href")),
    authorName: textAt(reply, `${POST}_author_name`),
    text: linesAt(reply, ".js-message_reply_text"),
  };
}

function cardOf(post: Element): CapturedLink[] {
  const card = post.querySelector(`${POST}_link_preview`);
  return linkTo(read(webUrl, card?.getAttribute("href")), {
    title: textAt(card, ".link_preview_title") ?? textAt(card, ".link_preview_site_name"),
    description: textAt(card, ".link_preview_description"),
    imageUrl: backgroundOf(
      card?.querySelector('[class*="link_preview"][style*="background-image"]'),
    ),
  });
}

async function fetchProfile(http: Http, name: string): Promise<Findings | null> {
  const response = await http.getText(`https://t.me/${name}`);
  const page = parseMarkup(response.text);
  if (!page.querySelector(".tgme_page")) return null;
  // A name that nobody has still gets a page, but one without a title.
  const title = textAt(page, ".tgme_page_title span") ?? textAt(page, ".tgme_page_title");
  if (!title) throw new Unavailable(reasons.noProfile);
  return {
    authorName: title,
    authorHandle: name,
    avatarUrl: urlAt(page, ".tgme_page_photo_image", "src"),
    text: linesAt(page, ".tgme_page_description"),
  };
}
