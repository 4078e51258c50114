import { fireEvent, screen } from "@testing-library/react-native";

import { createPhone, tap } from "@/test/helpers/app";

async function openPost(post) {
  const phone = createPhone();
  phone.library.addItem({ text: "Low tide", sourceUrl: "https://example.com/p/1", ...post });
  await phone.launch();
  await tap(/^Open /);
  return phone;
}

test("a post shows its quoted post, its date and the counts that are known", async () => {
  await openPost({
    postedAt: new Date(2023, 4, 4).getTime(),
    counts: { likes: 1290 },
    quotedItem: { authorName: "Ada", text: "High tide", postedAt: null, media: [] },
  });

  expect(screen.getByText("High tide")).toBeOnTheScreen();
  expect(screen.getByText("Posted May 4, 2023")).toBeOnTheScreen();
  expect(screen.getByLabelText("1290 likes")).toHaveTextContent("1.2K");
  expect(screen.queryByLabelText(/reposts/)).not.toBeOnTheScreen();
});

test("a content warning keeps the text folded until it is asked for", async () => {
  await openPost({ contentWarning: "Spoilers" });
  expect(screen.queryByText("Low tide")).not.toBeOnTheScreen();

  await tap("Show");

  expect(screen.getByText("Low tide")).toBeOnTheScreen();
});

test("a link in the text opens in the browser", async () => {
  const { handoff } = await openPost({ text: "Times at https://tides.example/bay." });

  fireEvent.press(screen.getByRole("link"));

  expect(handoff.openInBrowser).toHaveBeenCalledWith("https://tides.example/bay");
});

test("a carousel offers the whole post in its own app", async () => {
  const { handoff } = await openPost({ isCarousel: true });

  await tap("See the whole post");

  expect(handoff.openInApp).toHaveBeenCalledWith("https://example.com/p/1");
});

test("deleting a post from its own screen returns to the feed", async () => {
  await openPost({});

  await tap("More");
  await tap("Delete");

  expect(await screen.findByLabelText("Switch feed, now Home")).toBeOnTheScreen();
});

test("a profile falls back to its web page when no app takes its deep link", async () => {
  const { handoff } = await openPost({ kind: "profile", deepLink: "social://user/fern" });
  handoff.openInApp.mockResolvedValue(false);

  await tap("Open in app");

  expect(handoff.openInApp).toHaveBeenCalledWith("social://user/fern");
  expect(handoff.openInBrowser).toHaveBeenCalledWith("https://example.com/p/1");
});
