import { cleanHtmlOf, pictureUrlsOf, prose, storyWith } from "@/test/helpers/articles";

const sharing = (path: string) => `<meta property="og:image" content="${path}">`;

test("the shared photo comes first when the body lacks it", async () => {
  expect(await pictureUrlsOf(storyWith('<img src="/crab.jpg">'), sharing("/lead.jpg"))).toEqual([
    "https://example.com/lead.jpg",
    "https://example.com/crab.jpg",
  ]);
});

test("the photo under the headline comes first, with its caption", async () => {
  const page = `<header><h1>Tide pools</h1><figure><img src="/lead.jpg"><figcaption>Low water</figcaption></figure></header>
    <div>${prose("The tide", 12)}</div>`;

  expect(await cleanHtmlOf(page)).toMatch(
    /^<figure><img src="[^"]+lead.jpg"><figcaption>Low water/,
  );
});

test.each([
  ["/harbour-wall.jpg", "/harbour-wall-800x600.jpg"],
  ["/photos/18637072/raw.jpg", "/photos/18637072/920.jpg"],
  ["/harbour-wall.jpg", "/resize?url=%2Fharbour-wall.jpg&w=640"],
])("%s is not added to a body that shows %s", async (shared, shown) => {
  expect(await pictureUrlsOf(storyWith(`<img src="${shown}">`), sharing(shared))).toHaveLength(1);
});

test("the next photo of a series is not taken for the lead photo", async () => {
  expect(
    await pictureUrlsOf(storyWith('<img src="/harbour-wall-2.jpg">'), sharing("/harbour-wall.jpg")),
  ).toHaveLength(2);
});

test("a body that opens with a photo gets no second one", async () => {
  const page = `<article><img src="/opening.jpg">${prose()}</article>`;

  expect(await pictureUrlsOf(page, sharing("/crop.jpg"))).toEqual([
    "https://example.com/opening.jpg",
  ]);
});

test.each(["/site-logo.png", "/img/share_default.jpg", "/api/og?title=Tides"])(
  "%s is no lead photo",
  async (path) => {
    expect(await pictureUrlsOf(storyWith(), sharing(path))).toEqual([]);
  },
);
