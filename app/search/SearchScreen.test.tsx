import { screen } from "@testing-library/react-native";

import { createPhone, expectCards, tap, type } from "@/test/helpers/app";

async function searchFor(query) {
  const phone = createPhone();
  phone.library.addItem({ text: "Low tide at six" });
  phone.library.addItem({
    title: "Rock pools",
    article: { text: "The tide leaves crabs behind." },
  });
  await phone.launch();
  await tap("Search");
  await type("Search your saves", query);
}

test("a kind chip narrows the results to that kind", async () => {
  await searchFor("tide");
  await expectCards(["Rock pools", "Low tide at six"]);

  await tap("Articles");

  await expectCards(["Rock pools"]);
});

test("a result sets the matching word apart from the words around it", async () => {
  await searchFor("crabs");

  expect(await screen.findByText("crabs")).toBeOnTheScreen();
  expect(screen.getByText("The tide leaves crabs behind.")).toBeOnTheScreen();
});

test("a search that finds nothing says so", async () => {
  await searchFor("volcano");

  expect(await screen.findByText("Nothing matches “volcano”. Try fewer words.")).toBeOnTheScreen();
});

test("a search that a chip has emptied suggests more kinds", async () => {
  await searchFor("tide");

  await tap("Videos");

  expect(await screen.findByText(/or more kinds/)).toBeOnTheScreen();
});
