import { articlePage, articleParagraphs, fetchPage, page } from "@/test/fakes/Fetcher";

import { paywall } from "./notices";

const prose = articleParagraphs.map((paragraph) => `<p>${paragraph}</p>`).join("");

describe("a paywall", () => {
  const jsonLd = { "@type": "NewsArticle", isAccessibleForFree: "False" };

  test("that is declared leaves the preview as a partial article", async () => {
    const capture = await fetchPage(articlePage({ jsonLd }));

    expect(capture).toMatchObject({ kind: "article", status: "partial", error: paywall.reason });
  });

  test("that is declared does not mark an article that came whole", async () => {
    expect((await fetchPage(articlePage({ jsonLd, body: prose.repeat(3) }))).status).toBe("saved");
  });

  test("that only shows a prompt is noticed too", async () => {
    const capture = await fetchPage(
      articlePage({ body: "<div>Subscribe to continue reading.</div>" }),
    );

    expect(capture).toMatchObject({ status: "partial", error: paywall.reason });
  });

  test.each([
    ["<p>Subscribe to continue reading.</p>", "partial"],
    ["<aside><h2>This post is for paying subscribers only</h2></aside>", "partial"],
    ["<p hidden>Subscribe to continue reading.</p>", "saved"],
  ])("that ends a long text with %s leaves it %s", async (prompt, status) => {
    const body = `<article>${prose.repeat(3)}${prompt}</article>`;

    expect((await fetchPage(page({ title: "Tide pools", body }))).status).toBe(status);
  });

  test("that an article only quotes is none", async () => {
    const body = "<p>Nobody likes to be told “Subscribe to continue reading” halfway down.</p>";

    expect((await fetchPage(articlePage({ body }))).status).toBe("saved");
  });
});
