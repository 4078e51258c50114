import { screen, waitFor } from "@testing-library/react-native";

import { createPhone, tap } from "@/test/helpers/app";
import { numberedLinks, pickedList } from "@/test/helpers/imports";

test("a file with 3 valid lines and 1 invalid gives 3 pending items and “1 line skipped”", async () => {
  const phone = createPhone();
  phone.pickers.pickFiles.mockResolvedValue([
    pickedList([...numberedLinks(3), "not a link"].join("\n")),
  ]);
  await phone.launch();
  await phone.setOnline(false);

  await tap("Settings");
  await tap("Import links");
  await tap("Choose a file");
  await tap("Import 3 links");

  const statuses = () => phone.library.homeItems().map((id) => phone.library.item(id).status);
  await waitFor(() => expect(statuses()).toEqual(["pending", "pending", "pending"]));
  expect(await screen.findByText("1 line skipped")).toBeVisible();
});
