import { cleanHtmlOf, prose } from "@/test/helpers/articles";

const standfirst = "Why the smallest ponds hold the hardiest life";
const under = (markup: string) =>
  `<header><h1>Tide pools</h1>${markup}</header><main><article>${prose()}</article></main>`;

test.each([
  ["that follows the headline", `<p>${standfirst}</p>`, ""],
  ["that is called one", `<b>News</b><div class="article__dek">${standfirst}</div>`, ""],
  [
    "that is the page's description",
    `<div><p>${standfirst}</p></div>`,
    `<meta name="description" content="${standfirst}">`,
  ],
])("a standfirst %s opens the article", async (_what, markup, head) => {
  expect(await cleanHtmlOf(under(markup), head)).toBe(`<p>${standfirst}</p>${prose()}`);
});

test("a byline under the headline is no standfirst", async () => {
  expect(await cleanHtmlOf(under("<p>By Fern Moss, our coastal correspondent</p>"))).toBe(prose());
});

test("a standfirst within the text is not repeated", async () => {
  const text = `<p>${standfirst}</p>${prose()}`;

  expect(await cleanHtmlOf(`<article><h1>Tide pools</h1>${text}</article>`)).toBe(text);
});

test("the motto under the site's name is no standfirst", async () => {
  const body = `<header><h1>Example</h1><p>${standfirst}</p></header><article>${prose()}</article>`;

  expect(await cleanHtmlOf(body)).toBe(prose());
});
