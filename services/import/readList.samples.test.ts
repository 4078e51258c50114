import Papa from "papaparse";

import { expected, linksIn, listIn, sample, zipOf } from "@/test/helpers/imports";

const textOf = (name: string) =>
  sample(name)
    .toString()
    .replace(/^\ufeff/, "");
const utf16 = (text: string) => Buffer.from(`\ufeff${text}`, "utf16le");

describe.each(Object.keys(expected))("%s gives its expected links", (name) => {
  const text = textOf(name);

  test.each([
    ["as it is", sample(name)],
    ["with Unix line ends", text.replace(/\r?\n/g, "\n")],
    ["with Windows line ends", text.replace(/\r?\n/g, "\r\n")],
    ["with old Mac line ends", text.replace(/\r?\n/g, "\r")],
    ["with mixed line ends", text.replace(/\r?\n/, "\r\n")],
    [
      "with upper-case schemes and hosts",
      text.replace(/https?:[\\/]+[a-z.]+/g, (start) => start.toUpperCase()),
    ],
    ["with a UTF-8 byte-order mark", `\ufeff${text}`],
    ["in little-endian UTF-16", utf16(text)],
    ["in big-endian UTF-16", utf16(text).swap16()],
  ])("%s", async (_, content) => {
    expect(await linksIn(content)).toEqual(expected[name]);
  });

  test("inside a ZIP", async () => {
    expect(await linksIn(await zipOf({ [`export/${name}`]: text }))).toEqual(expected[name]);
  });
});

describe.each(Object.keys(expected).filter((name) => name.endsWith(".csv")))(
  "the table %s",
  (name) => {
    const rows = Papa.parse<string[]>(textOf(name), { delimiter: ",", skipEmptyLines: true }).data;

    test.each([";", "\t", "|"])("may be separated by %j", async (delimiter) => {
      expect(await linksIn(Papa.unparse(rows, { delimiter }))).toEqual(expected[name]);
    });

    test("may have every cell quoted", async () => {
      expect(await linksIn(Papa.unparse(rows, { quotes: true }))).toEqual(expected[name]);
    });

    test("may have its columns in another order", async () => {
      expect(await linksIn(Papa.unparse(rows.map((row) => row.toReversed())))).toEqual(
        expected[name],
      );
    });
  },
);

test.each([
  ["pocket.csv", /^.*/],
  ["raindrop.csv", /^.*/],
  ["pocket.html", /<\/?\w+| \w+="/g],
  ["omnivore.json", /"\w+":/g],
])("%s gives the same entries with its names in upper case", async (name, names) => {
  const shouted = textOf(name).replace(names, (written) => written.toUpperCase());

  expect(await listIn(shouted)).toEqual(await listIn(sample(name)));
});

const entriesOf = async (name: string) => (await listIn(sample(name))).entries;

test.each([
  ["pocket.csv", 2, "A title that runs over two lines"],
  ["pocket.csv", 3, undefined],
  ["pocket.html", 1, "Soup & bread"],
  ["browser-bookmarks.html", 1, "Soup & bread"],
  ["raindrop.csv", 2, "京都でお茶を飲む"],
  ["wallabag.json", 1, "Café soup"],
  ["onetab.txt", 1, "Soup, twice | Recipes | Example Kitchen"],
  ["list-markdown.txt", 1, "Fern (plant)"],
])("in %s, link %i has the title %j", async (name, index, title) => {
  expect((await entriesOf(name))[index].title).toBe(title);
});

test.each([
  ["pocket.csv", "2023-11-14T22:13:20Z"],
  ["pocket.html", "2023-11-14T22:13:20Z"],
  ["instapaper.csv", "2023-11-14T22:13:20Z"],
  ["browser-bookmarks.html", "2023-11-14T22:13:20Z"],
  ["raindrop.csv", "2024-03-01T09:15:00Z"],
  ["omnivore.json", "2024-03-01T09:15:00Z"],
  ["wallabag.json", "2024-03-01T09:15:00Z"],
  ["karakeep.json", "2024-03-01T09:15:00Z"],
])("the first link of %s was saved at %s", async (name, date) => {
  expect((await entriesOf(name))[0].savedAt).toBe(Date.parse(date));
});

test.each([
  ["pocket.csv", [false, true, true, false, false]],
  ["pocket.html", [false, false, true]],
  ["instapaper.csv", [false, false, true, false]],
  ["omnivore.json", [false, true, false]],
  ["wallabag.json", [false, true, true]],
  ["karakeep.json", [false, true]],
])("what %s archived counts as read", async (name, states) => {
  expect((await entriesOf(name)).map((entry) => entry.isRead)).toEqual(states);
});

test.each([
  ["pocket.html", [[], [], []]],
  ["instapaper.csv", [[], ["Cooking"], [], []]],
  ["raindrop.csv", [[], ["Cooking/Winter"], ["Travel"]]],
  ["browser-bookmarks.html", [[], ["Cooking & baking"], ["Cooking & baking"], []]],
  ["karakeep.json", [[], ["Cooking", "Winter"]]],
])("%s gives the user's own folders, and none of the app's", async (name, folders) => {
  expect((await entriesOf(name)).map((entry) => entry.folders)).toEqual(folders);
});
