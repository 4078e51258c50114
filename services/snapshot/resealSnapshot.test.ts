import fc from "fast-check";

import { activeMarkup } from "@/test/helpers/activeMarkup";
import { kept, SITE, snapshotOf } from "@/test/helpers/snapshots";

import { offlineHead } from "./offlineHead";
import { resealSnapshot } from "./resealSnapshot";

const active = Object.entries(activeMarkup(SITE));

test.each(active)("%s is gone from a new snapshot", async (_name, markup) => {
  const { html } = await snapshotOf(`<p>Tides</p>${markup}`);

  expect(html).toContain("<p>Tides</p>");
  expect(html).not.toContain("/trap/");
});

test.each(active)("%s is gone from a snapshot that came from elsewhere", async (_name, markup) => {
  expect(await resealSnapshot(markup)).not.toContain("/trap/");
});

test("our policy comes first and replaces the page's own", async () => {
  const lax = '<meta http-equiv="Content-Security-Policy" content="default-src *"><p>Tides</p>';

  expect(await resealSnapshot(lax)).toBe(`${offlineHead()}<p>Tides</p>`);
});

test("a refresh cannot pose as a viewport", async () => {
  const html = await resealSnapshot('<meta name="viewport" http-equiv="refresh" content="0">');

  expect(html).not.toContain("refresh");
});

test("markup that a browser would nest in another way holds no hidden tag", async () => {
  const html = await resealSnapshot(
    '<noscript><p title="</noscript><img src=x>"></p></noscript><svg><style><img src=x></style></svg>',
  );

  expect(html).not.toContain("<img");
});

test.each(["file:///photos/a.jpg", "../../library.db", "../../items/../a.jpg", "/a.jpg"])(
  "nothing may point outside the items' folders, as %s does",
  async (address) => {
    const html = await resealSnapshot(`<img src="${address}" style="background:url(${address})">`);

    expect(html).toContain('<img style="background:none">');
  },
);

test("a kept file stays linked", async () => {
  const image = `<img src="${kept("a.jpg")}">`;

  expect(await resealSnapshot(image)).toContain(image);
});

test("our own snapshot of any markup comes back byte for byte", async () => {
  const tags = `a b body br div head html li math noscript option p pre select style svg table td
    template textarea title tr xmp o:p we@ird`.split(/\s+/);
  const fragment = fc.constantFrom(
    ...tags.flatMap((tag) => [`<${tag}>`, `</${tag}>`, `<${tag}/>`]),
    ...active.map(([, markup]) => markup),
    ...["<!doctype html>", "<!--", "-->", "<", ">", '"', "&amp;lt;", "&copy", "\u00a0\r\n", "绿茶"],
    ...["url(", "a.png", ")", "@import", ";", "{", "}", "\\", "/*", "*/", "<width", "<![CDATA["],
    '<img data-src="/a.jpg" alt="&quot;A&quot; <b>">',
    '<link rel="stylesheet" href="/site.css">',
    '<a href="crabs?a&b" @click="go">',
  );
  const sheets = { "/site.css": 'p{background:url(sand.png);content:"</style>&amp;"}' };

  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { maxLength: 40, size: "max" }), async (fragments) => {
      const { html } = await snapshotOf(fragments.join(""), sheets);
      expect(await resealSnapshot(html)).toBe(html);
    }),
    { seed: 1, numRuns: 300 },
  );
});
