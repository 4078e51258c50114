import { files } from "./files";

afterEach(() => files.remove("items"));

test("writing a file creates the folders that lead to it", async () => {
  await files.write("items/1/page.html", "saved");

  expect(await files.list("items/1")).toEqual(["page.html"]);
});

test("a missing file has no size", async () => {
  expect(await files.size("items/none.jpg")).toBeNull();
});

test("a missing folder lists nothing", async () => {
  expect(await files.list("items/none")).toEqual([]);
});

test("removing a folder takes its content", async () => {
  await files.write("items/1/page.html", "saved");

  await files.remove("items/1");

  expect(await files.list("items")).toEqual([]);
});

test("a move replaces the file that was there", async () => {
  await files.write("items/old.jpg", Uint8Array.of(1));
  await files.write("items/new.jpg", Uint8Array.of(2));

  await files.move("items/new.jpg", "items/old.jpg");

  expect([...(await files.read("items/old.jpg"))]).toEqual([2]);
});

test("opening a file to write starts it empty", async () => {
  await files.write("items/video.mp4", Uint8Array.of(1, 2, 3));

  const file = await files.open("items/video.mp4", "write");
  await file.writeAt(0, Uint8Array.of(9));
  await file.close();

  expect([...(await files.read("items/video.mp4"))]).toEqual([9]);
});
