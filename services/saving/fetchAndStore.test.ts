import { readArticle } from "@/db/copies";
import { purgeItems } from "@/services/library/items";
import { articlePage, notFound, timeout } from "@/test/fakes/Fetcher";
import { fakePost } from "@/test/fakes/posts";
import { html, jpeg } from "@/test/fakes/Web";
import { createSaver } from "@/test/helpers/saving";

const link = "https://example.com/tides";
const [crab, gull] = ["https://example.com/crab.jpg", "https://example.com/gull.jpg"];
const illustrated = {
  [link]: articlePage({ body: `<img src="${crab}"><img src="${gull}">` }),
  [crab]: jpeg,
  [gull]: jpeg,
};

test("an article's pictures point at kept files", async () => {
  const { save, library } = createSaver(illustrated);

  const { id, media } = await save(link);

  expect(readArticle(library.db, id).cleanHtml).toContain(`src="${media[0].localPath}"`);
  expect(await library.files.read(media[0].localPath)).toEqual(jpeg.body);
});

test("an article is partial but readable when one picture times out", async () => {
  const { save } = createSaver({ ...illustrated, [gull]: timeout });

  expect(await save(link)).toMatchObject({ status: "partial", wordCount: expect.any(Number) });
});

test("a retry downloads only the picture that was missing", async () => {
  const { save, refetch, web } = createSaver({ ...illustrated, [gull]: timeout });
  const partial = await save(link);
  web.serve({ [gull]: jpeg });
  web.requests.length = 0;

  const { status } = await refetch(partial);

  expect(status).toBe("saved");
  expect(web.requests.map((request) => request.url)).toEqual([link, gull]);
});

test("a login page sent in place of a picture is not kept", async () => {
  const { save } = createSaver({ ...illustrated, [gull]: html("<html>Log in</html>") });

  const { status, media } = await save(link);

  expect([status, media[1].localPath]).toEqual(["partial", null]);
});

test("a link that gives nothing fails, and keeps its address and the reason", async () => {
  const { save } = createSaver({ [link]: notFound });

  expect(await save(link)).toMatchObject({
    status: "failed",
    sourceUrl: link,
    error: expect.any(String),
  });
});

test("a link is fetched and kept as given, trailing slash and all", async () => {
  const soup = "https://example.com/soup/?utm_source=mail";
  const { save, web } = createSaver({ [soup]: articlePage() });

  const { sourceUrl } = await save(soup);

  expect([sourceUrl, web.requests[0].url]).toEqual([soup, soup]);
});

test("a link to a PDF keeps the file", async () => {
  const pdf = { headers: { "content-type": "application/pdf;charset=UTF-8" }, body: "%PDF-1.7" };
  const { save } = createSaver({ "https://example.com/papers/17": pdf });

  const { media } = await save("https://example.com/papers/17");

  expect(media).toMatchObject([{ type: "document", localPath: expect.stringMatching(/\.pdf$/) }]);
});

test("a link to a signed picture keeps the file", async () => {
  const signed = "https://img.example.com/FERN.JPG?w=800&s=ab12";
  const { save, library } = createSaver({ [signed]: jpeg });

  const { media } = await save(signed);

  expect(await library.storedFiles()).toEqual([media[0].localPath]);
});

test("text and thumbnail keeps one of an article's pictures, and its snapshot", async () => {
  const { save, library } = createSaver(illustrated);

  const { id, thumbnailPath } = await save(link, { mediaMode: "textThumb" });

  const { snapshotHtmlPath } = readArticle(library.db, id);
  expect(await library.storedFiles()).toEqual([thumbnailPath, snapshotHtmlPath].sort());
});

test("with storage full, the text is saved and the user is alerted", async () => {
  const post = fakePost({ text: "Low tide", media: ["image"] });
  const { save, library, notices } = createSaver(post.routes);
  jest.spyOn(library.files, "freeBytes").mockResolvedValue(1_000_000);

  expect(await save(post.link)).toMatchObject({ text: "Low tide", status: "partial", bytes: 0 });
  expect(notices).toEqual([{ type: "storageFull" }]);
});

test("an item deleted for good during its fetch leaves no files", async () => {
  const { accept, runJobs, library } = createSaver(illustrated);
  const { itemId } = accept(link);

  await Promise.all([runJobs(), purgeItems(library, [itemId])]);

  expect(await library.storedFiles()).toEqual([]);
});
