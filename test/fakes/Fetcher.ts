import type { Capture, Fetcher } from "@/services/capture/capture";
import { createFetcher } from "@/services/capture/fetcher";
import type { Platform } from "@/services/capture/platforms/platform";

import { type Answer, createFakeWeb, type FakeWeb, html, type Route } from "./Web";

type FakeFetcher = Fetcher & FakeWeb;

/** The real Fetcher, reading canned HTML and JSON. */
export function createFakeFetcher(
  routes: Record<string, Route> = {},
  platformList?: Platform[],
): FakeFetcher {
  const web = createFakeWeb(routes);
  return { ...createFetcher(web.transport, platformList), ...web };
}

/** What the Fetcher makes of a link that gets this one answer. */
export function fetchPage(answer: Route, link = "https://example.com/tides"): Promise<Capture> {
  return createFakeFetcher({ [link]: answer }).fetchItem(link);
}

interface PageParts {
  title?: string;
  /** Meta tags by name, such as "og:title". */
  meta?: Record<string, string>;
  jsonLd?: object;
  head?: string;
  body?: string;
  status?: number;
}

export function page({
  title,
  meta = {},
  jsonLd,
  head = "",
  body = "",
  status,
}: PageParts): Answer {
  const tags = [
    title === undefined ? "" : `<title>${title}</title>`,
    ...Object.entries(meta).map(([name, value]) => `<meta property="${name}" content="${value}">`),
    jsonLd ? `<script type="application/ld+json">${JSON.stringify(jsonLd)}</script>` : "",
    head,
  ];
  return html(
    `<!doctype html><html><head>${tags.join("")}</head><body>${body}</body></html>`,
    status,
  );
}

export const articleParagraphs = [
  "The tide goes out twice a day, and each time it leaves a row of small ponds among the rocks. Most people walk straight past them on the way to the sand, which suits the creatures that live there very well.",
  "Kneel beside one and wait for a minute. A pebble turns out to be a crab, a smear of red jelly opens into an anemone, and a fish no longer than a finger slips from one shadow to the next.",
  "Life here is harder than it looks. The sun warms the water, the rain thins it, and the gulls know every pool by heart, so whatever stays must be able to put up with all three until the sea comes back.",
  "Go an hour before low water, wear shoes that grip, and put every stone back as you found it. The best pools lie lowest on the shore, and they are the first to be covered, so keep an eye on the waves.",
];

/** A page that saves as an article. `body` goes inside the article, after its first paragraph. */
export function articlePage({ title = "Tide pools", body = "", ...parts }: PageParts = {}): Answer {
  const [first, ...rest] = articleParagraphs.map((paragraph) => `<p>${paragraph}</p>`);
  const article = `<article><h1>${title}</h1>${first}${body}${rest.join("")}</article>`;
  return page({ ...parts, title, body: article });
}

const errorPage = (status: number, title: string) =>
  page({ status, title, body: `<h1>${title}</h1>` });

export const unauthorized = errorPage(401, "Authorization Required");
export const forbidden = errorPage(403, "Forbidden");
export const notFound = errorPage(404, "Page not found");
export const tooManyRequests = errorPage(429, "Slow down");

/** Fails at once, as a request does when the system gives up on it. `silence` makes ours wait. */
export const timeout: Route = () => {
  throw new Error("The request timed out.");
};
