import { act, fireEvent, screen } from "@testing-library/react-native";

import { publishDraft } from "@/services/ownPosts/publish";
import { createPhone, tap } from "@/test/helpers/app";
import { written } from "@/test/helpers/ownPosts";

async function showPost(richText: string) {
  const phone = createPhone();
  publishDraft(phone.library, written(phone.library, { richText }));
  await phone.launch();
  return phone;
}

test("an own post's card shows its heading as one", async () => {
  await showPost("<h2>Tides</h2><p>Low at six</p>");

  expect(await screen.findByRole("heading", { name: "Tides" })).toBeOnTheScreen();
});

test("linked words open their link", async () => {
  const phone = await showPost('<p>See <a href="https://example.com/may">the table</a></p>');
  const words = await screen.findByRole("link", { name: "the table" });

  await act(async () => void fireEvent.press(words));

  expect(phone.handoff.openInBrowser).toHaveBeenCalledWith("https://example.com/may");
});

test("a long list is cut on its card until Show more", async () => {
  await showPost(`<ol>${"<li>Crab</li>".repeat(12)}</ol>`);
  await screen.findByText("5.");
  expect(screen.queryByText("6.")).toBeNull();

  await tap("Show more");

  expect(screen.getByText("12.")).toBeOnTheScreen();
});
