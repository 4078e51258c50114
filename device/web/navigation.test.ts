import { isLinkAway, mayLoad } from "./navigation";

const saved = "file:///var/library/items/1/page.html";
const player = "https://app.tuckaway";

test.each([saved, `${saved}#note-1`, "file:///private/var/library/items/1/page.html"])(
  "a saved page may load itself as %s",
  (url) => expect(mayLoad({ url, isTopFrame: true }, saved)).toBe(true),
);

test.each(["https://news.example/", "file:///var/SQLite/library.db", "tel:123", "intent://app"])(
  "a saved page may not leave for %s",
  (url) => expect(mayLoad({ url, isTopFrame: true }, saved)).toBe(false),
);

test("a saved page may not load a frame", () => {
  expect(mayLoad({ url: "https://ads.example/", isTopFrame: false }, saved)).toBe(false);
});

test("a player's page loads although the system adds a slash to its address", () => {
  expect(mayLoad({ url: `${player}/`, isTopFrame: true }, player)).toBe(true);
});

test("a player's page may load its frame", () => {
  expect(mayLoad({ url: "https://player.example/1", isTopFrame: false }, player)).toBe(true);
});

test("a request that does not name its frame counts as leaving the page", () => {
  expect(mayLoad({ url: "https://player.example/1" }, player)).toBe(false);
});

test.each(["about:blank", "tel:123", `${player}/`])("%s is not a link to open", (url) => {
  expect(isLinkAway(url, player)).toBe(false);
});
