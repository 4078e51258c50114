import { readArticle, readCopy } from "@/db/copies";
import { articlePage, notFound, page } from "@/test/fakes/Fetcher";
import { fakePost } from "@/test/fakes/posts";
import { html, jpeg } from "@/test/fakes/Web";
import { importInto } from "@/test/helpers/imports";
import { createSaver } from "@/test/helpers/saving";

const link = "https://example.com/tides";
const photo = (name: string) => ({ type: "image", url: `https://files.example/${name}` });

/** Saves a post, then re-fetches it once its server tells of it differently. */
async function saveThenRefetch(first, second, routes = {}) {
  const post = fakePost(first);
  const { save, refetch, web, library } = createSaver({ ...post.routes, ...routes });
  const before = await save(post.link);
  web.serve(fakePost(second).routes);
  return { before, after: await refetch(before), library };
}

describe("a re-fetched post", () => {
  test("keeps an avatar that the source no longer names", async () => {
    const account = { acct: "fern", avatar: "https://files.example/fern" };

    const { before, after, library } = await saveThenRefetch(
      { fields: { account } },
      {},
      { [account.avatar]: jpeg },
    );

    expect(after.authorAvatarPath).toBe(before.authorAvatarPath);
    expect(await library.storedFiles()).toEqual([before.authorAvatarPath]);
  });

  test("takes the new counts, and keeps those that are no longer given", async () => {
    const { after } = await saveThenRefetch(
      { fields: { favourites_count: 3, replies_count: 2 } },
      { fields: { favourites_count: 9 } },
    );

    expect(after.counts).toEqual({ likes: 9, replies: 2 });
  });

  test("holds the photos of both tries, when their addresses change each time", async () => {
    const { after, library } = await saveThenRefetch(
      { fields: { media_attachments: [photo("a?try=1"), photo("b?try=1")] } },
      { fields: { media_attachments: [photo("a?try=2"), photo("b?try=2")] } },
      { [photo("a?try=1").url]: jpeg, [photo("b?try=2").url]: jpeg },
    );

    expect(after.media.map((asset) => asset.localPath).sort()).toEqual(await library.storedFiles());
  });

  test("keeps its words when it lacked only a photo, and the source now says something else", async () => {
    const { after } = await saveThenRefetch(
      { text: "Low tide", fields: { media_attachments: [photo("gone")] } },
      { text: "Withdrawn" },
    );

    expect(after.text).toBe("Low tide");
  });
});

test("a preview with a picture gives way to the real post, which has none", async () => {
  const post = fakePost({ text: "Low tide" });
  const { refetch, library } = createSaver(post.routes);
  const path = "items/preview/cover.jpg";
  const id = library.addItem({
    ...{ status: "partial", sourceUrl: post.link, text: "See what Fern wrote" },
    thumbnailPath: path,
    media: [{ localPath: path }],
    files: [{ path, bytes: 10, remoteUrl: null, isOnDevice: true }],
  });

  expect(await refetch({ id })).toMatchObject({ status: "saved", text: "Low tide" });
});

test("an article keeps the author and date that its page has dropped", async () => {
  const meta = { author: "Fern Alder", "article:published_time": "2021-03-04T00:00:00Z" };
  const { save, refetch, web } = createSaver({ [link]: articlePage({ meta }) });
  const item = await save(link);
  web.serve({ [link]: articlePage() });

  expect(await refetch(item)).toMatchObject({
    authorName: "Fern Alder",
    postedAt: Date.UTC(2021, 2, 4),
  });
});

describe("an imported summary", () => {
  const summary = { url: link, title: "Tide pools", content: "<p>A guide to rockpooling.</p>" };

  async function importAndFetch(answer) {
    const { runJobs, library } = createSaver({ [link]: answer });
    await importInto(library, JSON.stringify([summary]));
    await runJobs();
    return library.item(library.homeItems()[0]);
  }

  test("gives way to the whole article of that title", async () => {
    expect(await importAndFetch(articlePage({ title: "Tide pools" }))).toMatchObject({
      status: "saved",
    });
  });

  test("stays when the link now holds another article", async () => {
    const stranger = page({
      title: "Win",
      body: `<p>${"Spin the wheel, and win today. ".repeat(40)}</p>`,
    });

    expect(await importAndFetch(stranger)).toMatchObject({ text: "A guide to rockpooling." });
  });
});

describe("a re-fetched article's snapshot", () => {
  const sheet = "https://example.com/site.css";
  const styled = {
    [link]: articlePage({ head: `<link rel="stylesheet" href="${sheet}">` }),
    [sheet]: { body: "p{color:teal;background:url(/sand.jpg)}" },
    "https://example.com/sand.jpg": jpeg,
  };
  const snapshotOf = async ({ db, files }, id) =>
    Buffer.from(await files.read(readArticle(db, id).snapshotHtmlPath)).toString();

  test.each([
    ["is gone", notFound],
    ["has become a web page", html("<!doctype html><p>Home</p>")],
  ])("stays, with its files, when its stylesheet %s", async (_name, answer) => {
    const { save, refetch, web, library } = createSaver(styled);
    const { id } = await save(link);
    const { files } = readCopy(library.db, id);
    web.serve({ [sheet]: answer });

    await refetch({ id });

    expect(await snapshotOf(library, id)).toContain("teal");
    expect(readCopy(library.db, id).files).toEqual(files);
  });

  test("gains its pictures after a text-only save, though the page is a little shorter", async () => {
    const withNote = (note: string) =>
      articlePage({
        head: "<style>p{background:url(/dead.jpg)}</style>",
        body: `<img src="/sand.jpg"><p>${"The tide goes out, and in. ".repeat(200)}${note}</p>`,
      });
    const { save, web, library } = createSaver({ ...styled, [link]: withNote("Go. ".repeat(80)) });
    await save(link, { mediaMode: "textThumb" });
    web.serve({ [link]: withNote("") });

    const { id, media } = await save(link, { mediaMode: "full" });

    expect(await snapshotOf(library, id)).toContain(media[0].localPath);
  });

  test("gains the styles that it lacked", async () => {
    const { save, refetch, web, library } = createSaver({ ...styled, [sheet]: notFound });
    const { id } = await save(link);
    web.serve(styled);

    await refetch({ id });

    expect(await snapshotOf(library, id)).toContain("teal");
  });
});
