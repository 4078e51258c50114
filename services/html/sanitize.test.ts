import fc from "fast-check";

import { elementsIn } from "./nodes";
import { sanitizeHtml } from "./sanitize";
import { buildTree } from "./treeBuilder";

test.each([
  '<p dir="rtl" lang="he">שלום <em>עולם</em></p>',
  '<a href="https://example.com/?a=1&amp;b=2">Tides</a>',
  '<sup id="r1"><a href="#n1">1</a></sup>',
  '<img src="https://example.com/a.jpg" alt="A &quot;crab&quot;">',
  '<img src="items/one/a.jpg">',
  "<pre><code>a &lt; b</code></pre>",
])("leaves %s as it is", (html) => {
  expect(sanitizeHtml(html)).toBe(html);
});

test.each([
  ["a script", "<script>run()</script>Tides", "Tides"],
  ["an unclosed script", "Tides<script>run()", "Tides"],
  ["a style sheet", "<style>p { color: red }</style>Tides", "Tides"],
  ["a frame", '<iframe src="https://example.com">No frames</iframe>Tides', "Tides"],
  ["a drawing", "<svg><text>Menu</text></svg>Tides", "Tides"],
  ["a form", '<form action="/a"><input>Tides</form>', "Tides"],
  ["a refresh", '<meta http-equiv="refresh" content="0">Tides', "Tides"],
  [
    "handlers and styles",
    '<p onclick="run()" style="color:red" class="a">Tides</p>',
    "<p>Tides</p>",
  ],
  ["a script link", '<a href=" java&#115;cript:run()">Tides</a>', "<a>Tides</a>"],
  ["a file link", '<a href="file:///a">Tides</a>', "<a>Tides</a>"],
])("removes %s", (_what, html, clean) => {
  expect(sanitizeHtml(html)).toBe(clean);
});

test.each([
  "items/../a.db",
  "items/one/..",
  "items/%2e%2e/a",
  "items/one/two/a.jpg",
  "/a.jpg",
  "//example.com/a.jpg",
  "file:///a.jpg",
  "data:image/png;base64,AA",
])("removes a picture at %s", (src) => {
  expect(sanitizeHtml(`<img src="${src}" alt="A crab">`)).toBe("");
});

test("angle brackets in text stay text", () => {
  expect(sanitizeHtml("1 < 2 and 3 > 2")).toBe("1 &lt; 2 and 3 &gt; 2");
});

const pieces = [
  ..."< > \" ' = / & # <p <a <img </p> <script> </script> <svg <math> <!-- --> &amp; &#10; &quot; tide".split(
    " ",
  ),
  ...[" ", " href=", " src=", " alt=", " onload=", "https://example.com/", "javascript:"],
];
const tagSoup = fc
  .array(fc.constantFrom(...pieces), { maxLength: 30, size: "max" })
  .map((parts) => parts.join(""));
const seeded = { seed: 1, numRuns: 3000 };

test("sanitising twice changes nothing", () => {
  fc.assert(
    fc.property(tagSoup.map(sanitizeHtml), (clean) => sanitizeHtml(clean) === clean),
    seeded,
  );
});

test("no broken markup leaves anything that runs", () => {
  const running = (html: string) =>
    elementsIn(
      buildTree(html),
      ({ name, attribs }) =>
        name === "script" || "onload" in attribs || /^javascript/.test(attribs.href ?? ""),
    );

  fc.assert(
    fc.property(tagSoup, (html) => running(sanitizeHtml(html)).length === 0),
    seeded,
  );
});
