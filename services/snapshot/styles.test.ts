import { kept, snapshotOf } from "@/test/helpers/snapshots";

const LINK = '<link rel="stylesheet" href="/css/site.css">';
const withSheet = (css: string, body = "", others = {}) =>
  snapshotOf(LINK + body, { "/css/site.css": css, ...others });

describe("sheets", () => {
  test("a sheet is inlined in its place, with its media", async () => {
    const { html } = await snapshotOf('<link rel="stylesheet" media="screen" href="/a.css"><p>', {
      "/a.css": "p{color:teal}",
    });

    expect(html).toContain('<style media="screen">p{color:teal}</style><p>');
  });

  test("a sheet that a script would switch on is on", async () => {
    const { html } = await snapshotOf(
      `<link rel="stylesheet" media="print" onload="this.media='all'" href="/a.css">`,
      { "/a.css": "p{color:teal}" },
    );

    expect(html).toContain("<style>p{color:teal}</style>");
  });

  test.each(['rel="stylesheet" media="print"', 'rel="alternate stylesheet"', 'rel="icon"'])(
    "nothing is read for a link with %s",
    async (attributes) => {
      expect((await snapshotOf(`<link ${attributes} href="/a.css">`)).sheets).toEqual([]);
    },
  );

  test("an import is inlined under its conditions", async () => {
    const { html } = await withSheet('@import url("wide.css") layer(base) (min-width: 40em);', "", {
      "/css/wide.css": "p{margin:0}",
    });

    expect(html).toContain("@media (min-width: 40em){@layer base{p{margin:0}}}");
  });

  test("an import's address may hold semicolons and ampersands", async () => {
    const { sheets } = await snapshotOf("<style>@import url(/fonts?wght@400;700&copy=1);</style>");

    expect(sheets).toEqual(["/fonts?wght@400;700&copy=1"]);
  });

  test("sheets that import each other are read once", async () => {
    const { sheets } = await withSheet('@import "b.css";', "", {
      "/css/b.css": '@import "site.css";',
    });

    expect(sheets).toEqual(["/css/site.css", "/css/b.css"]);
  });

  test("a sheet cannot end its style element", async () => {
    const { html } = await withSheet('p::after{content:"</style><h1>Hello"}');

    expect(html).not.toContain("<h1>");
  });

  test("a range query still compares", async () => {
    expect((await withSheet("@media (40em<width<=60em){}")).html).toContain("(40em< width<=60em)");
  });
});

describe("backgrounds", () => {
  test("an address is relative to its sheet", async () => {
    const { html, files } = await withSheet("body{background:url( 'img/sand.png' ) repeat}");

    expect(files).toEqual(["/css/img/sand.png"]);
    expect(html).toContain(`body{background:url("${kept("sand.png")}") repeat}`);
  });

  test("an element's own background is kept", async () => {
    const { html } = await snapshotOf('<div style="background-image:url(/lead.jpg)"></div>');

    expect(html).toContain(`url(&quot;${kept("lead.jpg")}&quot;)`);
  });

  test("an image set keeps its first picture", async () => {
    const { files } = await withSheet(
      "p{background:-webkit-image-set(url(a.png) 1x,url(b.png) 2x)}",
    );

    expect(files).toEqual(["/css/a.png"]);
  });

  test("an inline picture stays as it is", async () => {
    const rule = `p{background:url( "data:image/svg+xml,%3Cpath fill='url(%23sea)'/%3E")}`;

    expect((await withSheet(rule)).html).toContain(rule);
  });

  test("nothing is downloaded for a comment, or for a rule that the page cannot match", async () => {
    const { files } = await withSheet(
      `/* url(old.png) */ .shop .cart{background:url(cart.png)}
       .shop, .story:not(.short){background:url(story.png)}`,
      '<p class="story">',
    );

    expect(files).toEqual(["/css/story.png"]);
  });
});

describe("fonts", () => {
  test("only a font's smallest format is kept", async () => {
    const { html, files } = await withSheet(
      `@font-face{font-family:Shore;src:url(s.eot);src:url(s.eot?#iefix) format("embedded-opentype"),
        url(s.ttf) format("truetype"),url(s.woff2) format("woff2"),url(s.svg#s) format("svg")}`,
    );

    expect(files).toEqual(["/css/s.woff2"]);
    expect(html).toContain(`@font-face{font-family:Shore;src:url("${kept("s.woff2")}")}`);
  });

  test("only the subsets for the page's own letters, and for icons, are kept", async () => {
    const subsets = { latin: "U+0-FF", greek: "U+370-3FF", cyrillic: "U+4??", icons: "U+F101" };
    const faces = Object.entries(subsets).map(
      ([name, range]) => `@font-face{src:url(/${name}.woff2);unicode-range:${range}}`,
    );

    const { files } = await withSheet(faces.join(""), "<p>Tea is чай</p>");

    expect(files).toEqual(["/latin.woff2", "/cyrillic.woff2", "/icons.woff2"]);
  });
});
