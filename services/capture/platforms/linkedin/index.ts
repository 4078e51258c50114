import type { Findings, Platform } from "@/services/capture/platforms/platform";
import {
  asApp,
  findJsonLd,
  firstFound,
  isHost,
  isWithin,
  parseMarkup,
  profileLink,
  read,
  shape,
  text,
  unescaped,
  urlAt,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { fromEmbed, fromPage, postUrl } from "./post";

const postPaths = [
  /^\/posts\/.*[-_](activity|ugcPost|share)-(\d+)(?:-[\w-]*)?\/?$/,
  /^(?:\/embed)?\/feed\/update\/urn:li:(activity|ugcPost|share):(\d+)/,
];
const profilePath = /^\/(in|company|school|showcase)\/([^/]+)/;

const pictureSchema = shape({ contentUrl: webUrl });
const profileSchema = shape({
  name: text,
  description: text,
  image: pictureSchema,
  logo: pictureSchema,
});

export const linkedin: Platform = {
  name: "LinkedIn",
  wallTitle:
    /^(LinkedIn(: Log In or Sign Up| Login.*)?|(Sign Up|Sign In|Join LinkedIn|Page not found)( \| LinkedIn)?)$/i,
  match(url) {
    if (isHost(url, "lnkd.in")) {
      return { kind: "post", resolve: (http) => resolveShortLink(http, url) };
    }
    if (!isWithin(url, "linkedin.com")) return null;

    const path = url.pathname.replace(/%3A/gi, ":");
    const [, type, id] = postPaths.map((pattern) => path.match(pattern)).find(Boolean) ?? [];
    if (type && id) {
      const post = { type, id };
      const address = `https://www.linkedin.com${path.replace(/^\/embed/, "")}`;
      return {
        kind: "post",
        canonicalUrl: postUrl(post),
        fetch: (http) =>
          firstFound(
            () => fromPage(http, address, post),
            () => fromEmbed(http, post),
          ),
      };
    }

    const [profile, section, name] = path.match(profilePath) ?? [];
    if (!profile || !name) return null;
    const address = `https://www.linkedin.com${profile}`;
    return profileLink({
      canonicalUrl: address.toLowerCase(),
      handle: unescaped(name),
      fetch: (http) => fetchProfile(http, address, section === "in" ? "Person" : "Organization"),
    });
  },
};

/** A link to another site stops at a page that names it. */
async function resolveShortLink(http: Http, url: URL): Promise<string> {
  const response = await http.getText(url.href);
  const exit = 'a[data-tracking-control-name="external_url_click"]';
  const hasLeft = !isWithin(new URL(response.url), "lnkd.in", "linkedin.com");
  return hasLeft ? response.url : (urlAt(parseMarkup(response.text), exit, "href") ?? response.url);
}

async function fetchProfile(http: Http, address: string, type: string): Promise<Findings | null> {
  const page = await http.getText(address, asApp);
  const profile = read(profileSchema, findJsonLd(page.text, type));
  if (!profile?.name) return null;
  return {
    authorName: profile.name,
    avatarUrl: (profile.logo ?? profile.image)?.contentUrl,
    text: profile.description,
  };
}
