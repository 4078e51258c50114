import { readdirSync, readFileSync, statSync } from "node:fs";
import { basename } from "node:path";

import JSZip from "jszip";

import { deleteItem } from "@/services/library/items";
import { removeMedia } from "@/services/storage/removeMedia";
import { createFakeDevice } from "@/test/fakes/Device";
import { createNodeOutsideFolder } from "@/test/fakes/OutsideFolder";
import { addPhoto, exportFiles, limitPartsTo, textInZip } from "@/test/helpers/exports";
import { listIn } from "@/test/helpers/imports";
import { createTestLibrary, type TestLibrary } from "@/test/helpers/library";
import { cancelledAt, unwatched } from "@/test/helpers/task";
import { temporaryFolder } from "@/test/helpers/temporaryFolder";

import { exportAsOneZip, exportToFolder } from "./exportLibrary";

let library: TestLibrary;
beforeEach(() => {
  library = createTestLibrary();
});
afterEach(() => jest.restoreAllMocks());

async function exported(name: string): Promise<string> {
  const [zip] = await exportFiles(library);
  return textInZip(zip, name);
}

async function addPhotos(count: number, bytes: number) {
  for (let added = 0; added < count; added++) await addPhoto(library, new Uint8Array(bytes));
}

test("a library with a locked feed is not exported while locked", async () => {
  library.addFeed({ locked: true });

  await expect(exportAsOneZip(library, "locked", unwatched)).rejects.toThrow("Unlock");
});

test("Recently deleted is left out", async () => {
  deleteItem(library, library.addItem());

  expect(JSON.parse(await exported("items-001.json"))).toEqual([]);
});

test("local feeds are left out", async () => {
  library.addFeed({ name: "Camera", localFolderBookmark: "/photos" });

  expect(await exported("feeds.json")).not.toContain("Camera");
});

test("the bookmarks file gives a reader each link's title, date and feed", async () => {
  const save = { title: "<b>Salt</b> & fern", savedAt: 1_700_000_000_000 };
  const url = "https://example.com/?a=1&copy=2";
  library.addItem({ ...save, sourceUrl: url, feeds: [library.addFeed({ name: "Sea <3" })] });

  const { entries } = await listIn(await exported("bookmarks.html"));

  expect(entries).toMatchObject([{ ...save, url, folders: ["Sea <3"] }]);
});

test("media that is only on another device is reported", async () => {
  library.addItem({
    files: [{ path: "items/a/b.jpg", bytes: 9, remoteUrl: null, isOnDevice: false }],
  });

  expect(await exportAsOneZip(library, "locked", unwatched)).toMatchObject({
    items: 1,
    itemsLackingFiles: 1,
  });
});

test("an item whose files change during the export is written as it ends up", async () => {
  const { id } = await addPhoto(library);
  const { read } = library.files;
  jest.spyOn(library.files, "read").mockImplementationOnce(async (path) => {
    await removeMedia(library, createFakeDevice().images, id);
    return read(path);
  });

  expect(JSON.parse(await exported("items-001.json"))).toMatchObject([{ copy: { files: [] } }]);
});

describe("a library too large for one ZIP", () => {
  beforeEach(() => limitPartsTo({ bytes: 50_000, files: 6 }));

  test.each([
    ["its media", () => addPhotos(3, 20_000)],
    ["its text", () => library.addItem({ text: "long ".repeat(9500) })],
    ["its number of files", () => addPhotos(4, 1)],
  ])("because of %s is not offered to the share sheet", async (_, fill) => {
    await fill();

    expect(await exportAsOneZip(library, "locked", unwatched)).toBeNull();
  });

  test("is split into ZIPs within the size limit", async () => {
    await addPhotos(5, 20_000);

    const sizes = (await exportFiles(library)).map((path) => statSync(path).size);

    expect(sizes).toHaveLength(3);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(50_000);
  });

  test("is split into ZIPs within the limit on files", async () => {
    await addPhotos(8, 1);

    const zips = await Promise.all(
      (await exportFiles(library)).map((path) => JSZip.loadAsync(readFileSync(path))),
    );

    expect(zips.map((zip) => Object.keys(zip.files).length)).toEqual([6, 6, 2]);
  });

  test("has any bigger file put beside the ZIPs", async () => {
    await addPhotos(1, 60_000);

    expect((await exportFiles(library)).map((path) => basename(path))).toEqual([
      expect.stringMatching(/^tuckaway-[\d-]+-file-001\.jpg$/),
      expect.stringMatching(/^tuckaway-[\d-]+-part-001\.zip$/),
    ]);
  });

  test("leaves no file behind when it is cancelled", async () => {
    await addPhotos(5, 20_000);
    const root = temporaryFolder();
    const folder = createNodeOutsideFolder(root, library.files);

    await expect(exportToFolder(library, "locked", folder, cancelledAt(0.5))).rejects.toThrow(
      "cancelled",
    );

    expect(await (await folder.child(readdirSync(root)[0])).list()).toEqual([]);
    expect(await library.files.list("scratch")).toEqual([]);
  });
});
