import { MB } from "@/lib/limits";
import { createFakeFetcher, fetchPage } from "@/test/fakes/Fetcher";
import { html, jpeg } from "@/test/fakes/Web";

const servedAs = (type: string, headers = {}) => ({
  headers: { "content-type": type, ...headers },
});

test.each([
  ["application/pdf;charset=UTF-8", "link", "document"],
  ["image/png", "post", "image"],
  ["video/mp4", "video", "video"],
  ["audio/mpeg", "episode", "audio"],
])("a link served as %s keeps that file", async (contentType, kind, type) => {
  const link = "https://example.com/papers/17";
  const capture = await fetchPage(servedAs(contentType), link);

  expect(capture).toMatchObject({ kind, status: "saved", media: [{ type, remoteUrl: link }] });
});

test("a signed image is asked for and kept with its whole query", async () => {
  const link = "https://img.example.com/FERN.JPG?w=800&s=ab12";
  const fetcher = createFakeFetcher({ [link]: jpeg });

  expect((await fetcher.fetchItem(link)).media).toEqual([{ type: "image", remoteUrl: link }]);
  expect(fetcher.requests.map(({ url }) => url)).toEqual([link]);
});

test("a video is not held to the limit for pages", async () => {
  const capture = await fetchPage(servedAs("video/mp4", { "content-length": `${500 * MB}` }));

  expect(capture.status).toBe("saved");
});

test("a download of no stated type is known by the name that it offers", async () => {
  const offer = { "content-disposition": "attachment; filename*=UTF-8''Tide%20table.pdf" };
  const capture = await fetchPage(servedAs("application/octet-stream", offer));

  expect(capture).toMatchObject({ title: "Tide table.pdf", media: [{ type: "document" }] });
});

test("a PDF that is labelled as a page is still kept as a file", async () => {
  expect((await fetchPage(html("%PDF-1.7"))).media).toMatchObject([{ type: "document" }]);
});

test("a page whose address ends like a picture's is a page", async () => {
  const capture = await fetchPage(
    html("<title>A fern</title>"),
    "https://example.com/File:Fern.jpg",
  );

  expect(capture).toMatchObject({ kind: "link", title: "A fern" });
});

test("any other file leaves a card with its name", async () => {
  const capture = await fetchPage(servedAs("application/zip"), "https://example.com/maps.zip");

  expect(capture).toMatchObject({ kind: "link", status: "partial", title: "maps.zip" });
});
