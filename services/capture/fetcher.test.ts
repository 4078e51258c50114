import { failures } from "@/services/http/failures";
import { articlePage, createFakeFetcher, page, timeout } from "@/test/fakes/Fetcher";
import { redirect, type Route } from "@/test/fakes/Web";

import { type Platform, type PlatformLink, Unavailable } from "./platforms/platform";
import { redirectingLink } from "./reading/requests";

const post = "https://chirp.example/post/1";
const short = "https://chi.example/x1";
const fromHandler = { platform: "Chirp", kind: "post", canonicalUrl: post, text: "Low tide!" };
const tags = page({ meta: { "og:title": "Fern on Chirp", "og:description": "Low ti…" } });
const findsNothing = async () => null;
const throwing = (error: Error) => () => Promise.reject(error);
const refreshTo = (url: string) =>
  page({ head: `<meta http-equiv="refresh" content="0;URL='${url}'">` });

function fetcherWith(link: Partial<PlatformLink>, routes: Record<string, Route> = {}) {
  const chirp: Platform = {
    name: "Chirp",
    wallTitle: /^Join Chirp/,
    match(url) {
      if (url.href === short) return redirectingLink("post", url);
      if (!url.href.startsWith(post)) return null;
      return {
        kind: "post",
        canonicalUrl: post,
        fetch: async () => ({ text: "Low tide!" }),
        ...link,
      };
    },
  };
  return createFakeFetcher(routes, [chirp]);
}

describe("a platform's handler", () => {
  test("gives the item, and the link fills in the rest", async () => {
    const capture = await fetcherWith({}).fetchItem(`${post}?s=20`);

    expect(capture).toEqual({ ...fromHandler, status: "saved" });
  });

  test("erases nothing by leaving a finding undefined", async () => {
    const fetcher = fetcherWith({ fetch: async () => ({ canonicalUrl: undefined }) });

    expect((await fetcher.fetchItem(post)).canonicalUrl).toBe(post);
  });

  test("makes the save partial by naming what is missing", async () => {
    const fetcher = fetcherWith({ fetch: async () => ({ error: "No video." }) });

    expect(await fetcher.fetchItem(post)).toMatchObject({ status: "partial", error: "No video." });
  });

  test.each([
    ["finds nothing", findsNothing],
    ["breaks", throwing(new TypeError("x is undefined"))],
  ])("that %s falls back to the page's tags", async (_name, fetch) => {
    const capture = await fetcherWith({ fetch }, { [post]: tags }).fetchItem(post);

    expect(capture).toMatchObject({ ...fromHandler, status: "partial", text: "Low ti…" });
  });

  test.each(["Join Chirp today", "Chirp"])(
    "never falls back to a shell titled %s",
    async (title) => {
      const shell = page({ meta: { "og:title": title, "og:image": "/logo.png" } });
      const capture = await fetcherWith({ fetch: findsNothing }, { [post]: shell }).fetchItem(post);

      expect(capture.status).toBe("failed");
      expect(capture.title ?? capture.coverUrl).toBeUndefined();
    },
  );

  test("that says why there is nothing fails the save with that reason", async () => {
    const fetcher = fetcherWith({ fetch: throwing(new Unavailable("Deleted.")) }, { [post]: tags });

    expect(await fetcher.fetchItem(post)).toMatchObject({ status: "failed", error: "Deleted." });
  });

  test("that times out is tried again", async () => {
    const fetcher = fetcherWith({ fetch: throwing(failures.timedOut()) }, { [post]: tags });

    await expect(fetcher.fetchItem(post)).rejects.toMatchObject({ isTemporary: true });
  });

  test.each([
    [{ embedUrl: "https://player.example/1" }, "partial"],
    [{ deepLink: "chirp://fern" }, "failed"],
  ])("that fails still leaves %j, and is %s", async (known, status) => {
    const capture = await fetcherWith({ ...known, fetch: findsNothing }).fetchItem(post);

    expect(capture).toMatchObject({ ...known, status });
  });

  test("that finds nothing keeps the link's player, with its start time", async () => {
    const embedUrl = "https://player.vimeo.com/video/1#t=30s";
    const meta = { "og:title": "Waves", "og:video": "https://player.vimeo.com/video/1" };
    const fetcher = fetcherWith(
      { kind: "video", embedUrl, fetch: findsNothing },
      { [post]: page({ meta }) },
    );

    expect(await fetcher.fetchItem(post)).toMatchObject({ title: "Waves", embedUrl });
  });

  test("that finishes after the save was stopped does not count", async () => {
    const capture = fetcherWith({}).fetchItem(post, AbortSignal.abort());

    await expect(capture).rejects.toThrow("Saving was interrupted.");
  });
});

test.each([
  ["finds nothing", findsNothing],
  ["is refused", throwing(new Unavailable("Deleted."))],
  ["times out", throwing(failures.timedOut())],
])("a tentative link whose handler %s is read as an ordinary page", async (_name, fetch) => {
  const fetcher = fetcherWith({ isTentative: true, fetch }, { [post]: articlePage() });

  expect(await fetcher.fetchItem(post)).toMatchObject({
    kind: "article",
    platform: "chirp.example",
    status: "saved",
  });
});

test("a tentative link whose handler is rate-limited is tried again", async () => {
  const fetcher = fetcherWith(
    { isTentative: true, fetch: throwing(failures.busy(429)) },
    { [post]: tags },
  );

  await expect(fetcher.fetchItem(post)).rejects.toMatchObject({ status: 429 });
});

describe("a link that leads to a platform", () => {
  const other = "https://go.example/1";
  const toLogin = { [post]: redirect("/login") };

  test.each([
    ["by its short link", short, { [short]: redirect(post) }],
    ["by any redirect", other, { [other]: redirect(post) }],
    ["by a refreshing page", other, { [other]: refreshTo(post) }],
    ["and on to its login page", short, { [short]: redirect(post), ...toLogin }],
  ])("%s goes to the handler", async (_name, link, routes) => {
    expect(await fetcherWith({}, routes).fetchItem(link)).toMatchObject(fromHandler);
  });
});

test("pages that refresh to each other fail", async () => {
  const [a, b] = ["https://example.com/a", "https://example.com/b"];
  const capture = await createFakeFetcher({ [a]: refreshTo(b), [b]: refreshTo(a) }).fetchItem(a);

  expect(capture).toMatchObject({ status: "failed", error: "The link redirects too many times." });
});

test("a public page cannot refresh to a private address", async () => {
  const link = "https://example.com/a";
  const fetcher = createFakeFetcher({ [link]: refreshTo("http://192.168.1.1/") });

  expect((await fetcher.fetchItem(link)).error).toMatch("private network");
  expect(fetcher.requests).toHaveLength(1);
});

test("a page that times out is tried again", async () => {
  const link = "https://example.com/a";

  await expect(createFakeFetcher({ [link]: timeout }).fetchItem(link)).rejects.toMatchObject({
    isTemporary: true,
  });
});

test.each([
  [`${post}?s=20`, { kind: "post", platform: "Chirp", canonicalUrl: post }],
  ["https://www.example.com/tides", { kind: "article", platform: "example.com" }],
  ["https://example.com/?utm_source=mail", { kind: "link", canonicalUrl: "https://example.com/" }],
  ["https://example.com/waves.MP4", { kind: "video" }],
])("before it is fetched, %s is taken for %j", (link, guess) => {
  expect(fetcherWith({}).guess(link)).toMatchObject(guess);
});
