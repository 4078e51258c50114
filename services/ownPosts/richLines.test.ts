import { textOfLine, toRichLines } from "./richLines";

test("marks add up", () => {
  expect(toRichLines("<p>Low <b>tide <i>now</i></b></p>")[0]?.spans).toEqual([
    { text: "Low ", marks: [] },
    { text: "tide ", marks: ["bold"] },
    { text: "now", marks: ["bold", "italic"] },
  ]);
});

test("the space between two marked words is kept", () => {
  expect(toRichLines("<p><b>Low</b> <i>tide</i></p>").map(textOfLine)).toEqual(["Low tide"]);
});

test("each list counts from one", () => {
  const html = "<ol>\n<li>a</li>\n<li>b</li>\n</ol><ul><li>c</li></ul><ol><li>d</li></ol>";

  expect(toRichLines(html).map((line) => line.marker)).toEqual(["1.", "2.", "•", "1."]);
});

test("headings and quoted lines are told apart from the rest", () => {
  const lines = toRichLines("<h2>a</h2><blockquote><p>b</p></blockquote><p>c</p>");

  expect(lines.map(({ spans, ...format }) => format)).toEqual([
    { isHeading: true },
    { isQuoted: true },
    {},
  ]);
});

test("empty lines are kept, but not at either end", () => {
  expect(toRichLines("<br><p>a</p><br><p>b<br>c</p><br>").map(textOfLine)).toEqual([
    "a",
    "",
    "b",
    "c",
  ]);
});

test("an address that was only typed is a link too", () => {
  expect(toRichLines("<p><a>www.example.com</a></p>")[0]?.spans).toMatchObject([
    { link: "https://www.example.com/" },
  ]);
});

test("only a web address is a link", () => {
  expect(toRichLines('<p><a href="tel:123">Call</a></p>')[0]?.spans).toEqual([
    { text: "Call", marks: [] },
  ]);
});
