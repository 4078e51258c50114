import { createPhone, expectCards, switchToFeed, tap } from "@/test/helpers/app";

test("switching a feed from post date to saved date flips its order", async () => {
  const { library, launch } = createPhone();
  const feeds = [library.addFeed({ name: "Coast", sortField: "postedAt" })];
  library.addItem({ feeds, text: "From 2023", postedAt: Date.UTC(2023, 0) });
  library.addItem({ feeds, text: "From 2021", postedAt: Date.UTC(2021, 0) });
  await launch();
  await switchToFeed("Coast");
  await expectCards(["From 2023", "From 2021"]);

  await tap(/^Switch feed/);
  await tap("Edit Coast");
  await tap("Date saved");
  await tap("Save");

  await expectCards(["From 2021", "From 2023"]);
});
