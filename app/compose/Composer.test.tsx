import { screen } from "@testing-library/react-native";

import { limits } from "@/lib/limits";
import { page } from "@/test/fakes/Fetcher";
import type { Answer, Route } from "@/test/fakes/Web";
import { createPhone, expectCards, tap, type } from "@/test/helpers/app";
import { reportFromEditor, write } from "@/test/helpers/composer";
import { doubleTextSize } from "@/test/helpers/largeText";
import { pickedPhoto, pickedVideo } from "@/test/helpers/ownPosts";

const link = "https://example.com/tides";

async function openComposer(routes: Record<string, Route> = {}) {
  const phone = createPhone(routes);
  await phone.launch();
  await tap("Write a post");
  return phone;
}

async function addCard(text: string) {
  await tap("Add link");
  await type("Link for a card", text);
  await tap("Add");
}

test("empty lines cannot be posted", async () => {
  await openComposer();

  await write("<br><p> </p>");

  expect(screen.getByLabelText("Post")).toBeDisabled();
});

test("a post is found by search", async () => {
  await openComposer();
  await write("<p>Buy <b>cardamom</b></p>");
  await tap("Post");

  await tap("Search");
  await type("Search your saves", "cardam");

  await expectCards(["Buy cardamom"]);
});

test("a refused file says why, and the others are still attached", async () => {
  const phone = await openComposer();
  phone.pickers.pickMedia.mockResolvedValue([
    pickedPhoto({ bytes: limits.imageBytes + 1 }),
    pickedVideo(),
  ]);

  await tap("Attach photos or videos");

  expect(await screen.findByText("A photo can be at most 30 MB.")).toBeOnTheScreen();
  expect(await screen.findByLabelText("Remove video 1")).toBeOnTheScreen();
});

test("a link becomes a card with its page's title", async () => {
  await openComposer({ [link]: page({ title: "May tides" }) });

  await addCard(link);

  expect(await screen.findByRole("link", { name: "May tides" })).toBeOnTheScreen();
});

test("text that is no link stays in the field, with the error", async () => {
  await openComposer();

  await addCard("low tide");

  expect(screen.getByText("Not a valid link")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("low tide")).toBeOnTheScreen();
});

test("posting does not wait for a slow site, whose title follows", async () => {
  let answer = (_page: Answer) => {};
  const slowPage = new Promise<Answer>((resolve) => (answer = resolve));
  await openComposer({ [link]: () => slowPage });
  await addCard(link);

  await tap("Post");
  await expectCards(["Your post"]);
  answer(page({ title: "May tides" }));

  expect(await screen.findByRole("link", { name: "May tides" })).toBeOnTheScreen();
});

test("offline, a card is posted with its address", async () => {
  const phone = await openComposer();
  await phone.setOnline(false);
  await addCard(link);

  await tap("Post");

  await expectCards(["Your post"]);
  expect(screen.getByRole("link", { name: link })).toBeOnTheScreen();
});

test("a link for selected words makes no card and no request", async () => {
  const phone = await openComposer();
  await reportFromEditor("changeSelection", { start: 0, end: 5, text: "Tides" });

  await tap("Add link");
  await type("Link the selection", link);
  await tap("Add");

  expect(screen.queryByRole("link")).toBeNull();
  expect(phone.web.requests).toEqual([]);
});

test("with large text, the title makes way for the buttons", async () => {
  const phone = createPhone();
  doubleTextSize();
  await phone.launch();

  await tap("Write a post");

  expect(screen.getByLabelText("Post")).toBeOnTheScreen();
  expect(screen.queryByText("New post")).toBeNull();
});
