import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { players } from "@/test/fakes/expoVideo";
import { mp4 } from "@/test/fakes/Web";
import { createPhone, switchToFeed, tap } from "@/test/helpers/app";
import {
  giveCardsHeight,
  keptVideo,
  launchWith,
  loadedFiles,
  officialPlayers,
  playingFiles,
  playingPlayer,
  playUntil,
  youTubeVideo,
} from "@/test/helpers/videos";

beforeAll(giveCardsHeight);

async function pageOnTo(file: string) {
  await tap("Next video");
  await waitFor(() => expect(playingFiles()).toEqual([file]));
}

test("full screen goes on from the same position", async () => {
  await launchWith(keptVideo("Surf"));
  await tap("Play Surf");
  await playUntil(42);

  await tap("Full screen");

  expect(screen.getByLabelText("Close")).toBeOnTheScreen();
  expect(playingPlayer().currentTime).toBe(42);
});

test("an official player's position carries into full screen", async () => {
  await launchWith(youTubeVideo("Talk"));
  await tap("Play Talk");
  fireEvent(screen.getByLabelText("YouTube player"), "message", "42.5");

  await tap("Full screen");

  expect(officialPlayers().map(({ props }) => props.source.html)).toEqual([
    expect.stringContaining("start=42"),
  ]);
});

test("full screen continues with the videos after the chosen one", async () => {
  await launchWith(keptVideo("Surf"), keptVideo("Snow"), { text: "No video" }, keptVideo("Rain"));
  await tap("Play Snow");
  await tap("Full screen");

  await pageOnTo("Rain.mp4");

  expect(screen.getByLabelText("Next video")).toBeDisabled();
});

test("Watch plays the first video and keeps the next ready", async () => {
  await launchWith(keptVideo("Surf"), keptVideo("Snow"), keptVideo("Rain"));

  await tap("Watch");

  expect(playingFiles()).toEqual(["Surf.mp4"]);
  expect(loadedFiles()).toEqual(["Surf.mp4", "Snow.mp4"]);
});

test("a long feed never has more than three players", async () => {
  await launchWith(...Array.from({ length: 200 }, (_, index) => keptVideo(`Clip${index}`)));
  players.mostAlive = 0;

  await tap("Play Clip0");
  await tap("Watch");
  for (const index of [1, 2, 3, 4, 5]) await pageOnTo(`Clip${index}.mp4`);
  await tap("Feed");
  await tap("Play Clip0");
  await tap("Full screen");
  await pageOnTo("Clip1.mp4");

  expect(players.mostAlive).toBeLessThanOrEqual(3);
});

test("an official player loads only once it is paged to", async () => {
  await launchWith(keptVideo("Surf"), youTubeVideo("Talk"), youTubeVideo("Show"));
  await tap("Watch");
  expect(officialPlayers()).toHaveLength(0);

  await tap("Next video");

  await waitFor(() => expect(officialPlayers()).toHaveLength(1));
});

test("an official player at the top of Watch waits for a tap", async () => {
  await launchWith(youTubeVideo("Talk"));
  await tap("Watch");
  expect(officialPlayers()).toHaveLength(0);

  await tap("Play");

  expect(officialPlayers()).toHaveLength(1);
});

test("a video stays behind its content warning until it is shown", async () => {
  await launchWith(keptVideo("Storm", { contentWarning: "Flashing lights" }));
  await tap("Watch");
  expect(screen.queryByText("Storm")).toBeNull();
  expect(loadedFiles()).toEqual([]);

  await tap("Show");

  expect(playingFiles()).toEqual(["Storm.mp4"]);
});

test("a new save does not move Watch off its video", async () => {
  const phone = await launchWith(keptVideo("Surf"), keptVideo("Snow"));
  phone.web.serve({ "https://example.com/new.mp4": mp4 });
  await tap("Watch");

  await phone.share("https://example.com/new.mp4");
  await tap("Save");

  await waitFor(() => expect(screen.getByLabelText("Previous video")).toBeEnabled());
  await waitFor(() => expect(playingFiles()).toEqual(["Surf.mp4"]));
});

test("after a relock Watch shows Home, and starts nothing", async () => {
  const phone = createPhone();
  const feedId = phone.library.addFeed({ name: "Private", locked: true });
  phone.library.addItem(keptVideo("Surf"));
  phone.library.addItem(keptVideo("Secret", { feeds: [feedId] }));
  await phone.launch();
  await tap("Watch");
  await switchToFeed("Private");
  expect(playingFiles()).toEqual(["Secret.mp4"]);

  await phone.setPhase("background");
  await phone.setPhase("active");

  expect(loadedFiles()).toEqual(["Surf.mp4"]);
  expect(playingFiles()).toEqual([]);
});

test("Watch says so when the feed has no videos", async () => {
  await launchWith({ text: "No video" });
  await tap("Watch");
  expect(screen.getByText("No videos yet")).toBeOnTheScreen();
});
