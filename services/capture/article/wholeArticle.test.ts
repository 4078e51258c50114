import {
  cleanHtmlOf,
  extract,
  paragraph,
  pictureUrlsOf,
  prose,
  storyWith,
} from "@/test/helpers/articles";

const kept = paragraph("Kept");
const headline = "<h1>Tide pools</h1>";
const photos = ["crab", "kelp", "gull"]
  .map((name) => `<figure><img src="/${name}.jpg"><figcaption>A ${name}</figcaption></figure>`)
  .join("");

test.each([
  [
    "a block with utility classes",
    `<div class="bg-sidebar pt-[var(--nav)] overflow-hidden">${kept}</div>`,
  ],
  ["a digression", `<aside>${kept}</aside>`],
  ["text folded behind Read more", `<div class="more" style="display:none">${kept}${kept}</div>`],
  ["a closed tab", '<div role="tabpanel" hidden><pre>Kept</pre></div>'],
  ["a heading that is a button", "<h2><button>Kept</button></h2>"],
  ["a word that is a button", "<p>The <button>Kept</button> lives here.</p>"],
  ["a date within a short sentence", '<p>On <span class="date">Kept</span> we left.</p>'],
  [
    "a chapter that is named like furniture",
    `<section id="kit"><h2>Kit</h2></section><section id="cookies"><h2>Cookies</h2>${kept}</section>`,
  ],
  ["the text after an unclosed menu", `<nav><a href="#kit">Kit</a>${kept}`],
  ["the text after an unclosed drawing", `<svg><path d="M0">${kept}`],
  ["the text after an unclosed video", `<video src="/a.mp4"/>${kept}`],
])("keeps %s", async (_what, markup) => {
  expect(await cleanHtmlOf(storyWith(markup))).toContain("Kept");
});

test.each([
  ["a short last section", `<div class="end"><h2>Verdict</h2>${kept}</div>`],
  ["footnotes", '<section class="footnotes"><ol><li>Kept</li></ol></section>'],
  [
    "linked ingredients",
    '<aside class="ingredients"><ul><li><a href="https://shop.example/">Kept</a></li></ul></aside>',
  ],
])("keeps %s beside the main text", async (_what, markup) => {
  const story = `<article>${headline}<div class="text">${prose("The tide", 8)}</div>${markup}</article>`;

  expect(await cleanHtmlOf(story)).toContain("Kept");
});

test.each([
  '<p>She now writes a newsletter about <a href="https://example.org/">crabs</a>.</p>',
  "<p>The gate said all rights reserved, and we laughed.</p>",
  "<h2>Go and look.</h2>",
])("keeps the last line %s", async (last) => {
  expect(await cleanHtmlOf(`<article>${prose()}${last}</article>`)).toContain(last);
});

test("keeps a question above a longer answer", async () => {
  const question = `<div class="question"><div class="words">${kept}</div></div>`;
  const answer = `<div class="answer"><div class="words">${prose("Yes", 8)}</div></div>`;

  expect(await cleanHtmlOf(`${headline}${question}<div>${answer}</div>`)).toContain("Kept");
});

test("does not take the summaries of other stories for a thread", async () => {
  const story = `<article><div class="words">${prose("The tide", 8)}</div></article>`;
  const card = `<article><h3><a href="/crabs">Crabs</a></h3><div class="words">${paragraph("Junk")}</div></article>`;

  expect(await cleanHtmlOf(`${headline}${story}<div>${card}</div>`)).not.toContain("Junk");
});

test("keeps a live blog's short entries beside a long one", async () => {
  const entry = (text: string) => `<article><b>News</b><div class="words">${text}</div></article>`;

  expect(await cleanHtmlOf(headline + entry(kept) + entry(prose("Now", 8)))).toContain("Kept");
});

test.each([
  ['<div aria-hidden="true">', "</div>"],
  ['<div style="display:none">', "</div>"],
  ["<noscript>", "</noscript>"],
])("reads a page that is all inside %s", async (start, end) => {
  expect(await cleanHtmlOf(`${start}<article>${prose()}</article>${end}`)).toBe(prose());
});

test("keeps the photos that follow an introduction", async () => {
  const essay = `<main>${headline}<div>${prose()}</div><div>${photos}</div></main>`;

  expect(await pictureUrlsOf(essay)).toHaveLength(3);
});

test.each([
  ["photo essay", `<p>A week on the coast.</p>${photos}`],
  ["poem", "<p>old tide pool<br>a crab walks in<br>the sound of water</p>"],
])("a %s of few words is an article", async (_what, markup) => {
  expect(await extract(`<article>${headline}${markup}</article>`)).not.toBeNull();
});

test("a card of headlines behind a name does not break its sentence", async () => {
  const card = '<a href="/crabs">Where the crabs go in winter, and why they come back</a>'.repeat(
    3,
  );
  const story = storyWith(`<p>Then Fern Moss<span>${card}</span> spoke.</p>`);

  expect(await cleanHtmlOf(story)).toContain("Then Fern Moss spoke.");
});
