import { readArticle, readCopy } from "@/db/copies";
import { articlePage, articleParagraphs, notFound, page, timeout } from "@/test/fakes/Fetcher";
import { fakePost } from "@/test/fakes/posts";
import { createSaver } from "@/test/helpers/saving";

import { refetchItems } from "./refetch";

const link = "https://example.com/tides";
const casino = "Spin the wheel today, and claim a generous welcome bonus at our online casino. ";

test.each([
  ["a 404", notFound],
  ["a domain for sale", page({ title: "example.com", body: "<p>This domain is for sale.</p>" })],
  [
    "a stranger's article",
    page({ title: "Win", body: `<article><p>${casino.repeat(30)}</p></article>` }),
  ],
  [
    "only its opening",
    page({ title: "Tide pools", body: `<article><p>${articleParagraphs[0]}</p></article>` }),
  ],
])("the copy is unchanged when the source has become %s", async (_name, answer) => {
  const { save, refetch, web, library } = createSaver({ [link]: articlePage() });
  const item = await save(link);
  const copy = readCopy(library.db, item.id);
  web.serve({ [link]: answer });

  await refetch(item);

  expect(readCopy(library.db, item.id)).toEqual(copy);
});

test("the user is told when the source is gone", async () => {
  const { save, refetch, web, notices } = createSaver({ [link]: articlePage() });
  const item = await save(link);
  web.serve({ [link]: notFound });

  await refetch(item);

  expect(notices).toMatchObject([{ type: "copyKept", itemId: item.id }]);
});

test("the user is told when the copy is up to date", async () => {
  const { save, refetch, notices } = createSaver({ [link]: articlePage() });

  const { id } = await refetch(await save(link));

  expect(notices).toEqual([{ type: "copyUpdated", itemId: id }]);
});

test("an article that has grown replaces the copy", async () => {
  const { save, refetch, web, library } = createSaver({ [link]: articlePage() });
  const item = await save(link);
  web.serve({
    [link]: articlePage({ body: "<p>Since then, the seals have come back to the bay.</p>" }),
  });

  await refetch(item);

  expect(readArticle(library.db, item.id).text).toContain("the seals have come back");
});

test("a post keeps a photo that its author has since removed", async () => {
  const post = fakePost({ media: ["image", "image"] });
  const { save, refetch, web } = createSaver(post.routes);
  const item = await save(post.link);
  web.serve(fakePost({ media: ["image"] }).routes);

  expect((await refetch(item)).media).toHaveLength(2);
});

test("a post keeps a photo that its author has since swapped for another", async () => {
  const post = fakePost({ media: ["image"] });
  const url = "https://files.example/other";
  const { save, refetch, web } = createSaver({ ...post.routes, [url]: { body: "GIF89a" } });
  const item = await save(post.link);
  web.serve(fakePost({ fields: { media_attachments: [{ type: "image", url }] } }).routes);

  expect((await refetch(item)).media).toEqual(item.media);
});

describe("a partial item", () => {
  const routes = {
    [link]: articlePage({ body: '<img src="/crab.jpg">' }),
    "https://example.com/crab.jpg": timeout,
  };

  test("is pending while it is fetched again", async () => {
    const { save, library } = createSaver(routes);
    const { id } = await save(link);

    refetchItems(library, [id]);

    expect(library.item(id).status).toBe("pending");
  });

  test("is partial again, not failed, if its source is gone", async () => {
    const { save, refetch, web } = createSaver(routes);
    const item = await save(link);
    web.serve({ [link]: notFound });

    expect(await refetch(item)).toMatchObject({ status: "partial", wordCount: item.wordCount });
  });
});
