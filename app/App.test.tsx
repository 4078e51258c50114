import { screen } from "@testing-library/react-native";

import { createPhone, tap } from "@/test/helpers/app";

test("a library that fails to open can be tried again, with its saves intact", async () => {
  const phone = createPhone();
  phone.library.addItem({ text: "Still here" });
  phone.openDatabase.mockRejectedValueOnce(new Error("A migration failed"));
  await phone.launch();
  expect(screen.getByText("Your library didn't open")).toBeOnTheScreen();

  await tap("Try again");

  expect(await screen.findByText("Still here")).toBeOnTheScreen();
});
