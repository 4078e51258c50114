import { screen } from "@testing-library/react-native";

import type { Media, QuotedItem } from "@/lib/item";
import { tap } from "@/test/helpers/app";
import { launchWith } from "@/test/helpers/videos";

const photo = (alt: string): Media => ({
  type: "image",
  localPath: `items/a/${alt}.jpg`,
  alt,
  remoteUrl: null,
  posterPath: null,
  width: null,
  height: null,
  durationSec: null,
});

const quoteWith = (...media: Media[]): QuotedItem => ({
  media,
  sourceUrl: null,
  text: null,
  authorName: null,
  authorHandle: null,
  authorAvatarPath: null,
  contentWarning: null,
  postedAt: null,
});

test("the viewer opens at the tapped photo, with its alt text", async () => {
  await launchWith({ media: [photo("Dune"), photo("Reef"), photo("Cliff")] });

  await tap("Photo: Reef");

  expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  expect(screen.getByText("Reef")).toBeOnTheScreen();
});

test("the next photo shows whole after a zoomed one", async () => {
  await launchWith({ media: [photo("Dune"), photo("Reef")] });
  await tap("Photo: Dune");
  await tap("Zoom in");
  expect(screen.getByLabelText("Zoom out")).toBeOnTheScreen();

  await tap("Next");

  expect(await screen.findByText("Reef")).toBeOnTheScreen();
  expect(screen.getByLabelText("Zoom in")).toBeOnTheScreen();
});

test("a quoted post's photos are a set of their own", async () => {
  await launchWith({
    media: [photo("Dune")],
    quotedItem: quoteWith(photo("Reef"), photo("Cliff")),
  });

  await tap("Photo: Cliff");

  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
});

test("a lone thumbnail opens too", async () => {
  await launchWith({ thumbnailPath: "items/a/thumbnail.jpg" });

  await tap("Photo");

  expect(screen.getByRole("img", { name: "Photo" })).toBeOnTheScreen();
});
