import { screen } from "@testing-library/react-native";

import { createPhone, expectCards, longPress, switchToFeed, tap } from "@/test/helpers/app";

async function openMenuIn(feed) {
  const phone = createPhone();
  const feeds = [phone.library.addFeed(feed)];
  phone.library.addFeed({ name: "Weekend" });
  phone.library.addItem({ feeds, text: "Low tide", sourceUrl: "https://example.com/a?si=1" });
  await phone.launch();
  await switchToFeed(feed.name);
  await longPress("Open Low tide");
  return phone;
}

test("Undo brings a deleted item back", async () => {
  await openMenuIn({ name: "Coast" });
  await tap("Delete");
  await expectCards([]);

  await tap("Undo");

  await expectCards(["Low tide"]);
});

test("a deleted item waits in Recently deleted", async () => {
  await openMenuIn({ name: "Coast" });
  await tap("Delete");

  await tap("Library");
  await tap("Recently deleted");

  await expectCards(["Low tide"]);
});

test("an item removed from its feed stays in Home", async () => {
  await openMenuIn({ name: "Coast" });

  await tap("Remove from this feed");

  await expectCards([]);
  await switchToFeed("Home");
  await expectCards(["Low tide"]);
});

test("an item moves to another feed", async () => {
  await openMenuIn({ name: "Coast" });

  await tap("Move to feeds");
  await tap("Weekend");
  await tap("Move");

  await switchToFeed("Weekend");
  await expectCards(["Low tide"]);
});

test("marking an item as read says so", async () => {
  await openMenuIn({ name: "Coast" });

  await tap("Mark as read");

  expect(screen.getByText("Marked as read")).toBeOnTheScreen();
});

test("taking an item out of its last locked feed asks first", async () => {
  const { library } = await openMenuIn({ name: "Gifts", locked: true });

  await tap("Remove from this feed");

  expect(screen.getByText("Take it out of the lock?")).toBeOnTheScreen();
  expect(library.homeItems("locked")).toEqual([]);
});

test("Open original opens the link as it was given", async () => {
  const { handoff } = await openMenuIn({ name: "Coast" });

  await tap("Open original");

  expect(handoff.openInBrowser).toHaveBeenCalledWith("https://example.com/a?si=1");
});

test("the menu stays open for as long as the share sheet rests on it", async () => {
  const { handoff } = await openMenuIn({ name: "Coast" });
  handoff.shareLink.mockReturnValue(new Promise(() => {}));

  await tap("Share link");

  expect(screen.getByLabelText("Share link")).toBeOnTheScreen();
});

test("the menu closes once the link is shared", async () => {
  await openMenuIn({ name: "Coast" });

  await tap("Share link");

  expect(screen.queryByLabelText("Share link")).toBeNull();
});
