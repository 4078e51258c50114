import { readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { sql } from "drizzle-orm";

import type { FeedFields } from "@/db/feeds";
import { createPhone, switchToFeed, tap } from "@/test/helpers/app";
import { folderWith } from "@/test/helpers/localFolder";
import { giveCardsHeight, loadedFiles, playingFiles } from "@/test/helpers/videos";

beforeAll(giveCardsHeight);

async function launchWithFolder(folder: string, fields?: Partial<FeedFields>) {
  const phone = createPhone();
  phone.library.addFeed({
    name: "Trip",
    localFolderBookmark: folder,
    localFolderName: "DCIM",
    ...fields,
  });
  await phone.launch();
  return phone;
}

async function startNewFeed() {
  const phone = createPhone();
  await phone.launch();
  await tap(/^Switch feed/);
  await tap("New feed");
  return phone;
}

test("a scan writes nothing to the library, the app's files or the folder", async () => {
  const folder = folderWith("dune.jpg", "surf.mp4");
  const phone = await launchWithFolder(folder);
  const everything = async () => ({
    rowsWritten: phone.db.get(sql`select total_changes()`),
    appFiles: await phone.files.list(""),
    folder: readdirSync(folder).map((name) => [name, statSync(join(folder, name)).mtimeMs]),
  });
  const before = await everything();

  await switchToFeed("Trip");
  await screen.findByText(/^Video · .* 8 B$/);

  expect(await everything()).toEqual(before);
});

test("the first of 10,000 files show while no file's details have arrived", async () => {
  const phone = await launchWithFolder("drive");
  const names = Array.from({ length: 10_000 }, (_, index) => `IMG_${index + 1}.jpg`);
  phone.localSources.listFiles.mockResolvedValue(
    names.map((name) => ({ name, uri: `file:///${name}` })),
  );
  phone.localSources.readDetails.mockReturnValue(new Promise(() => {}));

  await switchToFeed("Trip");

  expect(await screen.findByText("IMG_10000.jpg")).toBeOnTheScreen();
  expect(phone.localSources.readDetails.mock.calls.length).toBeLessThan(100);
});

test("pulling down finds a new file", async () => {
  const folder = folderWith("dune.jpg");
  await launchWithFolder(folder);
  await switchToFeed("Trip");
  await screen.findByText("dune.jpg");

  writeFileSync(join(folder, "reef.jpg"), "");
  await act(() => fireEvent(screen.getByLabelText("Photos and videos"), "refresh"));

  expect(await screen.findByText("reef.jpg")).toBeOnTheScreen();
});

test("a folder that has gone can be picked again", async () => {
  const folder = folderWith("dune.jpg");
  const phone = await launchWithFolder(folder);
  rmSync(folder, { recursive: true });
  await switchToFeed("Trip");
  expect(await screen.findByText("Folder unavailable, pick again")).toBeOnTheScreen();

  phone.pickers.pickFolder.mockResolvedValue({ bookmark: folderWith("reef.jpg"), name: "Moved" });
  await tap("Pick again");
  await tap("Pick a folder");
  await tap("Save");

  expect(await screen.findByText("reef.jpg")).toBeOnTheScreen();
});

test("its photos open in the viewer", async () => {
  await launchWithFolder(folderWith("1.jpg", "2.mp4", "3.jpg"));
  await switchToFeed("Trip");

  await tap("Photo: 1.jpg");

  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
});

test("its videos play in place, and go on in full screen", async () => {
  await launchWithFolder(folderWith("1.mov", "2.jpg", "3.mp4"));
  await switchToFeed("Trip");
  await tap("Play 3.mp4");
  expect(playingFiles()).toEqual(["3.mp4"]);

  await tap("Full screen");
  await tap("Next video");

  await waitFor(() => expect(playingFiles()).toEqual(["1.mov"]));
});

describe("a locked local feed", () => {
  test("is not read, and its folder is not named, without an unlock", async () => {
    const phone = await launchWithFolder(folderWith("secret.jpg"), { locked: true });
    phone.biometrics.prompt.mockResolvedValue("refused");

    await switchToFeed("Trip");
    await tap("Library");

    expect(phone.localSources.listFiles).not.toHaveBeenCalled();
    expect(screen.queryByText(/DCIM/)).toBeNull();
  });

  test("leaves nothing behind at a relock", async () => {
    const phone = await launchWithFolder(folderWith("secret.mp4"), { locked: true });
    await switchToFeed("Trip");
    await tap("Play secret.mp4");
    await tap("Full screen");

    await phone.setPhase("background");

    expect(screen.queryByText(/secret|DCIM/, { includeHiddenElements: true })).toBeNull();
    expect(loadedFiles()).toEqual([]);
  });

  test("stays open while its folder picker hides the app", async () => {
    const phone = await launchWithFolder("gone", { locked: true });
    phone.pickers.pickFolder.mockImplementation(async () => {
      phone.phase.set("background");
      phone.phase.set("active");
      return { bookmark: folderWith("reef.jpg"), name: "Moved" };
    });
    await switchToFeed("Trip");

    await tap("Pick again");
    await tap("Pick a folder");
    await tap("Save");

    expect(await screen.findByText("reef.jpg")).toBeOnTheScreen();
  });
});

describe("picking an album", () => {
  beforeEach(async () => {
    const phone = await startNewFeed();
    phone.localSources.listAlbums.mockResolvedValue([{ bookmark: "album:1", name: "Pets" }]);
    await tap("Pick an album");
    await tap("Pets");
  });

  test("names the feed", () => {
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Pets");
  });

  test("hides the fields for saved items", () => {
    expect(screen.queryByLabelText(/^(Articles|Date saved|Hide from Home)$/)).toBeNull();
  });
});

test("refused photo access is explained", async () => {
  const phone = await startNewFeed();
  phone.localSources.listAlbums.mockResolvedValue(null);

  await tap("Pick an album");

  expect(screen.getByText("No access to photos")).toBeOnTheScreen();
});
