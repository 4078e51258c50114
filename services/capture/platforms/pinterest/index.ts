import { type Findings, type Platform, Unavailable } from "@/services/capture/platforms/platform";
import {
  firstFound,
  getJson,
  imageAt,
  isHost,
  list,
  numeric,
  reasons,
  shape,
  shortLinkTo,
  text,
  webUrl,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { pinSchema, toFindings } from "./pin";

const SITE = "https://www.pinterest.com";
const pinterestHost = /^([a-z]+\.)?pinterest\.(com|[a-z]{2}|com?\.[a-z]{2})$/;
const pinPath = /^\/pin\/(?:[^/]*--)?([\w-]+)(?:\/|$)/;
const profilePath = /^\/(\w{3,30})(?:\/_(?:created|saved))?\/?$/;
const ownPages = /^(pin|ideas|search|today|explore|settings|login|business|videos|shopping)$/;

const resourceSchema = shape({
  resource_response: shape({ data: pinSchema, error: shape({ http_status: numeric }) }),
});
const widgetSchema = shape({ data: list(pinSchema) });
const oEmbedSchema = shape({ title: text, author_name: text, thumbnail_url: webUrl });
const userSchema = shape({
  resource_response: shape({
    data: shape({ username: text, full_name: text, about: text, image_xlarge_url: webUrl }),
  }),
});

export const pinterest: Platform = {
  name: "Pinterest",
  wallTitle: /^Pinterest( Login| - \p{L}+)?$/u,
  match(url) {
    if (isHost(url, "pin.it")) {
      return { kind: "post", resolve: (http) => resolveShortLink(http, url) };
    }
    if (!pinterestHost.test(url.hostname)) return null;

    const id = url.pathname.match(pinPath)?.[1];
    if (id) {
      const canonicalUrl = `${SITE}/pin/${id}/`;
      return {
        kind: "post",
        canonicalUrl,
        fetch: (http) =>
          firstFound(
            () => fromResource(http, id),
            () => fromWidget(http, id),
            () => fromOEmbed(http, canonicalUrl),
          ),
      };
    }

    const username = url.pathname.match(profilePath)?.[1]?.toLowerCase();
    if (!username || ownPages.test(username)) return null;
    return {
      kind: "profile",
      canonicalUrl: `${SITE}/${username}/`,
      deepLink: `pinterest://user/${username}`,
      fetch: (http) => fetchProfile(http, username),
    };
  },
};

async function resolveShortLink(http: Http, url: URL): Promise<string> {
  const target = await shortLinkTo(pinterest, "post", url).resolve(http);
  // A link to a pin that is gone ends on the front page.
  if (new URL(target).pathname === "/") throw new Unavailable(reasons.deleted);
  return target;
}

function resourceUrl(name: string, pagePath: string, options: object): string {
  const data = JSON.stringify({ options, context: {} });
  return withQuery(`${SITE}/resource/${name}/get/`, { source_url: pagePath, data });
}

/** A resource is refused unless the request names a page's script, brackets and all. */
const askedBy = (script: string) => ({ headers: { "X-Pinterest-PWS-Handler": script } });

async function fromResource(http: Http, id: string): Promise<Findings | null> {
  const address = resourceUrl("PinResource", `/pin/${id}/`, { id, field_set_key: "detailed" });
  const answer = await getJson(http, address, resourceSchema, askedBy("www/pin/[id].js"));
  const { data: pin, error } = answer?.resource_response ?? {};
  if (error?.http_status === 404) throw new Unavailable(reasons.deleted);
  return pin?.id === id ? toFindings(pin) : null;
}

async function fromWidget(http: Http, id: string): Promise<Findings | null> {
  const address = `https://widgets.pinterest.com/v3/pidgets/pins/info/?pin_ids=${id}`;
  const answer = await getJson(http, address, widgetSchema);
  // A deleted pin is listed too, as little more than its id.
  const pin = answer?.data?.find((candidate) => candidate.id === id && candidate.images);
  return pin ? toFindings(pin) : null;
}

async function fromOEmbed(http: Http, url: string): Promise<Findings | null> {
  const embed = await getJson(http, withQuery(`${SITE}/oembed.json`, { url }), oEmbedSchema);
  if (!embed?.thumbnail_url) return null;
  return {
    title: embed.title,
    authorName: embed.author_name,
    media: imageAt(embed.thumbnail_url),
    error: "Pinterest showed only a small preview of this pin.",
  };
}

async function fetchProfile(http: Http, username: string): Promise<Findings | null> {
  const address = resourceUrl("UserResource", `/${username}/`, {
    username,
    field_set_key: "unauth_profile",
  });
  const answer = await getJson(http, address, userSchema, askedBy("www/[username]/_created.js"));
  const user = answer?.resource_response?.data;
  if (!user?.username) return null;
  return {
    authorName: user.full_name,
    authorHandle: user.username,
    avatarUrl: user.image_xlarge_url,
    text: user.about,
  };
}
