import { imageSources, replaceImageSources } from "./images";

test("lists each source once, in order and decoded", () => {
  expect(imageSources('<img src="b?c&amp;d"><p><img src="a"></p><img src="a">')).toEqual([
    "b?c&d",
    "a",
  ]);
});

test("replaces a source and nothing else", () => {
  expect(replaceImageSources('<p>茶 &amp; a <img src="a" alt="a"></p>', () => "b")).toBe(
    '<p>茶 &amp; a <img src="b" alt="a"></p>',
  );
});

test("removing a figure's only picture removes the figure", () => {
  const figure = '<figure><a href="#"><img src="a"></a><figcaption>A crab</figcaption></figure>';

  expect(replaceImageSources(figure, () => null)).toBe("");
});

test("a figure stays while it has another picture", () => {
  const withoutA = (src: string) => (src === "a" ? null : src);

  expect(replaceImageSources('<figure><img src="a"><img src="b"></figure>', withoutA)).toBe(
    '<figure><img src="b"></figure>',
  );
});

test("removing a picture keeps the text around it", () => {
  expect(replaceImageSources('<p>Ebb<img src="a"></p>', () => null)).toBe("<p>Ebb</p>");
});
