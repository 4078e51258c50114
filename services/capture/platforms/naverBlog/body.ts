import { siteOf } from "@/lib/links";
import type { RemoteMedia } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  asArticle,
  best,
  getJson,
  jsonString,
  list,
  numeric,
  optional,
  type Read,
  read,
  reasonFor,
  secureUrl,
  selectAll,
  shape,
  text,
  videoAt,
  webUrl,
  withQuery,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

const VIDEO_API = "https://apis.naver.com/rmcnmv/rmcnmv/vod/play/v2.0";

/** A block's settings. Naver's own videos have a `vid`, and those of other sites an `inputUrl`. */
const moduleSchema = jsonString(
  shape({ data: shape({ vid: text, inkey: text, thumbnail: secureUrl, inputUrl: webUrl }) }),
);
const filesSchema = shape({
  videos: shape({ list: list(shape({ source: secureUrl, size: numeric, duration: numeric })) }),
});

type Settings = NonNullable<Read<typeof moduleSchema>["data"]>;

export async function readBody(http: Http, body: Element, address: string): Promise<Findings> {
  const ownVideos = replacePlayers(body, address).filter(({ vid }) => vid);
  const videos = (await Promise.all(ownVideos.map((video) => fetchVideo(http, video)))).flat();
  sharpenPictures(body);
  nameBlocks(body);
  dropSpacers(body);

  const { media: pictures = [], ...post } = asArticle(body, "Naver Blog");
  return {
    ...post,
    media: [...pictures, ...videos],
    error: reasonFor({ noVideo: videos.length < ownVideos.length }),
  };
}

/** The Reader runs no player, so each becomes a link to where it plays. */
function replacePlayers(body: Element, address: string): Settings[] {
  return selectAll(body, "script[data-module], script[data-module-v2]").flatMap((script) => {
    const settings = read(
      moduleSchema,
      script.getAttribute("data-module") ?? script.getAttribute("data-module-v2"),
    )?.data;
    const target = settings?.vid ? address : settings?.inputUrl;
    if (!settings || !target) return [];
    const link = replaceTag(script, "a");
    link.setAttribute("href", target);
    link.textContent = `Watch on ${siteOf(target)}`;
    return settings;
  });
}

async function fetchVideo(
  http: Http,
  { vid = "", inkey = "", thumbnail }: Settings,
): Promise<RemoteMedia[]> {
  const address = withQuery(`${VIDEO_API}/${encodeURIComponent(vid)}`, { key: inkey });
  const answer = await optional(getJson(http, address, filesSchema));
  const file = best(answer?.videos?.list, ({ size }) => size);
  return videoAt(file?.source, { posterUrl: thumbnail, durationSec: file?.duration });
}

/** A picture's `src` is a blurred stand-in, and in old posts there is only a span in its place. */
function sharpenPictures(body: Element): void {
  for (const picture of selectAll(body, "img, span[thumburl]")) {
    const written = ["data-lazy-src", "thumburl", "src"]
      .map((name) => picture.getAttribute(name))
      .find(Boolean);
    const source = read(secureUrl, written)?.replace(/\?type=(w\d+_blur)?$/, "?type=w966");
    const image = picture.localName === "img" ? picture : replaceTag(picture, "img");
    image.setAttribute("src", source ?? "");
  }
  for (const zoomLink of selectAll(body, 'a[href="#"]')) zoomLink.removeAttribute("href");
}

/** The editor tells its blocks apart by class, which sanitising drops. */
function nameBlocks(body: Element): void {
  for (const code of selectAll(body, ".__se_code_view")) replaceTag(code, "pre");
  for (const caption of selectAll(body, ".se-caption")) replaceTag(caption, "figcaption");
  for (const figure of selectAll(body, '[class*="se-section-image"]')) replaceTag(figure, "figure");
}

/** An empty line is a paragraph that holds a zero-width space. */
function dropSpacers(body: Element): void {
  for (const paragraph of selectAll(body, "p")) {
    const isBlank = /^[\s\u200b]*$/.test(paragraph.textContent ?? "");
    if (isBlank && !paragraph.querySelector("img")) paragraph.remove();
  }
}

function replaceTag(element: Element, name: string): Element {
  const replacement = element.ownerDocument.createElement(name);
  replacement.append(...element.childNodes);
  element.replaceWith(replacement);
  return replacement;
}
