import type { LocalFile } from "@/services/seams";

import { scanSource } from "./scan";

const file = (name: string, modifiedAt?: number): LocalFile => ({
  name,
  uri: `file:///${name}`,
  modifiedAt,
});
const scan = (...files: LocalFile[]) => scanSource({ listFiles: async () => files }, "folder");
const namesIn = async (...files: LocalFile[]) => (await scan(...files))?.map(({ name }) => name);

test.each([
  ["a.jpg", "image"],
  ["a.JPEG", "image"],
  ["a.png", "image"],
  ["a.HEIC", "image"],
  ["a.mp4", "video"],
  ["a.jpg.MOV", "video"],
])("%s is shown as %s", async (name, type) => {
  expect(await scan(file(name))).toMatchObject([{ name, type }]);
});

test.each(["notes.txt", "a.jpg.xmp", "jpg", "._a.jpg", ".trashed-1-a.jpg"])(
  "%s is left out",
  async (name) => {
    expect(await scan(file(name))).toEqual([]);
  },
);

test("a folder goes by name, with numbers in their own order", async () => {
  const names = await namesIn(file("IMG_10.jpg"), file("img_9.jpg"), file("Beach.jpg"));
  expect(names).toEqual(["Beach.jpg", "img_9.jpg", "IMG_10.jpg"]);
});

test("an album goes by date", async () => {
  expect(await namesIn(file("a.jpg", 2000), file("b.jpg", 1000))).toEqual(["b.jpg", "a.jpg"]);
});

test("a listing that fails makes the source unavailable", async () => {
  const listFiles = () => Promise.reject(new Error("The drive was removed"));
  expect(await scanSource({ listFiles }, "drive")).toBeNull();
});
