import { cleanHtmlOf, storyWith } from "@/test/helpers/articles";

const clean = (markup: string, head?: string) => cleanHtmlOf(storyWith(markup), head);

describe("links", () => {
  test("become absolute", async () => {
    expect(await clean('<p>See <a href="crabs">this</a>.</p>')).toContain(
      'href="https://example.com/news/crabs"',
    );
  });

  test("follow the page's base", async () => {
    expect(await clean('<p>See <a href="crabs">this</a>.</p>', '<base href="/old/">')).toContain(
      'href="https://example.com/old/crabs"',
    );
  });

  test("still lead to a footnote and back", async () => {
    const markup =
      '<p>Crabs.<sup id="r1"><a href="#n1">1</a></sup></p><ol><li id="n1">Small ones. <a href="#r1">↩</a></li></ol>';

    expect(await clean(markup)).toContain(markup);
  });

  test("lead to the page when their target is not in the article", async () => {
    expect(await clean('<p>See <a href="#map">this</a>.</p>')).toContain(
      'href="https://example.com/news/tides#map"',
    );
  });
});

describe("code", () => {
  test("keeps its comments and indentation", async () => {
    const code =
      '<div class="code-toolbar"><pre><code>if (a &lt; b)\n  <span class="comment">// low</span></code></pre></div>';

    expect(await clean(code)).toContain("<pre><code>if (a &lt; b)\n  // low</code></pre>");
  });

  test("keeps lines that are elements, without their numbers", async () => {
    const code =
      '<pre><div><span class="lineno">1</span>ebb()</div><div><span class="lineno">2</span>flow()</div></pre>';

    expect(await clean(code)).toContain("<pre>ebb()\nflow()\n</pre>");
  });

  test("survives in a wrapper that also names its file", async () => {
    expect(
      await clean(
        '<div class="widget"><div><a href="/tide.py">tide.py</a></div><pre>ebb()</pre></div>',
      ),
    ).toContain("<pre>ebb()</pre>");
  });
});

describe("an embedded frame", () => {
  test("becomes a link to its video", async () => {
    expect(await clean('<iframe src="//www.youtube.com/embed/abc?rel=0"></iframe>')).toContain(
      '<a href="https://www.youtube.com/watch?v=abc">Open on youtube.com</a>',
    );
  });

  test("is dropped when it is no player", async () => {
    expect(await clean('<iframe src="https://ads.example.net/slot"></iframe>')).not.toContain(
      "example.net",
    );
  });
});

test("a table survives in a scrolling wrapper", async () => {
  const table =
    '<table><tr><th colspan="2">Tides</th></tr><tr><td>Low</td><td>6:10</td></tr></table>';

  expect(await clean(`<div class="scroll">${table}</div>`)).toContain(table);
});

test("a table keeps cells whose content is named like furniture", async () => {
  const table =
    '<table><tr><th>Day</th></tr><tr><td><span class="date">4 May</span></td></tr></table>';

  expect(await clean(table)).toContain("4 May");
});

test("a passage keeps its direction", async () => {
  expect(await clean('<div dir="rtl"><p>שלום עולם</p></div>')).toContain(
    '<p dir="rtl">שלום עולם</p>',
  );
});

test("a formula survives", async () => {
  const formula = "<math><msup><mi>x</mi><mn>2</mn></msup></math>";

  expect(await clean(`<p>It grows as ${formula}.</p>`)).toContain(formula);
});
