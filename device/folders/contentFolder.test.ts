import { openContentFolder, type Provider } from "./contentFolder";

/** `uris` maps the names in the folder to their opaque URIs. */
function openFolderWith(uris: Record<string, string>) {
  const provider = {
    list: jest.fn(async () => Object.entries(uris).map(([name, uri]) => ({ name, uri }))),
    hasFile: (uri) => Object.values(uris).includes(uri),
    upload: jest.fn(),
    download: jest.fn(),
    remove: jest.fn(),
    createFolder: jest.fn(() => "content://new"),
  } satisfies Provider;
  return { provider, folder: openContentFolder("content://root", provider) };
}

test("listed files are downloaded without listing again", async () => {
  const { folder, provider } = openFolderWith({ a: "content://1", b: "content://2" });

  for (const name of await folder.list()) await folder.download(name, name);

  expect(provider.download).toHaveBeenCalledTimes(2);
  expect(provider.list).toHaveBeenCalledTimes(1);
});

test("a file that a sync app replaced is found under its new URI", async () => {
  const uris = { a: "content://1" };
  const { folder, provider } = openFolderWith(uris);
  await folder.list();
  uris.a = "content://2";

  await folder.download("a", "scratch/a");

  expect(provider.download).toHaveBeenCalledWith("content://2", "scratch/a");
});

test("downloading a file that is not there gives false", async () => {
  expect(await openFolderWith({}).folder.download("a", "scratch/a")).toBe(false);
});

test("a child folder that exists is used, not duplicated", async () => {
  const { folder, provider } = openFolderWith({ media: "content://7" });

  await (await folder.child("media")).upload("items/a.jpg", "a.jpg");

  expect(provider.upload).toHaveBeenCalledWith("items/a.jpg", "content://7", "a.jpg");
});

test("a child folder asked for twice at once is created once", async () => {
  const { folder, provider } = openFolderWith({});

  await Promise.all([folder.child("media"), folder.child("media")]);

  expect(provider.createFolder).toHaveBeenCalledTimes(1);
});
