import { screen } from "@testing-library/react-native";

import { articlePage } from "@/test/fakes/Fetcher";
import { createPhone, expectCards, tap } from "@/test/helpers/app";

import { CardFrame } from "./CardFrame";

jest.mock("./CardFrame", () => ({
  CardFrame: jest.fn(jest.requireActual("./CardFrame").CardFrame),
}));

async function showCard(item) {
  const phone = createPhone();
  phone.library.addItem(item);
  await phone.launch();
}

test("a save that finishes redraws its own card and no other", async () => {
  let answer;
  const phone = createPhone({
    "https://example.com/tides": () => new Promise((resolve) => (answer = resolve)),
  });
  phone.library.addItem({ text: "A neighbour" });
  await phone.launch();
  await phone.share("https://example.com/tides");
  await tap("Save");
  await screen.findByRole("progressbar", { name: "Saving…" });
  CardFrame.mockClear();

  answer(articlePage());

  await expectCards(["Tide pools", "A neighbour"]);
  const redrawn = new Set(CardFrame.mock.calls.map(([{ item }]) => item.sourceUrl));
  expect([...redrawn]).toEqual(["https://example.com/tides"]);
});

test("a partial card says so, with the reason", async () => {
  await showCard({ status: "partial", text: "Low tide", error: "The video needs a login." });

  expect(await screen.findByText("Some content couldn't be saved")).toBeOnTheScreen();
  expect(screen.getByText("The video needs a login.")).toBeOnTheScreen();
});

test("a failed card keeps its link", async () => {
  await showCard({ status: "failed", sourceUrl: "https://example.com/gone" });

  expect(await screen.findByText("https://example.com/gone")).toBeOnTheScreen();
});

test("a right-to-left page's card is right to left", async () => {
  await showCard({ article: {}, title: "BBC: المد والجزر", isRightToLeft: true });

  expect(await screen.findByText("BBC: المد والجزر")).toHaveStyle({ writingDirection: "rtl" });
});

test("a card says when its media is on another device", async () => {
  await showCard({ files: [{ path: "items/a/b.jpg", bytes: 1, isOnDevice: false }] });

  expect(await screen.findByText("Media is on another device")).toBeOnTheScreen();
});
