import { limits } from "@/lib/limits";

import { treeToText } from "./htmlToText";
import { PageTooComplexError, parsePage } from "./parsePage";

const parse = (html: string) => parsePage(html, "https://example.com/news/tides");
const textOf = async (html: string) => treeToText((await parse(html)).tree);

test("decodes the title's entities", async () => {
  expect((await parse("<title>Salt &amp; Fern&#039;s</title>")).title).toBe("Salt & Fern's");
});

test("a drawing's title is not the page's", async () => {
  expect((await parse("<svg><title>Menu</title><svg></svg></svg>")).title).toBeUndefined();
});

test("reads tags that are written in upper case", async () => {
  expect(
    await parse('<HTML LANG="ar" DIR="RTL"><META NAME="a" CONTENT="b &amp; c"><LINK HREF="/d">'),
  ).toMatchObject({
    lang: "ar",
    dir: "rtl",
    metas: [{ name: "a", content: "b & c" }],
    links: [{ href: "/d" }],
  });
});

test("leaves a query that looks like an entity alone", async () => {
  expect((await parse('<link href="/a?b=1&copy=2">')).links).toEqual([{ href: "/a?b=1&copy=2" }]);
});

test("resolves the page's base", async () => {
  expect((await parse('<base href="/old/">')).baseUrl).toBe("https://example.com/old/");
});

test("ignores a base that is not on the web", async () => {
  expect((await parse('<base href="file:///">')).baseUrl).toBe("https://example.com/news/tides");
});

test("keeps JSON-LD as written, wherever it stands", async () => {
  const page = await parse(
    '<footer><script type="application/ld+json">"a &amp; b"</script></footer>',
  );

  expect(page.jsonLd).toEqual(['"a &amp; b"']);
});

test.each([
  ["a comment", "<!-- <script> -->"],
  ["an attribute", '<meta content="The <script> tag">'],
])("a script tag in %s hides nothing", async (_where, markup) => {
  expect(await textOf(`${markup}<p>Kept</p><script>run()</script>`)).toBe("Kept");
});

test("an unclosed menu hides nothing", async () => {
  expect(await textOf("<div><nav></div><div>Kept</div><nav></nav>")).toBe("Kept");
});

test("entities survive where a long page is cut into chunks", async () => {
  expect(await textOf("&eacute;t".repeat(20_000))).toBe("ét".repeat(20_000));
});

test("lets timers run during a long page", async () => {
  const timer = jest.fn();
  setTimeout(timer, 0);

  await parse("<p>The tide</p>".repeat(10_000));

  expect(timer).toHaveBeenCalled();
});

test("refuses more markup than the limit", async () => {
  await expect(parse("a".repeat(limits.pageMarkupLength + 1))).rejects.toThrow(
    "This page is too large to save.",
  );
});

test("scripts do not count towards the limit", async () => {
  expect(await textOf(`<script>${"a".repeat(limits.pageMarkupLength)}</script>Kept`)).toBe("Kept");
});

test("refuses 10,000 nested elements", async () => {
  await expect(parse("<div>".repeat(10_000))).rejects.toThrow(PageTooComplexError);
});

test("refuses 10,000 nested elements that are all closed again", async () => {
  await expect(parse("<b>".repeat(10_000) + "</b>".repeat(10_000))).rejects.toThrow(
    PageTooComplexError,
  );
});

test("reads a page that never closes its thousand tags, in order", async () => {
  const numbers = Array.from({ length: 1000 }, (_, n) => n);

  expect(await textOf(numbers.map((n) => `<font>${n} `).join(""))).toBe(numbers.join(" "));
});
