import { screen } from "@testing-library/react-native";

import { tap } from "@/test/helpers/app";
import { launchWith, playingFiles, playUntil } from "@/test/helpers/videos";

async function openPostWith(file: string) {
  await launchWith({ text: "Dawn", media: [{ type: "audio", localPath: `items/dawn/${file}` }] });
  await tap("Open Dawn");
}

test("a post's recording plays on a tap", async () => {
  await openPostWith("birds.mp3");

  await tap("Play audio");

  expect(playingFiles()).toEqual(["birds.mp3"]);
});

test("a recording stops at its end", async () => {
  await openPostWith("birds.mp3");
  await tap("Play audio");

  await playUntil(100);

  expect(playingFiles()).toEqual([]);
});

test("a damaged recording says so", async () => {
  await openPostWith("broken.mp3");

  expect(await screen.findByText("This file can't be played")).toBeOnTheScreen();
});
