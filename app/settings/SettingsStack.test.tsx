import { screen } from "@testing-library/react-native";

import { createPhone, tap } from "@/test/helpers/app";
import { openSetting } from "@/test/helpers/settings";

test("the Add sheet starts with the default media choice", async () => {
  await openSetting(createPhone(), "Text and thumbnail");

  await tap("Back");
  await tap("Add a link");

  expect(
    await screen.findByRole("radio", { name: "Text and thumbnail", checked: true }),
  ).toBeVisible();
});

test.each([
  ["Appearance", "Dark"],
  ["Appearance", "Violet"],
  ["Reader defaults", "Mono"],
])("in %s, the choice of %s outlives a restart", async (page, choice) => {
  const phone = createPhone();
  await openSetting(phone, page);
  await tap(choice);
  await tap("Back");

  await phone.restart();
  await tap("Settings");
  await tap(page);

  expect(screen.getByRole("radio", { name: choice })).toBeChecked();
});

test("the privacy page says that a lock does not encrypt", async () => {
  await openSetting(createPhone(), "Privacy");

  expect(screen.getByText(/doesn't encrypt/)).toBeVisible();
});
