import { screen } from "@testing-library/react-native";

import { createPhone, expectCards, tap } from "@/test/helpers/app";

jest.mock("@/app/search/SearchScreen", () => ({
  SearchScreen() {
    throw new Error("A screen broke");
  },
}));

async function openBrokenScreen() {
  const phone = createPhone();
  phone.library.addItem({ text: "Still here" });
  await phone.launch();
  // React logs each error that a boundary catches.
  const log = jest.spyOn(console, "error").mockImplementationOnce(() => {});
  await tap("Search");
  log.mockRestore();
}

test("an error thrown by a screen is explained", async () => {
  await openBrokenScreen();

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  expect(screen.getByText("Error: A screen broke")).toBeOnTheScreen();
});

test("trying again after an error returns to the feed, with its saves intact", async () => {
  await openBrokenScreen();

  await tap("Try again");

  await expectCards(["Still here"]);
});
