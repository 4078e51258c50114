import { articlePage, createFakeFetcher, fetchPage } from "@/test/fakes/Fetcher";
import { redirect } from "@/test/fakes/Web";

const tides = "https://example.com/tides";
const claiming = (href: string) => articlePage({ head: `<link rel="canonical" href="${href}">` });

test("a short link takes the key of the page that it leads to", async () => {
  const short = "https://go.example/1";
  const fetcher = createFakeFetcher({
    [short]: redirect(`${tides}?utm_source=go`),
    [tides]: articlePage(),
  });

  expect(await fetcher.fetchItem(short)).toMatchObject({
    canonicalUrl: tides,
    platform: "example.com",
  });
});

test.each([
  `${tides}?ref=mail`,
  `${tides}/amp/`,
  "https://m.example.com/tides",
  "https://example.com/?p=12",
])("%s takes the canonical that it declares", async (link) => {
  expect((await fetchPage(claiming(tides), link)).canonicalUrl).toBe(tides);
});

test.each([
  ["the home page", "/", tides],
  ["a language's home page", "/en/", tides],
  ["a login page", "/login", tides],
  ["another site's page", "https://other.example/tides", tides],
  [
    "another blog on the same host",
    "https://ash.example.com/tides",
    "https://fern.example.com/tides",
  ],
  ["the page's section", "/shore/", "https://example.com/shore/tides"],
  ["the script that serves every story", "/read.php", "https://example.com/read.php?id=12"],
  ["the script, whatever it calls its number", "/view.php", "https://example.com/view.php?no=1"],
  ["the book of this chapter", "/read?id=5", "https://example.com/read?id=5&chapter=2"],
  ["another story", "/hello-world", tides],
  ["an unfilled template", "/undefined", tides],
])("a canonical that is %s is ignored", async (_name, claimed, link) => {
  expect((await fetchPage(claiming(claimed), link)).canonicalUrl).toBe(link);
});
