import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { screen } from "@testing-library/react-native";

import { createPhone, tap } from "@/test/helpers/app";
import { addPhoto } from "@/test/helpers/exports";
import { temporaryFolder } from "@/test/helpers/temporaryFolder";

test("the export is a ZIP with JSON that lists every saved item, and its media", async () => {
  const phone = createPhone();
  const article = phone.library.addItem({ article: { text: "The tide goes out." } });
  const photo = await addPhoto(phone.library, "pixels");
  await phone.launch();

  await tap("Settings");
  await tap("Export all");
  await tap("Export as ZIP");
  await screen.findByText("2 items packed");

  const [[shared]] = phone.handoff.shareFile.mock.calls;
  const folder = temporaryFolder();
  execFileSync("unzip", [fileURLToPath(phone.files.uri(shared)), "-d", folder]);
  const unzipped = (path: string) => readFileSync(join(folder, path), "utf8");

  expect(JSON.parse(unzipped("items-001.json"))).toMatchObject([
    { id: article, copy: { article: { text: "The tide goes out." } } },
    { id: photo.id, copy: { media: [{ localPath: photo.path }] } },
  ]);
  expect(unzipped(photo.path)).toBe("pixels");
});
