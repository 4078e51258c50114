import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { createPhone, switchToFeed, tap } from "@/test/helpers/app";

const pressBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

async function openSheetOverPost() {
  const { library, launch } = createPhone();
  library.addItem({ text: "A scarf", feeds: [library.addFeed({ name: "Gifts", locked: true })] });
  await launch();
  await switchToFeed("Gifts");
  await tap("Open A scarf");
  await tap("More");
  await tap("Move to feeds");
}

test("the back button closes a sheet, and not the screen under it", async () => {
  await openSheetOverPost();

  await pressBack();

  expect(screen.queryByText("Move to feeds")).toBeNull();
  expect(screen.getByRole("heading", { name: "Post" })).toBeOnTheScreen();
});

test("the back button closes a dialog, and not the sheet under it", async () => {
  await openSheetOverPost();
  await tap("Home only");
  await tap("Move");
  expect(screen.getByText("Take it out of the lock?")).toBeOnTheScreen();

  await pressBack();

  expect(screen.queryByText("Take it out of the lock?")).toBeNull();
  expect(screen.getByText("Move to feeds")).toBeOnTheScreen();
});
