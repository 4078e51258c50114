import { rmSync } from "node:fs";
import { join } from "node:path";

import { screen, waitFor } from "@testing-library/react-native";

import { createPhone, switchToFeed, tap } from "@/test/helpers/app";
import { folderWith } from "@/test/helpers/localFolder";

const photos = () => screen.queryAllByLabelText(/^Photo: /);

test("a folder of 5 photos shows 5 items, and 4 on reopening after one is deleted", async () => {
  const folder = folderWith("1.jpg", "2.jpg", "3.png", "4.heic", "5.JPEG");
  const phone = createPhone();
  phone.pickers.pickFolder.mockResolvedValue({ bookmark: folder, name: "Holiday" });
  await phone.launch();

  await tap(/^Switch feed/);
  await tap("New feed");
  await tap("Pick a folder");
  await tap("Save");
  await waitFor(() => expect(photos()).toHaveLength(5));

  await switchToFeed("Home");
  rmSync(join(folder, "3.png"));
  await switchToFeed("Holiday");

  await waitFor(() => expect(photos()).toHaveLength(4));
  expect(screen.queryByText("3.png")).toBeNull();
});
