import * as fs from "node:fs";
import { join } from "node:path";

import { readItemRecord } from "@/services/records/readRecords";
import { createNodeOutsideFolder } from "@/test/fakes/OutsideFolder";
import { createTestLibrary } from "@/test/helpers/library";
import { temporaryFolder } from "@/test/helpers/temporaryFolder";

import { createFolderStore, openFolderStore } from "./openFolderStore";

const PHOTO = "items/a/photo.jpg";

async function setUp() {
  const [root, library] = [temporaryFolder(), createTestLibrary()];
  const open = () => createFolderStore(library, createNodeOutsideFolder(root, library.files));
  const record = readItemRecord(library.db, library.addItem({ text: "Two\nlines, 火锅" }))!;
  await library.files.write(PHOTO, "a photo");

  const names = () =>
    fs
      .readdirSync(root, { recursive: true, encoding: "utf8" })
      .filter((name) => name.includes("."));
  const readAll = async () =>
    Promise.all((await (await open()).list(new Set())).arrived.map((batch) => batch.read()));
  return {
    root,
    library,
    open,
    record,
    names,
    readAll,
    store: await open(),
    onlyFile: () => join(root, names()[0]!),
  };
}

test("files are laid out as the format says", async () => {
  const { store, record, names } = await setUp();

  await store.put({ id: "0000000001-x", records: [record] });
  await store.putMedia(PHOTO, PHOTO);

  expect(names().sort()).toEqual([
    expect.stringMatching(/^tuckaway-media-v1\/38\/items~a~photo\.jpg~7-6594ee1c-\w{8}\.bin$/),
    expect.stringMatching(/^tuckaway-records-v1\/0000000001-x~\d+-[\da-f]{8}-\w{8}\.jsonl$/),
  ]);
});

test("the listing gives what is new since the cursor, and what is gone", async () => {
  const { store, record } = await setUp();
  for (const id of ["read", "new"]) await store.put({ id, records: [record] });

  expect(await store.list(new Set(["read", "removed"]))).toMatchObject({
    arrived: [{ id: "new" }],
    gone: ["removed"],
  });
});

test("a batch that is cut off between two records is not read", async () => {
  const { store, record, onlyFile, readAll } = await setUp();
  await store.put({ id: "batch", records: [record, record] });

  fs.truncateSync(onlyFile(), fs.statSync(onlyFile()).size / 2);

  expect(await readAll()).toEqual([null]);
});

test("a batch that the provider duplicated is read once, from the whole copy", async () => {
  const { store, record, onlyFile, readAll } = await setUp();
  await store.put({ id: "batch", records: [record] });
  const original = onlyFile();

  fs.copyFileSync(original, original.replace(".jsonl", " (1).jsonl"));
  fs.truncateSync(original, 10);

  expect(await readAll()).toEqual([[record]]);
});

test("a photo of the right size whose bytes have not come is not kept", async () => {
  const { store, library, onlyFile } = await setUp();
  await store.putMedia(PHOTO, PHOTO);

  fs.writeFileSync(onlyFile(), new Uint8Array(7));

  expect(await store.getMedia(PHOTO, "items/b/copy.jpg")).toBe(false);
  expect(await library.storedFiles()).toEqual([PHOTO]);
});

test("sending a photo again removes the half that a killed try left", async () => {
  const { store, open, names, onlyFile } = await setUp();
  await store.putMedia(PHOTO, PHOTO);
  fs.truncateSync(onlyFile(), 3);

  await (await open()).putMedia(PHOTO, PHOTO);

  expect([names().length, fs.readFileSync(onlyFile(), "utf8")]).toEqual([1, "a photo"]);
});

test("media is never read whole into memory", async () => {
  const { store, library } = await setUp();
  await library.files.write(PHOTO, new Uint8Array(600_000).fill(7));
  const read = jest.spyOn(library.files, "read");

  await store.putMedia(PHOTO, PHOTO);

  expect(await store.getMedia(PHOTO, "items/b/copy.jpg")).toBe(true);
  expect(read).not.toHaveBeenCalled();
});

test("files that are not ours are passed over", async () => {
  const { root, readAll } = await setUp();

  for (const name of [".DS_Store", "notes.txt"])
    fs.writeFileSync(join(root, "tuckaway-records-v1", name), "");

  expect(await readAll()).toEqual([]);
});

test("there is no iCloud store on a device without iCloud", async () => {
  const device = { ...createTestLibrary(), outsideFolders: { openChosen: async () => null } };

  expect(await openFolderStore(device, { type: "iCloud" })).toBeNull();
});
