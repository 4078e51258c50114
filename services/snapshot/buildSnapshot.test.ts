import { limits } from "@/lib/limits";
import { kept, SITE, snapshotOf } from "@/test/helpers/snapshots";

import { buildSnapshot } from "./buildSnapshot";

describe("pictures", () => {
  test("a picture points at its kept file", async () => {
    const { html } = await snapshotOf('<img src="crab.jpg" alt="A crab">');

    expect(html).toContain(`<img src="${kept("crab.jpg")}" alt="A crab">`);
  });

  test("a lazy picture shows as if its script had loaded it", async () => {
    const { html } = await snapshotOf('<img class="lazyload" src="/blank.gif" data-src="/a.jpg">');

    expect(html).toContain(`<img class="lazyloaded" src="${kept("a.jpg")}" style="opacity:1`);
  });

  test("a lazy picture and its noscript twin show once", async () => {
    const { html } = await snapshotOf(
      '<img data-src="/a.jpg"><noscript><img src="/a.jpg"></noscript>',
    );

    expect(html.match(/<img/g)).toHaveLength(1);
  });

  test("a picture that only a noscript holds is kept", async () => {
    const { files } = await snapshotOf('<div></div><noscript><img src="/a.jpg"></noscript>');

    expect(files).toEqual(["/a.jpg"]);
  });

  test("one size of a responsive picture is kept", async () => {
    const { html, files } = await snapshotOf(
      '<picture><source srcset="/s.webp 400w, /m.webp 1200w, /l.webp 4000w"><img src="/s.jpg"></picture>',
    );

    expect(files).toEqual(["/m.webp"]);
    expect(html).toContain(`<picture><img src="${kept("m.webp")}"></picture>`);
  });

  test("a picture that cannot be had leaves its description", async () => {
    const { html } = await snapshotOf('<img src="/dead.jpg" alt="A crab">');

    expect(html).toContain('<img alt="A crab">');
  });

  test("an icon's empty title does not hide its shapes", async () => {
    const { html } = await snapshotOf('<svg><title/><circle r="4"/></svg>');

    expect(html).toContain('<svg><g><circle r="4">');
  });

  test("a video keeps its poster", async () => {
    const { html } = await snapshotOf('<video src="/waves.mp4" poster="/waves.jpg"></video>');

    expect(html).toContain(`<video poster="${kept("waves.jpg")}">`);
  });

  test.each([
    '<img src="/count.png" width="1" height="1">',
    '<img src="/count.png" style="display: none">',
    '<noscript><img src="/count?page=7"></noscript>',
    '<template><img src="/unused.png"></template>',
  ])("nothing is downloaded for %s", async (unseen) => {
    expect((await snapshotOf(unseen)).files).toEqual([]);
  });

  test("past the limit, decoration gives way to the page's own pictures", async () => {
    const pictures = Array.from({ length: 250 }, (_, n) => `<img src="/photo-${n}.jpg">`);
    const { files, sheets } = await snapshotOf(
      `<link rel="stylesheet" href="/site.css">${pictures.join("")}`,
      { "/site.css": "body{background:url(paper.png)}" },
    );

    expect(files.length + sheets.length).toBe(limits.snapshotAssets);
    expect(files).not.toContain("/paper.png");
  });
});

describe("links", () => {
  test("a link becomes absolute, against the page's base", async () => {
    const { html } = await snapshotOf('<base href="/shore/"><a href="crabs?a=1&b=2">Crabs</a>');

    expect(html).toContain(`<a href="${SITE}/shore/crabs?a=1&amp;b=2">`);
    expect(html).not.toContain("<base");
  });

  test("a link to a place on the page stays in the snapshot", async () => {
    const { html } = await snapshotOf('<a href="/news/tides#notes">Notes</a>');

    expect(html).toContain('<a href="#notes">');
  });
});

describe("the page", () => {
  test("it declares UTF-8 in place of its old charset", async () => {
    const { html } = await snapshotOf("<!DOCTYPE html><meta charset=gb2312><p>绿茶</p>");

    expect(html).toMatch(/^<!DOCTYPE html><meta charset="utf-8">/);
    expect(html).not.toContain("gb2312");
  });

  test("it keeps its viewport, language and direction", async () => {
    const start = '<html lang="ar" dir="rtl"><meta name="viewport" content="width=device-width">';

    expect((await snapshotOf(start)).html).toContain(start);
  });

  test.each([
    '<div class="cookie-banner">In the way</div>',
    "<noscript>In the way: turn JavaScript on</noscript>",
  ])("what only a script could clear away is left out: %s", async (leftover) => {
    expect((await snapshotOf(leftover)).html).not.toContain("In the way");
  });

  test("10,000 nested elements keep their text", async () => {
    expect((await snapshotOf(`${"<div>".repeat(10_000)}Deep`)).html).toContain("Deep");
  });

  test("it stops asking hosts that never answer after two minutes", async () => {
    const clock = jest.spyOn(Date, "now").mockReturnValue(0);
    const stallForAMinute = jest.fn(async () => {
      clock.mockReturnValue(Date.now() + 60_000);
      return null;
    });
    const html = '<img src="/a.jpg"><img src="/b.jpg"><img src="/c.jpg">';

    await buildSnapshot(
      { url: SITE, html },
      { keepFile: stallForAMinute, readStylesheet: stallForAMinute },
    );
    clock.mockRestore();

    expect(stallForAMinute).toHaveBeenCalledTimes(2);
  });

  test("an unexpected failure gives no snapshot rather than a rejection", async () => {
    const fail = () => Promise.reject(new Error("Out of memory"));
    const page = { url: SITE, html: '<img src="/a.jpg">' };

    expect(await buildSnapshot(page, { keepFile: fail, readStylesheet: fail })).toBe("");
  });
});
