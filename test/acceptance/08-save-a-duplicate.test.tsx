import { screen } from "@testing-library/react-native";

import { feedIdsOf } from "@/db/memberships";
import { articlePage } from "@/test/fakes/Fetcher";
import { createPhone, expectCards, tap } from "@/test/helpers/app";

test("a link saved twice with tracking parameters is one item in two feeds", async () => {
  const { library, launch, share } = createPhone({ "https://example.com/tides": articlePage() });
  const feeds = [library.addFeed({ name: "Coast" }), library.addFeed({ name: "Weekend" })];
  await launch();
  await share("https://example.com/tides?utm_source=mail&si=1");
  await tap("Coast");
  await tap("Save");
  await expectCards(["Tide pools"]);

  await share("https://example.com/tides?fbclid=abc");
  await tap("Weekend");
  await tap("Save");

  expect(await screen.findByText("Already saved")).toBeOnTheScreen();
  expect(library.homeItems().map((id) => feedIdsOf(library.db, id))).toEqual([feeds]);
});
