import { screen, within } from "@testing-library/react-native";

import { createPhone, switchToFeed } from "@/test/helpers/app";

test("a wide window lists the feeds in a sidebar", async () => {
  const phone = createPhone();
  phone.library.addFeed({ name: "Coast" });
  await phone.launch();
  expect(screen.queryByLabelText("Sidebar")).not.toBeOnTheScreen();

  await phone.resize(1440, 900);

  expect(within(screen.getByLabelText("Sidebar")).getByLabelText("Coast")).toBeOnTheScreen();
});

test("resizing keeps the same list on screen, and so its place", async () => {
  const phone = createPhone();
  phone.library.addFeed({ name: "Coast" });
  await phone.launch();
  await switchToFeed("Coast");
  const list = screen.getByLabelText("Saved items");

  await phone.resize(1440, 900);

  expect(list).toBeOnTheScreen();
});
