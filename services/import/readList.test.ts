import { limits } from "@/lib/limits";
import { expected, linksIn, listIn, sample, zipOf } from "@/test/helpers/imports";

const [a, b] = ["https://example.com/a", "https://example.org/b"];
const both = { links: [a, b], skipped: 0 };

test.each([
  ["two links on a line", `${a} and ${b}`],
  ["a title above a header", `My links\n\nurl,title\n${a},A\n${b},B`],
  ["a spreadsheet's separator hint", `sep=;\nurl;title\n${a};A\n${b};B`],
  ["a spreadsheet's empty rows", `url,title\n${a},A\n,\n${b},B\n,`],
  ["a table with no header", `${a},Tide tables\n${b},Soup`],
  ["an empty second column", `${a},Remarks\n${b},`],
  ["a stray NUL in a title", `url,title\n${a},Ti\0des\n${b},Soup`],
  ["a header in another language", `Adresse;Titel\n${a};Ebbe und Flut\n${b};Suppe`],
  ["a JSON list of addresses", JSON.stringify([a, b])],
  [
    "a JSON tree of folders",
    JSON.stringify({ children: [{ url: a }, { children: [{ url: b }] }] }),
  ],
  ["Markdown that opens with a quoted title", `["Tides"](${a})\n[Soup](${b})`],
  ["anchors that are never closed", `<dl><dt><a href="${a}">A<dt><a href="${b}">B`],
])("a file may hold %s", async (_, text) => {
  expect(await linksIn(text)).toEqual(both);
});

test.each(["", "URL\n"])("links that all hold a comma stay whole below %j", async (header) => {
  const links = ["https://example.com/story,101.html", "https://example.com/story,102.html"];

  expect(await linksIn(header + links.join("\n"))).toEqual({ links, skipped: 0 });
});

test("a date that could be read two ways is not guessed", async () => {
  const { entries } = await listIn(`url,created\n${a},01/02/2024`);

  expect(entries[0].savedAt).toBeUndefined();
  expect(entries[0].hasUnclearDate).toBe(true);
});

describe("in a ZIP", () => {
  test("numbered lists are read in order", async () => {
    const zip = await zipOf({ "part_10.csv": `url\n${b}`, "part_2.csv": `url\n${a}` });

    expect(await linksIn(zip)).toEqual(both);
  });

  test("the files that macOS adds are passed over", async () => {
    const zip = await zipOf({ "my/links.txt": `${a}\n${b}`, "__MACOSX/._links.txt": "\0" });

    expect(await linksIn(zip)).toEqual(both);
  });

  test("Reddit's votes are not saves", async () => {
    const zip = await zipOf({
      "post_votes.csv": `id,permalink,direction\nzzz,${a},up`,
      "saved_posts.csv": sample("reddit-saved_posts.csv"),
    });

    expect(await linksIn(zip)).toEqual(expected["reddit-saved_posts.csv"]);
  });

  test("Mastodon's likes are not saves", async () => {
    const collection = (...orderedItems: string[]) =>
      JSON.stringify({ "@context": ["https://example.net/vocabulary"], orderedItems });
    const zip = await zipOf({
      "bookmarks.json": collection(a, b),
      "likes.json": collection(`${a}2`),
    });

    expect(await linksIn(zip)).toEqual(both);
  });

  test("Omnivore's articles join their links, and add none", async () => {
    const article = `<p>See <a href="${a}">this</a>.</p>`;
    const zip = await zipOf({
      "metadata_0_to_20.json": sample("omnivore.json"),
      "content/soup-twice-18df0000002.html": article,
      "highlights/soup-twice-18df0000002.md": `> ${b}`,
    });

    const { entries } = await listIn(zip);

    expect(entries.map((entry) => entry.html)).toEqual([undefined, article, undefined]);
  });

  test("text past the limit is refused", async () => {
    const limit = jest.replaceProperty(limits, "importUnpackedBytes", 1000 as never);
    const zip = await zipOf({ "1.txt": a.padEnd(600), "2.txt": b.padEnd(600) });

    await expect(listIn(zip)).rejects.toThrow("This ZIP holds more than");
    limit.restore();
  });

  test("a cut-off download is refused as damaged", async () => {
    const zip = await zipOf({ "links.txt": a });

    await expect(listIn(zip.slice(0, -30))).rejects.toThrow("This ZIP file is damaged");
  });

  test("our own export is sent to Restore", async () => {
    await expect(listIn(await zipOf({ "tuckaway.json": "{}" }))).rejects.toThrow("Use Restore");
  });
});

test.each([
  ["an empty file", "", "No links were found"],
  ["a file of words", "buy leeks\nask about the ferry", "No links were found"],
  [
    "bookmarks with no web link",
    '<dl><dt><a href="place:recent">Recent</a>',
    "No links were found",
  ],
  ["a photo", `\xff\xd8\0\0 ${a}`, "This file is not a list of links"],
  ["cut-off JSON", `[{"url": "${a}"}, {"ur`, "This JSON file is damaged or cut short"],
  [
    "a table with an unclosed quote",
    `url,title\n${a},"Tides\n${b},Soup`,
    "Row 2 of this file opens",
  ],
])("%s is refused with its cause", async (_, content, message) => {
  await expect(listIn(content)).rejects.toThrow(message);
});
