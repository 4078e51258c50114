import { readArticle } from "@/db/copies";
import { articlePage } from "@/test/fakes/Fetcher";
import { createFakeImages } from "@/test/fakes/Images";
import { fakePost } from "@/test/fakes/posts";
import { jpeg } from "@/test/fakes/Web";
import { addPhoto } from "@/test/helpers/exports";
import { createTestLibrary, type TestLibrary } from "@/test/helpers/library";
import { createSaver } from "@/test/helpers/saving";

import { removeMedia } from "./removeMedia";

const articleLink = "https://example.com/tides";
const post = fakePost({ text: "Low tide", media: ["image", "video"] });
const routes = {
  ...post.routes,
  [articleLink]: articlePage({ body: '<img src="/crab.jpg">' }),
  "https://example.com/crab.jpg": jpeg,
};

let library: TestLibrary;
beforeEach(() => {
  library = createTestLibrary();
});

const save = (link: string) => createSaver(routes, library).save(link);
const remove = (id: string) => removeMedia(library, createFakeImages(library.files), id);

test("a post keeps its text and one thumbnail", async () => {
  const { id } = await save(post.link);

  await remove(id);

  expect(library.item(id)).toMatchObject({ status: "saved", text: "Low tide", media: [] });
  expect(await library.storedFiles()).toEqual([library.item(id).thumbnailPath]);
});

test("an article keeps its words and its original page, without pictures", async () => {
  const { id } = await save(articleLink);
  const before = readArticle(library.db, id)!;

  await remove(id);

  expect(readArticle(library.db, id)).toEqual({
    ...before,
    cleanHtml: expect.not.stringContaining("<img"),
  });
  expect(await library.storedFiles()).toContain(before.snapshotHtmlPath);
});

test("with no room for a smaller thumbnail, the old one stays and the rest still goes", async () => {
  const { id, thumbnailPath } = await save(post.link);
  const shrink = () => Promise.reject(new Error("No space"));

  await removeMedia(library, { ...createFakeImages(library.files), shrink }, id);

  expect(await library.storedFiles()).toEqual([thumbnailPath]);
});

test("saving the link again brings its media back", async () => {
  await remove((await save(post.link)).id);

  expect((await save(post.link)).media).toHaveLength(2);
});

test("an own post's media is never removed", async () => {
  const { id, path } = await addPhoto(library, "pixels", { kind: "ownPost" });

  await expect(remove(id)).rejects.toThrow("own post");

  expect(await library.storedFiles()).toEqual([path]);
});
