import render from "dom-serializer";

import { parsePage } from "@/services/html/parsePage";
import { cleanHtmlOf, extract, paragraph, prose, storyWith } from "@/test/helpers/articles";

import { extractArticle } from "./extractArticle";

const read = async (html: string) => extractArticle(await parsePage(html, "https://example.com/a"));
const arabic = "<p>ينحسر المد مرتين في اليوم، ويترك في كل مرة بركا صغيرة بين الصخور.</p>".repeat(5);

test("a page with only a few words holds no article", async () => {
  expect(await extract("<p>Please turn on JavaScript.</p>")).toBeNull();
});

test("an empty page holds no article", async () => {
  expect(await read("")).toBeNull();
});

test("a list of other stories is no article", async () => {
  const teaser = `<div class="card"><h2><a href="/crabs">Where crabs sleep</a></h2>${paragraph("A crab")}</div>`;

  expect(await extract(teaser.repeat(8))).toBeNull();
});

test("finds an article on a page without html and body tags", async () => {
  expect((await read(prose()))?.text).toContain("The tide goes out");
});

test("reads the title, writer, site and time from the page's tags", async () => {
  const head = `<meta property="og:title" content="Low water | Shore Notes">
    <meta property="og:site_name" content="Shore Notes"><meta name="author" content="Fern Moss">
    <meta property="article:published_time" content="2024-05-04">`;

  expect(await extract(storyWith(), head)).toMatchObject({
    title: "Low water",
    byline: "Fern Moss",
    siteName: "Shore Notes",
    publishedTime: "2024-05-04",
  });
});

test("finds a byline that stands outside the text", async () => {
  const article = await extract(`<div class="byline">Fern Moss</div>${storyWith()}`);

  expect(article?.byline).toBe("Fern Moss");
});

test("does not take a commenter for the writer", async () => {
  const comment = '<div class="comment"><b class="author">Gull</b></div>';

  expect((await extract(storyWith() + comment))?.byline).toBeUndefined();
});

test("Arabic on a right-to-left page reads right to left", async () => {
  expect((await read(`<html dir="rtl"><body>${arabic}</body></html>`))?.isRightToLeft).toBe(true);
});

test("Arabic reads right to left even if the page does not say so", async () => {
  expect((await read(arabic))?.isRightToLeft).toBe(true);
});

test("an English story on a right-to-left site reads left to right", async () => {
  expect((await read(`<html dir="rtl"><body>${prose()}</body></html>`))?.isRightToLeft).toBe(false);
});

test("an Arabic title is not repeated in the body", async () => {
  const page = `<title>برك الشاطئ</title><article><h1>برك الشاطئ</h1>${arabic}</article>`;

  expect((await read(page))?.cleanHtml).toBe(arabic);
});

test("the text does not open with a caption", async () => {
  const figure = '<figure><img src="/a.jpg"><figcaption>A crab</figcaption></figure>';

  expect((await extract(`<article>${figure}${prose()}</article>`))?.text).toMatch(/^The tide/);
});

test("a short Chinese story is an article", async () => {
  const story = "<p>潮水每天退去两次，每次都在岩石之间留下一排小水池。</p>".repeat(3);

  expect((await read(story))?.wordCount).toBe(35);
});

test("nothing in the article can run", async () => {
  const markup =
    '<p onclick="run()">Look <a href="javascript:run()">here</a>.</p><script>run()</script>';

  expect(await cleanHtmlOf(storyWith(markup))).not.toContain("run()");
});

test("leaves the parsed page as it was", async () => {
  const html = storyWith(
    '<h1 id="a" class="b">Crabs</h1><p><a href="/c">See</a><img data-src="/d.jpg"></p>',
  );
  const page = await parsePage(html, "https://example.com/a");

  await extractArticle(page);

  expect(render(page.tree)).toBe(html);
});
