import { articlePage, createFakeFetcher, fetchPage, page, timeout } from "@/test/fakes/Fetcher";
import { json } from "@/test/fakes/Web";

const site = { "og:site_name": "Shore Notes" };

describe("the title", () => {
  test.each([
    ["has its entities decoded", { title: "Salt &amp; Fern&#039;s" }, "Salt & Fern's"],
    ["comes from Open Graph first", { title: "Read this", meta: { "og:title": "Tides" } }, "Tides"],
    [
      "may come from JSON-LD",
      { jsonLd: { "@type": "Article", headline: "Sun &amp; sea" } },
      "Sun & sea",
    ],
    ["loses the site's name at its end", { title: "Tides – Shore Notes", meta: site }, "Tides"],
    ["loses the site's name at its start", { title: "Shore Notes | Tides", meta: site }, "Tides"],
    [
      "is the heading if only the site is named",
      { title: "Example", body: "<h1>Tides</h1>" },
      "Tides",
    ],
    ["loses the site's host", { title: "Tides - Example.com" }, "Tides"],
    [
      "ends where the heading does",
      { title: "Tides - Science - SN", body: "<h1>Tides</h1>" },
      "Tides",
    ],
    [
      "loses labels behind a bar",
      { title: "What lives in a tide pool | Science | SN" },
      "What lives in a tide pool",
    ],
    [
      "keeps a dash of its own",
      { title: "Tides - a field guide", meta: site },
      "Tides - a field guide",
    ],
    [
      "is the site's name only if nothing else is given",
      { title: "Tides", meta: { ...site, "og:title": "Shore Notes" } },
      "Tides",
    ],
  ])("%s", async (_name, parts, title) => {
    expect((await fetchPage(page(parts))).title).toBe(title);
  });
});

describe("the author", () => {
  test.each([
    ["By Fern Moss", "Fern Moss"],
    ["Fern Moss - November 15, 2019, 9:02 AM", "Fern Moss"],
    ["Fern Moss | Shore Notes", "Fern Moss"],
    ["Fern Moss Published 2:16 AM EST Nov 20, 2019", "Fern Moss"],
    ["山田 花子", "山田 花子"],
    ["https://social.example/fern", undefined],
    ["Last updated: January 7, 2025", undefined],
  ])("in %j is %j", async (author, name) => {
    expect((await fetchPage(articlePage({ meta: { author } }))).authorName).toBe(name);
  });

  test("may be several, and may be described elsewhere in a JSON-LD graph", async () => {
    const graph = [
      { "@type": "BlogPosting", author: [{ "@id": "#fern" }, { name: "Ash Reed" }] },
      { "@type": "Person", "@id": "#fern", name: "Fern Moss" },
    ];
    const capture = await fetchPage(articlePage({ jsonLd: { "@graph": graph } }));

    expect(capture.authorName).toBe("Fern Moss, Ash Reed");
  });
});

describe("the date", () => {
  test.each([
    ["a tag", { meta: { "article:published_time": "2023-05-04T00:00:00Z" } }],
    [
      "JSON-LD, before a tag without a zone",
      {
        meta: { date: "2023-05-03 17:00" },
        jsonLd: { "@type": "Article", datePublished: "2023-05-03T17:00:00-07:00" },
      },
    ],
    ["a time in the article", { body: '<time datetime="2023-05-04">Thursday</time>' }],
    ["the byline", { body: '<p class="byline">By Fern Moss, May 4, 2023</p>' }],
  ])("comes from %s", async (_name, parts) => {
    expect((await fetchPage(articlePage(parts))).postedAt).toBe(Date.UTC(2023, 4, 4));
  });

  test("with a time of day beats a bare day", async () => {
    const jsonLd = { "@type": "Article", datePublished: "2023-05-04" };
    const meta = { "article:published_time": "2023-05-04T10:00:00Z" };

    expect((await fetchPage(articlePage({ jsonLd, meta }))).postedAt).toBe(
      Date.UTC(2023, 4, 4, 10),
    );
  });

  test("comes from the address as a last resort", async () => {
    const capture = await fetchPage(articlePage(), "https://example.com/2023/05/04/tides");

    expect(capture.postedAt).toBe(Date.UTC(2023, 4, 4));
  });
});

test("broken JSON-LD costs only itself", async () => {
  const head = '<script type="application/ld+json">{"@type":</script>';

  expect(await fetchPage(articlePage({ head }))).toMatchObject({
    status: "saved",
    title: "Tide pools",
  });
});

describe("oEmbed", () => {
  const link = "https://example.com/tides";
  const naming = (href: string) =>
    page({
      title: "Tides",
      head: `<link rel="alternate" type="application/json+oembed" href="${href}">`,
    });

  test("adds what the page leaves out", async () => {
    const fetcher = createFakeFetcher({
      [link]: naming("/oembed"),
      "https://example.com/oembed": json({ author_name: "Fern", thumbnail_url: `${link}.jpg` }),
    });

    expect(await fetcher.fetchItem(link)).toMatchObject({
      authorName: "Fern",
      coverUrl: `${link}.jpg`,
    });
  });

  test("costs nothing when it fails", async () => {
    const fetcher = createFakeFetcher({
      [link]: naming("/oembed"),
      "https://example.com/oembed": timeout,
    });

    expect(await fetcher.fetchItem(link)).toMatchObject({ status: "saved", title: "Tides" });
  });

  test("is not asked at a private address", async () => {
    const fetcher = createFakeFetcher({ [link]: naming("http://192.168.1.1/oembed") });
    await fetcher.fetchItem(link);

    expect(fetcher.requests.map(({ url }) => url)).toEqual([link]);
  });
});
