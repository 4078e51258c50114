import { screen, waitFor } from "@testing-library/react-native";

import { tap } from "@/test/helpers/app";
import { keptVideo, launchWith, playingFiles } from "@/test/helpers/videos";

async function pageTo(button: string, file: string) {
  await tap(button);
  await waitFor(() => expect(playingFiles()).toEqual([file]));
}

test("a damaged video has no controls", async () => {
  await launchWith(keptVideo("broken"));

  await tap("Watch");

  await screen.findByText("This file can't be played");
  expect(screen.queryByLabelText("Position")).toBeNull();
});

test("a content warning that was passed does not come back with its page", async () => {
  await launchWith(
    keptVideo("Surf", { contentWarning: "Spoilers" }),
    keptVideo("Snow"),
    keptVideo("Rain"),
  );
  await tap("Watch");
  await tap("Show");
  await pageTo("Next video", "Snow.mp4");
  await pageTo("Next video", "Rain.mp4");
  await pageTo("Previous video", "Snow.mp4");

  await tap("Previous video");

  await waitFor(() => expect(playingFiles()).toEqual(["Surf.mp4"]));
});
