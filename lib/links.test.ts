import fc from "fast-check";

import { limits, MB } from "./limits";
import { findLinks, siteOf, toLink } from "./links";

const linkOfLength = (length: number) => "https://example.com/".padEnd(length, "a");

describe("a value that should be one link", () => {
  test.each([
    "https://example.com/story,101.html",
    "https://example.com/~fern/?a[]=1",
    "https://example.com/wiki/茶",
    "https://example.com/soup/",
    "https://example.com/wiki/Apple_Inc.",
    "http://example.com:8080/a#b",
  ])("%s is accepted as written", (link) => {
    expect(toLink(link)).toBe(link);
  });

  test.each([
    "",
    "https://",
    "https:///tides",
    "https://example.com/two words",
    "https://example.com/caf\ufffd",
    "ftp://example.com/file.zip",
    "javascript:alert(1)",
    "file:///etc/hosts",
    "notes.txt",
    "reader@example.com",
  ])("%j is refused", (value) => {
    expect(toLink(value)).toBeNull();
  });

  test("may be 2,048 characters long, and no longer", () => {
    expect(toLink(linkOfLength(limits.urlLength))).not.toBeNull();
    expect(toLink(linkOfLength(limits.urlLength + 1))).toBeNull();
  });

  test("has its scheme and host lower-cased, but not its path", () => {
    expect(toLink("HTTPS://Example.COM/Tides")).toBe("https://example.com/Tides");
  });

  test.each([
    ["example.com/tides", "https://example.com/tides"],
    ["www.example.org", "https://www.example.org/"],
    ["www.example.org?page=2", "https://www.example.org/?page=2"],
  ])("%s is completed to %s", (written, link) => {
    expect(toLink(written)).toBe(link);
  });
});

describe("finding links in text", () => {
  test.each([
    "Look (https://example.com/a).",
    "Link:https://example.com/a",
    "**https://example.com/a**",
    "“https://example.com/a”",
    "<https://example.com/a>",
    '[Soup](https://example.com/a "Soup")',
    "\u202ahttps://example.com/a\u202c",
    "看看这个https://example.com/a，复制后打开",
    "see example.com/a!",
  ])("%j gives the link alone", (text) => {
    expect(findLinks(text)).toEqual(["https://example.com/a"]);
  });

  test.each([
    "https://example.com/story,101.html",
    "https://example.com/wiki/Fern_(plant)",
    "https://example.com/~fern/?a[]=1",
    "https://archive.example.org/2020/https://example.com/a",
  ])("%s stays whole inside a sentence", (link) => {
    expect(findLinks(`Read ${link}, then call.`)).toEqual([link]);
  });

  test.each([" ", "\n", ",", ";", "|", "](", ")("])("%j keeps two links apart", (between) => {
    const links = ["https://example.com/a", "https://example.org/b"];

    expect(findLinks(links.join(between))).toEqual(links);
  });

  test("a repeated link is given once", () => {
    expect(findLinks("https://example.com/a and https://example.com/a")).toHaveLength(1);
  });

  test("whatever is found is a valid link", () => {
    const piece = fc.constantFrom("https://", "www.", "example.com", ..."/()[]@:.,? é茶");
    const text = fc.array(piece, { maxLength: 20 }).map((pieces) => pieces.join(""));

    fc.assert(
      fc.property(text, (written) => findLinks(written).every((link) => toLink(link) === link)),
      { seed: 6, numRuns: 500 },
    );
  });

  // A search that went back over such text would run for hours.
  test.each(["a", "a.", "a-", "www.", "(", "@", "https://", "https://a(", "1:", " a.a.a.a"])(
    "a link is still found after a megabyte of %j",
    (piece) => {
      const text = `${piece.repeat(MB / piece.length)} https://example.com/a`;

      expect(findLinks(text).at(-1)).toBe("https://example.com/a");
    },
  );
});

test("a site is named without www", () => {
  expect(siteOf("https://www.example.com/tides")).toBe("example.com");
});
