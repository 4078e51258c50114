import { splitAtLinks } from "./splitAtLinks";

test("a link is parted from the punctuation around it", () => {
  expect(splitAtLinks("Look (https://example.com/a?b=1).")).toEqual([
    { text: "Look (" },
    { text: "https://example.com/a?b=1", link: "https://example.com/a?b=1" },
    { text: ")." },
  ]);
});

test("a link with no scheme is shown as written", () => {
  expect(splitAtLinks("WWW.Example.com")).toEqual([
    { text: "WWW.Example.com", link: "https://www.example.com/" },
  ]);
});
