import { cleanHtmlOf, paragraph, prose, storyWith } from "@/test/helpers/articles";

describe("furniture", () => {
  test.each([
    ["a menu", `<nav>${paragraph("Junk")}</nav>`],
    ["a side bar", `<aside class="sidebar">${paragraph("Junk")}</aside>`],
    ["related stories", `<div class="article-related">${paragraph("Junk")}</div>`],
    ["share buttons", '<p class="shareBar">Junk</p>'],
    ["a form", "<form><p>Junk</p><input></form>"],
    ["hidden text", '<p style="display: none">Junk</p>'],
    ["text for screen readers", '<p>Crabs<span class="sr-only">Junk</span></p>'],
  ])("leaves out %s", async (_what, markup) => {
    expect(await cleanHtmlOf(storyWith(markup))).not.toContain("Junk");
  });

  test("leaves out comments, however many there are", async () => {
    const comments = `<div class="comment">${paragraph("Junk")}</div>`.repeat(200);

    expect(await cleanHtmlOf(`<div>${prose()}</div><div>${comments}</div>`)).not.toContain("Junk");
  });

  test.each([
    [
      "a labelled word in a sentence",
      '<p>The first to describe these pools was <span class="author">Kept</span>.</p>',
    ],
    [
      "a section named after its heading",
      `<section id="related-work"><h2 id="related">Kept</h2>${paragraph("It")}</section>`,
    ],
    ["a quoted post", '<div class="social-embed"><blockquote><p>Kept</p></blockquote></div>'],
    ["a quote's source", "<blockquote><p>Wait.</p><footer>Kept</footer></blockquote>"],
    ["a note beside the text", '<aside class="note"><p>Kept</p></aside>'],
  ])("keeps %s", async (_what, markup) => {
    expect(await cleanHtmlOf(storyWith(markup))).toContain("Kept");
  });
});

describe("the whole article", () => {
  test("is found in wrappers that are named like furniture", async () => {
    const page = `<div>${prose("Junk", 2)}</div>
      <div class="sidebar-layout"><div class="sticky-sidebar">${prose("The tide", 12)}</div></div>`;

    expect(await cleanHtmlOf(page)).toContain("The tide");
  });

  test("is found in a form that wraps the page", async () => {
    expect(await cleanHtmlOf(`<form>${storyWith()}</form>`)).toContain("The tide");
  });

  test("is found in a block that React has yet to show", async () => {
    expect(await cleanHtmlOf(`<div hidden id="S:0">${storyWith()}</div>`)).toContain("The tide");
  });

  test("is kept when it is split over sibling blocks", async () => {
    const block = (text: string) =>
      `<div class="row"><div class="text">${text}</div><div>Ad</div></div>`;
    const page = `<main>${block(prose("First", 2))}${block(prose("Middle", 30))}${block(prose("Last", 2))}</main>`;

    expect(await cleanHtmlOf(page)).toMatch(/First.*Middle.*Last/s);
  });

  test("keeps a block of a single paragraph when it is split", async () => {
    const block = (text: string) => `<div class="row"><div class="text">${text}</div></div>`;
    const page = `<main>${block(paragraph("First"))}${block(prose("Middle", 30))}${block("<p>Last.</p>")}</main>`;

    expect(await cleanHtmlOf(page)).toMatch(/First.*Middle.*Last/s);
  });

  test("keeps the photo between two of its blocks", async () => {
    const block = `<div class="text">${prose()}</div>`;

    expect(
      await cleanHtmlOf(`<main>${block}<figure><img src="/a.jpg"></figure>${block}</main>`),
    ).toContain("a.jpg");
  });

  test("is kept when its long parts are built differently", async () => {
    const page = `<article><div class="intro"><div>${prose("First", 4)}</div></div>
      <div class="rest"><section><div>${prose("Last", 30)}</div></section></div></article>`;

    expect(await cleanHtmlOf(page)).toMatch(/First.*Last/s);
  });

  test("keeps an opening paragraph that stands before its text", async () => {
    expect(
      await cleanHtmlOf(`<div>${paragraph("First")}<div>${prose("Last", 30)}</div></div>`),
    ).toContain("First");
  });

  test("does not run on into the next story", async () => {
    const story = (text: string) =>
      `<div class="post"><h1>News</h1><div class="text">${text}</div></div>`;

    expect(await cleanHtmlOf(story(prose("The tide", 12)) + story(prose("Junk")))).not.toContain(
      "Junk",
    );
  });

  test("is found in a cell of a layout table", async () => {
    const lines = prose("The tide", 8).replaceAll("<p>", "").replaceAll("</p>", "<br><br>");
    const page = `<table><tr><td><a href="/">Junk</a></td><td>${lines}</td></tr></table>`;

    expect(await cleanHtmlOf(page)).toBe(prose("The tide", 8));
  });

  test("becomes paragraphs when only line breaks part its text", async () => {
    const lines = prose().replaceAll("<p>", "").replaceAll("</p>", "<br><br>");

    expect((await cleanHtmlOf(`<div>${lines}</div>`)).match(/<p>/g)).toHaveLength(3);
  });
});
