import { cleanHtmlOf, extract, pictureUrlsOf, storyWith } from "@/test/helpers/articles";

const photo = "https://example.com/a.jpg";

test.each([
  ["a lazy picture", '<img src="/blank.gif" data-src="/a.jpg">'],
  [
    "a picture for browsers without scripts",
    '<img src="data:,"><noscript><img src="/a.jpg"></noscript>',
  ],
  ["a picture that a script would fill in", '<div data-src="/a.jpg"></div>'],
  [
    "a picture that only its figure names",
    '<figure itemid="/a.jpg"><figcaption>A crab</figcaption></figure>',
  ],
  ["a picture in a zoom button", '<button><img src="/a.jpg">Zoom</button>'],
  ["a picture in a pop-up frame", '<div class="popup"><img src="/a.jpg"></div>'],
  ["a picture in a media wrapper", '<div class="media"><div><img src="/a.jpg"></div></div>'],
])("keeps %s", async (_what, markup) => {
  expect(await pictureUrlsOf(storyWith(markup))).toEqual([photo]);
});

test("shows a lazy picture and its twin for browsers without scripts once", async () => {
  const twins = '<img data-src="/a.jpg"><noscript><img src="/a.jpg"></noscript>';

  expect((await cleanHtmlOf(storyWith(twins))).match(/<img/g)).toHaveLength(1);
});

test("keeps every picture of a gallery", async () => {
  const gallery = [1, 2, 3].map((n) => `<li><figure><img src="/harbour-${n}.jpg"></figure></li>`);

  expect(await pictureUrlsOf(storyWith(`<div><ul>${gallery.join("")}</ul></div>`))).toHaveLength(3);
});

test("tells a picture's description and size", async () => {
  const article = await extract(
    storyWith('<img src="/a.jpg" alt="A crab" width="800" height="600">'),
  );

  expect(article?.pictures).toEqual([{ url: photo, alt: "A crab", width: 800, height: 600 }]);
});

test("drops a tracking pixel", async () => {
  expect(await pictureUrlsOf(storyWith('<img src="/count" width="1" height="1">'))).toEqual([]);
});

test("a drawn emoji becomes text", async () => {
  expect(await cleanHtmlOf(storyWith('<p>Look <img src="/1f980.png" alt="🦀"></p>'))).toContain(
    "<p>Look 🦀</p>",
  );
});

test.each([
  ["in a figure", '<figure><img src="/a.jpg"><figcaption>A crab</figcaption></figure>'],
  ["named by a class", '<div><img src="/a.jpg"><p class="wp-caption-text">A crab</p></div>'],
  ["in a photo's box", '<div class="photo"><img src="/a.jpg"><p>A crab</p></div>'],
])("a caption %s stays with its picture", async (_where, markup) => {
  expect(await cleanHtmlOf(storyWith(markup))).toMatch(
    /<figure><img [^>]+><figcaption> *A crab *<\/figcaption><\/figure>/,
  );
});
