import { dirname } from "node:path";

import { readArticle } from "@/db/copies";
import { findFeed } from "@/db/feeds";
import { deleteFeed, editFeed } from "@/services/library/feeds";
import { deleteItem, purgeItems } from "@/services/library/items";
import { createNodeOutsideFolder } from "@/test/fakes/OutsideFolder";
import {
  addPhoto,
  editInZip,
  exportFiles,
  limitPartsTo,
  restoreFiles,
  storeFile,
} from "@/test/helpers/exports";
import { createTestLibrary, type TestLibrary } from "@/test/helpers/library";
import { unwatched } from "@/test/helpers/task";

import { restoreLibrary } from "./restoreLibrary";
import { sourcesIn } from "./sources";

let old: TestLibrary;
let fresh: TestLibrary;
beforeEach(() => {
  old = createTestLibrary();
  fresh = createTestLibrary();
});
afterEach(() => jest.restoreAllMocks());

const textAt = async ({ files }: TestLibrary, path: string) =>
  Buffer.from(await files.read(path)).toString();

test("a split export is restored from its folder", async () => {
  limitPartsTo({ bytes: 50_000 });
  for (const bytes of [30_000, 30_000, 60_000]) await addPhoto(old, new Uint8Array(bytes));
  const folder = createNodeOutsideFolder(dirname((await exportFiles(old))[0]), fresh.files);

  await restoreLibrary(fresh, await sourcesIn(folder), unwatched);

  expect(await fresh.storedFiles()).toEqual(await old.storedFiles());
});

test("a file of several megabytes comes back whole", async () => {
  const content = Array.from({ length: 500_000 }, (_, index) => index).join(" ");
  const { path } = await addPhoto(old, content);

  await restoreFiles(fresh, await exportFiles(old));

  expect(await textAt(fresh, path)).toBe(content);
});

test("a link that both libraries saved becomes one item, in both feeds", async () => {
  const sourceUrl = "https://example.com/tides";
  const feeds = [old.addFeed(), fresh.addFeed()];
  await addPhoto(old, "pixels", { sourceUrl, feeds: [feeds[0]] });
  await addPhoto(fresh, "pixels", { sourceUrl, feeds: [feeds[1]] });

  await restoreFiles(fresh, await exportFiles(old));

  const [id] = fresh.homeItems();
  expect(feeds.map((feed) => fresh.feedItems(feed))).toEqual([[id], [id]]);
  expect(await fresh.storedFiles()).toEqual([fresh.item(id).media[0].localPath]);
});

test("an item that was deleted for good since the export comes back", async () => {
  const { id, path } = await addPhoto(old);
  const files = await exportFiles(old);
  deleteItem(old, id);
  await purgeItems(old, [id]);

  await restoreFiles(old, files);

  expect(old.homeItems()).toEqual([id]);
  expect(await textAt(old, path)).toBe("pixels");
});

test("a lock that was set since the export stays", async () => {
  const feed = old.addFeed();
  const files = await exportFiles(old);
  editFeed(old, "locked", feed, { locked: true });

  await restoreFiles(old, files);

  expect(findFeed(old.db, feed)?.locked).toBe(true);
});

test("a feed that the exporting device deleted is not deleted here", async () => {
  const feed = old.addFeed({ locked: true });
  old.addItem({ feeds: [feed] });
  await restoreFiles(fresh, await exportFiles(old));
  deleteFeed(old, "unlocked", feed);

  await restoreFiles(fresh, await exportFiles(old));

  expect(findFeed(fresh.db, feed)?.locked).toBe(true);
});

describe("an archive's HTML", () => {
  const unsafe =
    '<p onclick="go()">Tides</p><script>go()</script><img src="https://example.com/p.gif">';

  test("can neither run nor load anything in the Reader", async () => {
    const id = old.addItem({ article: { cleanHtml: unsafe } });

    await restoreFiles(fresh, await exportFiles(old));

    expect(readArticle(fresh.db, id)?.cleanHtml).toBe("<p>Tides</p>");
  });

  test("can neither run nor load anything as the original page", async () => {
    const page = await storeFile(old, "a", "page.html", unsafe);
    old.addItem({ id: "a", files: [page], article: { snapshotHtmlPath: page.path } });

    await restoreFiles(fresh, await exportFiles(old));

    expect(await textAt(fresh, page.path)).toContain("Tides");
    expect(await textAt(fresh, page.path)).not.toMatch(/go\(\)|example\.com/);
  });
});

test("an item that names a file outside its folder is refused, and the rest restored", async () => {
  const { path } = await addPhoto(old);
  const other = old.addItem();
  const [zip] = await exportFiles(old);
  await editInZip(zip, "items-001.json", (text) => text.replaceAll(path, "../library.db"));

  expect(await restoreFiles(fresh, [zip])).toEqual({ items: 1, refused: 1 });
  expect(fresh.homeItems()).toEqual([other]);
});
