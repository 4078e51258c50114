import { screen } from "@testing-library/react-native";

import { createPhone, expectCards, switchToFeed, tap, type } from "@/test/helpers/app";

async function lockGiftsAndCancelThePrompt() {
  const phone = createPhone();
  phone.library.addItem({
    text: "A scarf for Ada",
    feeds: [phone.library.addFeed({ name: "Gifts" })],
  });
  phone.library.addItem({ text: "How to knit a scarf" });
  phone.biometrics.prompt.mockResolvedValue("refused");
  await phone.launch();
  await tap(/^Switch feed/);
  await tap("Edit Gifts");
  await screen.findByRole("switch", { name: "Lock with biometrics", disabled: false });
  await tap("Lock with biometrics");
  await tap("Save");
  await expectCards(["How to knit a scarf"]);
  await switchToFeed("Gifts");
  return phone;
}

test("cancelling a locked feed's prompt returns to Home", async () => {
  const { biometrics } = await lockGiftsAndCancelThePrompt();

  expect(biometrics.prompt).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText("Switch feed, now Home")).toBeOnTheScreen();
});

test("a locked feed's items are absent from search", async () => {
  await lockGiftsAndCancelThePrompt();

  await tap("Search");
  await type("Search your saves", "scarf");

  await expectCards(["How to knit a scarf"]);
});
