import { screen } from "@testing-library/react-native";

import { deleteItem } from "@/services/library/items";
import { articlePage } from "@/test/fakes/Fetcher";
import { createPhone, expectCards, tap } from "@/test/helpers/app";

test("Retry all fetches what needs attention", async () => {
  const phone = createPhone({ "https://example.com/tides": articlePage() });
  phone.library.addItem({ status: "failed", sourceUrl: "https://example.com/tides" });
  await phone.launch();
  await tap("Library");
  await tap("Needs attention");

  await tap("Retry all");

  await tap("Back");
  await tap("Feed");
  await expectCards(["Tide pools"]);
});

test("Delete all spares the deleted items that a lock hides", async () => {
  const { library, launch } = createPhone();
  const hidden = library.addItem({ feeds: [library.addFeed({ locked: true })] });
  for (const id of [hidden, library.addItem()]) deleteItem(library, id);
  await launch();
  await tap("Library");
  await tap("Recently deleted");

  await tap("Delete all");
  await tap("Delete now");

  await screen.findByText("Nothing deleted");
  expect(library.item(hidden)).not.toBeNull();
});
