import { articlePage, articleParagraphs, fetchPage, page } from "@/test/fakes/Fetcher";

describe("an article", () => {
  test("is read whole although Open Graph describes it", async () => {
    const meta = { "og:title": "Tides", "og:description": "A guide.", "og:image": "/lead.jpg" };
    const capture = await fetchPage(articlePage({ meta }));

    expect(capture).toMatchObject({ kind: "article", coverUrl: "https://example.com/lead.jpg" });
    expect(capture.text).toContain(articleParagraphs.join("\n\n"));
  });

  test("keeps the real picture behind a lazy one", async () => {
    const capture = await fetchPage(
      articlePage({ body: '<img src="/blank.gif" data-src="/a.jpg">' }),
    );

    expect(capture.media).toMatchObject([
      { type: "image", remoteUrl: "https://example.com/a.jpg" },
    ]);
  });

  test("in a charset that only the page declares is decoded for reader and snapshot", async () => {
    const { body } = articlePage({
      head: "<meta charset=gb2312>",
      body: "<p>\xc2\xcc\xb2\xe8</p>",
    });
    const bytes = Buffer.from(String(body), "latin1");
    const capture = await fetchPage({ headers: { "content-type": "text/html" }, body: bytes });

    expect(capture.article?.cleanHtml).toContain("绿茶");
    expect(capture.page?.html).toContain("绿茶");
  });

  test("whose text is left to scripts is a partial card", async () => {
    const meta = {
      "og:type": "article",
      "og:title": "Tides",
      "article:published_time": "2023-05-04",
    };

    expect(await fetchPage(page({ meta }))).toMatchObject({
      kind: "link",
      status: "partial",
      title: "Tides",
    });
  });

  test.each(["/?p=12", "/news?a=20230504-17", "/go"])("may live at %s", async (path) => {
    expect((await fetchPage(articlePage(), `https://example.com${path}`)).kind).toBe("article");
  });
});

describe("a link card", () => {
  const teasers = articleParagraphs
    .map(
      (summary, index) =>
        `<article><h2><a href="/${index}">Story</a></h2><p>${summary}</p></article>`,
    )
    .join("");

  test("holds the title and preview of a page with no article", async () => {
    const meta = { "twitter:title": "Tide map", description: "Live.", "twitter:image": "/map.png" };

    expect(await fetchPage(page({ meta }))).toMatchObject({
      kind: "link",
      status: "saved",
      title: "Tide map",
      text: "Live.",
      coverUrl: "https://example.com/map.png",
    });
  });

  test.each(["/", "/en-gb/", "/blog", "/tag/crabs"])(
    "is what %s gives, whatever its text",
    async (path) => {
      expect((await fetchPage(articlePage(), `https://example.com${path}`)).kind).toBe("link");
    },
  );

  test("is not what an article gives when a teaser beside it repeats its opening", async () => {
    const teaser = `<li><h3><a href="/1">Story</a></h3><p>${articleParagraphs[0]}</p></li>`;
    const capture = await fetchPage(
      articlePage({ body: `<aside><ul>${teaser.repeat(4)}</ul></aside>` }),
    );

    expect(capture.kind).toBe("article");
  });

  test("is what a page of teasers gives", async () => {
    expect(
      (await fetchPage(page({ title: "Science", body: `<main>${teasers}</main>` }))).kind,
    ).toBe("link");
  });
});

describe("on any site", () => {
  const video = { "og:type": "video.other", "og:title": "Waves", "og:image": "/cover.jpg" };

  test("Open Graph gives a profile", async () => {
    const meta = { "og:type": "profile", "og:title": "Fern Moss (@fern)", "og:image": "/me.jpg" };

    expect(await fetchPage(page({ meta }))).toMatchObject({
      kind: "profile",
      authorName: "Fern Moss",
      authorHandle: "fern",
      avatarUrl: "https://example.com/me.jpg",
    });
  });

  test("JSON-LD gives a profile", async () => {
    const mainEntity = {
      "@type": "Person",
      name: "Fern",
      alternateName: "@fern",
      description: "Wader.",
    };
    const capture = await fetchPage(page({ jsonLd: { "@type": "ProfilePage", mainEntity } }));

    expect(capture).toMatchObject({
      kind: "profile",
      authorName: "Fern",
      authorHandle: "fern",
      text: "Wader.",
    });
  });

  test("a video's file is kept", async () => {
    const capture = await fetchPage(page({ meta: { ...video, "og:video": "/waves.mp4" } }));

    expect(capture).toMatchObject({
      kind: "video",
      status: "saved",
      media: [{ type: "video", remoteUrl: "https://example.com/waves.mp4" }],
    });
  });

  test("a video with only an unknown player is partial, and that player is not used", async () => {
    const capture = await fetchPage(page({ meta: { ...video, "og:video": "/player/1" } }));

    expect(capture).toMatchObject({ kind: "video", status: "partial", media: [] });
    expect(capture.embedUrl).toBeUndefined();
  });

  test("an episode's recording is kept", async () => {
    const jsonLd = {
      "@type": "PodcastEpisode",
      name: "Crabs",
      associatedMedia: { contentUrl: "/1.mp3" },
    };

    expect(await fetchPage(page({ jsonLd }))).toMatchObject({
      kind: "episode",
      media: [{ type: "audio", remoteUrl: "https://example.com/1.mp3" }],
    });
  });

  test("an article that shows a video stays an article", async () => {
    const jsonLd = { "@type": "VideoObject", name: "Waves", contentUrl: "/waves.mp4" };
    const capture = await fetchPage(articlePage({ meta: { "og:type": "article" }, jsonLd }));

    expect(capture).toMatchObject({ kind: "article", title: "Tide pools" });
  });
});
