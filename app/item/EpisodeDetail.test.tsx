import { fireEvent, screen } from "@testing-library/react-native";

import { toEmbedHtml } from "@/lib/embed";
import { tap } from "@/test/helpers/app";
import {
  launchWith,
  officialPlayers,
  playingFiles,
  playingPlayer,
  playUntil,
} from "@/test/helpers/videos";

async function playEpisode() {
  const phone = await launchWith({
    id: "tides",
    kind: "episode",
    title: "Tides",
    media: [{ type: "audio", localPath: "items/tides/tides.mp3" }],
  });
  await tap("Open Tides");
  await tap("Play");
  return phone;
}

test("an episode resumes where it stopped, also after a restart", async () => {
  const phone = await playEpisode();
  await playUntil(10);
  await playUntil(25);

  await phone.restart();
  await tap("Open Tides");
  await tap("Play");

  expect(playingPlayer().currentTime).toBe(25);
});

test("going to the background keeps the exact place", async () => {
  const phone = await playEpisode();
  await playUntil(10);
  await playUntil(25);

  await phone.setPhase("background");

  expect(phone.library.item("tides").progress).toBe(0.25);
});

test("at its end an episode stops, counts as played, and is wound back", async () => {
  const phone = await playEpisode();

  await playUntil(100);

  expect(playingFiles()).toEqual([]);
  expect(phone.library.item("tides")).toMatchObject({ readAt: expect.any(Number), progress: 0 });
});

test("skipping goes 30 seconds on and 15 back, but not past the start", async () => {
  await playEpisode();

  await tap("Back 15 seconds");
  await tap("Forward 30 seconds");
  await tap("Back 15 seconds");

  expect(playingPlayer().currentTime).toBe(15);
});

test("a screen reader can seek", async () => {
  await playEpisode();
  fireEvent(screen.getByLabelText("Position"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  expect(playingPlayer().currentTime).toBe(10);
});

test("the speed button plays faster", async () => {
  await playEpisode();
  await tap("Speed, now 1×");
  expect(playingPlayer().playbackRate).toBe(1.25);
});

test("Spotify's player loads only after a tap", async () => {
  const embedHtml = toEmbedHtml("https://open.spotify.com/embed/episode/abc");
  await launchWith({ kind: "episode", title: "Tides", platform: "Spotify", embedHtml });
  await tap("Open Tides");
  expect(officialPlayers()).toHaveLength(0);

  await tap("Play online");

  expect(screen.getByLabelText("Spotify player")).toBeOnTheScreen();
});
