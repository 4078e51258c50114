import fc from "fast-check";

import { findDeep, findJsonLd, jsonAfter, jsonScripts } from "./embeddedJson";

test("scripts are chosen by their tag, and one that is not JSON is skipped", () => {
  const html =
    "<script>[0]</script><script data-sjs>{oops</script><SCRIPT data-sjs>\n[1]\n</SCRIPT>";

  expect(jsonScripts(html, "data-sjs")).toEqual([[1]]);
});

test("an assigned value is read whole, whatever its strings hold", () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: fc.constantFrom(...'{}[]"\\a\n') })), (strings) => {
      expect(
        jsonAfter(`window.state = ${JSON.stringify({ strings })}; run({})`, "window.state"),
      ).toEqual({ strings });
    }),
    { seed: 1 },
  );
});

test("a mention of the marker that assigns nothing is passed over", () => {
  expect(jsonAfter('if (state) run(); x = {"state": [1]}', "state")).toEqual([1]);
});

test("a value that is cut off is missing", () => {
  expect(jsonAfter('state = {"a": [1', "state")).toBeUndefined();
});

test("a search survives data nested 50,000 deep", () => {
  let nested: unknown = { id: 1 };
  for (let depth = 0; depth < 50_000; depth += 1) nested = [nested];

  expect(findDeep(nested, ({ id }) => id === 1)).toEqual({ id: 1 });
});

test("the outermost JSON-LD entity of a type is the page's own", () => {
  const graph = [
    { "@type": "Comment", author: { "@type": "Person", name: "Moss" } },
    { "@type": ["Person"], name: "Fern" },
  ];
  const html = `<script type="application/ld+json">${JSON.stringify({ "@graph": graph })}</script>`;

  expect(findJsonLd(html, "Person")?.name).toBe("Fern");
});
