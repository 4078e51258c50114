import { readArticle } from "@/db/copies";
import { listFeeds } from "@/db/feeds";
import { findItemByUrl } from "@/db/items";
import { findJob } from "@/db/jobs";
import { deleteItem } from "@/services/library/items";
import { fetchAndStore } from "@/services/saving/fetchAndStore";
import { createFakeDevice } from "@/test/fakes/Device";
import { importInto, numberedLinks, planOf, sample } from "@/test/helpers/imports";
import { createTestLibrary, type TestLibrary } from "@/test/helpers/library";

import { startImport } from "./startImport";

const tides = "https://example.com/tides";
const deadLink = "http://gone.example.net/essay";

let library: TestLibrary;
beforeEach(() => {
  library = createTestLibrary();
});

const inHome = () => library.homeItems().map(library.item);
const itemAt = (url: string) => library.item(findItemByUrl(library.db, url)!.id);
const feedNames = () => listFeeds(library.db).map((feed) => feed.name);
const withContent = (content: string) => JSON.stringify([{ url: tides, content }]);

test("links appear as pending, in the file's order", async () => {
  const links = numberedLinks(45);

  await importInto(library, links.join("\n"));

  expect(inHome()).toMatchObject(links.map((sourceUrl) => ({ sourceUrl, status: "pending" })));
});

test("Raindrop's dates are kept, so today's save stays on top", async () => {
  const today = library.item(library.addItem());

  await importInto(library, sample("raindrop.csv"));

  expect(inHome().map((item) => item.savedAt)).toEqual([
    today.savedAt,
    Date.parse("2024-03-01T09:15:00Z"),
    Date.parse("2023-11-20T18:00:30.500Z"),
    Date.parse("2022-05-05T05:05:05Z"),
  ]);
});

test("a saved date in the future becomes today", async () => {
  await importInto(library, `url,created\n${tides},2099-01-01`);

  expect(itemAt(tides).savedAt).toBeLessThanOrEqual(library.now());
});

test("reading state is kept", async () => {
  await importInto(library, sample("omnivore.json"));

  expect(inHome()).toMatchObject([
    { readAt: null, progress: 0.42 },
    { readAt: expect.any(Number), progress: 1 },
    { readAt: null, progress: 0 },
  ]);
});

test("a recently deleted link comes back", async () => {
  const id = library.addItem({ sourceUrl: tides });
  deleteItem(library, id);

  await importInto(library, tides);

  expect(library.homeItems()).toEqual([id]);
});

describe("folders", () => {
  test("only the chosen ones become feeds", async () => {
    const plan = await planOf(library, sample("raindrop.csv"));

    await startImport(library, plan, { folders: ["Travel"], mediaMode: "full" });

    expect(feedNames()).toEqual(["Home", "Travel"]);
  });

  test("a duplicate joins the feed that has its folder's name", async () => {
    const sea = library.addFeed({ name: "Sea" });
    const id = library.addItem({ sourceUrl: tides });

    await importInto(library, `url,folder\n${tides},sea`);

    expect(library.feedItems(sea)).toEqual([id]);
  });

  test("a long name is shortened in the middle", async () => {
    await importInto(
      library,
      `url,folder\n${tides},Things to cook one day/When it is cold outside/Soups`,
    );

    expect(feedNames()).toEqual(["Home", "Things to cook one …s cold outside/Soups"]);
  });
});

describe("the file's own text", () => {
  test("is kept with its title and date when the link is dead", async () => {
    await importInto(library, sample("wallabag.json"));
    const job = findJob(library.db, itemAt(deadLink).id)!;

    await fetchAndStore(
      { ...createFakeDevice(), library, notify() {} },
      job,
      new AbortController().signal,
    );

    expect(itemAt(deadLink)).toMatchObject({
      status: "partial",
      title: "A page that has since gone",
      savedAt: Date.parse("2015-05-05T05:05:05Z"),
    });
    expect(readArticle(library.db, job.itemId)?.text).toBe("This copy is the only one left.");
  });

  test("fills in a save that had failed", async () => {
    library.addItem({ sourceUrl: deadLink, status: "failed" });

    await importInto(library, sample("wallabag.json"));

    expect(itemAt(deadLink)).toMatchObject({ status: "partial", wordCount: 7 });
  });

  test("never replaces a copy of ours", async () => {
    const id = library.addItem({ sourceUrl: tides, article: { text: "Ours." } });

    await importInto(library, withContent("<p>Theirs.</p>"));

    expect(readArticle(library.db, id)?.text).toBe("Ours.");
  });

  test("can neither run nor load anything", async () => {
    const html =
      '<p onclick="x()">Tides<script>x()</script><img src="https://example.com/a.png"></p>';

    await importInto(library, withContent(html));

    expect(readArticle(library.db, itemAt(tides).id)?.cleanHtml).toBe("<p>Tides</p>");
  });

  test("is not wallabag's notice that it had none", async () => {
    const help = "https://doc.wallabag.org/en/user/errors_during_fetching.html";

    await importInto(
      library,
      withContent(`wallabag can't retrieve contents. <a href="${help}">Help</a>`),
    );

    expect(itemAt(tides).text).toBeNull();
  });
});
