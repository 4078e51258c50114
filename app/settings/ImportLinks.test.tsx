import { screen } from "@testing-library/react-native";

import { listFeeds } from "@/db/feeds";
import { articlePage } from "@/test/fakes/Fetcher";
import { silence } from "@/test/fakes/Web";
import { createPhone, type Phone, tap } from "@/test/helpers/app";
import { pickedList, sample } from "@/test/helpers/imports";
import { openSetting } from "@/test/helpers/settings";

const link = "https://example.com/tides";

async function chooseFile(phone: Phone, content: string | Uint8Array) {
  phone.pickers.pickFiles.mockResolvedValue([pickedList(content)]);
  await openSetting(phone, "Import links");
  await tap("Choose a file");
}

test("a file with no links says so", async () => {
  await chooseFile(createPhone(), "buy leeks");

  expect(await screen.findByText(/No links were found/)).toBeVisible();
});

test("an import says when it has finished", async () => {
  await chooseFile(createPhone({ [link]: articlePage() }), link);

  await tap("Import 1 link");

  expect(await screen.findByText("Finished")).toBeVisible();
});

test("a folder that is unticked does not become a feed", async () => {
  const phone = createPhone();
  await chooseFile(phone, sample("raindrop.csv"));

  await tap("Travel");
  await tap("Import 3 links");
  await screen.findByText("Your import");

  expect(listFeeds(phone.db).map((feed) => feed.name)).toEqual(["Home", "Cooking/Winter"]);
});

test("a paused import is still paused after a restart", async () => {
  const phone = createPhone({ [link]: silence });
  await chooseFile(phone, link);
  await tap("Import 1 link");
  await tap("Pause");

  await phone.restart();
  await tap("Settings");

  expect(screen.getByText("Paused: 0 of 1 link")).toBeVisible();
});

test("cancelling removes the links that were not fetched", async () => {
  const phone = createPhone({ [link]: silence });
  await chooseFile(phone, link);
  await tap("Import 1 link");
  await screen.findByText("Importing");

  await tap("Cancel");
  await tap("Stop and remove");

  expect(phone.library.homeItems()).toEqual([]);
});
