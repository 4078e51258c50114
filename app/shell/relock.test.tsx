import { screen } from "@testing-library/react-native";

import { createPhone, expectCards, switchToFeed, tap, type } from "@/test/helpers/app";

const anywhere = { includeHiddenElements: true };

async function openGifts(phone = createPhone()) {
  const gifts = phone.library.addFeed({ name: "Gifts", locked: true });
  phone.library.addItem({ text: "A scarf for Ada", feeds: [gifts] });
  phone.library.addItem({ text: "Low tide" });
  await phone.launch();
  await switchToFeed("Gifts");
  return phone;
}

async function leaveAndReturn(phone) {
  await phone.setPhase("background");
  await phone.setPhase("active");
}

test("after an unlock, locked items are found by search", async () => {
  await openGifts();

  await tap("Search");
  await type("Search your saves", "scarf");

  await expectCards(["A scarf for Ada"]);
});

test("leaving the app on a locked item returns it to Home, with no trace of the item", async () => {
  const phone = await openGifts();
  await tap("Open A scarf for Ada");

  await leaveAndReturn(phone);

  await expectCards(["Low tide"]);
  expect(screen.queryByText("A scarf for Ada", anywhere)).not.toBeOnTheScreen();
});

test("leaving the app on an ordinary item keeps it open", async () => {
  const phone = await openGifts();
  await switchToFeed("Home");
  await tap("Open Low tide");

  await leaveAndReturn(phone);

  expect(screen.getByLabelText("Open original")).toBeOnTheScreen();
});

test("a relock closes a locked feed's editor, even with unsaved changes", async () => {
  const phone = await openGifts();
  await tap(/^Switch feed/);
  await tap("Edit Gifts");
  await tap("Lock with biometrics");

  await leaveAndReturn(phone);

  expect(screen.queryByText("Edit feed", anywhere)).not.toBeOnTheScreen();
});

test("the app switcher gets a cover while feeds are unlocked", async () => {
  const phone = await openGifts();

  await phone.setPhase("inactive");

  expect(screen.getByLabelText("Tuckaway is covered")).toBeOnTheScreen();
});

test("a restart in a locked feed opens on Home", async () => {
  const phone = await openGifts();

  await phone.restart();

  await expectCards(["Low tide"]);
});

test("with no passcode or biometrics, a lock stays shut and says why", async () => {
  const phone = createPhone();
  phone.biometrics.prompt.mockResolvedValue("unavailable");

  await openGifts(phone);

  expect(screen.getByText(/no passcode or biometrics/)).toBeOnTheScreen();
  expect(screen.queryByText("A scarf for Ada", anywhere)).not.toBeOnTheScreen();
});
