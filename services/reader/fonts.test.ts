import { createNodeFiles } from "@/test/fakes/Files";
import { temporaryFolder } from "@/test/helpers/temporaryFolder";

import { installFonts } from "./fonts";

async function setUp() {
  const files = createNodeFiles(temporaryFolder());
  await files.write("bundled.ttf", "glyphs");
  return { files, bundledUri: jest.fn(async () => files.uri("bundled.ttf")) };
}

test("each face is copied once", async () => {
  const { files, bundledUri } = await setUp();

  await installFonts(files, bundledUri);
  await installFonts(files, bundledUri);

  expect(bundledUri).toHaveBeenCalledTimes(9);
});

test("a face that failed is copied the next time", async () => {
  const { files, bundledUri } = await setUp();
  bundledUri.mockRejectedValueOnce(new Error("No space left"));
  await installFonts(files, bundledUri);
  expect(await files.list("fonts")).toHaveLength(8);

  await installFonts(files, bundledUri);

  expect(await files.list("fonts")).toHaveLength(9);
});
