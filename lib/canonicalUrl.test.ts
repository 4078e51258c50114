import { URL as PhoneUrl } from "whatwg-url-minimum";

import { canonicalUrl } from "./canonicalUrl";

describe.each([
  ["Node's", URL],
  ["the phone's", PhoneUrl],
])("with %s URL parser", (_name, parser) => {
  const original = URL;
  beforeAll(() => {
    globalThis.URL = parser;
  });
  afterAll(() => {
    globalThis.URL = original;
  });

  test.each([
    ["https://example.com/a?utm_source=x&id=7&fbclid=1&si=2", "https://example.com/a?id=7"],
    ["https://example.com/a?size=2&site=x", "https://example.com/a?size=2&site=x"],
    ["https://Example.COM:443/Path", "https://example.com/Path"],
    ["https://fern:secret@example.com/a", "https://example.com/a"],
    ["https://example.com/a#notes", "https://example.com/a"],
    ["https://example.com/#/story/7", "https://example.com/#/story/7"],
    ["https://example.com/%7efern/%e8%8c%b6", "https://example.com/~fern/%E8%8C%B6"],
    ["https://example.com/~fern/茶", "https://example.com/~fern/%E8%8C%B6"],
    ["https://bücher.example/a", "https://xn--bcher-kva.example/a"],
  ])("%s has the key %s", (link, key) => {
    expect(canonicalUrl(link)).toBe(key);
  });
});
