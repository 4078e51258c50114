import type { CapturedPost, CapturedQuote, RemoteMedia } from "@/services/capture/capture";
import { mediaTypeOfName } from "@/services/capture/directFile";
import {
  audioAt,
  count,
  date,
  distinctLinks,
  flag,
  getJson,
  htmlText,
  imageAt,
  joinParagraphs,
  linkTo,
  list,
  listChoices,
  numeric,
  parseFragment,
  proseOf,
  type Read,
  reasonFor,
  reasons,
  removeAll,
  shape,
  text,
  videoAt,
  webUrl,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { type Findings, type Platform, Unavailable } from "./platform";

const postPaths = [
  /^\/@[^/]+\/(\d+)(?:\/embed)?\/?$/,
  /^(?:(?:\/ap)?\/users\/[^/]+)?\/statuses\/(\d+)(?:\/embed|\/activity)?\/?$/,
  // Pleroma and Akkoma, which answer the same API.
  /^\/notice\/([a-z\d]{18})$/i,
];
const profilePath = /^\/(?:@|users\/)([\w.-]+)(?:@([\w.-]+))?(?:\/(?:with_replies|media))?\/?$/;

const accountSchema = shape({
  acct: text,
  url: webUrl,
  display_name: text,
  note: htmlText,
  avatar: webUrl,
  avatar_static: webUrl,
  header_static: webUrl,
  emojis: list(shape({ shortcode: text })),
});

const attachmentSchema = shape({
  type: text,
  url: webUrl,
  remote_url: webUrl,
  preview_url: webUrl,
  description: text,
  meta: shape({ original: shape({ width: numeric, height: numeric, duration: numeric }) }),
});

const quotedFields = {
  url: webUrl,
  account: accountSchema,
  content: text,
  spoiler_text: text,
  sensitive: flag,
  created_at: date,
  media_attachments: list(attachmentSchema),
};
const statusFields = {
  ...quotedFields,
  favourites_count: count,
  reblogs_count: count,
  replies_count: count,
  card: shape({ url: webUrl, title: text, description: text, image: webUrl }),
  poll: shape({ options: list(shape({ title: text })) }),
  quote: shape({ state: text, quoted_status: shape(quotedFields) }),
};
const answerSchema = shape({ ...statusFields, id: text, error: text, reblog: shape(statusFields) });
type Status = Read<typeof answerSchema>;

/** Any host may be an instance, so a link counts only once that host's API has answered like one. */
export const mastodon: Platform = {
  name: "Mastodon",
  match(url) {
    const path = url.pathname.replace(/^\/(web|deck)\//, "/").replaceAll("%40", "@");
    const id = postPaths.map((pattern) => path.match(pattern)?.[1]).find(Boolean);
    if (id) {
      return {
        kind: "post",
        isTentative: true,
        canonicalUrl: `${url.origin}/statuses/${id}`,
        fetch: (http) => fetchPost(http, url, id),
      };
    }

    const [, user, home = url.host] = path.match(profilePath) ?? [];
    if (!user) return null;
    return {
      kind: "profile",
      isTentative: true,
      canonicalUrl: `https://${home}/@${user}`,
      fetch: (http) => fetchProfile(http, url, home === url.host ? user : `${user}@${home}`),
    };
  },
};

async function fetchPost(http: Http, { origin, host }: URL, id: string): Promise<Findings | null> {
  const answer = await getJson(http, `${origin}/api/v1/statuses/${id}`, answerSchema);
  if (answer?.error === "Record not found") throw new Unavailable(reasons.deleted);
  if (answer?.id !== id || !answer.account?.acct) return null;

  const status: Status = answer.reblog ?? answer;
  const { card, quote } = status;
  const quoted = quote?.state === "accepted" ? quote.quoted_status : undefined;
  const content = parseFragment(status.content);
  // This line links to the quoted post, for apps that cannot show it.
  if (quoted) removeAll(content, ".quote-inline");
  const prose = proseOf(content);
  const choices = listChoices(status.poll?.options?.map(({ title }) => title));

  return {
    ...toPost(status, host),
    canonicalUrl: status.url,
    text: joinParagraphs([prose.text, choices]),
    counts: {
      likes: status.favourites_count,
      reposts: status.reblogs_count,
      replies: status.replies_count,
    },
    quotedItem: quoted && toQuote(quoted, host),
    links: distinctLinks([
      ...linkTo(card?.url, {
        title: card?.title,
        description: card?.description,
        imageUrl: card?.image,
      }),
      ...prose.links,
    ]),
    error: reasonFor({ noQuote: quote?.state !== undefined && !quoted }),
  };
}

function toPost(status: Status, host: string): CapturedPost {
  const media = status.media_attachments?.flatMap(toMedia) ?? [];
  const hasSensitiveMedia = status.sensitive && media.length > 0;
  return {
    ...toAuthor(status.account ?? {}, host),
    postedAt: status.created_at,
    contentWarning: status.spoiler_text ?? (hasSensitiveMedia ? "Sensitive content" : undefined),
    media,
  };
}

function toQuote(status: Status, host: string): CapturedQuote {
  const prose = proseOf(parseFragment(status.content));
  return { ...toPost(status, host), text: prose.text, sourceUrl: status.url };
}

function toMedia(attachment: Read<typeof attachmentSchema>): RemoteMedia[] {
  const { url, remote_url: original, description: alt, preview_url: posterUrl } = attachment;
  const { width, height, duration: durationSec } = attachment.meta?.original ?? {};
  switch (attachment.type) {
    case "image":
      return imageAt(url ?? original, { alt, width, height });
    case "video":
    case "gifv":
      return videoAt(url ?? original, { alt, width, height, posterUrl, durationSec });
    case "audio":
      return audioAt(url ?? original, { alt, durationSec });
    default: {
      // The server has not copied this file from the author's, and does not know its type.
      const remoteUrl = original ?? url;
      return remoteUrl ? [{ type: mediaTypeOfName(remoteUrl) ?? "image", remoteUrl, alt }] : [];
    }
  }
}

function toAuthor(account: Read<typeof accountSchema>, host: string): CapturedPost {
  const { acct, emojis = [] } = account;
  // A server's own emoji are pictures, which a name cannot hold.
  const name = account.display_name?.replace(/:(\w+):/g, (written, code) =>
    emojis.some(({ shortcode }) => shortcode === code) ? "" : written,
  );
  return {
    authorName: name?.replace(/\s+/g, " ").trim() || undefined,
    authorHandle: acct && (acct.includes("@") ? acct : `${acct}@${host}`),
    avatarUrl: unlessPlaceholder(account.avatar_static ?? account.avatar),
  };
}

const unlessPlaceholder = (url?: string) => (url?.endsWith("/missing.png") ? undefined : url);

async function fetchProfile(
  http: Http,
  { origin, host }: URL,
  acct: string,
): Promise<Findings | null> {
  const account = await getJson(
    http,
    withQuery(`${origin}/api/v1/accounts/lookup`, { acct }),
    accountSchema,
  );
  if (!account?.acct) return null;
  return {
    ...toAuthor(account, host),
    canonicalUrl: account.url,
    coverUrl: unlessPlaceholder(account.header_static),
    text: account.note,
  };
}
