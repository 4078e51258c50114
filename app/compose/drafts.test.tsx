import { screen, waitFor } from "@testing-library/react-native";
import { sql } from "drizzle-orm";

import { publishDraft } from "@/services/ownPosts/publish";
import { createPhone, expectCards, switchToFeed, tap } from "@/test/helpers/app";
import { openingHtml, write } from "@/test/helpers/composer";
import { attached, pickedPhoto, written } from "@/test/helpers/ownPosts";

const words = "<p>A ring</p>";

async function startWriting() {
  const phone = createPhone();
  phone.library.addFeed({ name: "Gifts", locked: true });
  await phone.launch();
  await tap("Write a post");
  await write(words);
  return phone;
}

test("a draft survives leaving", async () => {
  await startWriting();

  await tap("Cancel");
  await tap("Write a post");

  expect(await openingHtml()).toContain(words);
});

test("a draft and its photo survive a kill", async () => {
  const phone = await startWriting();
  phone.pickers.pickMedia.mockResolvedValue([pickedPhoto()]);
  await tap("Attach photos or videos");
  await screen.findByLabelText("Remove photo 1");

  await phone.restart();
  await tap("Write a post");

  expect(await openingHtml()).toContain(words);
  expect(screen.getByLabelText("Remove photo 1")).toBeOnTheScreen();
});

test("discarding a draft clears the composer and frees its files", async () => {
  const phone = createPhone();
  await attached(phone.library, written(phone.library));
  await phone.launch();
  await tap("Write a post");

  await tap("Discard draft");
  await tap("Discard");

  await waitFor(async () => expect(await openingHtml()).toBeUndefined());
  expect(await phone.library.storedFiles()).toEqual([]);
});

test("a draft that cannot be stored says so", async () => {
  const phone = await startWriting();
  phone.db.run(sql`pragma query_only = true`);

  await write("<p>A gold ring</p>");

  expect(screen.getByText("This draft isn't being saved")).toBeOnTheScreen();
});

test("leaving a draft that cannot be stored asks first", async () => {
  const phone = await startWriting();
  phone.db.run(sql`pragma query_only = true`);
  await write("<p>A gold ring</p>");

  await tap("Cancel");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("words that could not be stored are posted once there is room", async () => {
  const phone = await startWriting();
  phone.db.run(sql`pragma query_only = true`);
  await write("<p>A gold ring</p>");
  await tap("Post");
  await screen.findByText(/^Couldn't post/);

  phone.db.run(sql`pragma query_only = false`);
  await tap("Post");

  await expectCards(["A gold ring"]);
});

test("a locked feed is not chosen when its prompt is cancelled", async () => {
  const phone = await startWriting();
  phone.biometrics.prompt.mockResolvedValue("refused");

  await tap("Gifts");

  expect(screen.getByLabelText("Gifts")).not.toBeChecked();
});

test("a relock closes a draft aimed at a locked feed, and the next one starts blank", async () => {
  const phone = await startWriting();
  await tap("Gifts");

  await phone.setPhase("background");
  await phone.setPhase("active");
  await tap("Write a post");

  expect(await openingHtml()).toBeUndefined();
});

test("a draft that a relock closed is back after unlocking", async () => {
  const phone = await startWriting();
  await tap("Gifts");
  await phone.setPhase("background");
  await phone.setPhase("active");

  await switchToFeed("Gifts");
  await tap("Write a post");

  expect(await openingHtml()).toContain(words);
});

test("the picker, which Android counts as leaving, does not close a locked draft", async () => {
  const phone = await startWriting();
  await tap("Gifts");
  phone.pickers.pickMedia.mockImplementation(async () => {
    phone.phase.set("background");
    phone.phase.set("active");
    return [pickedPhoto()];
  });

  await tap("Attach photos or videos");

  expect(await screen.findByLabelText("Remove photo 1")).toBeOnTheScreen();
});

test("an edit that takes a post out of its last locked feed asks first", async () => {
  const phone = createPhone();
  const feedIds = [phone.library.addFeed({ name: "Gifts", locked: true })];
  const id = publishDraft(phone.library, written(phone.library, { richText: words, feedIds }));
  await phone.launch();
  await switchToFeed("Gifts");
  await tap("More for A ring");
  await tap("Edit");

  await tap("Home only");
  await tap("Save");
  expect(phone.library.homeItems("locked")).toEqual([]);
  await tap("Take it out");

  expect(phone.library.homeItems("locked")).toEqual([id]);
});
