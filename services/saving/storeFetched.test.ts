import { rememberUrl } from "@/db/duplicates";
import { updateJob } from "@/db/jobs";
import { articlePage, articleParagraphs, page } from "@/test/fakes/Fetcher";
import { jpeg, json, redirect } from "@/test/fakes/Web";
import { createSaver } from "@/test/helpers/saving";

const link = "https://example.com/tides";
const shortLink = "https://short.example/t";
const routes = {
  [link]: articlePage({ body: '<img src="/crab.jpg">' }),
  "https://example.com/crab.jpg": jpeg,
  [shortLink]: redirect(link),
};

test.each([
  [shortLink, link],
  [link, shortLink],
])("%s and then %s become one item, in both feeds", async (first, second) => {
  const { save, library } = createSaver(routes);
  const [coast, later] = [library.addFeed(), library.addFeed()];

  await save(first, { feedIds: [coast] });
  const { id } = await save(second, { feedIds: [later] });

  expect([library.feedItems(coast), library.feedItems(later)]).toEqual([[id], [id]]);
});

test("a short link is known as saved without being fetched again", async () => {
  const { save, accept } = createSaver(routes);
  await save(shortLink);

  expect(accept(shortLink).wasAlreadySaved).toBe(true);
});

test("a merge keeps the copy that has the media", async () => {
  const { save } = createSaver(routes);
  const { media } = await save(link);

  expect(await save(shortLink, { mediaMode: "textThumb" })).toMatchObject({ media });
});

test("different articles that claim one canonical URL stay two items", async () => {
  const bread = "Knead the dough until it is smooth, then leave it to rise somewhere warm. ";
  const { save, library } = createSaver({
    ...routes,
    "https://example.com/tides?story=2": page({
      title: "Bread",
      head: `<link rel="canonical" href="${link}">`,
      body: `<article>${`<p>${bread.repeat(4)}</p>`.repeat(4)}</article>`,
    }),
  });

  await save(link);
  await save("https://example.com/tides?story=2");

  expect(library.homeItems().map((id) => library.item(id).title)).toEqual(["Bread", "Tide pools"]);
});

test("links that end at one consent page stay two items", async () => {
  const consent = "https://consent.example.com/choose";
  const { save, library } = createSaver({
    "https://example.com/a": redirect(consent),
    "https://example.com/b": redirect(consent),
    [consent]: page({ title: "Before you continue", body: "<p>We use cookies. Accept all?</p>" }),
  });

  await save("https://example.com/a");
  await save("https://example.com/b");

  const walled = { status: "failed", title: null, text: null };
  expect(library.homeItems().map(library.item)).toMatchObject([walled, walled]);
});

test("a text-only save that merges with a waiting full one still gets the media", async () => {
  const { accept, save, library } = createSaver(routes);
  updateJob(library.db, accept(link).itemId, { dueAt: null });

  expect((await save(shortLink, { mediaMode: "textThumb" })).media).toHaveLength(1);
});

test("different link cards that claim one canonical URL stay two items", async () => {
  const shop = "https://example.com/shop/item";
  const head = `<link rel="canonical" href="${shop}">`;
  const { save, library } = createSaver({
    [`${shop}?sku=kettle`]: page({ title: "Copper kettle", head }),
    [`${shop}?sku=apron`]: page({ title: "Linen apron", head }),
  });

  await save(`${shop}?sku=kettle`);
  await save(`${shop}?sku=apron`);

  expect(library.homeItems()).toHaveLength(2);
});

test("a post that came by a short link is known by each form of its own link", async () => {
  const post = { id_str: "20", text: "Low tide", user: { name: "Fern", screen_name: "fern" } };
  const { save, accept } = createSaver({
    [shortLink]: redirect("https://x.com/fern/status/20"),
    "https://cdn.syndication.twimg.com/tweet-result": json(post),
  });
  await save(shortLink);

  expect(accept("https://x.com/i/status/20").wasAlreadySaved).toBe(true);
});

test("a link that leads to an item's former address joins that item", async () => {
  const { save, library } = createSaver(routes);
  const id = library.addItem({ article: { text: articleParagraphs.join(" ") } });
  rememberUrl(library.db, id, link);

  await save(shortLink);

  expect(library.homeItems()).toHaveLength(1);
});
