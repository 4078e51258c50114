import { elementsNamed } from "./nodes";
import { realImageSource } from "./realImageSource";
import { buildTree } from "./treeBuilder";

const sourceOf = (html: string) =>
  realImageSource(elementsNamed(buildTree(html), "img")[0]!, "https://example.com/");

test.each([
  ["a plain source", '<img src="a.jpg">'],
  ["a lazy source over its placeholder", '<img src="grey.jpg" data-lazy-src="a.jpg">'],
  [
    "any attribute that names a picture, if the source is empty",
    '<img src="data:," data-big="/a.jpg">',
  ],
  [
    "an address in a lazy loader's JSON",
    `<img src="grey.gif" data-src='{"default":"//example.com/a.jpg"}'>`,
  ],
  ["the smallest sharp size", '<img src="s.jpg" srcset="xl.jpg 4000w, a.jpg 1400w, s.jpg 400w">'],
  ["the largest of small sizes", '<img srcset="s.jpg 200w, a.jpg 600w">'],
  ["double density", '<img srcset="s.jpg, a.jpg 2x, xl.jpg 3x">'],
  ["a lazy set of sizes", '<img src="blank.gif" data-srcset="a.jpg 800w">'],
  [
    "a format that every phone shows",
    '<picture><source type="image/avif" srcset="b.avif"><source srcset="a.jpg"><img></picture>',
  ],
  [
    "the picture for wide screens",
    '<picture><source media="(max-width: 400px)" srcset="s.jpg"><img src="a.jpg"></picture>',
  ],
])("chooses %s", (_what, html) => {
  expect(sourceOf(html)).toBe("https://example.com/a.jpg");
});

test.each(["<img>", '<img src="spacer.gif">', '<img src="file:///a.jpg">'])(
  "%s has no source",
  (html) => {
    expect(sourceOf(html)).toBeNull();
  },
);
