import { screen } from "@testing-library/react-native";

import { openFolderStore } from "@/services/sync/folder/openFolderStore";
import { articlePage, articleParagraphs } from "@/test/fakes/Fetcher";
import { createNodeOutsideFolder } from "@/test/fakes/OutsideFolder";
import { jpeg } from "@/test/fakes/Web";
import { createPhone, type Phone, tap } from "@/test/helpers/app";
import { openReader, saveArticle, shownPage } from "@/test/helpers/reader";
import { temporaryFolder } from "@/test/helpers/temporaryFolder";

const SITE = "https://news.example.com";

async function syncWithMedia(phone: Phone, folder: string) {
  phone.pickers.pickFolder.mockResolvedValue({ bookmark: folder, name: "Shared" });
  phone.outsideFolders.openChosen.mockResolvedValue(createNodeOutsideFolder(folder, phone.files));
  phone.openSyncStore.mockImplementation((place) => openFolderStore(phone, place));
  await tap("Settings");
  await tap("Sync media");
  await tap("Sync");
  await screen.findByText("Last synced");
  await tap("Back");
}

test("an article saved on one device is read with its picture on a second that is offline", async () => {
  const folder = temporaryFolder();
  const first = createPhone({
    [`${SITE}/tide-pools`]: articlePage({ body: '<img src="/crab.jpg" alt="A crab">' }),
    [`${SITE}/crab.jpg`]: jpeg,
  });
  await first.launch();
  await saveArticle(first, `${SITE}/tide-pools`);
  await syncWithMedia(first, folder);
  await screen.unmountAsync();

  const second = createPhone();
  await second.launch();
  await second.setOnline(false);
  await syncWithMedia(second, folder);
  await openReader("Tide pools");
  const article = await shownPage(second, "Article");
  await tap("Original page");
  const snapshot = await shownPage(second, "Saved page");

  const whole = { text: expect.stringContaining(articleParagraphs[0]!), pictures: 1 };
  expect([article, snapshot]).toMatchObject([whole, whole]);
});
