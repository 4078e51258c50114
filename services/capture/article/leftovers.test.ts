import { cleanHtmlOf, prose, storyWith } from "@/test/helpers/articles";

const headline = "Where the crabs go in winter";

test.each([
  ["the title", "<h1>Tide Pools</h1>"],
  ["a dateline", "<p>4 May 2024, 10:20</p>"],
])("%s is not repeated above the text", async (_what, markup) => {
  expect(await cleanHtmlOf(`<article>${markup}${prose()}</article>`)).toBe(prose());
});

test.each([
  ["an advert's label", "<p>- Anzeige -</p>"],
  ["a link to another story", `<p>Lire aussi : <a href="/crabs">${headline}</a></p>`],
  ["a list of other stories", `<h3>More</h3><ul><li><a href="/crabs">${headline}</a></li></ul>`],
])("drops %s between the paragraphs", async (_what, markup) => {
  expect(await cleanHtmlOf(storyWith(markup))).toBe(prose() + prose());
});

test.each([
  ["a plea to follow", '<p>Follow us on <a href="https://x.com/shore">X</a>.</p>'],
  ["a copyright notice", "<p>© 2024 Shore Notes</p>"],
  ["a paywall's prompt", "<p>Subscribe to continue reading.</p>"],
  ["a heading with nothing under it", "<h2>Comments</h2>"],
])("drops %s at the end", async (_what, markup) => {
  expect(await cleanHtmlOf(`<article>${prose()}${markup}</article>`)).toBe(prose());
});

test("keeps a link to a source on another site", async () => {
  expect(
    await cleanHtmlOf(storyWith(`<p><a href="https://example.org/">${headline}</a></p>`)),
  ).toContain(headline);
});

test("keeps the links of an article that is largely links", async () => {
  const list = `<ul>${`<li><a href="/crabs">${headline}</a></li>`.repeat(30)}</ul>`;

  expect(await cleanHtmlOf(storyWith(list))).toContain(headline);
});

test("keeps a last sentence that mentions a profile", async () => {
  const last = '<p>She announced it on <a href="https://x.com/fern">her page</a>.</p>';

  expect(await cleanHtmlOf(`<article>${prose()}${last}</article>`)).toContain(last);
});
