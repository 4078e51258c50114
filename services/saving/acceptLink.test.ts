import { deleteItem } from "@/services/library/items";
import { articlePage, notFound } from "@/test/fakes/Fetcher";
import { fakePost } from "@/test/fakes/posts";
import { createSaver } from "@/test/helpers/saving";

const link = "https://example.com/tides";

test("a link is pending, with its kind guessed, before any request is made", () => {
  const { accept, library, web } = createSaver();

  const { itemId } = accept("https://youtu.be/abcdefghijk");

  expect(library.item(itemId)).toMatchObject({ status: "pending", kind: "video" });
  expect(web.requests).toEqual([]);
});

test("links that differ after a comma are two items", () => {
  const { accept, library } = createSaver();

  accept("https://example.com/story,101.html");
  accept("https://example.com/story,102.html");

  expect(library.homeItems()).toHaveLength(2);
});

test("a link and its percent-encoded spelling are one item", () => {
  const { accept } = createSaver();
  const { itemId } = accept("https://example.com/wiki/茶");

  expect(accept("https://example.com/wiki/%E8%8C%B6")).toEqual({ itemId, wasAlreadySaved: true });
});

test("a duplicate of a locked item does not say that it was already saved", () => {
  const { accept, library } = createSaver();
  accept(link, { feedIds: [library.addFeed({ locked: true })] });

  expect(accept(link).wasAlreadySaved).toBe(false);
});

test("saving a recently deleted link brings it back", () => {
  const { accept, library } = createSaver();
  const { itemId } = accept(link);
  deleteItem(library, itemId);

  accept(link);

  expect(library.homeItems()).toEqual([itemId]);
});

test("saving a failed link again retries it", async () => {
  const { save, web } = createSaver({ [link]: notFound });
  await save(link);
  web.serve({ [link]: articlePage() });

  expect(await save(link)).toMatchObject({ status: "saved" });
});

describe("saving a post again with the other media choice", () => {
  const post = fakePost({ media: ["video"] });
  const keptVideo = { media: [{ type: "video", localPath: expect.any(String) }] };

  test("gains the media", async () => {
    const { save } = createSaver(post.routes);
    await save(post.link, { mediaMode: "textThumb" });

    expect(await save(post.link, { mediaMode: "full" })).toMatchObject(keptVideo);
  });

  test("never loses it", async () => {
    const { save } = createSaver(post.routes);
    await save(post.link, { mediaMode: "full" });

    expect(await save(post.link, { mediaMode: "textThumb" })).toMatchObject(keptVideo);
  });
});
